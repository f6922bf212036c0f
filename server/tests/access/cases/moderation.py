from tests.access.matrix import EVERYONE, READERS, SIGNED_IN, access_case
from tests.support.events import create_event
from tests.support.factories import create_family
from tests.support.moderation import build_feedback_body, build_report_body


@access_case("GET /operator", EVERYONE)
@access_case("GET /me/export", SIGNED_IN)
@access_case("DELETE /me", SIGNED_IN)
def build_empty_request(scenario):
    return {}


@access_case("PUT /blocks/<uuid:user_id>", READERS)
def build_block(scenario):
    return {"path": f"/blocks/{create_family(scenario.owner).id}"}


@access_case("DELETE /blocks/<uuid:user_id>", SIGNED_IN)
def build_block_removal(scenario):
    return {"path": f"/blocks/{scenario.owner.id}"}


@access_case("POST /reports", READERS)
def build_report(scenario):
    return {"json": build_report_body("event", create_event(scenario.owner)["id"])}


@access_case("POST /feedback", SIGNED_IN)
def build_feedback(scenario):
    return {"json": build_feedback_body()}
