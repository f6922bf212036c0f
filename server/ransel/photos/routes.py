from uuid import UUID

from apiflask import APIBlueprint
from apiflask.types import ResponsesObjectType
from flask import Response, request

from ransel.access.photos import get_readable_photo
from ransel.auth.guard import get_current_user
from ransel.core.limits import MAX_PHOTO_BYTES
from ransel.core.request import get_session
from ransel.core.storage import read_file
from ransel.events.schemas import EventEntity
from ransel.events.serializers import serialize_events
from ransel.photos import galleries, service
from ransel.photos.schemas import EventPhotosInput, PhotoReference, PhotoUploadQuery
from ransel.sync.responses import serialize_entity

blueprint = APIBlueprint("photos", __name__)

JPEG_RESPONSES: ResponsesObjectType = {200: {"description": "The JPEG file", "content": {"image/jpeg": {}}}}


@blueprint.post("/photos")
@blueprint.input(PhotoUploadQuery, location="query")
@blueprint.output(PhotoReference, status_code=201)
def upload_photo(query_data: PhotoUploadQuery) -> PhotoReference:
    """Upload the image file that is the request body."""
    request.max_content_length = MAX_PHOTO_BYTES
    photo = service.upload_photo(get_session(), get_current_user(), query_data.client_id, request.get_data())
    return PhotoReference.from_photo(photo)


@blueprint.get("/photos/<uuid:photo_id>")
@blueprint.doc(responses=JPEG_RESPONSES)
def download_photo(photo_id: UUID) -> Response:
    return _build_jpeg_response(get_readable_photo(get_session(), get_current_user(), photo_id).image_key)


@blueprint.get("/photos/<uuid:photo_id>/thumbnail")
@blueprint.doc(responses=JPEG_RESPONSES)
def download_thumbnail(photo_id: UUID) -> Response:
    return _build_jpeg_response(get_readable_photo(get_session(), get_current_user(), photo_id).thumbnail_key)


@blueprint.post("/events/<uuid:event_id>/photos")
@blueprint.input(EventPhotosInput)
@blueprint.output(EventEntity)
def add_event_photos(event_id: UUID, json_data: EventPhotosInput) -> EventEntity:
    galleries.add_event_photos(get_session(), get_current_user(), event_id, json_data.photo_ids)
    return serialize_entity(serialize_events, event_id)


@blueprint.delete("/events/<uuid:event_id>/photos/<uuid:photo_id>")
@blueprint.output(EventEntity)
def remove_event_photo(event_id: UUID, photo_id: UUID) -> EventEntity:
    galleries.remove_event_photo(get_session(), get_current_user(), event_id, photo_id)
    return serialize_entity(serialize_events, event_id)


def _build_jpeg_response(key: str) -> Response:
    headers = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}
    return Response(read_file(key), mimetype="image/jpeg", headers=headers)
