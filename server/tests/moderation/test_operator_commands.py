from getpass import getuser
from uuid import uuid4

import pytest

from ransel.moderation.cli import lookups, mutations
from tests.support.council import claim_seat
from tests.support.database import SCHOOL_ID
from tests.support.events import create_event
from tests.support.families import add_co_guardian, get_own_child_id, get_phone
from tests.support.guardian import expect_success
from tests.support.moderation import (
    CONTENT_TYPES,
    build_feedback_body,
    create_content,
    invoke_operator,
    list_operator_rows,
    post_report,
    run_operator,
)
from tests.support.photos import get_download_status, upload_photo

COMMANDS_WITH_IDS = [
    command
    for command in [*lookups.group.commands.values(), *mutations.group.commands.values()]
    if any(parameter.name.endswith("_id") for parameter in command.params)
]


@pytest.mark.parametrize("command", COMMANDS_WITH_IDS, ids=lambda command: command.name)
def test_bad_id_gives_one_line_and_no_audit_entry(command):
    for bad_id in ("3A", str(uuid4())):
        result = invoke_operator(command.name, *[bad_id] * len(command.params))

        assert (result.exit_code, len(result.output.splitlines())) == (1, 1)
        assert bad_id in result.output
    assert list_operator_rows("list-audit-entries") == []


def test_change_is_audited(guardian):
    run_operator("grant-board-seat", SCHOOL_ID, guardian.id)

    (entry,) = list_operator_rows("list-audit-entries")
    assert (entry["operator"], entry["command"]) == (getuser(), "grant-board-seat")
    assert entry["arguments"] == {"school_id": SCHOOL_ID, "user_id": guardian.id}


def test_feedback_is_printed_without_control_characters(outsider):
    text = "Blåbær 🎒\x1b[2J\x9b1m\u202e\r\nny linje"
    expect_success(outsider.post("/feedback", build_feedback_body(text=text)))

    line = run_operator("list-feedback").removesuffix("\n")

    assert line.isprintable()
    assert "Blåbær 🎒" in line
    assert list_operator_rows("list-feedback")[0]["text"] == text


def test_resolved_report_leaves_the_list(guardian, classmate):
    expect_success(post_report(guardian, "person", classmate.id))
    (report,) = list_operator_rows("list-reports")

    run_operator("resolve-report", report["id"])

    assert list_operator_rows("list-reports") == []


@pytest.mark.parametrize("content_type", CONTENT_TYPES)
def test_removed_content_leaves_other_phones(guardian, classmate, content_type):
    content = create_content(classmate, content_type, "Reklame")
    guardian.sync()
    assert "Reklame" in str(guardian.entities)

    run_operator("remove-content", content["id"])

    guardian.sync()
    assert "Reklame" not in str(guardian.entities)


def test_one_photo_is_removed_from_an_event(guardian, classmate):
    event, photo_id = create_event(guardian), upload_photo(classmate)
    expect_success(classmate.post(f"/events/{event['id']}/photos", {"photoIds": [photo_id]}))
    guardian.sync()
    (photo,) = list_operator_rows("list-photos", event["id"])

    run_operator("remove-content", photo["id"])

    assert guardian.get_entity("event")["engagement"]["photos"] == []
    assert get_download_status(guardian, photo_id) == 403


def test_suspension_signs_the_user_out_and_frees_their_seat(guardian, classmate):
    claim_seat(guardian)

    run_operator("suspend-user", guardian.id)

    assert guardian.get("/me").status_code == 401
    assert classmate.get_entity("council")["canClaimSeat"]


def test_reinstatement_lifts_the_suspension(guardian):
    run_operator("suspend-user", guardian.id)
    assert list_operator_rows("find-users", guardian.id)[0]["suspended_at"]

    run_operator("reinstate-user", guardian.id)

    assert list_operator_rows("find-users", guardian.id)[0]["suspended_at"] is None


def test_operator_replaces_a_board(guardian, classmate):
    claim_seat(guardian)
    (role,) = list_operator_rows("list-roles", SCHOOL_ID)
    guardian.sync()

    run_operator("grant-board-seat", SCHOOL_ID, classmate.id)
    run_operator("revoke-board-seat", SCHOOL_ID, role["user_id"])

    assert guardian.get_entity("councilRole", role="board")["person"]["id"] == classmate.id


def test_board_seat_requires_a_child_at_the_school(outsider):
    result = invoke_operator("grant-board-seat", SCHOOL_ID, outsider.id)

    assert (result.exit_code, list_operator_rows("list-roles", SCHOOL_ID)) == (1, [])


def test_operator_finds_and_verifies_a_class(guardian):
    guardian.sync()
    (school,) = list_operator_rows("find-schools", "solbakken")
    (school_class,) = list_operator_rows("list-classes", school["id"])

    run_operator("verify-class", school_class["id"])

    assert guardian.get_entity("class")["isVerified"]


def test_operator_finds_and_removes_a_placement(classmate):
    (user,) = list_operator_rows("find-users", "marte haugen")
    (row,) = list_operator_rows("list-children", user["id"])

    run_operator("remove-placement", row["placement_id"])

    assert classmate.list_entities("class") == []


def test_user_is_found_by_a_phone_number_with_spaces(guardian, classmate):
    digits = get_phone(guardian).removeprefix("+47")

    rows = list_operator_rows("find-users", f"{digits[:3]} {digits[3:5]} {digits[5:]}")

    assert [row["id"] for row in rows] == [guardian.id]


def test_removed_guardian_loses_the_child(guardian):
    co_guardian = add_co_guardian(guardian)

    run_operator("remove-guardianship", get_own_child_id(co_guardian), co_guardian.id)

    assert co_guardian.list_entities("child") == []
    assert len(guardian.list_entities("child")) == 1


def test_only_guardian_cannot_be_removed(guardian):
    result = invoke_operator("remove-guardianship", get_own_child_id(guardian), guardian.id)

    assert (result.exit_code, len(guardian.list_entities("child"))) == (1, 1)
