from tests.sync.simulation import sync_action


@sync_action
def block_person(step):
    return step.actor.put(f"/blocks/{step.choose_entity('guardian', canMessage=True)['id']}")


@sync_action
def unblock_person(step):
    return step.actor.delete(f"/blocks/{step.choose_entity('block')['id']}")
