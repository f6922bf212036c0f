from tests.support.announcements import (
    COLLECTION,
    POLL,
    VIPPS_NUMBER,
    WHOLE_SCHOOL,
    build_announcement_body,
    send_payment,
    send_pin,
    send_read_marker,
    send_vote,
)
from tests.support.photos import upload_photo
from tests.sync.simulation import sync_action


def build_random_body(step):
    class_id = step.choose_entity("placement", status="active")["classId"]
    return build_announcement_body(
        class_id,
        text=step.create_text(),
        audience=step.choose_value({"classIds": [class_id]}, WHOLE_SCHOOL | {"grades": [3]}, WHOLE_SCHOOL),
        photoIds=[upload_photo(step.actor)],
        poll=POLL | {"multi": True},
        collection=COLLECTION | {"vippsNumber": step.choose_value(VIPPS_NUMBER, "12345")},
    )


@sync_action
def add_announcement(step):
    return step.actor.post("/announcements", build_random_body(step))


@sync_action
def edit_announcement(step):
    announcement = step.choose_entity("announcement", canEdit=True)
    return step.actor.put(f"/announcements/{announcement['id']}", build_random_body(step))


@sync_action
def delete_announcement(step):
    return step.actor.delete(f"/announcements/{step.choose_entity('announcement', canDelete=True)['id']}")


@sync_action
def set_vote(step):
    announcement = step.choose_entity("announcement", isReadOnly=False)
    return send_vote(step.actor, announcement, step.choose_value([0], [1, 2], []))


@sync_action
def set_payment(step):
    announcement = step.choose_entity("announcement", isReadOnly=False)
    return send_payment(step.actor, announcement, step.choose_value(VIPPS_NUMBER, None))


@sync_action
def toggle_pin(step):
    announcement = step.choose_entity("announcement", canPin=True)
    return send_pin(step.actor, announcement, not announcement["isPinned"])


@sync_action
def read_announcement(step):
    return send_read_marker(step.actor, step.choose_entity("announcement"))
