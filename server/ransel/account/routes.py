from apiflask import APIBlueprint, EmptySchema
from apiflask.types import ResponsesObjectType
from flask import Response, send_file

from ransel.account import deletion, export
from ransel.auth.guard import get_current_user
from ransel.core.request import get_session

blueprint = APIBlueprint("account", __name__)

ZIP_RESPONSES: ResponsesObjectType = {200: {"description": "data.json and photos/", "content": {"application/zip": {}}}}


@blueprint.get("/me/export")
@blueprint.doc(responses=ZIP_RESPONSES)
def export_account() -> Response:
    archive_file = export.build_archive(get_session(), get_current_user())
    response = send_file(archive_file, "application/zip", as_attachment=True, download_name="ransel.zip")
    response.cache_control.no_store = True
    return response


@blueprint.delete("/me")
@blueprint.output(EmptySchema, status_code=204)
def delete_account() -> None:
    deletion.delete_account(get_session(), get_current_user())
