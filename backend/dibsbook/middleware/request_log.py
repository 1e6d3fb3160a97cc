import logging
from contextvars import ContextVar
from dataclasses import dataclass
from time import perf_counter

from starlette import status
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("dibsbook.requests")


@dataclass
class RequestMetrics:
    status_code: int = status.HTTP_500_INTERNAL_SERVER_ERROR
    statement_count: int = 0


current_metrics: ContextVar[RequestMetrics] = ContextVar("current_metrics")


def count_statement(*_: object) -> None:
    """Listener for SQLAlchemy's `before_cursor_execute` event."""
    if metrics := current_metrics.get(None):
        metrics.statement_count += 1


class RequestLogMiddleware:
    """Logs one line per request. It names the matched route, as a raw URL could hold a secret."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        metrics = RequestMetrics()
        current_metrics.set(metrics)
        start_time = perf_counter()

        async def send_and_record_status(message: Message) -> None:
            if message["type"] == "http.response.start":
                metrics.status_code = message["status"]
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        finally:
            logger.info(
                "%s %s status=%d duration_ms=%.1f statements=%d",
                scope["method"],
                scope["route"].path if "route" in scope else "(no route)",
                metrics.status_code,
                (perf_counter() - start_time) * 1000,
                metrics.statement_count,
            )
