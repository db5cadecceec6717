"""The base class and field types of request and response bodies."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_SAFE_INTEGER = 2**53 - 1

Timestamp = Annotated[
    int, Field(ge=0, le=MAX_SAFE_INTEGER, description="Milliseconds since the Unix epoch.")
]


class Schema(BaseModel):
    """A JSON object with camelCase keys, no unknown key and no type coercion."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, extra="forbid", strict=True
    )


def is_none(value: object) -> bool:
    """The `exclude_if` predicate of a field that is omitted instead of being null."""
    return value is None
