"""Schemathesis sends each route valid and invalid input, with the ids of real objects in the path."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.environment import SERVER_DIRECTORY
from ransel.openapi import build_openapi_document, convert_rule_to_path
from tests.access.matrix import CASES, Scenario
from tests.support.discovery import import_submodules
from tests.support.factories import create_guardian, join_class

import_submodules("tests.access.cases")

CHECKS = [not_a_server_error, status_code_conformance, response_schema_conformance]


@pytest.fixture(scope="module")
def schema(app):
    return schemathesis.openapi.from_dict(build_openapi_document(app))


def list_documented_routes():
    paths = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"]
    return [
        (method, rule)
        for method, rule in map(str.split, sorted(CASES))
        if method.lower() in paths.get(convert_rule_to_path(rule), {})
    ]


@pytest.mark.parametrize(("method", "rule"), list_documented_routes())
def test_responses_follow_the_openapi_document(app, schema, method, rule):
    owner = create_guardian()
    request = {"path": rule, **CASES[f"{method} {rule}"].build_request(Scenario(owner, join_class(owner), owner))}
    _, path_parameters = app.url_map.bind("").match(request["path"].partition("?")[0], method)
    operation = schema[convert_rule_to_path(rule)][method]

    def check_case(case):
        case.path_parameters = {name: str(value) for name, value in path_parameters.items()}
        response = case.call(app=app, headers={"Authorization": f"Bearer {owner.token}", "Accept-Encoding": "identity"})
        case.validate_response(response, checks=CHECKS)

    valid_input = {"body": request["json"]} if operation.body else {}
    check_case(operation.Case(query=request.get("query_string"), **valid_input))

    if operation.body or operation.query:
        cases = st.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode])
        limits = settings(
            max_examples=6, deadline=None, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
        )
        seed(0)(limits(given(cases)(check_case)))()
