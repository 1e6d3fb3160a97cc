"""Turns every failure into the one error body."""

import logging

from fastapi import FastAPI, Response
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException

from dibsbook import errors
from dibsbook.sync.validation import InvalidRecordsError, extract_invalid_records

logger = logging.getLogger(__name__)

# FastAPI's remaining HTTPException is the 400 for a body that it cannot parse.
ERRORS_BY_STATUS_CODE = {
    error.status_code: error
    for error in (errors.NotFoundError, errors.MethodNotAllowedError, errors.RequestTooLargeError)
}


def build_error_response(error: errors.DibsbookError) -> Response:
    body = error.build_body().model_dump_json()
    return Response(body, error.status_code, error.headers, media_type="application/json")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.DibsbookError)
    async def handle_dibsbook_error(_: HTTPConnection, error: errors.DibsbookError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: HTTPConnection, error: RequestValidationError) -> Response:
        if invalid_records := extract_invalid_records(error):
            return build_error_response(InvalidRecordsError(invalid_records))
        # Pydantic's messages can quote the input, so only locations and error types are returned.
        details = (f"{'.'.join(map(str, item['loc']))}: {item['type']}" for item in error.errors())
        return build_error_response(errors.InvalidRequestError("; ".join(details)))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: HTTPConnection, exception: HTTPException) -> Response:
        error_class = ERRORS_BY_STATUS_CODE.get(exception.status_code, errors.InvalidRequestError)
        error = error_class(exception.detail)
        error.headers.update(exception.headers or {})
        return build_error_response(error)

    @app.exception_handler(DBAPIError)
    async def handle_database_error(_: HTTPConnection, error: DBAPIError) -> Response:
        # MySQL's message can quote a value, so only its error number is logged.
        error_number = error.orig and error.orig.args[:1]
        logger.error("MySQL request failed: %s %s", type(error).__name__, error_number)
        return build_error_response(errors.DatabaseUnavailableError())

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: HTTPConnection, error: Exception) -> Response:
        return build_error_response(errors.InternalError())
