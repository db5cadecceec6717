"""The sync cursor, and the checkpoints that detect a restored or replaced database."""

import re
import secrets
from dataclasses import replace

from sqlalchemy import Connection, insert, select, update

from wislat.account.service import Account
from wislat.account.tables import accounts
from wislat.errors import ApiError, ErrorCode
from wislat.sync.tables import checkpoints

# Position, checkpoint version and checkpoint nonce. 15 hexadecimal digits fit a BIGINT.
CURSOR_PATTERN = re.compile(r"([0-9a-f]{1,15})\.([0-9a-f]{1,15})\.([0-9a-f]{1,15})")
NONCE_BITS = 60
INITIAL_CHECKPOINT = (0, 0)


def format_cursor(position: int, account: Account) -> str:
    return f"{position:x}.{account.version:x}.{account.nonce:x}"


def resolve_position(connection: Connection, account: Account, cursor: str | None) -> int:
    """Return the position of `cursor`, or raise if this database did not issue it to `account`."""
    if cursor is None:
        return 0
    if match := CURSOR_PATTERN.fullmatch(cursor):
        position, version, nonce = (int(part, 16) for part in match.groups())
        if position <= version and has_checkpoint(connection, account, version, nonce):
            return position
    raise ApiError(ErrorCode.UNKNOWN_CURSOR, "since was not issued by this database.")


def has_checkpoint(connection: Connection, account: Account, version: int, nonce: int) -> bool:
    if (version, nonce) in (INITIAL_CHECKPOINT, (account.version, account.nonce)):
        return True
    query = select(checkpoints.c.nonce).filter_by(merchant_id=account.id, version=version)
    return connection.execute(query).scalar() == nonce


def save_checkpoint(connection: Connection, account: Account, version: int) -> Account:
    """Advance the locked `account` to `version`."""
    nonce = secrets.randbits(NONCE_BITS)
    values = {"version": version, "nonce": nonce}
    connection.execute(insert(checkpoints).values(merchant_id=account.id, **values))
    connection.execute(update(accounts).where(accounts.c.id == account.id).values(values))
    return replace(account, version=version, nonce=nonce)
