from apiflask import APIBlueprint
from flask import request

from ransel.auth.guard import get_current_user
from ransel.core.limits import MAX_PHOTO_BYTES
from ransel.core.request import get_session
from ransel.photos import service
from ransel.photos.schemas import PhotoReference, PhotoUploadQuery

blueprint = APIBlueprint("photos", __name__)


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
