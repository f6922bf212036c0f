from datetime import date

from ransel.classes.rollover import roll_over
from ransel.core.clock import get_school_year, get_today
from ransel.core.database import create_session
from tests.support.database import SCHOOL_ID
from tests.support.factories import create_client_id, create_guardian, join_class
from tests.support.guardian import Guardian, expect_success


def get_own_child_id(guardian):
    return guardian.get_entity("child", isOwn=True)["id"]


def get_phone(guardian):
    return expect_success(guardian.get("/me"))["phone"]


def list_placements(guardian):
    """Return the family's placements as sorted (class label, status) pairs."""
    placements = guardian.list_entities("placement")
    return sorted((placement["schoolClass"]["label"], placement["status"]) for placement in placements)


def build_placement_body(**fields):
    return {"clientId": create_client_id(), "schoolId": SCHOOL_ID, "grade": 3, "className": "A", **fields}


def change_class(guardian, **fields):
    path = f"/children/{get_own_child_id(guardian)}/placements"
    return expect_success(guardian.post(path, build_placement_body(**fields)))


def set_hidden(guardian, is_hidden=True):
    return expect_success(guardian.patch(f"/children/{get_own_child_id(guardian)}", {"hidden": is_hidden}))


def post_invite(inviter, child_id=None, **recipient):
    path = f"/children/{child_id or get_own_child_id(inviter)}/invites"
    return inviter.post(path, {"clientId": create_client_id(), **recipient})


def invite_by_phone(inviter, invitee, child_id=None):
    return expect_success(post_invite(inviter, child_id, phone=get_phone(invitee)))


def accept_invite(invitee, invite, **body):
    return invitee.post(f"/invites/{invite['id']}/accept", body)


def add_co_guardian(inviter, child_id=None):
    co_guardian = create_guardian("Henrik", "Solheim")
    expect_success(accept_invite(co_guardian, invite_by_phone(inviter, co_guardian, child_id)))
    return co_guardian


def add_families(approver, family_count):
    for _ in range(family_count):
        join_class(create_guardian(), approver=approver)


def run_rollover():
    """Run the school-year job for the next 1 August, without moving the clock."""
    with Guardian.app.app_context(), create_session() as session:
        roll_over(session, date(get_school_year(get_today()) + 1, 8, 1))


def confirm_rollover(guardian):
    placement = guardian.get_entity("placement", origin="rollover", status="pending")
    return expect_success(guardian.post(f"/placements/{placement['id']}/confirm"))
