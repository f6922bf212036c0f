from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from ransel.notifications.kinds import NotificationKind
from ransel.notifications.models import NotificationRecipient
from ransel.notifications.service import notify_users
from ransel.sync.models import Change
from ransel.users.models import User
from tests.support.announcements import build_announcement_body, create_announcement, create_comment
from tests.support.conversations import get_class_conversation, send_message
from tests.support.council import claim_seat, propose_matter, put_matter_status, put_seat
from tests.support.events import create_event, get_class_id, update_event
from tests.support.factories import create_family, create_guardian, join_class
from tests.support.families import add_co_guardian, add_families, invite_by_phone, run_rollover
from tests.support.friend_groups import publish_round
from tests.support.guardian import expect_success
from tests.support.notifications import fetch_notifications, register_device, set_preferences

KINDS_BY_TOGGLE = {
    "messages": {"message"},
    "announcements": {"announcement", "friendGroups"},
    "events": {"eventInvitation", "eventReminder", "eventChange", "eventCancellation"},
    "comments": {"announcementComment", "eventComment"},
    "placements": {"placementRequest", "placementApproval", "placementRejection", "placementRemoval"},
    "family": {"guardianInvite", "guardianJoined", "schoolYear"},
    "council": {"councilMatter", "councilMatterStatus", "boardSeatClaim"},
}


def trigger_every_kind(recipient, actor):
    send_message(actor, get_class_conversation(actor))
    create_announcement(actor)
    expect_success(update_event(actor, create_event(actor), place="Gymsalen"))
    expect_success(actor.delete(f"/events/{create_event(actor)['id']}"))
    expect_success(actor.post(f"/events/{create_event(actor)['id']}/rsvp-reminder"))
    publish_round(actor, [[actor, recipient]])
    create_comment(actor, create_announcement(recipient))
    create_comment(actor, create_event(recipient))

    claim_seat(actor)
    expect_success(put_seat(actor, recipient))
    propose_matter(actor)
    expect_success(put_matter_status(actor, propose_matter(recipient), "active"))

    invite_by_phone(actor, recipient)
    add_co_guardian(recipient)
    run_rollover()

    join_class(create_guardian())
    approver = create_family(className="B")
    expect_success(approver.post(f"/placements/{join_class(recipient, className='B')['id']}/reject"))
    placement = join_class(recipient, approver, firstName="Ida", className="B")
    expect_success(approver.post(f"/placements/{placement['id']}/undo-approval"))
    join_class(recipient, approver, firstName="Jonas", className="B")


@pytest.mark.parametrize("toggle", KINDS_BY_TOGGLE)
def test_toggle_silences_exactly_its_own_kinds(guardian, classmate, toggle):
    token = register_device(guardian)
    set_preferences(guardian, **{toggle: False})

    trigger_every_kind(guardian, classmate)

    expected_kinds = set(NotificationKind) - KINDS_BY_TOGGLE[toggle]
    assert {entity["kind"] for entity in fetch_notifications(token)} == expected_kinds
    assert {entity["kind"] for entity in guardian.list_entities("notification")} == expected_kinds - {"message"}


def test_author_is_not_notified(guardian, classmate):
    create_announcement(guardian)

    assert guardian.list_entities("notification") == []


def test_parent_of_twins_is_notified_once(guardian, classmate):
    join_class(guardian, firstName="Ida")

    create_event(classmate)

    assert len(guardian.list_entities("notification")) == 1


def test_blocked_actor_causes_no_notification(guardian, classmate):
    expect_success(guardian.put(f"/blocks/{classmate.id}"))

    create_announcement(classmate)

    assert guardian.list_entities("notification") == []


def test_query_count_does_not_grow_with_recipients(guardian, classmate, count_queries):
    class_id = get_class_id(guardian)

    def post_announcement():
        expect_success(guardian.post("/announcements", build_announcement_body(class_id)))

    expected_count = count_queries(post_announcement)
    add_families(guardian, 3)

    assert count_queries(post_announcement) == expected_count


def test_post_notification_is_recorded_in_no_recipients_scope(guardian, classmate, session):
    create_announcement(guardian)
    notification_id = UUID(classmate.get_entity("notification", kind="announcement")["id"])

    scope_ids = session.scalars(select(Change.scope_id).filter_by(entity_id=notification_id)).all()

    assert session.get_one(User, UUID(classmate.id)).scope_id not in scope_ids


def test_deleted_user_is_not_notified(outsider, session):
    expect_success(outsider.delete("/me"))

    notify_users(session, [UUID(outsider.id)], NotificationKind.ANNOUNCEMENT, target_id=uuid4())

    assert session.scalars(select(NotificationRecipient)).all() == []
