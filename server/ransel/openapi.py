import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic.json_schema import models_json_schema

from ransel.auth.guard import is_anonymous_view
from ransel.core.errors import ErrorBody
from ransel.realtime.schemas import ClientFrame, ServerFrame

SCHEMA_PREFIX = "#/components/schemas/"
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_PREFIX}ErrorBody"}}},
}


def convert_rule_to_path(rule: str) -> str:
    return re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule)


def build_openapi_document(app: APIFlask) -> dict[str, Any]:
    """Return APIFlask's document with flat schema names, the error body, the socket frames and the bearer token."""
    # APIFlask names a nested schema `Parent.Child`.
    document: dict[str, Any] = json.loads(re.sub(rf"{SCHEMA_PREFIX}\w+\.", SCHEMA_PREFIX, json.dumps(app.spec)))
    schemas = {name.rpartition(".")[2]: schema for name, schema in document["components"]["schemas"].items()}
    _, additional_schemas = models_json_schema(
        [(model, "validation") for model in (ErrorBody, ClientFrame, ServerFrame)],
        ref_template=SCHEMA_PREFIX + "{model}",
    )
    document["components"] = {
        "schemas": additional_schemas["$defs"] | schemas,
        "securitySchemes": {"sessionToken": {"type": "http", "scheme": "bearer"}},
    }
    document["security"] = [{"sessionToken": []}]

    for rule in app.url_map.iter_rules():
        path = convert_rule_to_path(rule.rule)
        view = app.view_functions[rule.endpoint]
        for method, operation in document["paths"].get(path, {}).items():
            if method.upper() in (rule.methods or ()):
                operation["operationId"] = view.__name__
                operation["responses"]["default"] = ERROR_RESPONSE
                if is_anonymous_view(view):
                    operation["security"] = []
    return document
