from functools import lru_cache
from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Response, request

from ransel.core.request import get_session
from ransel.schools import service
from ransel.schools.cli import register_commands
from ransel.schools.schemas import SchoolList

blueprint = APIBlueprint("schools", __name__, cli_group=None)
blueprint.cli.add_command(register_commands)


@blueprint.get("/schools")
@blueprint.output(SchoolList)
def list_schools() -> Response:
    """Return the whole register, or 304 when If-None-Match has its ETag."""
    checksum = service.compute_register_checksum(get_session())
    if request.if_none_match.contains_weak(checksum):
        response = Response(status=HTTPStatus.NOT_MODIFIED)
    else:
        response = Response(_serialize_register(checksum), mimetype="application/json")
    response.set_etag(checksum, weak=True)
    return response


@lru_cache(maxsize=1)
def _serialize_register(_checksum: str) -> str:
    return SchoolList(schools=service.list_schools(get_session())).model_dump_json()
