from uuid import UUID

from sqlalchemy import select

from ransel.children.guardians import remove_user_from_families
from ransel.children.models import Child
from ransel.users.models import User
from tests.support.factories import join_class, run_concurrently
from tests.support.families import (
    accept_invite,
    add_co_guardian,
    get_own_child_id,
    invite_by_phone,
    post_invite,
    set_hidden,
)
from tests.support.guardian import expect_success, get_error


def remove_own_guardianship(guardian):
    return guardian.delete(f"/children/{get_own_child_id(guardian)}/guardians/me")


def test_deleted_child_is_removed_from_other_devices(guardian, classmate):
    child = guardian.get_entity("child", firstName="Sofie")

    expect_success(classmate.delete(f"/children/{child['id']}"))

    assert guardian.list_entities("child", firstName="Sofie") == []
    assert guardian.list_entities("guardian", id=classmate.id) == []


def test_deleting_a_child_ends_access_to_its_class(classmate):
    classmate.delete(f"/children/{get_own_child_id(classmate)}")

    assert classmate.list_entities("class") == []


def test_child_with_another_guardian_cannot_be_deleted(guardian):
    add_co_guardian(guardian)

    assert get_error(guardian.delete(f"/children/{get_own_child_id(guardian)}")) == (422, "child_has_other_guardian")


def test_duplicate_is_resolved_by_invite_and_deletion(guardian, outsider):
    duplicate = join_class(outsider, approver=guardian, firstName="Emma")

    accept_invite(outsider, expect_success(post_invite(guardian, guardianId=outsider.id)))
    outsider.delete(f"/children/{duplicate['childId']}")

    assert outsider.get_entity("child")["guardianIds"] == sorted([guardian.id, outsider.id])


def test_former_guardian_keeps_no_access(guardian):
    co_guardian = add_co_guardian(guardian)

    remove_own_guardianship(co_guardian)

    assert [co_guardian.list_entities(entity_type) for entity_type in ("child", "class", "placement")] == [[], [], []]


def test_former_guardian_is_removed_from_the_class_list(guardian, classmate):
    co_guardian = add_co_guardian(guardian)
    classmate.sync()

    remove_own_guardianship(co_guardian)

    assert classmate.list_entities("guardian", id=co_guardian.id) == []


def test_last_guardian_remains_when_both_leave_concurrently(guardian):
    co_guardian = add_co_guardian(guardian)
    path = f"/children/{get_own_child_id(guardian)}/guardians/me"

    responses = run_concurrently([lambda: guardian.delete(path), lambda: co_guardian.delete(path)])

    assert sorted(response.status_code for response in responses) == [204, 422]


def test_leaving_guardian_invalidates_the_childs_invites(guardian, outsider):
    co_guardian = add_co_guardian(guardian)
    invite = invite_by_phone(co_guardian, outsider)

    remove_own_guardianship(co_guardian)

    assert get_error(accept_invite(outsider, invite)) == (403, "forbidden")


def test_leaving_guardian_withdraws_their_request(guardian, outsider):
    join_class(outsider)
    add_co_guardian(outsider)

    remove_own_guardianship(outsider)

    assert guardian.list_entities("placementRequest") == []


def test_removing_a_user_keeps_only_shared_children_with_their_hide_flags(session, guardian):
    add_co_guardian(guardian)
    set_hidden(guardian)
    join_class(guardian, firstName="Jonas")

    remove_user_from_families(session, session.get(User, UUID(guardian.id)))
    session.commit()

    assert session.execute(select(Child.first_name, Child.is_hidden)).all() == [("Emma", True)]
