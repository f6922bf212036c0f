from tests.access.matrix import MEMBERS, OWNER_ONLY, SIGNED_IN, access_case
from tests.support.database import SCHOOL_ID
from tests.support.factories import build_child_body, create_guardian, join_class


@access_case("GET /classes", SIGNED_IN)
def build_class_query(scenario):
    return {"query_string": {"schoolId": SCHOOL_ID}}


@access_case("POST /children", SIGNED_IN)
def build_child_creation(scenario):
    return {"json": build_child_body(className="B")}


@access_case("PATCH /children/<uuid:child_id>", OWNER_ONLY)
def build_child_update(scenario):
    return {"path": f"/children/{scenario.placement['childId']}", "json": {"hidden": True}}


@access_case("POST /placements/<uuid:placement_id>/approve", MEMBERS)
def build_approval(scenario):
    return {"path": f"/placements/{join_class(create_guardian())['id']}/approve"}


@access_case("POST /placements/<uuid:placement_id>/reject", MEMBERS)
def build_rejection(scenario):
    return {"path": f"/placements/{join_class(create_guardian())['id']}/reject"}


@access_case("POST /placements/<uuid:placement_id>/leave", OWNER_ONLY)
def build_departure(scenario):
    return {"path": f"/placements/{scenario.placement['id']}/leave"}
