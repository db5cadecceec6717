"""Pairs each record model with its table. A model's fields and the columns have the same names."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import Column, Table

from wislat.sync import records, tables
from wislat.sync.records import Record
from wislat.sync.schemas import RecordSet, TableName


@dataclass(frozen=True)
class Entity:
    name: TableName
    model: type[Record]
    table: Table

    @property
    def content_columns(self) -> list[Column[Any]]:
        """The columns that are null in a tombstone."""
        return [
            self.table.c[name]
            for name in self.model.model_fields
            if name not in Record.model_fields
        ]


ENTITIES = (
    Entity("merchants", records.Merchant, tables.merchants),
    Entity("customers", records.Customer, tables.customers),
    Entity("importBatches", records.ImportBatch, tables.import_batches),
    Entity("sales", records.Sale, tables.sales),
    Entity("bankLines", records.BankLine, tables.bank_lines),
    Entity("payments", records.Payment, tables.payments),
    Entity("matches", records.Match, tables.matches),
    Entity("payerAliases", records.PayerAlias, tables.payer_aliases),
    Entity("bankAliases", records.BankAlias, tables.bank_aliases),
    Entity("reminders", records.Reminder, tables.reminders),
)


def get_items(record_set: RecordSet, entity: Entity) -> list[Any]:
    """Return the entity's list in `record_set`. In a request, its items are not yet validated."""
    items: list[Any] = getattr(record_set, entity.table.name)
    return items
