"""The error codes of the API and the body that carries them."""

from enum import StrEnum
from typing import Any

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from wislat.schemas import Schema, is_none


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    INVALID_IDENTITY = "invalid_identity"
    PHONE_UNAVAILABLE = "phone_unavailable"
    DELIVERY_FAILED = "delivery_failed"
    RESEND_TOO_SOON = "resend_too_soon"
    RATE_LIMITED = "rate_limited"
    INVALID_CODE = "invalid_code"
    CODE_EXPIRED = "code_expired"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    UNAUTHORIZED = "unauthorized"
    ACCOUNT_DELETED = "account_deleted"
    UNKNOWN_CURSOR = "unknown_cursor"
    REQUEST_TOO_LARGE = "request_too_large"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    DATABASE_UNAVAILABLE = "database_unavailable"
    INTERNAL_ERROR = "internal_error"


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_IDENTITY: 422,
    ErrorCode.PHONE_UNAVAILABLE: 422,
    ErrorCode.DELIVERY_FAILED: 503,
    ErrorCode.RESEND_TOO_SOON: 429,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.TOO_MANY_ATTEMPTS: 429,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.ACCOUNT_DELETED: 410,
    ErrorCode.UNKNOWN_CURSOR: 409,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.INTERNAL_ERROR: 500,
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str = Field(description="Technical English, for logs. The app translates `code`.")
    retry_after_seconds: int | SkipJsonSchema[None] = Field(
        default=None, exclude_if=is_none, description="With `resend_too_soon` and `rate_limited`."
    )


class ApiError(Exception):
    """Ends the request with an `ErrorResponse`."""

    def __init__(
        self, code: ErrorCode, message: str, *, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_after_seconds = retry_after_seconds


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return a route's OpenAPI `responses` for `codes` and for `database_unavailable`."""
    codes_by_status: dict[int, list[ErrorCode]] = {}
    for code in (*codes, ErrorCode.DATABASE_UNAVAILABLE):
        codes_by_status.setdefault(STATUS_BY_CODE[code], []).append(code)
    return {
        status: {"model": ErrorResponse, "description": ", ".join(status_codes)}
        for status, status_codes in sorted(codes_by_status.items())
    }
