from tests.support.council import CLAIM_PATH, build_matter_body, build_role_body, put_matter_status, put_seat
from tests.sync.simulation import sync_action


@sync_action
def propose_matter(step):
    return step.actor.post("/council-matters", build_matter_body(schoolId=step.choose_entity("council")["schoolId"]))


@sync_action
def edit_or_withdraw_matter(step):
    matter = step.choose_entity("councilMatter", canEdit=True)
    method = step.choose_value("PATCH", "DELETE")
    return step.actor.request(method, f"/council-matters/{matter['id']}", {"title": step.create_text()})


@sync_action
def change_matter_status(step):
    matter = step.choose_entity("councilMatter", canChangeStatus=True)
    return put_matter_status(step.actor, matter, step.choose_value("active", "closed"), decision=step.create_text())


@sync_action
def claim_board_seat(step):
    step.choose_entity("council", canClaimSeat=True)
    return step.actor.post(CLAIM_PATH)


@sync_action
def grant_seat(step):
    step.choose_entity("council", canManageRoles=True)
    return put_seat(step.actor, step.choose_value(*step.guardians), step.choose_value("board", "member"))


@sync_action
def become_class_contact(step):
    school_class = step.choose_entity("class", isReadOnly=False, isFamilyHidden=False)
    return step.actor.put("/council-roles", build_role_body(step.actor, "classContact", school_class["id"]))


@sync_action
def clear_role(step):
    return step.actor.delete(f"/council-roles/{step.choose_entity('councilRole', canRemove=True)['id']}")


@sync_action
def verify_class(step):
    council = step.choose_entity("council", canVerifyClasses=True)
    classes = step.actor.get(f"/schools/{council['schoolId']}/class-verifications").json["classes"]
    return step.actor.post(f"/classes/{step.choose_value(*classes)['id']}/verify")
