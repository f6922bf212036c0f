from http import HTTPStatus
from typing import NoReturn

from apiflask import APIFlask
from flask import Request, Response
from flask.json.provider import DefaultJSONProvider
from flask.typing import ResponseReturnValue
from pydantic_core import to_json

from ransel.core.errors import ApiError
from ransel.core.request import get_session


class JsonRequest(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> NoReturn:
        raise ApiError(HTTPStatus.BAD_REQUEST, "malformed_json", f"The request body is not valid JSON: {e}.")


class PydanticJsonProvider(DefaultJSONProvider):
    """Encodes several times faster than the standard library, and does not escape non-ASCII text."""

    def dumps(self, obj: object, **_options: object) -> str:
        return to_json(obj).decode()


class Application(APIFlask):
    json_provider_class = PydanticJsonProvider
    request_class = JsonRequest

    def dispatch_request(self) -> ResponseReturnValue:
        """Commit after a view that returns. An exception from the view or the commit reaches the error handlers."""
        response = super().dispatch_request()
        get_session().commit()
        return response

    def process_response(self, response: Response) -> Response:
        # iOS and Android would otherwise keep responses in an unencrypted disk cache that survives sign-out.
        response.headers.setdefault("Cache-Control", "no-store")
        return super().process_response(response)
