from tests.access.matrix import MEMBERS, OWNER_ONLY, READERS, access_case
from tests.support.announcements import (
    POLL,
    build_announcement_body,
    create_announcement,
)


def create_announcement_path(scenario):
    return f"/announcements/{create_announcement(scenario.owner, poll=POLL)['id']}"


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
