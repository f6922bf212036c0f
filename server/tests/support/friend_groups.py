from tests.support.events import create_event, get_class_id
from tests.support.factories import create_client_id
from tests.support.families import get_own_child_id
from tests.support.guardian import expect_success


def list_child_ids(guardian_groups):
    """Replace each guardian with the id of their only child."""
    return [[get_own_child_id(guardian) for guardian in group] for group in guardian_groups]


def build_round_body(class_id, groups):
    return {"clientId": create_client_id(), "classId": class_id, "groups": groups}


def post_round(creator, guardian_groups):
    body = build_round_body(get_class_id(creator), list_child_ids(guardian_groups))
    return creator.post("/friend-group-rounds", body)


def publish_round(creator, guardian_groups):
    return expect_success(post_round(creator, guardian_groups))


def build_round_path(group_round):
    return f"/friend-group-rounds/{group_round['id']}"


def put_round(editor, group_round, guardian_groups):
    return editor.put(build_round_path(group_round), {"groups": list_child_ids(guardian_groups)})


def create_group_event(author, group, **fields):
    return create_event(author, audience={"friendGroupId": group["id"]}, **fields)
