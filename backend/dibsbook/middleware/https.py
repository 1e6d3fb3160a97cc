from starlette.types import ASGIApp, Receive, Scope, Send

from dibsbook.error_handlers import build_error_response
from dibsbook.errors import HttpsRequiredError
from dibsbook.network import is_loopback_host


class RequireHttpsMiddleware:
    """Refuses plain HTTP and WebSocket connections from any client but a loopback one."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        client = scope.get("client")
        if scope.get("scheme") in ("http", "ws") and not (client and is_loopback_host(client[0])):
            await build_error_response(HttpsRequiredError())(scope, receive, send)
        else:
            await self._app(scope, receive, send)
