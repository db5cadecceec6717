from fastapi import APIRouter

from wislat.auth.dependencies import ClientAddressDependency, CodeSenderDependency
from wislat.auth.identity import parse_identity
from wislat.auth.schemas import (
    RequestCodeRequest,
    RequestCodeResponse,
    VerifyCodeRequest,
    VerifyCodeResponse,
)
from wislat.auth.service import CODE_LIFETIME, issue_code, redeem_code
from wislat.auth.tokens import create_token
from wislat.clock import get_server_time
from wislat.dependencies import EngineDependency, SettingsDependency
from wislat.errors import ErrorCode, describe_errors

COMMON_ERRORS = (
    ErrorCode.INVALID_REQUEST,
    ErrorCode.INVALID_IDENTITY,
    ErrorCode.RATE_LIMITED,
    ErrorCode.REQUEST_TOO_LARGE,
)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/request-code",
    responses=describe_errors(
        *COMMON_ERRORS,
        ErrorCode.PHONE_UNAVAILABLE,
        ErrorCode.RESEND_TOO_SOON,
        ErrorCode.DELIVERY_FAILED,
    ),
)
def request_code(
    body: RequestCodeRequest,
    address: ClientAddressDependency,
    engine: EngineDependency,
    sender: CodeSenderDependency,
    settings: SettingsDependency,
) -> RequestCodeResponse:
    """Send a six-digit code by e-mail or SMS."""
    issue_code(engine, settings, sender, parse_identity(body.identity), address)
    return RequestCodeResponse(
        resend_after_seconds=settings.code_resend_seconds,
        expires_in_seconds=int(CODE_LIFETIME.total_seconds()),
    )


@router.post(
    "/verify-code",
    responses=describe_errors(
        *COMMON_ERRORS, ErrorCode.INVALID_CODE, ErrorCode.CODE_EXPIRED, ErrorCode.TOO_MANY_ATTEMPTS
    ),
)
def verify_code(
    body: VerifyCodeRequest,
    address: ClientAddressDependency,
    engine: EngineDependency,
    settings: SettingsDependency,
) -> VerifyCodeResponse:
    """Exchange a code for a token."""
    identity = parse_identity(body.identity)
    account = redeem_code(engine, settings, identity, body.code, address)
    return VerifyCodeResponse(
        token=create_token(account.id, settings),
        merchant_id=str(account.id),
        identity=identity.value,
        has_data=account.version > 0,
        server_time=get_server_time(),
    )
