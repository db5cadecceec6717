"""Fixed-window request limits, kept in PostgreSQL so that all workers share them."""

import math
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address

from sqlalchemy import Connection, case, delete, func
from sqlalchemy.dialects.postgresql import insert

from wislat.auth.tables import rate_limits
from wislat.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class RateLimit:
    name: str
    subject: str
    max_count: int
    window: timedelta
    error_code: ErrorCode = ErrorCode.RATE_LIMITED


def count_request(connection: Connection, limit: RateLimit) -> None:
    """Count one request, and raise `limit.error_code` if it exceeds the limit."""
    now = func.clock_timestamp()
    is_expired = rate_limits.c.expires_at <= now
    window_end = now + limit.window
    statement = (
        insert(rate_limits)
        .values(subject=limit.subject, name=limit.name, request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            constraint=rate_limits.primary_key,
            set_={
                "request_count": case((is_expired, 1), else_=rate_limits.c.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=rate_limits.c.expires_at),
            },
        )
        .returning(rate_limits.c.request_count, rate_limits.c.expires_at - now)
    )
    request_count, remaining_time = connection.execute(statement).one()
    if request_count > limit.max_count:
        raise ApiError(
            limit.error_code,
            f"The limit {limit.name} ({limit.max_count}) is exceeded.",
            retry_after_seconds=max(1, math.ceil(remaining_time.total_seconds())),
        )


def reset_limit(connection: Connection, limit: RateLimit) -> None:
    connection.execute(delete(rate_limits).filter_by(subject=limit.subject, name=limit.name))


def normalize_address(host: str) -> str:
    """Return the subject for a client address. One IPv6 subscriber has a whole /64."""
    try:
        address = ip_address(host)
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return str(address)
