import json

import pytest

from ransel.core.limits import MAX_JSON_BODY_BYTES
from tests.support.guardian import get_error


@pytest.mark.parametrize("body", [b'{"firstName": ', b"", b"\xff\xfe\xfd"])
def test_malformed_json_is_refused(outsider, body):
    response = outsider.patch("/me", data=body, content_type="application/json")

    assert get_error(response) == (400, "malformed_json")


def test_oversized_body_is_refused_with_the_limit(outsider):
    response = outsider.patch("/me", {"firstName": "Åse", "address": "x" * MAX_JSON_BODY_BYTES})

    assert get_error(response) == (413, "body_too_large")
    assert str(MAX_JSON_BODY_BYTES) in response.json["message"]
    assert outsider.get_entity("profile")["firstName"] == "Ola"


def test_invalid_input_names_the_field_and_the_limit(outsider):
    response = outsider.patch("/me", {"firstName": "x" * 201})

    assert get_error(response) == (422, "invalid_input")
    assert "200" in response.json["fields"]["firstName"]


@pytest.mark.parametrize("text", ["a\0b", "\ud800"])
def test_text_that_postgresql_cannot_store_is_refused(outsider, text):
    response = outsider.patch("/me", data=json.dumps({"firstName": text}), content_type="application/json")

    assert get_error(response) == (422, "invalid_input")


def test_unknown_route_has_the_common_error_body(client):
    assert get_error(client.get("/missing")) == (404, "unknown_route")
