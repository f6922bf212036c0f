from uuid import UUID

from apiflask import APIBlueprint
from apiflask.types import ResponsesObjectType
from flask import Response, request

from ransel.access.photos import get_readable_photo
from ransel.auth.guard import get_current_user
from ransel.core.limits import MAX_PHOTO_BYTES
from ransel.core.request import get_session
from ransel.core.storage import read_file
from ransel.photos import service
from ransel.photos.schemas import PhotoReference, PhotoUploadQuery

blueprint = APIBlueprint("photos", __name__)

JPEG_RESPONSES: ResponsesObjectType = {200: {"description": "The JPEG file", "content": {"image/jpeg": {}}}}


@blueprint.post("/photos")
@blueprint.input(PhotoUploadQuery, location="query")
@blueprint.output(PhotoReference, status_code=201)
def upload_photo(query_data: PhotoUploadQuery) -> PhotoReference:
    """Upload the image file that is the request body."""
    session = get_session()
    # Ending authentication's transaction returns its connection to the pool during a slow upload.
    session.commit()
    request.max_content_length = MAX_PHOTO_BYTES
    photo = service.upload_photo(session, get_current_user(), query_data.client_id, request.get_data())
    return PhotoReference.from_photo(photo)


@blueprint.get("/photos/<uuid:photo_id>")
@blueprint.doc(responses=JPEG_RESPONSES)
def download_photo(photo_id: UUID) -> Response:
    return _build_jpeg_response(get_readable_photo(get_session(), get_current_user(), photo_id).image_key)


@blueprint.get("/photos/<uuid:photo_id>/thumbnail")
@blueprint.doc(responses=JPEG_RESPONSES)
def download_thumbnail(photo_id: UUID) -> Response:
    return _build_jpeg_response(get_readable_photo(get_session(), get_current_user(), photo_id).thumbnail_key)


def _build_jpeg_response(key: str) -> Response:
    headers = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}
    return Response(read_file(key), mimetype="image/jpeg", headers=headers)
