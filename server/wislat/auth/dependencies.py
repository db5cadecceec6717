from typing import Annotated, cast

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from wislat.auth.rate_limits import normalize_address
from wislat.auth.senders import CodeSender
from wislat.auth.tokens import TokenClaims, decode_token
from wislat.dependencies import SettingsDependency
from wislat.errors import ApiError, ErrorCode

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def get_claims(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    settings: SettingsDependency,
) -> TokenClaims:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The Authorization header has no bearer token.")
    return decode_token(credentials.credentials, settings)


async def get_code_sender(request: Request) -> CodeSender:
    return cast(CodeSender, request.app.state.code_sender)


async def get_client_address(request: Request) -> str:
    return normalize_address(request.client.host if request.client else "")


ClaimsDependency = Annotated[TokenClaims, Depends(get_claims)]
CodeSenderDependency = Annotated[CodeSender, Depends(get_code_sender)]
ClientAddressDependency = Annotated[str, Depends(get_client_address)]
