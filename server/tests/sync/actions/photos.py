from tests.support.photos import list_photo_ids, upload_photo
from tests.sync.simulation import MissingEntityError, sync_action


@sync_action
def attach_event_photo(step):
    event = step.choose_entity("event", isReadOnly=False)
    return step.actor.post(f"/events/{event['id']}/photos", {"photoIds": [upload_photo(step.actor)]})


@sync_action
def remove_event_photo(step):
    event = step.choose_entity("event")
    if not (photo_ids := list_photo_ids(event)):
        raise MissingEntityError
    return step.actor.delete(f"/events/{event['id']}/photos/{step.choose_value(*photo_ids)}")
