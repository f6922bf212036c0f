from tests.support.factories import build_child_body
from tests.sync.simulation import sync_action


@sync_action
def add_child(step):
    body = build_child_body(
        grade=step.choose_value(3, 3, 4), className=step.choose_value("A", "B"), hidden=step.choose_value(False, True)
    )
    return step.actor.post("/children", body)


@sync_action
def rename_child(step):
    child = step.choose_entity("child", isOwn=True)
    return step.actor.patch(f"/children/{child['id']}", {"firstName": step.create_text()})


@sync_action
def toggle_hide_flag(step):
    child = step.choose_entity("child", isOwn=True)
    return step.actor.patch(f"/children/{child['id']}", {"hidden": not child["isHiddenByMe"]})


@sync_action
def decide_placement(step):
    request = step.choose_entity("placementRequest", status="pending")
    return step.actor.post(f"/placements/{request['id']}/{step.choose_value('approve', 'approve', 'reject')}")


@sync_action
def leave_class(step):
    placement = step.choose_entity("placement", status="active")
    return step.actor.post(f"/placements/{placement['id']}/leave")
