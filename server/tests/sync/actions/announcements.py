from tests.support.announcements import (
    POLL,
    WHOLE_SCHOOL,
    build_announcement_body,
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
