"""The limit on a request's body, and the response to an unhandled exception."""

import logging
import traceback

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from wislat.error_handlers import create_error_response
from wislat.errors import ApiError, ErrorCode

MAX_BODY_BYTES = 8 * 1024 * 1024

logger = logging.getLogger(__name__)


class BodyLimitMiddleware:
    """Limits the body to `MAX_BODY_BYTES`. FastAPI's own limit responds without an error code."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                raise HTTPException(413, f"The request body exceeds {MAX_BODY_BYTES} bytes.")
            return message

        await self.app(scope, receive_within_limit, send)


class UnhandledErrorMiddleware:
    """Logs an exception's type and stack. Its message is omitted because it can quote a row."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await self.app(scope, receive, send)
        except Exception as error:
            if scope["type"] != "http":
                raise
            stack = "".join(traceback.format_tb(error.__traceback__))
            logger.error("Unhandled %s in %s\n%s", type(error).__name__, scope["path"], stack)
            response = create_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "Internal error."))
            await response(scope, receive, send)
