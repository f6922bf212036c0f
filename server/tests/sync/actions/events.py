from tests.support.events import (
    build_event_body,
    build_schedule,
    build_taker_path,
    cancel_event,
    send_rsvp,
    send_rsvp_reminder,
    update_event,
)
from tests.sync.simulation import MissingEntityError, sync_action


def choose_event_fields(step, school_class):
    return {
        "title": step.create_text(),
        **build_schedule(step.choose_value(-7, 7, 400)),
        "includeSiblings": step.choose_value(False, True),
        "audience": step.choose_value(
            {"classIds": [school_class["id"]]},
            {"schoolId": school_class["schoolId"], "grades": [step.choose_value(3, 4)]},
            {"schoolId": school_class["schoolId"]},
        ),
    }


@sync_action
def create_event(step):
    school_class = step.choose_entity("class", isReadOnly=False)
    return step.actor.post("/events", build_event_body(school_class["id"], **choose_event_fields(step, school_class)))


@sync_action
def edit_event(step):
    event = step.choose_entity("event", canEdit=True)
    return update_event(step.actor, event, **choose_event_fields(step, step.choose_entity("class")))


@sync_action
def delete_event(step):
    return step.actor.delete(f"/events/{step.choose_entity('event', canDelete=True)['id']}")


@sync_action
def answer_event(step):
    event = step.choose_entity("event", canTakeTasks=True)
    child_id = step.choose_value(*event["ownRsvps"])["childId"]
    return send_rsvp(step.actor, event, step.choose_value("yes", "no"), child_id)


@sync_action
def toggle_task(step):
    event = step.choose_entity("event", canTakeTasks=True)
    if not event["tasks"]:
        raise MissingEntityError
    return step.actor.request("DELETE" if event["tasks"][0]["isTakenByMe"] else "PUT", build_taker_path(event))


@sync_action
def set_co_organizer(step):
    event = step.choose_entity("event", canEdit=True)
    return update_event(step.actor, event, coOrganizerIds=[step.choose_entity("guardian")["id"]])


@sync_action
def remind_invitees(step):
    return send_rsvp_reminder(step.actor, step.choose_entity("event", canEdit=True))


@sync_action
def cancel_organized_event(step):
    return cancel_event(step.actor, step.choose_entity("event", canEdit=True))
