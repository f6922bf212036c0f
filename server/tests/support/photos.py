from io import BytesIO

from PIL import Image

from tests.support.factories import create_client_id
from tests.support.guardian import expect_success


def build_image(size=(40, 30), image_format="JPEG", mode="RGB", **save_options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def send_upload(guardian, content, client_id=None):
    query = {"clientId": client_id or create_client_id()}
    return guardian.post("/photos", data=content, query_string=query, content_type="image/jpeg")


def upload_photo(guardian, content=None):
    """Upload an image, and return the photo's id."""
    return expect_success(send_upload(guardian, content or build_image()))["id"]


def get_download_status(guardian, photo_id):
    return guardian.get(f"/photos/{photo_id}").status_code


def add_event_photo(guardian, event):
    """Upload an image to the event's gallery, and return the photo's id."""
    photo_id = upload_photo(guardian)
    expect_success(guardian.post(f"/events/{event['id']}/photos", {"photoIds": [photo_id]}))
    return photo_id


def list_photo_ids(post):
    return [photo["id"] for photo in post["engagement"]["photos"]]


def send_photo_message(guardian):
    """Send an image to the guardian's class conversation, and return the photo's id."""
    conversation = guardian.get_entity("conversation", kind="class")
    body = {"clientId": create_client_id(), "text": "", "photoId": upload_photo(guardian)}
    return expect_success(guardian.post(f"/conversations/{conversation['id']}/messages", body))["photo"]["id"]
