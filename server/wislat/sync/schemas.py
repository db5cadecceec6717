from typing import Annotated, Literal, TypeVar

from pydantic import Field, SkipValidation

from wislat.schemas import Schema, Timestamp
from wislat.sync import records

TableName = Literal[
    "merchants",
    "customers",
    "importBatches",
    "sales",
    "bankLines",
    "payments",
    "matches",
    "payerAliases",
    "bankAliases",
    "reminders",
]

RecordT = TypeVar("RecordT", bound=records.Record)

# Items are typed for OpenAPI but validated one by one in `validation`, so that an invalid record
# gets its own result instead of failing the request.
RecordList = Annotated[
    list[SkipValidation[RecordT | records.Tombstone]],
    Field(default_factory=list, exclude_if=lambda items: not items),
]


class RecordSet(Schema):
    """Records by table. A table without records is omitted."""

    merchants: RecordList[records.Merchant]
    customers: RecordList[records.Customer]
    import_batches: RecordList[records.ImportBatch]
    sales: RecordList[records.Sale]
    bank_lines: RecordList[records.BankLine]
    payments: RecordList[records.Payment]
    matches: RecordList[records.Match]
    payer_aliases: RecordList[records.PayerAlias]
    bank_aliases: RecordList[records.BankAlias]
    reminders: RecordList[records.Reminder]


class PushRequest(Schema):
    since: str | None = Field(description="The phone's cursor, or null if it has none.")
    records: RecordSet


class PushResult(Schema):
    table: TableName
    id: str | None = Field(description="Null if the record has no valid id.")
    status: Literal["accepted", "clamped", "superseded", "rejected"]
    invalid_fields: list[str] = Field(
        default_factory=list,
        exclude_if=lambda fields: not fields,
        description="With `rejected`: the fields that failed validation.",
    )


class PushResponse(Schema):
    results: list[PushResult] = Field(description="One result for each pushed record.")
    records: RecordSet = Field(
        description="The server's version of each `clamped` or `superseded` record."
    )
    cursor: str = Field(description="Replaces the phone's cursor.")
    server_time: Timestamp


class PullResponse(Schema):
    records: RecordSet
    cursor: str = Field(description="Replaces the phone's cursor.")
    has_more: bool
    server_time: Timestamp
