"""Decides between a pushed record and the stored version of it."""

from typing import Literal, NamedTuple

from wislat.sync.records import Record, Tombstone

MAX_CLOCK_SKEW_MS = 60_000


class Resolution(NamedTuple):
    status: Literal["accepted", "clamped", "superseded"]
    winner: Record


def resolve_conflict(pushed: Record, stored: Record | None, server_time: int) -> Resolution:
    """Return the winner, which is the `stored` object itself if nothing is to be written."""
    if stored is not None and vars(pushed) == vars(stored):
        return Resolution("accepted", stored)
    candidate = clamp_timestamp(pushed, stored, server_time)
    if stored is not None and get_rank(candidate) <= get_rank(stored):
        return Resolution("superseded", stored)
    return Resolution("accepted" if candidate is pushed else "clamped", candidate)


def clamp_timestamp(pushed: Record, stored: Record | None, server_time: int) -> Record:
    """Treat a record from the future as written on arrival, and so after the stored version."""
    if pushed.updated_at <= server_time + MAX_CLOCK_SKEW_MS:
        return pushed
    updated_at = server_time if stored is None else max(server_time, stored.updated_at + 1)
    return pushed.model_copy(update={"updated_at": updated_at})


def get_rank(record: Record) -> tuple[bool, int, bool]:
    return record.edited, record.updated_at, isinstance(record, Tombstone)
