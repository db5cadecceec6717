"""A minimal client of the sync protocol, for tests and benchmarks."""

from typing import Any

from httpx2 import Client, Response
from sqlalchemy import Engine

from dev.sample_records import WireRecord, WireRecordSet
from wislat.account.service import find_or_create_account
from wislat.auth.tokens import create_token
from wislat.config import Settings

BATCH_SIZE = 500


def create_account_token(engine: Engine, settings: Settings, identity: str) -> str:
    """Return a token for `identity` without the sign-in code."""
    with engine.begin() as connection:
        return create_token(find_or_create_account(connection, identity).id, settings)


class SyncClient:
    """One phone: a token and a cursor. The `send_` methods return the response unchecked."""

    def __init__(self, http: Client, token: str) -> None:
        self.http = http
        self.token = token
        self.cursor: str | None = None

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}

    def send_push(self, records: WireRecordSet) -> Response:
        body = {"since": self.cursor, "records": records}
        return self.http.post("/sync/push", json=body, headers=self.headers)

    def send_pull(self, limit: int = BATCH_SIZE) -> Response:
        query = {"since": self.cursor} if self.cursor else {}
        return self.http.get("/sync/pull", params={"limit": limit, **query}, headers=self.headers)

    def send_deletion(self) -> Response:
        return self.http.delete("/account", headers=self.headers)

    def push_batch(self, **records: list[WireRecord]) -> dict[str, Any]:
        return self._store_cursor(self.send_push(records))

    def pull_page(self, limit: int = BATCH_SIZE) -> dict[str, Any]:
        return self._store_cursor(self.send_pull(limit))

    def push_all(self, record_set: WireRecordSet) -> None:
        for table, records in record_set.items():
            for start in range(0, len(records), BATCH_SIZE):
                self.push_batch(**{table: records[start : start + BATCH_SIZE]})

    def pull_all(self, limit: int = BATCH_SIZE) -> WireRecordSet:
        record_set: WireRecordSet = {}
        while True:
            page = self.pull_page(limit)
            for table, records in page["records"].items():
                record_set.setdefault(table, []).extend(records)
            if not page["hasMore"]:
                return record_set

    def _store_cursor(self, response: Response) -> dict[str, Any]:
        body: dict[str, Any] = response.raise_for_status().json()
        self.cursor = body["cursor"]
        return body


def sort_records(record_set: WireRecordSet) -> WireRecordSet:
    """Return `record_set` in id order, because a page's records are unordered."""
    return {
        table: sorted(records, key=lambda record: record["id"])
        for table, records in record_set.items()
    }
