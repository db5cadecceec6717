"""Seeded records in the wire format, for tests and benchmarks."""

from datetime import date, timedelta
from random import Random
from typing import Any
from uuid import UUID

WireRecord = dict[str, Any]
WireRecordSet = dict[str, list[WireRecord]]

BASE_TIMESTAMP = 1_700_000_000_000
GIVEN_NAMES = ("احمد", "سامي", "ليلى", "مريم", "يوسف", "هبة", "خالد", "رنا", "عمر", "دعاء")
FAMILY_NAMES = ("خليل", "النجار", "حمدان", "عودة", "المصري", "جرار", "صالح", "ابو عيشة")


class RecordFactory:
    def __init__(self, seed: int) -> None:
        self._random = Random(seed)  # noqa: S311 (sample data)

    def create_id(self) -> str:
        return str(UUID(int=self._random.getrandbits(128)))

    def create_record(self, table: str, **overrides: object) -> WireRecord:
        return self._create_metadata() | self._create_content(table) | overrides

    def create_records(self, table: str, count: int) -> list[WireRecord]:
        return [self.create_record(table) for _ in range(count)]

    def create_tombstone(self, **overrides: object) -> WireRecord:
        return self._create_metadata() | {"deleted": True, "purged": True} | overrides

    def _create_metadata(self) -> WireRecord:
        return {
            "id": self.create_id(),
            "updatedAt": BASE_TIMESTAMP,
            "edited": False,
            "deleted": False,
        }

    def _create_content(self, table: str) -> WireRecord:
        random = self._random
        name = " ".join((*random.sample(GIVEN_NAMES, 2), random.choice(FAMILY_NAMES)))
        is_round = random.random() < 0.9
        amount = random.randint(1, 60) * 1000 if is_round else random.randint(1, 60_000)
        day = (date(2024, 1, 1) + timedelta(days=random.randrange(1095))).isoformat()
        phone = f"+97059{random.randrange(10**7):07d}"
        row_hash = random.randbytes(32).hex()
        first_id, second_id = self.create_id(), self.create_id()
        content_by_table: dict[str, WireRecord] = {
            "merchants": {
                "businessName": f"متجر {name}",
                "phone": phone,
                "reminderTemplate": "مرحبا {name}، المتبقي {amount}",
                "amountTolerance": 250,
                "dateWindowDays": 7,
                "createdAt": BASE_TIMESTAMP,
            },
            "customers": {
                "name": name,
                "normalizedName": name,
                "phone": phone,
                "mergedIntoId": None,
                "createdAt": BASE_TIMESTAMP,
            },
            "importBatches": {
                "kind": "Bank",
                "fileName": "كشف البنك.xlsx",
                "rowCount": 12,
                "importedCount": 10,
                "skippedCount": 2,
                "columnMap": {"date": 0, "payer": 1, "amount": 3},
                "headerSignature": row_hash,
                "bankCode": "Other",
                "bankName": "بنك المدينة",
                "startDate": day,
                "endDate": day,
                "createdAt": BASE_TIMESTAMP,
            },
            "sales": {
                "customerId": first_id,
                "amount": amount,
                "currency": "ILS",
                "date": day,
                "method": "Bank",
                "cancelled": False,
                "reference": f"INV-{random.randrange(10**6)}",
                "note": None,
                "source": "Import",
                "importBatchId": second_id,
                "rowHash": row_hash,
                "createdAt": BASE_TIMESTAMP,
            },
            "bankLines": {
                "bankCode": "BOP",
                "bankName": None,
                "date": day,
                "payerText": f"حوالة من {name}",
                "normalizedPayer": name,
                "amount": amount,
                "reference": None,
                "rowHash": row_hash,
                "importBatchId": first_id,
                "ignored": False,
            },
            "payments": {
                "saleId": first_id,
                "amount": amount,
                "date": day,
                "method": "Cash",
                "createdAt": BASE_TIMESTAMP,
            },
            "matches": {
                "saleId": first_id,
                "bankLineId": second_id,
                "score": 96,
                "state": "Confirmed",
                "matchedBy": "Auto",
                "allocatedAmount": amount,
                "writeOffAmount": 0,
                "reasons": ["sameName", "sameAmount"],
                "createdAt": BASE_TIMESTAMP,
            },
            "payerAliases": {"customerId": first_id, "normalizedPayer": name},
            "bankAliases": {"bankCode": "BOP", "aliases": ["بنك فلسطين", 'B.O.P, "main" {1}']},
            "reminders": {
                "customerId": first_id,
                "saleIds": [second_id],
                "amount": amount,
                "sentAt": BASE_TIMESTAMP,
            },
        }
        return content_by_table[table]
