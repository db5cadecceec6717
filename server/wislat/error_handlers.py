"""Turns each expected exception into an `ErrorResponse`, and keeps request data out of the log."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import Response
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from wislat.errors import STATUS_BY_CODE, ApiError, ErrorCode, ErrorResponse

CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.REQUEST_TOO_LARGE,
}

logger = logging.getLogger(__name__)


def create_error_response(error: ApiError, headers: Mapping[str, str] | None = None) -> Response:
    body = ErrorResponse(
        code=error.code, message=error.message, retry_after_seconds=error.retry_after_seconds
    )
    response = Response(
        body.model_dump_json(by_alias=True),
        STATUS_BY_CODE[error.code],
        headers,
        media_type="application/json",
    )
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if error.code is ErrorCode.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return create_error_response(error)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        code = CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return create_error_response(ApiError(code, error.detail), error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        first_error = error.errors()[0]
        message = f"{first_error['loc']!a}: {first_error['msg']}"
        return create_error_response(ApiError(ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> Response:
        logger.error("The database is unavailable: %s", type(error.__cause__ or error).__name__)
        return create_error_response(
            ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable.")
        )
