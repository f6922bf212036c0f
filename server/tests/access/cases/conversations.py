from tests.access.matrix import MEMBERS, OWNER_ONLY, READERS, access_case
from tests.support.conversations import (
    build_members_body,
    build_message_body,
    get_class_conversation,
    send_message,
    start_conversation,
)
from tests.support.factories import create_family


def get_class_path(scenario):
    return f"/conversations/{get_class_conversation(scenario.owner)['id']}"


def create_group_path(scenario):
    group = start_conversation(scenario.owner, [create_family(scenario.owner)], name="Dugnad")
    return f"/conversations/{group['id']}"


@access_case("POST /conversations", MEMBERS)
def build_conversation_start(scenario):
    return {"json": build_members_body([create_family(scenario.owner)])}


@access_case("PATCH /conversations/<uuid:conversation_id>", OWNER_ONLY)
def build_rename(scenario):
    return {"path": create_group_path(scenario), "json": {"name": "Turgruppe"}}


@access_case("POST /conversations/<uuid:conversation_id>/members", OWNER_ONLY)
def build_member_addition(scenario):
    body = build_members_body([create_family(scenario.owner)])
    return {"path": f"{create_group_path(scenario)}/members", "json": body}


@access_case("POST /conversations/<uuid:conversation_id>/leave", OWNER_ONLY)
def build_group_departure(scenario):
    return {"path": f"{create_group_path(scenario)}/leave"}


@access_case("PUT /conversations/<uuid:conversation_id>/mute", READERS)
def build_mute(scenario):
    return {"path": f"{get_class_path(scenario)}/mute", "json": {"isMuted": True}}


@access_case("POST /conversations/<uuid:conversation_id>/read", READERS)
def build_read(scenario):
    return {"path": f"{get_class_path(scenario)}/read", "json": {}}


@access_case("GET /conversations/<uuid:conversation_id>/messages", READERS)
def build_message_query(scenario):
    return {"path": f"{get_class_path(scenario)}/messages"}


@access_case("POST /conversations/<uuid:conversation_id>/messages", MEMBERS)
def build_message_creation(scenario):
    return {"path": f"{get_class_path(scenario)}/messages", "json": build_message_body()}


@access_case("DELETE /messages/<uuid:message_id>", OWNER_ONLY)
def build_message_deletion(scenario):
    return {"path": f"/messages/{send_message(scenario.owner, get_class_conversation(scenario.owner))['id']}"}
