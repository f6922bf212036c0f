from typing import get_type_hints

from pydantic import BaseModel

from ransel.core.schemas import Schema
from ransel.openapi import build_openapi_document


def list_subclasses(base_class):
    subclasses = base_class.__subclasses__()
    return set(subclasses).union(*map(list_subclasses, subclasses))


def test_each_view_returns_its_declared_output(app):
    declared_names = {
        operation["operationId"]: schema["$ref"].rpartition("/")[2]
        for operations in build_openapi_document(app)["paths"].values()
        for operation in operations.values()
        for status, response in operation["responses"].items()
        if status.startswith("2")
        and "$ref" in (schema := response.get("content", {}).get("application/json", {}).get("schema", {}))
    }
    return_types = {view.__name__: get_type_hints(view).get("return") for view in app.view_functions.values()}
    returned_names = {
        name: return_type.__name__
        for name, return_type in return_types.items()
        if isinstance(return_type, type) and issubclass(return_type, BaseModel)
    }

    assert returned_names.items() <= declared_names.items()


def test_view_names_are_unique_operation_ids(app):
    names = [view.__name__ for view in app.view_functions.values()]

    assert sorted(names) == sorted(set(names))


def test_schema_names_are_unique_component_names():
    names = [schema.__name__ for schema in list_subclasses(Schema)]

    assert sorted(names) == sorted(set(names))
