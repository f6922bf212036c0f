from uuid import UUID

from apiflask import APIBlueprint

from ransel.auth.guard import get_current_user
from ransel.core.request import get_session
from ransel.events import cancellation, participation, rsvp_reminders, service
from ransel.events.schemas import EventEntity, EventInput, EventUpdate, InviteeList, RsvpInput
from ransel.events.serializers import serialize_events, serialize_invitee_lists
from ransel.sync.responses import serialize_entity

blueprint = APIBlueprint("events", __name__)


@blueprint.post("/events")
@blueprint.input(EventInput)
@blueprint.output(EventEntity, status_code=201)
def create_event(json_data: EventInput) -> EventEntity:
    event = service.create_event(get_session(), get_current_user(), json_data)
    return serialize_entity(serialize_events, event.id)


@blueprint.put("/events/<uuid:event_id>")
@blueprint.input(EventUpdate)
@blueprint.output(EventEntity)
def update_event(event_id: UUID, json_data: EventUpdate) -> EventEntity:
    service.update_event(get_session(), get_current_user(), event_id, json_data)
    return serialize_entity(serialize_events, event_id)


@blueprint.delete("/events/<uuid:event_id>")
@blueprint.output({}, status_code=204)
def delete_event(event_id: UUID) -> str:
    service.delete_event(get_session(), get_current_user(), event_id)
    return ""


@blueprint.post("/events/<uuid:event_id>/cancellation")
@blueprint.output(EventEntity)
def cancel_event(event_id: UUID) -> EventEntity:
    cancellation.cancel_event(get_session(), get_current_user(), event_id)
    return serialize_entity(serialize_events, event_id)


@blueprint.post("/events/<uuid:event_id>/rsvp-reminder")
@blueprint.output(EventEntity)
def send_rsvp_reminder(event_id: UUID) -> EventEntity:
    rsvp_reminders.send_rsvp_reminder(get_session(), get_current_user(), event_id)
    return serialize_entity(serialize_events, event_id)


@blueprint.get("/events/<uuid:event_id>/invitees")
@blueprint.output(InviteeList)
def list_invitees(event_id: UUID) -> InviteeList:
    return serialize_entity(serialize_invitee_lists, event_id)


@blueprint.put("/events/<uuid:event_id>/rsvps/<uuid:child_id>")
@blueprint.input(RsvpInput)
@blueprint.output(EventEntity)
def set_rsvp(event_id: UUID, child_id: UUID, json_data: RsvpInput) -> EventEntity:
    participation.set_rsvp(get_session(), get_current_user(), event_id, child_id, json_data.answer)
    return serialize_entity(serialize_events, event_id)


@blueprint.put("/tasks/<uuid:task_id>/takers/me")
@blueprint.output(EventEntity)
def take_task(task_id: UUID) -> EventEntity:
    event = participation.take_task(get_session(), get_current_user(), task_id)
    return serialize_entity(serialize_events, event.id)


@blueprint.delete("/tasks/<uuid:task_id>/takers/me")
@blueprint.output(EventEntity)
def release_task(task_id: UUID) -> EventEntity:
    event = participation.release_task(get_session(), get_current_user(), task_id)
    return serialize_entity(serialize_events, event.id)
