from operator import itemgetter

from tests.support.factories import create_client_id
from tests.support.guardian import expect_success


def get_class_conversation(guardian):
    return guardian.get_entity("conversation", kind="class")


def build_members_body(members, **fields):
    return {"clientId": create_client_id(), "memberIds": [member.id for member in members], **fields}


def start_conversation(guardian, members, **fields):
    return expect_success(guardian.post("/conversations", build_members_body(members, **fields)))


def post_members(guardian, conversation, members):
    return guardian.post(f"/conversations/{conversation['id']}/members", build_members_body(members))


def build_message_body(text="Hei", **fields):
    return {"clientId": create_client_id(), "text": text, **fields}


def post_message(guardian, conversation, text="Hei", **fields):
    return guardian.post(f"/conversations/{conversation['id']}/messages", build_message_body(text, **fields))


def send_message(guardian, conversation, text="Hei", **fields):
    return expect_success(post_message(guardian, conversation, text, **fields))


def list_message_texts(guardian, conversation):
    messages = guardian.list_entities("message", conversationId=conversation["id"])
    return [message["text"] for message in sorted(messages, key=itemgetter("sequenceNumber"))]


def get_member_ids(guardian, conversation):
    return {member["id"] for member in guardian.get_entity("conversation", id=conversation["id"])["members"]}


def count_unread_messages(guardian, conversation):
    """Count as the app does, from the read position and the stored messages."""
    read_position = guardian.get_entity("conversation", id=conversation["id"])["lastReadSequenceNumber"]
    return sum(
        message["sequenceNumber"] > read_position and message["sender"]["id"] != guardian.id
        for message in guardian.list_entities("message", conversationId=conversation["id"])
    )
