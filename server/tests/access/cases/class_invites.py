from tests.access.matrix import EVERYONE, MEMBERS, SIGNED_IN, access_case
from tests.support.class_invites import create_class_invite, get_page_path


@access_case("PUT /classes/<uuid:class_id>/invite", MEMBERS)
@access_case("DELETE /classes/<uuid:class_id>/invite", MEMBERS)
def build_invite_change(scenario):
    return {"path": f"/classes/{scenario.placement['classId']}/invite"}


@access_case("GET /class-invite", SIGNED_IN)
def build_code_query(scenario):
    return {"query_string": {"code": create_class_invite(scenario.owner, scenario.placement["classId"])["code"]}}


@access_case("GET /join", EVERYONE)
def build_page_request(scenario):
    return {"path": get_page_path(create_class_invite(scenario.owner, scenario.placement["classId"]))}
