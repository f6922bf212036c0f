from tests.support.conversations import post_message
from tests.support.factories import create_client_id
from tests.sync.simulation import MissingEntityError, sync_action


def choose_members_body(step):
    return {"clientId": create_client_id(), "memberIds": [step.choose_entity("guardian", canMessage=True)["id"]]}


def choose_conversation_path(step, **expected_fields):
    return f"/conversations/{step.choose_entity('conversation', **expected_fields)['id']}"


@sync_action
def start_direct_conversation(step):
    return step.actor.post("/conversations", choose_members_body(step))


@sync_action
def create_group(step):
    return step.actor.post("/conversations", choose_members_body(step) | {"name": step.create_text()})


@sync_action
def add_conversation_member(step):
    path = choose_conversation_path(step, classId=None)
    return step.actor.post(f"{path}/members", choose_members_body(step))


@sync_action
def rename_group(step):
    return step.actor.patch(choose_conversation_path(step, kind="group"), {"name": step.create_text()})


@sync_action
def leave_group(step):
    return step.actor.post(f"{choose_conversation_path(step, kind='group')}/leave")


@sync_action
def send_class_message(step):
    return post_message(step.actor, step.choose_entity("conversation", kind="class"), step.create_text())


@sync_action
def send_private_message(step):
    return post_message(step.actor, step.choose_entity("conversation", classId=None), step.create_text())


@sync_action
def delete_message(step):
    messages = [message for message in step.actor.list_entities("message") if message["sender"]["id"] == step.actor.id]
    if not messages:
        raise MissingEntityError
    return step.actor.delete(f"/messages/{step.choose_value(*messages)['id']}")


@sync_action
def read_conversation(step):
    return step.actor.post(f"/conversations/{step.choose_entity('message')['conversationId']}/read", {})


@sync_action
def mute_conversation(step):
    return step.actor.put(f"{choose_conversation_path(step)}/mute", {"isMuted": step.choose_value(True, False)})
