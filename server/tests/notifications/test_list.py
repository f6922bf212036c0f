from datetime import timedelta

import pytest
import time_machine
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory
from sqlalchemy import delete, select

from ransel.core.clock import get_now
from ransel.core.migrations import build_alembic_config
from ransel.notifications.models import NotificationRecipient
from ransel.notifications.tasks import prune_notifications
from tests.support.announcements import WHOLE_SCHOOL, create_announcement, create_comment, update_announcement
from tests.support.council import claim_seat, propose_matter
from tests.support.events import add_kindergarten_child, create_event, get_class_id, update_event
from tests.support.factories import create_family, join_class, leave_class
from tests.support.families import invite_by_phone
from tests.support.guardian import expect_success
from tests.support.notifications import mark_read


def list_subjects(guardian, **expected_fields):
    return sorted(notification["subject"] for notification in guardian.list_entities("notification", **expected_fields))


@pytest.mark.parametrize(
    ("build_selection", "expected_subjects"),
    [
        pytest.param(lambda notification: {}, [], id="all"),
        pytest.param(lambda notification: {"ids": []}, ["A", "B"], id="no ids"),
        pytest.param(lambda notification: {"ids": [notification["id"]]}, ["B"], id="ids"),
        pytest.param(lambda notification: {"targetId": notification["targetId"]}, ["B"], id="target"),
    ],
)
def test_selection_is_marked_read(guardian, classmate, build_selection, expected_subjects):
    create_announcement(classmate, text="A")
    create_announcement(classmate, text="B")

    mark_read(guardian, **build_selection(guardian.get_entity("notification", subject="A")))

    assert list_subjects(guardian, isRead=False) == expected_subjects


def test_reading_returns_only_own_notifications(guardian, classmate):
    create_announcement(classmate)
    notification = guardian.get_entity("notification", kind="announcement")
    selection = {"ids": [notification["id"]]}

    assert guardian.post("/notifications/read", selection).json == {"notifications": [notification | {"isRead": True}]}
    assert classmate.post("/notifications/read", selection).json == {"notifications": []}


def test_reading_changes_nothing_for_other_recipients(guardian, classmate):
    create_announcement(create_family(guardian))

    mark_read(guardian, ids=[guardian.get_entity("notification")["id"]])

    assert not classmate.get_entity("notification", kind="announcement")["isRead"]


def test_new_comment_replaces_the_notification_of_the_previous_one(guardian, classmate):
    announcement = create_announcement(guardian)
    create_comment(classmate, announcement)
    mark_read(guardian)
    guardian.sync()

    create_comment(classmate, announcement)

    assert not guardian.get_entity("notification")["isRead"]


def test_long_subject_is_truncated(guardian, classmate):
    create_announcement(classmate, text="x" * 10_000)

    assert list_subjects(guardian) == ["x" * 119 + "…"]


def test_subject_follows_an_edit(guardian, classmate):
    claim_seat(guardian)
    announcement, event, matter = create_announcement(classmate), create_event(classmate), propose_matter(classmate)
    guardian.sync()

    expect_success(update_announcement(classmate, announcement, text="A"))
    expect_success(update_event(classmate, event, title="B"))
    expect_success(classmate.patch(f"/council-matters/{matter['id']}", {"title": "C"}))

    assert list_subjects(guardian) == ["A", "B", "C"]


def test_narrowed_audience_loses_the_notification(guardian, outsider):
    join_class(outsider, className="B")
    announcement = create_announcement(guardian, audience=WHOLE_SCHOOL)
    assert list_subjects(outsider)

    expect_success(update_announcement(guardian, announcement, audience={"classIds": [get_class_id(guardian)]}))

    assert list_subjects(outsider) == []


def test_removed_family_keeps_only_the_removal(guardian, outsider):
    placement = join_class(outsider, guardian)
    create_announcement(guardian)
    expect_success(guardian.delete(f"/events/{create_event(guardian)['id']}"))
    claim_seat(guardian)
    create_family()
    outsider.sync()

    expect_success(guardian.post(f"/placements/{placement['id']}/undo-approval"))

    assert outsider.get_entity("notification")["kind"] == "placementRemoval"


def test_sibling_guardian_loses_the_invitation_with_the_event(guardian, classmate, outsider):
    placement = guardian.get_entity("placement")
    add_kindergarten_child(guardian, outsider)
    create_event(classmate, includeSiblings=True)
    assert list_subjects(outsider)

    expect_success(guardian.post(f"/placements/{placement['id']}/leave"))

    assert list_subjects(outsider) == []


def test_family_that_left_loses_the_placement_request(guardian, classmate):
    create_family()
    assert list_subjects(guardian)

    leave_class(guardian)

    assert list_subjects(guardian) == []


def test_declined_invite_loses_its_notification(guardian, outsider):
    invite = invite_by_phone(guardian, outsider)
    assert list_subjects(outsider)

    expect_success(outsider.post(f"/invites/{invite['id']}/decline"))

    assert list_subjects(outsider) == []


def test_snapshot_has_the_latest_notifications(guardian, classmate, monkeypatch):
    monkeypatch.setattr("ransel.notifications.sync.SNAPSHOT_SIZE", 2)
    for text in "ABC":
        create_announcement(classmate, text=text)

    assert list_subjects(guardian) == ["B", "C"]


def test_pruning_removes_only_old_notifications(guardian, classmate):
    create_announcement(classmate, text="A")
    guardian.sync()

    with time_machine.travel(get_now() + timedelta(days=91)):
        create_announcement(classmate, text="B")
        prune_notifications()

    assert list_subjects(guardian) == ["B"]


def test_deleting_a_target_deletes_the_recipients(guardian, classmate, session):
    session.execute(delete(NotificationRecipient))
    session.commit()

    expect_success(classmate.delete(f"/announcements/{create_announcement(classmate)['id']}"))

    assert session.scalars(select(NotificationRecipient)).all() == []


def test_migration_keeps_the_recipients(guardian, classmate, session):
    create_announcement(classmate, text="A")
    table = "notification_recipients"
    with Operations.context(MigrationContext.configure(session.connection())) as operations:
        operations.create_foreign_key(f"fk_{table}_user_id", table, "users", ["user_id"], ["id"])
        operations.create_foreign_key(
            f"fk_{table}_notification_id", table, "notifications", ["notification_id"], ["id"]
        )

        ScriptDirectory.from_config(build_alembic_config()).get_revision("0002").module.upgrade()
    session.commit()

    assert list_subjects(guardian) == ["A"]


def test_sync_query_count_does_not_grow_with_notifications(guardian, classmate, count_queries):
    create_announcement(classmate)
    expected_count = count_queries(guardian.create_second_device().sync)
    for _ in range(3):
        create_announcement(create_family(guardian))

    assert count_queries(guardian.create_second_device().sync) == expected_count
