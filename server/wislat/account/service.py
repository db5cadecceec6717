from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Connection, delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from wislat.account.tables import accounts, deleted_accounts
from wislat.auth.tables import rate_limits, sign_in_codes
from wislat.auth.tokens import TokenClaims
from wislat.errors import ApiError, ErrorCode

ACCOUNT_COLUMNS = (accounts.c.id, accounts.c.version, accounts.c.nonce)


@dataclass(frozen=True)
class Account:
    id: UUID
    version: int
    nonce: int


def find_or_create_account(connection: Connection, identity: str) -> Account:
    statement = (
        insert(accounts)
        .values(identity=identity)
        # Unlike DO NOTHING, an update returns the existing row.
        .on_conflict_do_update(index_elements=[accounts.c.identity], set_={"identity": identity})
        .returning(*ACCOUNT_COLUMNS)
    )
    return Account(*connection.execute(statement).one())


def authorize_account(connection: Connection, claims: TokenClaims, *, lock: bool) -> Account:
    """Return the token's account. With `lock`, its row stays locked until the transaction ends."""
    query = select(*ACCOUNT_COLUMNS).where(accounts.c.id == claims.merchant_id)
    row = connection.execute(query.with_for_update() if lock else query).one_or_none()
    if row is None:
        require_deletion_record(connection, claims.merchant_id)
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "The account was deleted.")
    if claims.is_expired:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The token has expired.")
    return Account(*row)


def delete_account_data(connection: Connection, merchant_id: UUID) -> None:
    """Delete the account and its identity. Foreign keys cascade to its records."""
    identity = connection.scalar(
        delete(accounts).where(accounts.c.id == merchant_id).returning(accounts.c.identity)
    )
    if identity is None:
        require_deletion_record(connection, merchant_id)
        return
    connection.execute(delete(rate_limits).where(rate_limits.c.subject == identity))
    connection.execute(delete(sign_in_codes).where(sign_in_codes.c.identity == identity))
    connection.execute(insert(deleted_accounts).values(id=merchant_id).on_conflict_do_nothing())


def require_deletion_record(connection: Connection, merchant_id: UUID) -> None:
    """Raise `unauthorized` for an unknown merchant, so that a wrong database wipes no phone."""
    if not connection.scalar(select(exists().where(deleted_accounts.c.id == merchant_id))):
        raise ApiError(ErrorCode.UNAUTHORIZED, "The token's merchant is unknown.")
