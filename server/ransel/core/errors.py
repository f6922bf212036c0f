from http import HTTPStatus

from ransel.core.schemas import Schema


class ErrorBody(Schema):
    code: str
    message: str
    fields: dict[str, str]


class ApiError(Exception):
    """An error that the client gets as an `ErrorBody`. The app shows the translation of `code`."""

    def __init__(self, status: int, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorBody(code=code, message=message, fields=fields or {})


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, "unauthorized", "The token is missing, invalid, expired or revoked.")


class ForbiddenError(ApiError):
    """Covers missing objects too, so that a response never reveals whether an id exists."""

    def __init__(self) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, "forbidden", "The object does not exist, or access to it is denied.")


class BusinessRuleError(ApiError):
    def __init__(self, code: str, message: str, field: str | None = None) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message, {field: message} if field else None)


class InvalidInputError(ApiError):
    def __init__(self, fields: dict[str, str]) -> None:
        message = f"Invalid value for: {', '.join(fields)}."
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_input", message, fields)
