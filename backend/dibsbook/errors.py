from collections import defaultdict
from enum import StrEnum, auto
from math import ceil
from typing import Any, ClassVar

from dibsbook.schemas import Schema


class ErrorCode(StrEnum):
    ACCOUNT_DELETED = auto()
    CURSOR_INVALID = auto()
    DATABASE_UNAVAILABLE = auto()
    HTTPS_REQUIRED = auto()
    INTERNAL_ERROR = auto()
    INVALID_CODE = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_IMAGE = auto()
    INVALID_RECORDS = auto()
    INVALID_REQUEST = auto()
    INVALID_TOKEN = auto()
    MAIL_UNAVAILABLE = auto()
    METHOD_NOT_ALLOWED = auto()
    NOT_FOUND = auto()
    RATE_LIMITED = auto()
    REQUEST_TOO_LARGE = auto()


class ErrorResponse(Schema):
    code: ErrorCode
    message: str


class DibsbookError(Exception):
    """An error with an HTTP response. `message` is sent to the client, so it never holds input."""

    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]
    default_message: ClassVar[str]

    def __init__(self, message: str | None = None) -> None:
        super().__init__(message or self.default_message)
        self.headers = {"WWW-Authenticate": "Bearer"} if self.status_code == 401 else {}

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=str(self))


class InvalidCredentialsError(DibsbookError):
    status_code = 401
    code = ErrorCode.INVALID_CREDENTIALS
    default_message = "The code or password is not valid for this email."


class InvalidTokenError(DibsbookError):
    status_code = 401
    code = ErrorCode.INVALID_TOKEN
    default_message = "The token is missing, expired or revoked."


class AccountDeletedError(DibsbookError):
    status_code = 401
    code = ErrorCode.ACCOUNT_DELETED
    default_message = "The account was deleted."


class InvalidCodeError(DibsbookError):
    status_code = 403
    code = ErrorCode.INVALID_CODE
    default_message = "The code is wrong, expired or already used."


class HttpsRequiredError(DibsbookError):
    status_code = 400
    code = ErrorCode.HTTPS_REQUIRED
    default_message = "The request must use HTTPS."


class NotFoundError(DibsbookError):
    status_code = 404
    code = ErrorCode.NOT_FOUND
    default_message = "The resource does not exist."


class MethodNotAllowedError(DibsbookError):
    status_code = 405
    code = ErrorCode.METHOD_NOT_ALLOWED
    default_message = "The resource does not support this method."


class CursorInvalidError(DibsbookError):
    status_code = 409
    code = ErrorCode.CURSOR_INVALID
    default_message = "The cursor does not belong to the stored history. Sync with a null cursor."


class RequestTooLargeError(DibsbookError):
    status_code = 413
    code = ErrorCode.REQUEST_TOO_LARGE
    default_message = "The request exceeds a size limit."


class InvalidRequestError(DibsbookError):
    status_code = 422
    code = ErrorCode.INVALID_REQUEST
    default_message = "The request body is malformed."


class InvalidImageError(DibsbookError):
    status_code = 422
    code = ErrorCode.INVALID_IMAGE
    default_message = "The file is not a readable PNG, JPEG or WebP image."


class RateLimitedError(DibsbookError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED
    default_message = "A rate limit was exceeded. Retry-After holds the delay in seconds."

    def __init__(self, retry_after_seconds: float) -> None:
        super().__init__()
        self.headers["Retry-After"] = str(max(1, ceil(retry_after_seconds)))


class InternalError(DibsbookError):
    status_code = 500
    code = ErrorCode.INTERNAL_ERROR
    default_message = "The server failed unexpectedly."


class MailUnavailableError(DibsbookError):
    status_code = 503
    code = ErrorCode.MAIL_UNAVAILABLE
    default_message = "The SMTP server did not accept the mail."


class DatabaseUnavailableError(DibsbookError):
    status_code = 503
    code = ErrorCode.DATABASE_UNAVAILABLE
    default_message = "The database is unavailable."


GENERAL_ERRORS = [HttpsRequiredError, InternalError, DatabaseUnavailableError]
BODY_ERRORS = [RequestTooLargeError, InvalidRequestError]


def describe_errors(*errors: type[DibsbookError]) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` for `errors` and for those that any route can raise."""
    descriptions: dict[int, list[str]] = defaultdict(list)
    all_errors: list[type[DibsbookError]] = [*errors, *GENERAL_ERRORS]
    for error in all_errors:
        descriptions[error.status_code].append(f"`{error.code}`: {error.default_message}")
    return {
        status_code: {"model": ErrorResponse, "description": " ".join(descriptions[status_code])}
        for status_code in sorted(descriptions)
    }
