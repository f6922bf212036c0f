from tests.sync.simulation import sync_action


@sync_action
def create_class_invite(step):
    return step.actor.put(f"/classes/{step.choose_entity('class', isReadOnly=False)['id']}/invite")


@sync_action
def revoke_class_invite(step):
    return step.actor.delete(f"/classes/{step.choose_entity('class', isReadOnly=False)['id']}/invite")
