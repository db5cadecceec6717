"""Requests that Schemathesis generates from the committed OpenAPI file."""

import os

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.sync_client import create_account_token
from tests.support.api import EMAIL
from wislat.openapi import OPENAPI_PATH

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "25"))
CHECKS = [not_a_server_error, status_code_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


def list_operation_modes():
    """Pair each operation with valid input and, if it takes any input, with invalid input."""
    return [
        pytest.param(operation, mode, id=f"{operation.label} {mode.value}")
        for operation in (result.ok() for result in schema.get_all_operations())
        for mode in schemathesis.GenerationMode
        if mode.is_positive or operation.body or operation.query
    ]


@pytest.mark.parametrize(("operation", "mode"), list_operation_modes())
def test_generated_requests_get_documented_responses(http, engine, settings, operation, mode):
    @hypothesis.given(operation.as_strategy(generation_mode=mode))
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    def check_case(case):
        headers = {"Authorization": f"Bearer {create_account_token(engine, settings, EMAIL)}"}
        # A generated cursor is unknown, which would end every push before its records are stored.
        if isinstance(case.body, dict) and isinstance(case.body.get("since"), str):
            case.body["since"] = None
        case.validate_response(case.call(app=http.app, headers=headers), checks=CHECKS)

    check_case()
