from tests.sync.simulation import sync_action


@sync_action
def read_notification(step):
    return step.actor.post("/notifications/read", {"ids": [step.choose_entity("notification")["id"]]})


@sync_action
def read_all_notifications(step):
    return step.actor.post("/notifications/read", {})
