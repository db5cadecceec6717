"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("identity", sa.Text(), nullable=False),
        sa.Column("version", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("nonce", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("version >= 0", name=op.f("ck_accounts_version")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("identity", name=op.f("uq_accounts_identity")),
    )
    op.create_table(
        "deleted_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "deleted_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_accounts")),
    )
    op.create_table(
        "rate_limits",
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("subject", "name", name=op.f("pk_rate_limits")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("identity", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("identity", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "bank_aliases",
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("edited", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("import_undone", sa.Boolean(), nullable=False),
        sa.Column("purged", sa.Boolean(), nullable=False),
        sa.Column("bank_code", sa.String(length=80), nullable=True),
        sa.Column("aliases", postgresql.ARRAY(sa.String(length=80)), nullable=True),
        sa.CheckConstraint(
            "NOT purged OR (deleted AND num_nonnulls(bank_code, aliases) = 0)",
            name=op.f("ck_bank_aliases_tombstone"),
        ),
        sa.CheckConstraint(
            "purged OR num_nulls(bank_code, aliases) = 0", name=op.f("ck_bank_aliases_content")
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["accounts.id"],
            name=op.f("fk_bank_aliases_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("merchant_id", "id", name=op.f("pk_bank_aliases")),
    )
    op.create_index(
        op.f("ix_bank_aliases_merchant_id_version"),
        "bank_aliases",
        ["merchant_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_index(
        op.f("ix_bank_aliases_stored_at"),
        "bank_aliases",
        ["stored_at"],
        unique=False,
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.create_table(
        "bank_lines",
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("edited", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("import_undone", sa.Boolean(), nullable=False),
        sa.Column("purged", sa.Boolean(), nullable=False),
        sa.Column("bank_code", sa.String(length=80), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("payer_text", sa.String(length=500), nullable=True),
        sa.Column("normalized_payer", sa.String(length=1000), nullable=True),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("row_hash", sa.String(length=64), nullable=True),
        sa.Column("import_batch_id", sa.Uuid(), nullable=True),
        sa.Column("ignored", sa.Boolean(), nullable=True),
        sa.Column("bank_name", sa.String(length=80), nullable=True),
        sa.Column("reference", sa.String(length=100), nullable=True),
        sa.CheckConstraint(
            "NOT purged OR (deleted AND num_nonnulls(bank_code, date, payer_text, normalized_payer, amount, row_hash, import_batch_id, ignored, bank_name, reference) = 0)",
            name=op.f("ck_bank_lines_tombstone"),
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_bank_lines_amount")),
        sa.CheckConstraint(
            "purged OR num_nulls(bank_code, date, payer_text, normalized_payer, amount, row_hash, import_batch_id, ignored) = 0",
            name=op.f("ck_bank_lines_content"),
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["accounts.id"],
            name=op.f("fk_bank_lines_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("merchant_id", "id", name=op.f("pk_bank_lines")),
    )
    op.create_index(
        op.f("ix_bank_lines_merchant_id_version"),
        "bank_lines",
        ["merchant_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_index(
        op.f("ix_bank_lines_stored_at"),
        "bank_lines",
        ["stored_at"],
        unique=False,
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.create_table(
        "checkpoints",
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("nonce", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["accounts.id"],
            name=op.f("fk_checkpoints_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("merchant_id", "version", name=op.f("pk_checkpoints")),
    )
    op.create_table(
        "customers",
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("edited", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("import_undone", sa.Boolean(), nullable=False),
        sa.Column("purged", sa.Boolean(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=True),
        sa.Column("normalized_name", sa.String(length=1000), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=True),
        sa.Column("phone", sa.String(length=16), nullable=True),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("name <> ''", name=op.f("ck_customers_name")),
        sa.CheckConstraint(
            "NOT purged OR (deleted AND num_nonnulls(name, normalized_name, created_at, phone, merged_into_id) = 0)",
            name=op.f("ck_customers_tombstone"),
        ),
        sa.CheckConstraint(
            "purged OR num_nulls(name, normalized_name, created_at) = 0",
            name=op.f("ck_customers_content"),
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["accounts.id"],
            name=op.f("fk_customers_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("merchant_id", "id", name=op.f("pk_customers")),
    )
    op.create_index(
        op.f("ix_customers_merchant_id_version"),
        "customers",
        ["merchant_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_index(
        op.f("ix_customers_stored_at"),
        "customers",
        ["stored_at"],
        unique=False,
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.create_table(
        "import_batches",
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("edited", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("import_undone", sa.Boolean(), nullable=False),
        sa.Column("purged", sa.Boolean(), nullable=False),
        sa.Column("kind", sa.String(length=80), nullable=True),
        sa.Column("file_name", sa.String(length=255), nullable=True),
        sa.Column("row_count", sa.Integer(), nullable=True),
        sa.Column("imported_count", sa.Integer(), nullable=True),
        sa.Column("skipped_count", sa.Integer(), nullable=True),
        sa.Column("column_map", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("header_signature", sa.String(length=500), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=True),
        sa.Column("bank_code", sa.String(length=80), nullable=True),
        sa.Column("bank_name", sa.String(length=80), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.CheckConstraint("kind IN ('Sales', 'Bank')", name=op.f("ck_import_batches_kind")),
        sa.CheckConstraint(
            "NOT purged OR (deleted AND num_nonnulls(kind, file_name, row_count, imported_count, skipped_count, column_map, header_signature, created_at, bank_code, bank_name, start_date, end_date) = 0)",
            name=op.f("ck_import_batches_tombstone"),
        ),
        sa.CheckConstraint(
            "least(row_count, imported_count, skipped_count) >= 0",
            name=op.f("ck_import_batches_counts"),
        ),
        sa.CheckConstraint(
            "purged OR num_nulls(kind, file_name, row_count, imported_count, skipped_count, column_map, header_signature, created_at) = 0",
            name=op.f("ck_import_batches_content"),
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["accounts.id"],
            name=op.f("fk_import_batches_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("merchant_id", "id", name=op.f("pk_import_batches")),
    )
    op.create_index(
        op.f("ix_import_batches_merchant_id_version"),
        "import_batches",
        ["merchant_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_index(
        op.f("ix_import_batches_stored_at"),
        "import_batches",
        ["stored_at"],
        unique=False,
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.create_table(
        "matches",
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("edited", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("import_undone", sa.Boolean(), nullable=False),
        sa.Column("purged", sa.Boolean(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=True),
        sa.Column("bank_line_id", sa.Uuid(), nullable=True),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column("state", sa.String(length=80), nullable=True),
        sa.Column("matched_by", sa.String(length=80), nullable=True),
        sa.Column("allocated_amount", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("write_off_amount", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("reasons", postgresql.ARRAY(sa.String(length=80)), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=True),
        sa.CheckConstraint("matched_by IN ('Auto', 'Manual')", name=op.f("ck_matches_matched_by")),
        sa.CheckConstraint(
            "state IN ('Suggested', 'Confirmed', 'Rejected')", name=op.f("ck_matches_state")
        ),
        sa.CheckConstraint(
            "NOT purged OR (deleted AND num_nonnulls(sale_id, bank_line_id, score, state, matched_by, allocated_amount, write_off_amount, reasons, created_at) = 0)",
            name=op.f("ck_matches_tombstone"),
        ),
        sa.CheckConstraint(
            "allocated_amount >= 0 AND write_off_amount >= 0", name=op.f("ck_matches_amounts")
        ),
        sa.CheckConstraint(
            "purged OR num_nulls(sale_id, bank_line_id, score, state, matched_by, allocated_amount, write_off_amount, reasons, created_at) = 0",
            name=op.f("ck_matches_content"),
        ),
        sa.CheckConstraint("score BETWEEN 0 AND 100", name=op.f("ck_matches_score")),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["accounts.id"],
            name=op.f("fk_matches_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("merchant_id", "id", name=op.f("pk_matches")),
    )
    op.create_index(
        op.f("ix_matches_merchant_id_version"),
        "matches",
        ["merchant_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_index(
        op.f("ix_matches_stored_at"),
        "matches",
        ["stored_at"],
        unique=False,
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.create_table(
        "merchants",
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("edited", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("import_undone", sa.Boolean(), nullable=False),
        sa.Column("purged", sa.Boolean(), nullable=False),
        sa.Column("amount_tolerance", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("date_window_days", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=True),
        sa.Column("business_name", sa.String(length=80), nullable=True),
        sa.Column("phone", sa.String(length=16), nullable=True),
        sa.Column("reminder_template", sa.String(length=1000), nullable=True),
        sa.CheckConstraint(
            "NOT purged OR (deleted AND num_nonnulls(amount_tolerance, date_window_days, created_at, business_name, phone, reminder_template) = 0)",
            name=op.f("ck_merchants_tombstone"),
        ),
        sa.CheckConstraint(
            "amount_tolerance >= 0 AND date_window_days >= 0", name=op.f("ck_merchants_matching")
        ),
        sa.CheckConstraint(
            "purged OR num_nulls(amount_tolerance, date_window_days, created_at) = 0",
            name=op.f("ck_merchants_content"),
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["accounts.id"],
            name=op.f("fk_merchants_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("merchant_id", "id", name=op.f("pk_merchants")),
    )
    op.create_index(
        op.f("ix_merchants_merchant_id_version"),
        "merchants",
        ["merchant_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_index(
        op.f("ix_merchants_stored_at"),
        "merchants",
        ["stored_at"],
        unique=False,
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.create_table(
        "payer_aliases",
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("edited", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("import_undone", sa.Boolean(), nullable=False),
        sa.Column("purged", sa.Boolean(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("normalized_payer", sa.String(length=1000), nullable=True),
        sa.CheckConstraint(
            "NOT purged OR (deleted AND num_nonnulls(customer_id, normalized_payer) = 0)",
            name=op.f("ck_payer_aliases_tombstone"),
        ),
        sa.CheckConstraint(
            "purged OR num_nulls(customer_id, normalized_payer) = 0",
            name=op.f("ck_payer_aliases_content"),
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["accounts.id"],
            name=op.f("fk_payer_aliases_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("merchant_id", "id", name=op.f("pk_payer_aliases")),
    )
    op.create_index(
        op.f("ix_payer_aliases_merchant_id_version"),
        "payer_aliases",
        ["merchant_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_index(
        op.f("ix_payer_aliases_stored_at"),
        "payer_aliases",
        ["stored_at"],
        unique=False,
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.create_table(
        "payments",
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("edited", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("import_undone", sa.Boolean(), nullable=False),
        sa.Column("purged", sa.Boolean(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("method", sa.String(length=80), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=True),
        sa.CheckConstraint("method IN ('Cash', 'Bank', 'Wallet')", name=op.f("ck_payments_method")),
        sa.CheckConstraint(
            "NOT purged OR (deleted AND num_nonnulls(sale_id, amount, date, method, created_at) = 0)",
            name=op.f("ck_payments_tombstone"),
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payments_amount")),
        sa.CheckConstraint(
            "purged OR num_nulls(sale_id, amount, date, method, created_at) = 0",
            name=op.f("ck_payments_content"),
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["accounts.id"],
            name=op.f("fk_payments_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("merchant_id", "id", name=op.f("pk_payments")),
    )
    op.create_index(
        op.f("ix_payments_merchant_id_version"),
        "payments",
        ["merchant_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_index(
        op.f("ix_payments_stored_at"),
        "payments",
        ["stored_at"],
        unique=False,
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.create_table(
        "reminders",
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("edited", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("import_undone", sa.Boolean(), nullable=False),
        sa.Column("purged", sa.Boolean(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("sale_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("sent_at", sa.BigInteger(), nullable=True),
        sa.CheckConstraint(
            "NOT purged OR (deleted AND num_nonnulls(customer_id, sale_ids, amount, sent_at) = 0)",
            name=op.f("ck_reminders_tombstone"),
        ),
        sa.CheckConstraint("amount >= 0", name=op.f("ck_reminders_amount")),
        sa.CheckConstraint(
            "purged OR num_nulls(customer_id, sale_ids, amount, sent_at) = 0",
            name=op.f("ck_reminders_content"),
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"],
            ["accounts.id"],
            name=op.f("fk_reminders_merchant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("merchant_id", "id", name=op.f("pk_reminders")),
    )
    op.create_index(
        op.f("ix_reminders_merchant_id_version"),
        "reminders",
        ["merchant_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_index(
        op.f("ix_reminders_stored_at"),
        "reminders",
        ["stored_at"],
        unique=False,
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.create_table(
        "sales",
        sa.Column("merchant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("edited", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("import_undone", sa.Boolean(), nullable=False),
        sa.Column("purged", sa.Boolean(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("currency", sa.String(length=80), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("method", sa.String(length=80), nullable=True),
        sa.Column("cancelled", sa.Boolean(), nullable=True),
        sa.Column("source", sa.String(length=80), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=True),
        sa.Column("reference", sa.String(length=100), nullable=True),
        sa.Column("note", sa.String(length=500), nullable=True),
        sa.Column("import_batch_id", sa.Uuid(), nullable=True),
        sa.Column("row_hash", sa.String(length=64), nullable=True),
        sa.CheckConstraint("currency IN ('ILS')", name=op.f("ck_sales_currency")),
        sa.CheckConstraint("method IN ('Cash', 'Bank', 'Wallet')", name=op.f("ck_sales_method")),
        sa.CheckConstraint("source IN ('Manual', 'Import')", name=op.f("ck_sales_source")),
        sa.CheckConstraint(
            "NOT purged OR (deleted AND num_nonnulls(customer_id, amount, currency, date, method, cancelled, source, created_at, reference, note, import_batch_id, row_hash) = 0)",
            name=op.f("ck_sales_tombstone"),
        ),
        sa.CheckConstraint("amount > 0 AND amount <= 1000000", name=op.f("ck_sales_amount")),
        sa.CheckConstraint(
            "purged OR num_nulls(customer_id, amount, currency, date, method, cancelled, source, created_at) = 0",
            name=op.f("ck_sales_content"),
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"], ["accounts.id"], name=op.f("fk_sales_merchant_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("merchant_id", "id", name=op.f("pk_sales")),
    )
    op.create_index(
        op.f("ix_sales_merchant_id_version"),
        "sales",
        ["merchant_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_index(
        op.f("ix_sales_stored_at"),
        "sales",
        ["stored_at"],
        unique=False,
        postgresql_where=sa.text("deleted AND NOT purged"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_sales_stored_at"),
        table_name="sales",
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.drop_index(op.f("ix_sales_merchant_id_version"), table_name="sales")
    op.drop_table("sales")
    op.drop_index(
        op.f("ix_reminders_stored_at"),
        table_name="reminders",
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.drop_index(op.f("ix_reminders_merchant_id_version"), table_name="reminders")
    op.drop_table("reminders")
    op.drop_index(
        op.f("ix_payments_stored_at"),
        table_name="payments",
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.drop_index(op.f("ix_payments_merchant_id_version"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(
        op.f("ix_payer_aliases_stored_at"),
        table_name="payer_aliases",
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.drop_index(op.f("ix_payer_aliases_merchant_id_version"), table_name="payer_aliases")
    op.drop_table("payer_aliases")
    op.drop_index(
        op.f("ix_merchants_stored_at"),
        table_name="merchants",
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.drop_index(op.f("ix_merchants_merchant_id_version"), table_name="merchants")
    op.drop_table("merchants")
    op.drop_index(
        op.f("ix_matches_stored_at"),
        table_name="matches",
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.drop_index(op.f("ix_matches_merchant_id_version"), table_name="matches")
    op.drop_table("matches")
    op.drop_index(
        op.f("ix_import_batches_stored_at"),
        table_name="import_batches",
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.drop_index(op.f("ix_import_batches_merchant_id_version"), table_name="import_batches")
    op.drop_table("import_batches")
    op.drop_index(
        op.f("ix_customers_stored_at"),
        table_name="customers",
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.drop_index(op.f("ix_customers_merchant_id_version"), table_name="customers")
    op.drop_table("customers")
    op.drop_table("checkpoints")
    op.drop_index(
        op.f("ix_bank_lines_stored_at"),
        table_name="bank_lines",
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.drop_index(op.f("ix_bank_lines_merchant_id_version"), table_name="bank_lines")
    op.drop_table("bank_lines")
    op.drop_index(
        op.f("ix_bank_aliases_stored_at"),
        table_name="bank_aliases",
        postgresql_where=sa.text("deleted AND NOT purged"),
    )
    op.drop_index(op.f("ix_bank_aliases_merchant_id_version"), table_name="bank_aliases")
    op.drop_table("bank_aliases")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limits")
    op.drop_table("deleted_accounts")
    op.drop_table("accounts")
