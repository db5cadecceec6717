from fastapi import APIRouter
from sqlalchemy import select

from wislat.dependencies import EngineDependency
from wislat.errors import describe_errors

router = APIRouter(tags=["health"])


@router.get("/health", responses=describe_errors())
@router.head("/health", include_in_schema=False)
def check_health(engine: EngineDependency) -> None:
    """Respond with 200 if the database answers."""
    with engine.connect() as connection:
        connection.execute(select(1))
