from typing import Annotated

from fastapi import APIRouter, Query

from wislat.auth.dependencies import ClaimsDependency
from wislat.dependencies import EngineDependency
from wislat.errors import ErrorCode, describe_errors
from wislat.sync.limits import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from wislat.sync.pull import pull_page
from wislat.sync.push import push_batch
from wislat.sync.schemas import PullResponse, PushRequest, PushResponse

COMMON_ERRORS = (
    ErrorCode.INVALID_REQUEST,
    ErrorCode.UNAUTHORIZED,
    ErrorCode.ACCOUNT_DELETED,
    ErrorCode.UNKNOWN_CURSOR,
)

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push", responses=describe_errors(*COMMON_ERRORS, ErrorCode.REQUEST_TOO_LARGE))
def push_records(
    body: PushRequest, claims: ClaimsDependency, engine: EngineDependency
) -> PushResponse:
    """Store a batch of records in one transaction, with a result for each record."""
    return push_batch(engine, claims, body)


@router.get("/pull", responses=describe_errors(*COMMON_ERRORS))
def pull_records(
    claims: ClaimsDependency,
    engine: EngineDependency,
    since: Annotated[str | None, Query(description="The phone's cursor, if it has one.")] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PullResponse:
    """Return a page of the records that changed after `since`."""
    return pull_page(engine, claims, since, limit)
