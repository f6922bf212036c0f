from tests.access.matrix import MEMBERS, OWNER_ONLY, SIGNED_IN, access_case
from tests.support.database import SCHOOL_ID
from tests.support.factories import build_child_body, create_client_id, create_guardian, join_class
from tests.support.families import add_co_guardian, build_placement_body, invite_by_phone, run_rollover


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


@access_case("DELETE /children/<uuid:child_id>", OWNER_ONLY)
def build_child_deletion(scenario):
    return {"path": f"/children/{join_class(scenario.owner)['childId']}"}


@access_case("DELETE /children/<uuid:child_id>/guardians/me", OWNER_ONLY)
def build_guardianship_removal(scenario):
    child_id = join_class(scenario.owner)["childId"]
    add_co_guardian(scenario.owner, child_id)
    return {"path": f"/children/{child_id}/guardians/me"}


@access_case("POST /children/<uuid:child_id>/placements", OWNER_ONLY)
def build_class_change(scenario):
    return {
        "path": f"/children/{scenario.placement['childId']}/placements",
        "json": build_placement_body(className="B"),
    }


@access_case("DELETE /placements/<uuid:placement_id>", OWNER_ONLY)
def build_withdrawal(scenario):
    join_class(create_guardian(), className="B")
    return {"path": f"/placements/{join_class(scenario.owner, className='B')['id']}"}


@access_case("POST /placements/<uuid:placement_id>/undo-approval", OWNER_ONLY)
def build_approval_undo(scenario):
    return {"path": f"/placements/{join_class(create_guardian(), approver=scenario.owner)['id']}/undo-approval"}


@access_case("POST /placements/<uuid:placement_id>/confirm", OWNER_ONLY)
def build_rollover_confirmation(scenario):
    run_rollover()
    return {"path": f"/placements/{scenario.owner.get_entity('placement', origin='rollover')['id']}/confirm"}


@access_case("POST /children/<uuid:child_id>/invites", OWNER_ONLY)
def build_invite_creation(scenario):
    body = {"clientId": create_client_id(), "phone": "912 34 567"}
    return {"path": f"/children/{scenario.placement['childId']}/invites", "json": body}


@access_case("DELETE /invites/<uuid:invite_id>", OWNER_ONLY)
def build_invite_revocation(scenario):
    return {"path": f"/invites/{invite_by_phone(scenario.owner, create_guardian())['id']}"}


def invite_owner(scenario):
    inviter = create_guardian()
    return invite_by_phone(inviter, scenario.owner, join_class(inviter, className="B")["childId"])


@access_case("POST /invites/<uuid:invite_id>/accept", OWNER_ONLY)
def build_invite_acceptance(scenario):
    invite = invite_owner(scenario)
    return {"path": f"/invites/{invite['id']}/accept", "json": {"code": invite["sent"]["code"]}}


@access_case("POST /invites/<uuid:invite_id>/decline", OWNER_ONLY)
def build_invite_decline(scenario):
    return {"path": f"/invites/{invite_owner(scenario)['id']}/decline"}
