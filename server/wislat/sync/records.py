"""The synced records as they are sent: the app's records without `syncState`."""

from datetime import date
from typing import Annotated, Literal

from pydantic import AfterValidator, Field
from pydantic.json_schema import SkipJsonSchema

from wislat.schemas import Schema, Timestamp, is_none
from wislat.sync import limits

RECORD_ID_PATTERN = r"^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$"


def check_date(value: str) -> str:
    if not limits.MINIMUM_DATE <= date.fromisoformat(value).isoformat() <= limits.MAXIMUM_DATE:
        raise ValueError(f"date must be from {limits.MINIMUM_DATE} to {limits.MAXIMUM_DATE}")
    return value


# PostgreSQL cannot store U+0000. Matching the pattern also rejects a lone surrogate.
Text = Annotated[str, Field(pattern=r"^[^\x00]*$")]
Name = Annotated[Text, Field(min_length=1, max_length=limits.NAME_LENGTH)]
BankName = Annotated[Text, Field(max_length=limits.NAME_LENGTH)]
Code = Annotated[Text, Field(min_length=1, max_length=limits.CODE_LENGTH)]
NormalizedText = Annotated[Text, Field(max_length=limits.NORMALIZED_TEXT_LENGTH)]
Reference = Annotated[Text, Field(max_length=limits.REFERENCE_LENGTH)]
RecordId = Annotated[str, Field(pattern=RECORD_ID_PATTERN)]
RowHash = Annotated[str, Field(pattern=r"^[0-9a-f]{64}$")]
Phone = Annotated[str, Field(pattern=r"^\+[1-9][0-9]{6,14}$")]
Count = Annotated[int, Field(ge=0, le=limits.MAX_INTEGER)]
Amount = Annotated[int, Field(ge=0, le=limits.STORED_AMOUNT, description="Agorot.")]
PositiveAmount = Annotated[int, Field(ge=1, le=limits.STORED_AMOUNT, description="Agorot.")]
CalendarDate = Annotated[
    str,
    Field(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}$", json_schema_extra={"format": "date"}),
    AfterValidator(check_date),
]

PaymentMethod = Literal["Cash", "Bank", "Wallet"]
Currency = Literal["ILS"]
SaleSource = Literal["Manual", "Import"]
MatchState = Literal["Suggested", "Confirmed", "Rejected"]
MatchSource = Literal["Auto", "Manual"]
ImportKind = Literal["Sales", "Bank"]


class Record(Schema):
    id: RecordId
    updated_at: Timestamp
    edited: bool
    deleted: bool
    import_undone: Literal[True] | SkipJsonSchema[None] = Field(default=None, exclude_if=is_none)


class Tombstone(Record):
    """A deleted record whose content was purged."""

    deleted: Literal[True]
    purged: Literal[True]


class Merchant(Record):
    business_name: Name | None
    phone: Phone | None
    reminder_template: Annotated[Text, Field(max_length=limits.REMINDER_TEMPLATE_LENGTH)] | None
    amount_tolerance: int = Field(ge=0, le=limits.AMOUNT_TOLERANCE, description="Agorot.")
    date_window_days: int = Field(ge=0, le=limits.DATE_WINDOW_DAYS)
    created_at: Timestamp


class Customer(Record):
    name: Name
    normalized_name: NormalizedText
    phone: Phone | None
    merged_into_id: RecordId | None
    created_at: Timestamp


class ImportBatch(Record):
    kind: ImportKind
    file_name: Text = Field(max_length=limits.FILE_NAME_LENGTH)
    row_count: Count
    imported_count: Count
    skipped_count: Count
    column_map: dict[Code, Count] = Field(
        max_length=limits.MAPPED_COLUMN_COUNT,
        json_schema_extra={"additionalProperties": {"type": "integer"}},
    )
    header_signature: Text = Field(max_length=limits.HEADER_SIGNATURE_LENGTH)
    bank_code: Code | None
    bank_name: BankName | None
    start_date: CalendarDate | None
    end_date: CalendarDate | None
    created_at: Timestamp


class Sale(Record):
    customer_id: RecordId
    amount: int = Field(ge=1, le=limits.SALE_AMOUNT, description="Agorot.")
    currency: Currency
    date: CalendarDate
    method: PaymentMethod
    cancelled: bool
    reference: Reference | None
    note: Annotated[Text, Field(max_length=limits.NOTE_LENGTH)] | None
    source: SaleSource
    import_batch_id: RecordId | None
    row_hash: RowHash | None
    created_at: Timestamp


class BankLine(Record):
    bank_code: Code
    bank_name: BankName | None
    date: CalendarDate
    payer_text: Text = Field(max_length=limits.PAYER_TEXT_LENGTH)
    normalized_payer: NormalizedText
    amount: PositiveAmount
    reference: Reference | None
    row_hash: RowHash
    import_batch_id: RecordId
    ignored: bool


class Payment(Record):
    sale_id: RecordId
    amount: PositiveAmount
    date: CalendarDate
    method: PaymentMethod
    created_at: Timestamp


class Match(Record):
    sale_id: RecordId
    bank_line_id: RecordId
    score: int = Field(ge=0, le=100)
    state: MatchState
    matched_by: MatchSource
    allocated_amount: Amount
    write_off_amount: Amount
    reasons: list[Code] = Field(max_length=limits.REASON_COUNT)
    created_at: Timestamp


class PayerAlias(Record):
    customer_id: RecordId
    normalized_payer: NormalizedText


class BankAlias(Record):
    bank_code: Code
    aliases: list[BankName] = Field(max_length=limits.BANK_ALIAS_COUNT)


class Reminder(Record):
    customer_id: RecordId
    sale_ids: list[RecordId] = Field(max_length=limits.REMINDER_SALE_COUNT)
    amount: Amount
    sent_at: Timestamp
