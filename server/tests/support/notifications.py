from tests.support.guardian import Guardian, expect_success


def set_preferences(guardian, **preferences):
    expect_success(guardian.patch("/me", {"notifPrefs": preferences}))


def mark_read(guardian, **selection):
    expect_success(guardian.post("/notifications/read", selection))


def register_device(guardian, device_id="phone"):
    return expect_success(guardian.put("/push/device", {"deviceId": device_id}))["token"]


def post_push_fetch(token, shown_ids=()):
    return Guardian.app.test_client().post("/push/fetch", json={"token": token, "shownIds": shown_ids})


def fetch_notifications(token, shown_ids=()):
    return expect_success(post_push_fetch(token, shown_ids))["notifications"]
