"""Parts of module-level statements. Building a statement often takes longer than executing it."""

from typing import Any

from sqlalchemy import ARRAY, ColumnElement, any_, bindparam
from sqlalchemy.orm import QueryableAttribute


def match_any(column: ColumnElement[Any] | QueryableAttribute[Any], parameter_name: str) -> ColumnElement[bool]:
    """`column` equals an element of the collection that is bound to `parameter_name`.

    Unlike with `in_`, the SQL is the same for every element count, so it is compiled and prepared once.
    """
    return column == any_(bindparam(parameter_name, type_=ARRAY(column.type, dimensions=1)))
