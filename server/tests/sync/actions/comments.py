from tests.support.announcements import (
    send_comment,
    send_reaction,
)
from tests.support.photos import upload_photo
from tests.sync.simulation import sync_action


def choose_post(step):
    return step.choose_entity(step.choose_value("announcement", "event"), isReadOnly=False)


@sync_action
def add_comment(step):
    return send_comment(step.actor, choose_post(step), photoId=upload_photo(step.actor))


@sync_action
def edit_comment(step):
    comment = step.choose_entity("comment", canEdit=True)
    return step.actor.patch(f"/comments/{comment['id']}", {"text": step.create_text()})


@sync_action
def delete_comment(step):
    return step.actor.delete(f"/comments/{step.choose_entity('comment', canDelete=True)['id']}")


@sync_action
def set_reaction(step):
    return send_reaction(step.actor, choose_post(step), step.choose_value("👍", "❤️", None))
