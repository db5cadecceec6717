from fastapi import APIRouter

from wislat.account.service import delete_account_data
from wislat.auth.dependencies import ClaimsDependency
from wislat.dependencies import EngineDependency
from wislat.errors import ErrorCode, describe_errors

router = APIRouter(tags=["account"])


@router.delete("/account", status_code=204, responses=describe_errors(ErrorCode.UNAUTHORIZED))
def delete_account(claims: ClaimsDependency, engine: EngineDependency) -> None:
    """Delete the account and all of its data. Idempotent, and accepts an expired token."""
    with engine.begin() as connection:
        delete_account_data(connection, claims.merchant_id)
