"""One-time codes. Hashing and delivery are slow, so they run outside of any transaction."""

import logging
import secrets
from datetime import timedelta

from passlib.context import CryptContext
from sqlalchemy import Connection, Engine, delete, func, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert

from wislat.account.service import Account, find_or_create_account
from wislat.auth.identity import Identity
from wislat.auth.rate_limits import RateLimit, count_request, reset_limit
from wislat.auth.senders import CodeSender
from wislat.auth.tables import rate_limits, sign_in_codes
from wislat.config import Settings
from wislat.errors import ApiError, ErrorCode

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)

code_hasher = CryptContext(schemes=["bcrypt"], bcrypt__rounds=10)
logger = logging.getLogger(__name__)


def issue_code(
    engine: Engine, settings: Settings, sender: CodeSender, identity: Identity, address: str
) -> None:
    """Send a new code to `identity`. Nothing here depends on whether it has an account."""
    if not sender.supports_channel(identity.channel):
        raise ApiError(ErrorCode.PHONE_UNAVAILABLE, "No SMS gateway is configured.")

    subject = identity.value
    resend_interval = timedelta(seconds=settings.code_resend_seconds)
    resend_limit = RateLimit("code_resend", subject, 1, resend_interval, ErrorCode.RESEND_TOO_SOON)
    limits = (
        RateLimit("codes_per_address_per_hour", address, settings.codes_per_address_per_hour, HOUR),
        RateLimit("codes_per_identity_per_day", subject, settings.codes_per_identity_per_day, DAY),
        RateLimit(
            "codes_per_identity_per_hour", subject, settings.codes_per_identity_per_hour, HOUR
        ),
        resend_limit,
    )
    # An exceeded limit rolls the transaction back, so a refused request counts against no limit.
    with engine.begin() as connection:
        for limit in limits:
            count_request(connection, limit)

    code = f"{secrets.randbelow(1_000_000):06d}"
    store_code(engine, identity, code)
    try:
        sender.send_code(identity, code)
    except OSError as error:
        logger.error("Code delivery by %s failed: %s", identity.channel, type(error).__name__)
        with engine.begin() as connection:
            reset_limit(connection, resend_limit)
        raise ApiError(ErrorCode.DELIVERY_FAILED, "The code could not be sent.") from None


def store_code(engine: Engine, identity: Identity, code: str) -> None:
    values = {
        "code_hash": code_hasher.hash(code),
        "attempt_count": 0,
        "expires_at": func.now() + CODE_LIFETIME,
    }
    with engine.begin() as connection:
        connection.execute(
            insert(sign_in_codes)
            .values(identity=identity.value, **values)
            .on_conflict_do_update(constraint=sign_in_codes.primary_key, set_=values)
        )


def redeem_code(
    engine: Engine, settings: Settings, identity: Identity, code: str, address: str
) -> Account:
    """Consume the code of `identity` and return its account, which is created on first use."""
    max_count = settings.verifications_per_address_per_hour
    # The attempt is committed before the comparison, so concurrent attempts all count.
    with engine.begin() as connection:
        count_request(
            connection, RateLimit("verifications_per_address_per_hour", address, max_count, HOUR)
        )
        stored_code = connection.execute(
            update(sign_in_codes)
            .where(sign_in_codes.c.identity == identity.value)
            .where(sign_in_codes.c.expires_at > func.now())
            .values(attempt_count=sign_in_codes.c.attempt_count + 1)
            .returning(sign_in_codes.c.code_hash, sign_in_codes.c.attempt_count)
        ).one_or_none()

    if stored_code is None:
        raise ApiError(ErrorCode.CODE_EXPIRED, "identity has no valid code.")
    if stored_code.attempt_count > MAX_ATTEMPT_COUNT:
        raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS, f"A code allows {MAX_ATTEMPT_COUNT} attempts.")
    if not code_hasher.verify(code, stored_code.code_hash):
        raise ApiError(ErrorCode.INVALID_CODE, "code is incorrect.")

    with engine.begin() as connection:
        deletion = connection.execute(
            delete(sign_in_codes).filter_by(
                identity=identity.value, code_hash=stored_code.code_hash
            )
        )
        if deletion.rowcount == 0:
            raise ApiError(ErrorCode.CODE_EXPIRED, "code was used or replaced.")
        return find_or_create_account(connection, identity.value)


def purge_expired_codes(connection: Connection) -> None:
    """Delete expired codes and rate limit windows. Skipping locked rows prevents a deadlock."""
    for table in (sign_in_codes, rate_limits):
        expired_keys = (
            select(*table.primary_key)
            .where(table.c.expires_at <= func.now())
            .with_for_update(skip_locked=True)
        )
        connection.execute(delete(table).where(tuple_(*table.primary_key).in_(expired_keys)))
