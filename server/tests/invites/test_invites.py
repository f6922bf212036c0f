from datetime import timedelta

import pytest
import time_machine

from ransel.invites import tasks
from tests.support.factories import create_guardian, run_concurrently
from tests.support.families import (
    accept_invite,
    add_co_guardian,
    get_own_child_id,
    get_phone,
    invite_by_phone,
    post_invite,
    set_hidden,
)
from tests.support.guardian import expect_success, get_error

UNREGISTERED_PHONE = "912 34 567"


@pytest.fixture
def invite(guardian):
    """Ingrid's invite to a number that no account has."""
    return expect_success(post_invite(guardian, phone=UNREGISTERED_PHONE))


def create_unverified_invitee():
    invitee = create_guardian()
    invitee.sync()
    invitee.patch("/me", {"phone": UNREGISTERED_PHONE})
    return invitee


def test_invitee_gets_only_the_inviters_verified_name(guardian, outsider):
    guardian.patch("/me", {"firstName": "Rektor"})
    outsider.sync()
    invite = invite_by_phone(guardian, outsider)

    assert outsider.get_entity("invite") == invite | {"inviterVerifiedName": "Ingrid Solheim", "sent": None}
    for value in ("Emma", "Rektor", "Solbakken", guardian.id, get_own_child_id(guardian)):
        assert value.encode() not in outsider.received_bytes


def test_invitee_is_notified(guardian, outsider):
    invite_by_phone(guardian, outsider)

    assert outsider.get_entity("notification", kind="guardianInvite")["subject"] == "Ingrid Solheim"


def test_verified_number_accepts_without_a_code(guardian, outsider):
    child = expect_success(accept_invite(outsider, invite_by_phone(guardian, outsider)))

    assert (child["firstName"], child["isOwn"]) == ("Emma", True)
    assert outsider.get_entity("class")["label"] == "3A"


def test_all_guardians_are_told_who_accepted(guardian, outsider):
    co_guardian = add_co_guardian(guardian)

    accept_invite(outsider, invite_by_phone(guardian, outsider))

    for member in (guardian, co_guardian):
        assert member.list_entities("notification", kind="guardianJoined", subject="Ola Berg")


def test_invite_reaches_a_user_who_enters_the_number_later(invite):
    assert create_unverified_invitee().get_entity("invite")["requiresCode"]


def test_invite_is_removed_when_the_invitee_changes_number(guardian, outsider):
    invite_by_phone(guardian, outsider)
    outsider.sync()

    outsider.patch("/me", {"phone": UNREGISTERED_PHONE})

    assert outsider.list_entities("invite") == []


@pytest.mark.parametrize(
    ("code", "expected_error"),
    [("", "invite_code_required"), ("12345", "invite_code_incorrect"), ("blåbær", "invite_code_incorrect")],
)
def test_typing_the_invited_number_is_not_enough(invite, code, expected_error):
    assert get_error(accept_invite(create_unverified_invitee(), invite, code=code)) == (422, expected_error)


def test_unverified_number_accepts_with_the_code_as_typed(invite):
    code = invite["sent"]["code"]

    response = accept_invite(create_unverified_invitee(), invite, code=f" {code[:3]} {code[3:]}")

    assert response.json["firstName"] == "Emma"


def test_code_admits_one_of_two_concurrent_users(invite):
    first, second, code = create_unverified_invitee(), create_unverified_invitee(), invite["sent"]["code"]

    responses = run_concurrently(
        [lambda: accept_invite(first, invite, code=code), lambda: accept_invite(second, invite, code=code)]
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_code_attempts_are_limited(invite):
    invitee = create_unverified_invitee()
    for _ in range(30):
        accept_invite(invitee, invite, code="1")

    assert get_error(accept_invite(invitee, invite, code=invite["sent"]["code"])) == (429, "daily_limit_exceeded")


def test_invites_are_limited(guardian):
    child_id = get_own_child_id(guardian)

    responses = [post_invite(guardian, child_id, phone=str(91_234_500 + index)) for index in range(31)]

    assert [response.status_code for response in responses] == [201] * 30 + [429]


def test_invite_does_not_reveal_whether_a_number_has_an_account(guardian, outsider, invite):
    registered_invite = invite_by_phone(guardian, outsider)

    assert {key for key in invite if invite[key] != registered_invite[key]} == {"id", "createdAt", "expiresAt", "sent"}
    assert {key for key, value in invite["sent"].items() if value != registered_invite["sent"][key]} <= {
        "phone",
        "code",
    }


def test_declining_an_invite_by_phone_is_invisible_to_the_family(guardian, outsider):
    invite = invite_by_phone(guardian, outsider)
    outsider.sync()
    guardian.sync()

    outsider.post(f"/invites/{invite['id']}/decline")

    assert outsider.list_entities("invite") == []
    assert [(page["entities"], page["removedEntities"]) for page in guardian.sync()] == [([], [])]


def test_declining_removes_the_notification(guardian, outsider):
    outsider.post(f"/invites/{invite_by_phone(guardian, outsider)['id']}/decline")

    assert outsider.list_entities("notification") == []


def test_declining_an_invite_from_the_class_list_closes_it(guardian, classmate):
    invite = expect_success(post_invite(guardian, guardianId=classmate.id))

    classmate.post(f"/invites/{invite['id']}/decline")

    assert guardian.list_entities("invite") == []


def test_invite_from_the_class_list_reveals_no_unshared_number(guardian, classmate):
    classmate.patch("/me", {"shareLevel": "hidden"})

    expect_success(accept_invite(classmate, expect_success(post_invite(guardian, guardianId=classmate.id))))
    guardian.sync()

    assert get_phone(classmate).encode() not in guardian.received_bytes


def test_unlisted_guardian_cannot_be_invited_by_id(guardian, classmate):
    set_hidden(classmate)

    assert get_error(post_invite(guardian, guardianId=classmate.id)) == (403, "forbidden")


def test_revoked_invite_cannot_be_accepted(guardian, outsider):
    invite = invite_by_phone(guardian, outsider)

    guardian.delete(f"/invites/{invite['id']}")

    assert get_error(accept_invite(outsider, invite)) == (422, "invite_closed")


def test_expired_invite_cannot_be_accepted_before_the_job_runs(guardian, outsider):
    invite = invite_by_phone(guardian, outsider)

    with time_machine.travel(timedelta(days=14)):
        assert get_error(accept_invite(outsider, invite)) == (422, "invite_closed")


@pytest.mark.parametrize(("day_count", "expected_count"), [(13, 1), (14, 0)])
def test_job_removes_an_invite_after_14_days(guardian, outsider, day_count, expected_count):
    invite_by_phone(guardian, outsider)
    guardian.sync()
    outsider.sync()

    with time_machine.travel(timedelta(days=day_count)):
        tasks.expire_invites()

    assert len(guardian.list_entities("invite")) == len(outsider.list_entities("invite")) == expected_count


def test_inviting_a_number_again_returns_the_open_invite(guardian, invite):
    assert post_invite(guardian, phone="0047 91234567").json == invite


def test_accepting_is_safe_to_repeat(guardian, outsider):
    invite = invite_by_phone(guardian, outsider)

    assert expect_success(accept_invite(outsider, invite)) == expect_success(accept_invite(outsider, invite))


@pytest.mark.parametrize("recipient", [{}, {"phone": "9123456"}])
def test_invalid_recipient_is_rejected(guardian, recipient):
    response = post_invite(guardian, **recipient)

    assert (response.status_code, list(response.json["fields"])) == (422, ["phone"])


def test_own_number_is_rejected(guardian):
    assert get_error(post_invite(guardian, phone=get_phone(guardian))) == (422, "invite_to_self")
