from datetime import datetime, timedelta

import pytest
import time_machine

from tests.support.class_invites import create_class_invite, get_page_path
from tests.support.factories import create_guardian, join_class, leave_class, run_concurrently
from tests.support.guardian import expect_success, get_error


@pytest.fixture
def inviter():
    return create_guardian("Ingrid", "Solheim")


@pytest.fixture
def class_id(inviter):
    return join_class(inviter, firstName="Emma", lastName="Solheim")["classId"]


@pytest.fixture
def invite(inviter, class_id):
    return create_class_invite(inviter, class_id)


@pytest.fixture
def classmate(inviter, class_id):
    guardian = create_guardian()
    join_class(guardian, approver=inviter)
    guardian.sync()
    return guardian


def submit_code(guardian, code):
    return guardian.get("/class-invite", query_string={"code": code})


@pytest.mark.parametrize("separator", ["", " ", "-", " \N{NO-BREAK SPACE}"])
def test_code_ignores_case_and_separators(invite, class_id, separator):
    typed_code = f" {invite['code'].lower().replace(' ', separator)}\n"

    assert expect_success(submit_code(create_guardian(), typed_code))["id"] == class_id


def test_invited_family_needs_approval(invite, class_id):
    newcomer = create_guardian()
    school_class = expect_success(submit_code(newcomer, invite["code"]))

    placement = join_class(newcomer, grade=school_class["grade"], className=school_class["name"])

    assert (placement["classId"], placement["status"]) == (class_id, "pending")
    assert newcomer.list_entities("class") == []
    assert b"Solheim" not in newcomer.received_bytes


def test_code_attempts_are_rate_limited(invite):
    guardian = create_guardian()
    for _ in range(30):
        assert get_error(submit_code(guardian, "AAAA AAAA")) == (422, "class_code_invalid")

    assert get_error(submit_code(guardian, invite["code"])) == (429, "daily_limit_exceeded")


def test_concurrent_requests_create_one_invite(inviter, classmate, class_id):
    first_invite, second_invite = run_concurrently(
        [lambda: create_class_invite(inviter, class_id), lambda: create_class_invite(classmate, class_id)]
    )

    assert first_invite == second_invite


def test_invite_syncs_to_classmates(classmate, invite):
    assert classmate.get_entity("class")["invite"] == invite


def test_past_member_does_not_get_the_invite(classmate, invite):
    leave_class(classmate)

    assert classmate.get_entity("class")["invite"] is None


def test_revoked_code_and_link_stay_invalid_after_a_new_invite(client, inviter, class_id, invite):
    expect_success(inviter.delete(f"/classes/{class_id}/invite"))
    create_class_invite(inviter, class_id)

    page = client.get(get_page_path(invite))

    assert get_error(submit_code(inviter, invite["code"])) == (422, "class_code_invalid")
    assert page.status_code == 404
    assert "Invitasjonen gjelder ikke lenger" in page.text


@pytest.mark.parametrize(("offset", "expected_status"), [(timedelta(minutes=-1), 200), (timedelta(), 404)])
def test_link_is_valid_until_its_expiry(client, invite, offset, expected_status):
    with time_machine.travel((datetime.fromisoformat(invite["expiresAt"]) + offset).timestamp()):
        assert client.get(get_page_path(invite)).status_code == expected_status


def test_invite_is_rejected_for_an_ended_school_year():
    with time_machine.travel("2030-07-31T12:00+02:00") as clock:
        guardian = create_guardian()
        class_id = join_class(guardian)["classId"]
        clock.shift(timedelta(days=1))

        assert get_error(guardian.put(f"/classes/{class_id}/invite")) == (422, "school_year_ended")


def test_page_shows_class_and_code_but_no_person(client, invite):
    page = client.get(get_page_path(invite)).text

    assert "Bli med i 3A" in page
    assert invite["code"] in page
    assert f'href="ransel://join?code={invite["code"].replace(" ", "")}"' in page
    assert [name for name in ("Ingrid", "Emma", "Solheim") if name in page] == []


def test_page_uses_the_browser_language(client, invite):
    assert "Join 3A" in client.get(get_page_path(invite), headers={"Accept-Language": "en-GB"}).text


def test_page_ignores_trailing_punctuation(client, invite):
    assert client.get(f"{get_page_path(invite)}).").status_code == 200


def test_page_escapes_the_class_name(client, inviter):
    invite = create_class_invite(inviter, join_class(inviter, className="<b>{Rød}</b>")["classId"])

    assert "3 &lt;b&gt;{Rød}&lt;/b&gt;</h1>" in client.get(get_page_path(invite)).text
