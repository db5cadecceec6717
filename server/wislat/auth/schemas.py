from typing import Annotated

from pydantic import Field

from wislat.schemas import Schema, Timestamp

IdentityInput = Annotated[
    str,
    Field(
        max_length=254,
        description="An e-mail address or a mobile number.",
        examples=["shop@example.com", "+970599123456"],
    ),
]


class RequestCodeRequest(Schema):
    identity: IdentityInput


class RequestCodeResponse(Schema):
    resend_after_seconds: int
    expires_in_seconds: int


class VerifyCodeRequest(Schema):
    identity: IdentityInput
    code: str = Field(pattern=r"^[0-9]{6}$")


class VerifyCodeResponse(Schema):
    token: str
    merchant_id: str
    identity: str = Field(description="The canonical form of the request's identity.")
    has_data: bool = Field(description="Whether the account has stored any record.")
    server_time: Timestamp
