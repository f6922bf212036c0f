from tests.sync.simulation import sync_action


@sync_action
def rename_user(step):
    return step.actor.patch("/me", {"firstName": step.create_text()})


@sync_action
def change_address(step):
    return step.actor.patch("/me", {"address": step.create_text()})


@sync_action
def change_share_level(step):
    return step.actor.patch("/me", {"shareLevel": step.choose_value("hidden", "class", "school")})
