from sqlalchemy import BigInteger, CheckConstraint, Column, DateTime, Table, Text, Uuid, func

from wislat.database import metadata

accounts = Table(
    "accounts",
    metadata,
    Column("id", Uuid, primary_key=True, server_default=func.gen_random_uuid()),
    Column("identity", Text, nullable=False, unique=True),
    # The latest row of `checkpoints`, repeated here so that the row lock covers it.
    Column("version", BigInteger, nullable=False, server_default="0"),
    Column("nonce", BigInteger, nullable=False, server_default="0"),
    Column("created_at", DateTime(timezone=True), nullable=False, server_default=func.now()),
    CheckConstraint("version >= 0", name="version"),
)

# The only source of a 410 response. It holds nothing but the account's random id.
deleted_accounts = Table(
    "deleted_accounts",
    metadata,
    Column("id", Uuid, primary_key=True),
    Column("deleted_at", DateTime(timezone=True), nullable=False, server_default=func.now()),
)
