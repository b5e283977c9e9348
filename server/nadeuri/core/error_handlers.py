"""Converts every failure to the ErrorResponse format."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from nadeuri.core.errors import (
    ApiError,
    ErrorResponse,
    InvalidRequestError,
    NotFoundError,
    ServiceUnavailableError,
    UnauthorizedError,
)

logger = logging.getLogger(__name__)

DATABASE_RETRY_SECONDS = 2

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    422: {"model": ErrorResponse, "description": "The value of `field` is invalid"},
    "4XX": {"model": ErrorResponse, "description": "The request is refused; `code` says why"},
    503: {"model": ErrorResponse, "description": "A backing service is unavailable"},
}

_CODES_BY_STATUS: dict[int, str] = {
    HTTPStatus.UNAUTHORIZED: UnauthorizedError.code,
    HTTPStatus.NOT_FOUND: NotFoundError.code,
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "payload_too_large",
}


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(database_errors.OperationalError)(_handle_database_outage)
    app.exception_handler(database_errors.TimeoutError)(_handle_database_outage)
    app.exception_handler(database_errors.IntegrityError)(_handle_rejected_statement)
    app.exception_handler(database_errors.DataError)(_handle_rejected_statement)
    app.exception_handler(Exception)(_handle_unexpected_error)


def _build_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(), status_code, headers)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error), field=error.field)
    return _build_response(error.status_code, body, error.headers)


async def _handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    details = error.errors()[0]
    request_part, *field_path = details["loc"]
    # For malformed JSON, field_path holds a character offset.
    has_field = bool(field_path) and details["type"] != "json_invalid"
    field = ".".join(map(str, field_path)) if has_field else request_part
    return await _handle_api_error(
        request, InvalidRequestError(f"{field}: {details['msg']}", field=field)
    )


async def _handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = _CODES_BY_STATUS.get(error.status_code, ApiError.code)
    body = ErrorResponse(code=code, message=error.detail)
    return _build_response(error.status_code, body, error.headers)


async def _handle_database_outage(request: Request, error: Exception) -> JSONResponse:
    logger.warning("Database unavailable: %s", str(error).partition("\n")[0])
    headers = {"Retry-After": str(DATABASE_RETRY_SECONDS)}
    return await _handle_api_error(
        request, ServiceUnavailableError("The database is unavailable", headers=headers)
    )


async def _handle_rejected_statement(
    request: Request, error: database_errors.DBAPIError
) -> JSONResponse:
    # PostgreSQL's own message quotes the offending row, which can hold an email address.
    logger.error("%s in statement: %s", type(error.orig).__name__, error.statement)
    return await _handle_unexpected_error(request, error)


async def _handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    body = ErrorResponse(code="internal_error", message="Internal server error")
    return _build_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)
