from tests.support.events import build_event_body
from tests.support.friend_groups import build_round_body, build_round_path
from tests.sync.simulation import sync_action


def split_class(step, class_id, group_count):
    children = step.actor.list_entities("child", hidden=False)
    child_ids = sorted(child["id"] for child in children if class_id in child["classIds"])
    step.random.shuffle(child_ids)
    return [child_ids[index::group_count] for index in range(group_count)]


@sync_action
def publish_friend_groups(step):
    class_id = step.choose_entity("class", isReadOnly=False)["id"]
    return step.actor.post("/friend-group-rounds", build_round_body(class_id, split_class(step, class_id, 2)))


@sync_action
def change_friend_groups(step):
    group_round = step.choose_entity("friendGroupRound", canEdit=True)
    groups = split_class(step, group_round["classId"], len(group_round["groups"]))
    return step.actor.put(build_round_path(group_round), {"groups": groups})


@sync_action
def delete_friend_groups(step):
    return step.actor.delete(build_round_path(step.choose_entity("friendGroupRound", canEdit=True)))


@sync_action
def invite_friend_group(step):
    group_round = step.choose_entity("friendGroupRound")
    audience = {"friendGroupId": step.choose_value(*group_round["groups"])["id"]}
    body = build_event_body(group_round["classId"], audience=audience, includeSiblings=step.choose_value(True, False))
    return step.actor.post("/events", body)
