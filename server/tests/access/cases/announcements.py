from tests.access.matrix import MEMBERS, OWNER_ONLY, READERS, SIGNED_IN, access_case
from tests.support.announcements import (
    COLLECTION,
    POLL,
    VIPPS_NUMBER,
    build_announcement_body,
    create_announcement,
)


def create_announcement_path(scenario):
    return f"/announcements/{create_announcement(scenario.owner, poll=POLL, collection=COLLECTION)['id']}"


@access_case("POST /announcements", MEMBERS)
def build_announcement_creation(scenario):
    return {"json": build_announcement_body(scenario.placement["classId"])}


@access_case("PUT /announcements/<uuid:announcement_id>", OWNER_ONLY)
def build_announcement_update(scenario):
    return {"path": create_announcement_path(scenario), **build_announcement_creation(scenario)}


@access_case("DELETE /announcements/<uuid:announcement_id>", OWNER_ONLY)
def build_announcement_deletion(scenario):
    return {"path": create_announcement_path(scenario)}


@access_case("PUT /announcements/<uuid:announcement_id>/vote", MEMBERS)
def build_vote(scenario):
    return {"path": f"{create_announcement_path(scenario)}/vote", "json": {"optionIndexes": [0]}}


@access_case("GET /announcements/<uuid:announcement_id>/voters", READERS)
def build_voter_query(scenario):
    return {"path": f"{create_announcement_path(scenario)}/voters"}


@access_case("PUT /announcements/<uuid:announcement_id>/payment", MEMBERS)
def build_payment(scenario):
    return {"path": f"{create_announcement_path(scenario)}/payment", "json": {"vippsNumber": VIPPS_NUMBER}}


@access_case("PUT /announcements/<uuid:announcement_id>/pin", OWNER_ONLY)
def build_pin(scenario):
    return {"path": f"{create_announcement_path(scenario)}/pin", "json": {"isPinned": True}}


@access_case("POST /announcements/read", SIGNED_IN)
def build_read_marker(scenario):
    return {"json": {"ids": [create_announcement(scenario.owner)["id"]]}}
