from datetime import timedelta
from uuid import UUID

from ransel.access.families import lock_child
from ransel.children.changes import track_family_change
from ransel.children.models import Guardianship
from ransel.core.clock import get_now
from ransel.core.database import create_session
from tests.support.database import KINDERGARTEN_ID
from tests.support.factories import create_client_id, join_class
from tests.support.guardian import expect_success


def build_schedule(days_from_now):
    start = get_now().replace(microsecond=0) + timedelta(days=days_from_now)
    return {"start": start.isoformat(), "end": (start + timedelta(hours=3)).isoformat()}


def build_event_body(class_id, **fields):
    return {
        "clientId": create_client_id(),
        "title": "Akedag",
        **build_schedule(7),
        "audience": {"classIds": [class_id]},
        "tasks": [{"title": "Ta med ved", "slots": 1}],
        **fields,
    }


def get_class_id(guardian, label="3A"):
    return guardian.get_entity("class", label=label)["id"]


def create_event(author, class_label="3A", **fields):
    """Create an event in a week with one task of one slot, for one of the author's classes by default."""
    return expect_success(author.post("/events", build_event_body(get_class_id(author, class_label), **fields)))


def update_event(author, event, **fields):
    return author.put(f"/events/{event['id']}", event | fields)


def cancel_event(organizer, event):
    return organizer.post(f"/events/{event['id']}/cancellation")


def send_rsvp_reminder(organizer, event):
    return organizer.post(f"/events/{event['id']}/rsvp-reminder")


def enable_calendar_feed(guardian):
    return expect_success(guardian.put("/me/calendar-feed"))["url"]


def list_notification_kinds(guardian, event):
    return sorted(notification["kind"] for notification in guardian.list_entities("notification", targetId=event["id"]))


def send_rsvp(guardian, event, answer="yes", child_id=None):
    """Answer for the guardian's first invited child by default."""
    child_id = child_id or guardian.get_entity("event", id=event["id"])["ownRsvps"][0]["childId"]
    return guardian.put(f"/events/{event['id']}/rsvps/{child_id}", {"answer": answer})


def build_taker_path(event):
    return f"/tasks/{event['tasks'][0]['id']}/takers/me"


def summarize_invitees(invitees):
    """Return the child's first name, the answer and the responder's first name of each invitee."""
    return {
        (
            invitee["child"] and invitee["child"]["firstName"],
            invitee["answer"],
            invitee["responder"] and invitee["responder"]["firstName"],
        )
        for invitee in invitees
    }


def add_kindergarten_child(guardian, co_guardian=None, **fields):
    """Add Jonas to Blåbær by default, and return the child's id."""
    fields = {"firstName": "Jonas", "schoolId": KINDERGARTEN_ID, "className": "Blåbær", **fields}
    child_id = join_class(guardian, **fields)["childId"]
    if co_guardian:
        with create_session() as session, session.begin():
            child = lock_child(session, UUID(child_id))
            with track_family_change(session, child):
                child.guardianships.append(Guardianship(user_id=UUID(co_guardian.id)))
    return child_id
