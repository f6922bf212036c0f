from tests.access.matrix import MEMBERS, OWNER_ONLY, READERS, SIGNED_IN, access_case
from tests.support.events import create_event
from tests.support.factories import create_client_id
from tests.support.photos import add_event_photo, build_image, upload_photo


@access_case("POST /photos", SIGNED_IN)
def build_upload(scenario):
    return {"data": build_image(), "query_string": {"clientId": create_client_id()}}


@access_case("GET /photos/<uuid:photo_id>", READERS)
def build_download(scenario):
    return {"path": f"/photos/{add_event_photo(scenario.owner, create_event(scenario.owner))}"}


@access_case("GET /photos/<uuid:photo_id>/thumbnail", READERS)
def build_thumbnail_download(scenario):
    return {"path": f"{build_download(scenario)['path']}/thumbnail"}


@access_case("POST /events/<uuid:event_id>/photos", MEMBERS)
def build_event_photo_addition(scenario):
    event = create_event(scenario.owner)
    return {"path": f"/events/{event['id']}/photos", "json": {"photoIds": [upload_photo(scenario.caller)]}}


@access_case("DELETE /events/<uuid:event_id>/photos/<uuid:photo_id>", OWNER_ONLY)
def build_event_photo_removal(scenario):
    event = create_event(scenario.owner)
    return {"path": f"/events/{event['id']}/photos/{add_event_photo(scenario.owner, event)}"}
