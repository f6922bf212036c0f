from tests.support.factories import build_child_body
from tests.support.families import build_placement_body, get_phone, post_invite, run_rollover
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


@sync_action
def change_class(step):
    child = step.choose_entity("child", isOwn=True)
    body = build_placement_body(className=step.choose_value("A", "B"))
    return step.actor.post(f"/children/{child['id']}/placements", body)


@sync_action
def withdraw_placement(step):
    placement = step.choose_entity("placement", status=step.choose_value("pending", "rejected"))
    return step.actor.delete(f"/placements/{placement['id']}")


@sync_action
def undo_approval(step):
    request = step.choose_entity("placementRequest", status="active")
    return step.actor.post(f"/placements/{request['id']}/undo-approval")


@sync_action
def remove_child(step):
    child = step.choose_entity("child", isOwn=True)
    return step.actor.delete(f"/children/{child['id']}" + ("/guardians/me" if len(child["guardianIds"]) > 1 else ""))


@sync_action
def invite_by_phone(step):
    child = step.choose_entity("child", isOwn=True)
    return post_invite(step.actor, child["id"], phone=get_phone(step.choose_value(*step.guardians)))


@sync_action
def invite_from_class_list(step):
    child = step.choose_entity("child", isOwn=True)
    return post_invite(step.actor, child["id"], guardianId=step.choose_entity("guardian", canMessage=True)["id"])


@sync_action
def answer_invite(step):
    invite = step.choose_entity("invite", sent=None)
    return step.actor.post(f"/invites/{invite['id']}/{step.choose_value('accept', 'accept', 'decline')}", {})


@sync_action
def revoke_invite(step):
    return step.actor.delete(f"/invites/{step.choose_entity('invite')['id']}")


@sync_action
def confirm_rollover(step):
    run_rollover()
    placement = step.choose_entity("placement", origin="rollover", status="pending")
    return step.actor.post(f"/placements/{placement['id']}/confirm")
