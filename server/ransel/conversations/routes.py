from uuid import UUID

from apiflask import APIBlueprint

from ransel.access.viewer import load_viewer
from ransel.auth.guard import get_current_user
from ransel.conversations import messages, service, states
from ransel.conversations.schemas import (
    ConversationEntity,
    ConversationInput,
    ConversationMembersInput,
    ConversationUpdate,
    MessageEntity,
    MessageInputBody,
    MessagePage,
    MessagePageQuery,
    MuteInput,
    ReadInput,
)
from ransel.conversations.serializers import serialize_conversations, serialize_message_page, serialize_messages
from ransel.core.request import get_session
from ransel.sync.responses import serialize_entity

blueprint = APIBlueprint("conversations", __name__)


@blueprint.post("/conversations")
@blueprint.input(ConversationInput)
@blueprint.output(ConversationEntity, status_code=201)
def start_conversation(json_data: ConversationInput) -> ConversationEntity:
    conversation = service.start_conversation(get_session(), get_current_user(), json_data)
    return serialize_entity(serialize_conversations, conversation.id)


@blueprint.patch("/conversations/<uuid:conversation_id>")
@blueprint.input(ConversationUpdate)
@blueprint.output(ConversationEntity)
def rename_conversation(conversation_id: UUID, json_data: ConversationUpdate) -> ConversationEntity:
    service.rename_group(get_session(), get_current_user(), conversation_id, json_data.name)
    return serialize_entity(serialize_conversations, conversation_id)


@blueprint.post("/conversations/<uuid:conversation_id>/members")
@blueprint.input(ConversationMembersInput)
@blueprint.output(ConversationEntity)
def add_conversation_members(conversation_id: UUID, json_data: ConversationMembersInput) -> ConversationEntity:
    conversation = service.add_members(get_session(), get_current_user(), conversation_id, json_data)
    return serialize_entity(serialize_conversations, conversation.id)


@blueprint.post("/conversations/<uuid:conversation_id>/leave")
@blueprint.output({}, status_code=204)
def leave_conversation(conversation_id: UUID) -> str:
    service.leave_group(get_session(), get_current_user(), conversation_id)
    return ""


@blueprint.put("/conversations/<uuid:conversation_id>/mute")
@blueprint.input(MuteInput)
@blueprint.output(ConversationEntity)
def mute_conversation(conversation_id: UUID, json_data: MuteInput) -> ConversationEntity:
    states.set_muted(get_session(), get_current_user(), conversation_id, is_muted=json_data.is_muted)
    return serialize_entity(serialize_conversations, conversation_id)


@blueprint.post("/conversations/<uuid:conversation_id>/read")
@blueprint.input(ReadInput)
@blueprint.output(ConversationEntity)
def mark_conversation_read(conversation_id: UUID, json_data: ReadInput) -> ConversationEntity:
    states.mark_read(get_session(), get_current_user(), conversation_id, json_data.sequence_number)
    return serialize_entity(serialize_conversations, conversation_id)


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@blueprint.input(MessagePageQuery, location="query")
@blueprint.output(MessagePage)
def list_messages(conversation_id: UUID, query_data: MessagePageQuery) -> MessagePage:
    viewer = load_viewer(get_session(), get_current_user())
    return serialize_message_page(get_session(), viewer, conversation_id, query_data.before)


@blueprint.post("/conversations/<uuid:conversation_id>/messages")
@blueprint.input(MessageInputBody)
@blueprint.output(MessageEntity, status_code=201)
def send_message(conversation_id: UUID, json_data: MessageInputBody) -> MessageEntity:
    return messages.send_message(get_session(), get_current_user(), conversation_id, json_data)


@blueprint.delete("/messages/<uuid:message_id>")
@blueprint.output(MessageEntity)
def delete_message(message_id: UUID) -> MessageEntity:
    messages.delete_message(get_session(), get_current_user(), message_id)
    return serialize_entity(serialize_messages, message_id)
