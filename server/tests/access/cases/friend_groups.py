from tests.access.matrix import MEMBERS, OWNER_ONLY, access_case
from tests.support.friend_groups import build_round_body, build_round_path
from tests.support.guardian import expect_success


@access_case("POST /classes/<uuid:class_id>/friend-group-proposals", MEMBERS)
def build_proposal_request(scenario):
    return {"path": f"/classes/{scenario.placement['classId']}/friend-group-proposals", "json": {"groupSize": 4}}


@access_case("GET /classes/<uuid:class_id>/friend-group-history", MEMBERS)
def build_history_query(scenario):
    return {"path": f"/classes/{scenario.placement['classId']}/friend-group-history"}


@access_case("POST /friend-group-rounds", MEMBERS)
def build_publication(scenario):
    return {"json": build_round_body(scenario.placement["classId"], [[scenario.placement["childId"]]])}


@access_case("PUT /friend-group-rounds/<uuid:round_id>", OWNER_ONLY)
@access_case("DELETE /friend-group-rounds/<uuid:round_id>", OWNER_ONLY)
def build_round_change(scenario):
    body = build_publication(scenario)["json"]
    return {"path": build_round_path(expect_success(scenario.owner.post("/friend-group-rounds", body))), "json": body}
