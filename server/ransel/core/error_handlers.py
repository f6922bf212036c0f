import logging
import traceback
from http import HTTPStatus

from apiflask import APIFlask, HTTPError
from flask import request
from flask.typing import ResponseReturnValue
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from ransel.core.errors import ApiError, InvalidInputError

logger = logging.getLogger(__name__)


def convert_exception(error: Exception) -> ApiError:
    """Return the error that the client gets for `error`, and log the unexpected ones."""
    if isinstance(error, ApiError):
        return error
    # An exception's message can quote a row or an input value, so only its type and stack are logged.
    logger.error("Unhandled %s\n%s", type(error).__name__, "".join(traceback.format_tb(error.__traceback__)))
    if isinstance(error, OperationalError | PoolTimeoutError | RedisError):
        return ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", "PostgreSQL or Redis is unavailable.")
    return ApiError(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "The server failed to handle the request.")


def _convert_http_exception(error: HTTPException) -> ApiError:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    match status:
        case HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            return ApiError(status, "body_too_large", f"The request body exceeds {request.max_content_length} bytes.")
        case HTTPStatus.TOO_MANY_REQUESTS:
            return ApiError(status, "rate_limited", f"The rate limit of {error.description} is exceeded.")
        case HTTPStatus.NOT_FOUND | HTTPStatus.METHOD_NOT_ALLOWED:
            return ApiError(status, "unknown_route", "No route matches the request's method and path.")
        case _:
            return ApiError(status, "bad_request", error.description or error.name)


def _convert_validation_error(error: HTTPError) -> ApiError:
    (field_errors,) = error.detail.values()
    return InvalidInputError({field: messages[0] for field, messages in field_errors.items()})


def _build_response(error: ApiError) -> ResponseReturnValue:
    return error.body.model_dump(), error.status


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(HTTPError, lambda error: _build_response(_convert_validation_error(error)))
    app.register_error_handler(HTTPException, lambda error: _build_response(_convert_http_exception(error)))
    app.register_error_handler(Exception, lambda error: _build_response(convert_exception(error)))
