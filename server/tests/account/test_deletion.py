import os
from pathlib import Path

from sqlalchemy import select

from ransel.core.models import Base
from tests.support.announcements import create_comment
from tests.support.council import claim_seat, propose_matter, put_matter_status
from tests.support.events import build_schedule, create_event, update_event
from tests.support.factories import create_family
from tests.support.families import add_co_guardian, invite_by_phone, set_hidden
from tests.support.guardian import expect_success
from tests.support.moderation import list_operator_rows, post_report
from tests.support.photos import upload_photo


def list_personal_values(user):
    profile = expect_success(user.get("/me"))
    return [profile[field] for field in ("firstName", "lastName", "phone", "email", "address") if profile[field]]


def list_tables_containing(session, values):
    contents = {
        name: str([tuple(row) for row in session.execute(select(table))])
        for name, table in Base.metadata.tables.items()
    }
    return [name for name, content in contents.items() if any(value in content for value in values)]


def list_entities_containing(viewer, values):
    viewer.sync()
    return [entity for entity in viewer.entities.values() if any(value in str(entity) for value in values)]


def test_personal_data_is_in_no_table(user, co_guardian, outsider, session):
    invite_by_phone(user, outsider)
    values = list_personal_values(user)
    assert "users" in list_tables_containing(session, values)

    expect_success(user.delete("/me"))

    assert list_tables_containing(session, values) == []


def test_personal_data_of_an_invited_co_guardian_is_in_no_table(session):
    co_guardian = add_co_guardian(create_family())
    values = list_personal_values(co_guardian)

    expect_success(co_guardian.delete("/me"))

    assert list_tables_containing(session, values) == []


def test_personal_data_is_on_no_other_phone_after_one_sync(user, guardian, classmate, co_guardian, outsider):
    invite_by_phone(user, outsider)
    viewers = [guardian, classmate, co_guardian, outsider, create_family(grade=5)]
    values = list_personal_values(user)
    assert all(list_entities_containing(viewer, values) for viewer in viewers)

    expect_success(user.delete("/me"))

    assert [entity for viewer in viewers for entity in list_entities_containing(viewer, values)] == []


def test_only_upcoming_events_remain_of_the_users_content(user, guardian):
    guardian.sync()

    expect_success(user.delete("/me"))

    assert [entity["type"] for entity in list_entities_containing(guardian, ["Own "])] == ["event"]


def test_other_peoples_content_remains(user, classmate):
    expect_success(user.delete("/me"))

    assert classmate.get_entity("event", title="Dugnad")["tasks"][0]["takers"] == []
    assert classmate.list_entities("announcement", text="Hvilken dag?")
    assert classmate.list_entities("message", text="Takk!")


def test_other_peoples_comments_on_an_ended_event_remain(guardian, classmate):
    event = create_event(guardian)
    expect_success(update_event(guardian, event, **build_schedule(-2)))
    create_comment(classmate, event, text="Takk!")

    expect_success(guardian.delete("/me"))

    assert classmate.get_entity("comment")["text"] == "Takk!"


def test_decided_matter_remains_without_the_proposers_name(guardian, classmate):
    claim_seat(classmate)
    expect_success(put_matter_status(classmate, propose_matter(guardian), "closed", decision="Vedtatt"))

    expect_success(guardian.delete("/me"))

    assert classmate.get_entity("councilMatter", decision="Vedtatt")["proposer"]["firstName"] == ""


def test_report_by_the_user_remains_for_the_operator(guardian, classmate):
    expect_success(post_report(guardian, "person", classmate.id))

    expect_success(guardian.delete("/me"))

    assert [report["target_user_id"] for report in list_operator_rows("list-reports")] == [classmate.id]


def test_photo_files_are_deleted(guardian):
    storage, pattern = Path(os.environ["PHOTO_STORAGE_URL"]), f"{upload_photo(guardian)}.*"
    assert list(storage.rglob(pattern))

    expect_success(guardian.delete("/me"))

    assert list(storage.rglob(pattern)) == []


def test_child_without_another_guardian_is_deleted(guardian, session):
    expect_success(guardian.delete("/me"))

    assert list_tables_containing(session, ["Emma"]) == []


def test_child_with_another_guardian_keeps_its_placement(guardian):
    co_guardian = add_co_guardian(guardian)

    expect_success(guardian.delete("/me"))

    assert co_guardian.get_entity("placement")["status"] == "active"


def test_child_stays_hidden(guardian, classmate):
    add_co_guardian(guardian)
    set_hidden(guardian)

    expect_success(guardian.delete("/me"))

    assert classmate.list_entities("child", firstName="Emma") == []


def test_token_stops_working(guardian):
    expect_success(guardian.delete("/me"))

    assert guardian.get("/sync").status_code == 401
