from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from wislat.config import Settings
from wislat.errors import ApiError, ErrorCode

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    merchant_id: UUID
    is_expired: bool


def load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.token_secret.get_secret_value(), ALGORITHM)


def create_token(merchant_id: UUID, settings: Settings) -> str:
    expires_at = datetime.now(UTC) + timedelta(days=settings.token_lifetime_days)
    payload = {"sub": str(merchant_id), "exp": expires_at}
    return jwt.encode(payload, load_key(settings), ALGORITHM)


def decode_token(token: str, settings: Settings) -> TokenClaims:
    """Verify the signature. Expiry is only reported, because an expired token can still delete."""
    try:
        payload = jwt.decode(
            token,
            load_key(settings),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The token is invalid.") from None
    return TokenClaims(UUID(payload["sub"]), payload["exp"] <= datetime.now(UTC).timestamp())
