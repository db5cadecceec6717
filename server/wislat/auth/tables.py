from sqlalchemy import Column, DateTime, Integer, Table, Text

from wislat.database import metadata

sign_in_codes = Table(
    "sign_in_codes",
    metadata,
    Column("identity", Text, primary_key=True),
    Column("code_hash", Text, nullable=False),
    Column("attempt_count", Integer, nullable=False),
    Column("expires_at", DateTime(timezone=True), nullable=False),
)

rate_limits = Table(
    "rate_limits",
    metadata,
    # An identity or a client address.
    Column("subject", Text, primary_key=True),
    Column("name", Text, primary_key=True),
    Column("request_count", Integer, nullable=False),
    Column("expires_at", DateTime(timezone=True), nullable=False),
)
