from tests.access.matrix import MEMBERS, OWNER_ONLY, READERS, access_case
from tests.support.events import build_event_body, build_taker_path, create_event


@access_case("POST /events", MEMBERS)
def build_event_creation(scenario):
    return {"json": build_event_body(scenario.placement["classId"])}


@access_case("PUT /events/<uuid:event_id>", OWNER_ONLY)
def build_event_update(scenario):
    event = create_event(scenario.owner)
    return {"path": f"/events/{event['id']}", "json": event}


@access_case("DELETE /events/<uuid:event_id>", OWNER_ONLY)
def build_event_deletion(scenario):
    return {"path": f"/events/{create_event(scenario.owner)['id']}"}


@access_case("GET /events/<uuid:event_id>/invitees", READERS)
def build_invitee_query(scenario):
    return {"path": f"/events/{create_event(scenario.owner)['id']}/invitees"}


@access_case("PUT /events/<uuid:event_id>/rsvps/<uuid:child_id>", MEMBERS)
def build_rsvp(scenario):
    (placement,) = scenario.caller.list_entities("placement") or [scenario.placement]
    event = create_event(scenario.owner)
    return {"path": f"/events/{event['id']}/rsvps/{placement['childId']}", "json": {"answer": "yes"}}


@access_case("PUT /tasks/<uuid:task_id>/takers/me", MEMBERS)
@access_case("DELETE /tasks/<uuid:task_id>/takers/me", MEMBERS)
def build_taker_change(scenario):
    return {"path": build_taker_path(create_event(scenario.owner))}


@access_case("POST /events/<uuid:event_id>/cancellation", OWNER_ONLY)
def build_event_cancellation(scenario):
    return {"path": f"/events/{create_event(scenario.owner)['id']}/cancellation"}


@access_case("POST /events/<uuid:event_id>/rsvp-reminder", OWNER_ONLY)
def build_rsvp_reminder(scenario):
    return {"path": f"/events/{create_event(scenario.owner)['id']}/rsvp-reminder"}
