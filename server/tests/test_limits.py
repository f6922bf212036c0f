"""The limits in docs/operations.md. The numbers are literal, so that changing a constant also fails here."""

from uuid import UUID, uuid4

import pytest

from ransel.core.rate_limits import consume_daily_limit, consume_write_limit
from tests.support.announcements import build_announcement_body, build_comment_body
from tests.support.conversations import build_message_body
from tests.support.council import CLAIM_PATH, build_matter_body
from tests.support.events import build_event_body, get_class_id
from tests.support.factories import build_child_body, join_class
from tests.support.families import accept_invite, post_invite
from tests.support.guardian import expect_success, get_error
from tests.support.moderation import build_feedback_body, build_report_body
from tests.support.photos import build_image, send_upload

# Validation comes before authorization, so the ids need not exist.
ID = str(uuid4())
VALID_BODIES = {
    "PATCH /me": {},
    "POST /children": build_child_body(),
    "PATCH /children/{id}": {},
    "POST /events": build_event_body(ID),
    "PUT /events/{id}": build_event_body(ID),
    "POST /announcements": build_announcement_body(ID),
    "PUT /announcements/{id}": build_announcement_body(ID),
    "POST /posts/{id}/comments": build_comment_body(),
    "PATCH /comments/{id}": {},
    "POST /conversations": {"clientId": "1", "memberIds": [ID]},
    "PATCH /conversations/{id}": {},
    "POST /conversations/{id}/messages": build_message_body(),
    "POST /council-matters": build_matter_body(),
    "PATCH /council-matters/{id}": {},
    "PUT /council-matters/{id}/status": {"status": "closed"},
    "POST /feedback": build_feedback_body(),
    "POST /reports": build_report_body("event", ID),
}

TEXT_LIMITS = [
    ("PATCH /me", "firstName", 200),
    ("PATCH /me", "lastName", 200),
    ("PATCH /me", "address", 200),
    ("POST /children", "firstName", 200),
    ("POST /children", "className", 200),
    ("PATCH /children/{id}", "lastName", 200),
    ("POST /events", "title", 200),
    ("POST /events", "place", 200),
    ("POST /events", "description", 10_000),
    ("PUT /events/{id}", "description", 10_000),
    ("POST /announcements", "text", 10_000),
    ("PUT /announcements/{id}", "text", 10_000),
    ("POST /posts/{id}/comments", "text", 4_000),
    ("PATCH /comments/{id}", "text", 4_000),
    ("POST /conversations", "name", 200),
    ("PATCH /conversations/{id}", "name", 200),
    ("POST /conversations/{id}/messages", "text", 4_000),
    ("POST /council-matters", "title", 200),
    ("POST /council-matters", "description", 10_000),
    ("PATCH /council-matters/{id}", "description", 10_000),
    ("PUT /council-matters/{id}/status", "decision", 10_000),
    ("POST /feedback", "text", 10_000),
    ("POST /reports", "reason", 4_000),
]

NESTED_LIMITS = [
    ("POST /events", "tasks", 100, lambda size: {"tasks": [{"title": "Kake", "slots": 1}] * size}),
    ("POST /events", "tasks.0.slots", 500, lambda size: {"tasks": [{"title": "Kake", "slots": size}]}),
    ("POST /events", "tasks.0.title", 200, lambda size: {"tasks": [{"title": "å" * size, "slots": 1}]}),
    ("POST /announcements", "poll.options", 10, lambda size: {"poll": {"options": list(map(str, range(size)))}}),
    ("POST /announcements", "poll.options.0", 200, lambda size: {"poll": {"options": ["å" * size, "Nei"]}}),
    ("POST /conversations", "memberIds", 500, lambda size: {"memberIds": [ID] * size}),
]


def send_fields(guardian, route, fields):
    method, path = route.split()
    return guardian.request(method, path.format(id=ID), VALID_BODIES[route] | fields)


def assert_limit_named(response, field, limit):
    assert response.status_code == 422
    assert f" {limit}" in response.json["fields"][field]


def assert_rate_limited(response, code, limit):
    assert get_error(response) == (429, code)
    assert limit in response.json["message"]


@pytest.mark.parametrize(("route", "field", "limit"), TEXT_LIMITS)
def test_text_length_limit(outsider, route, field, limit):
    assert "invalid_input" not in send_fields(outsider, route, {field: "å" * limit}).text
    assert_limit_named(send_fields(outsider, route, {field: "å" * (limit + 1)}), field, limit)


@pytest.mark.parametrize(("route", "field", "limit", "build_fields"), NESTED_LIMITS)
def test_nested_limit(outsider, route, field, limit, build_fields):
    assert "invalid_input" not in send_fields(outsider, route, build_fields(limit)).text
    assert_limit_named(send_fields(outsider, route, build_fields(limit + 1)), field, limit)


def test_json_body_limit(outsider):
    response = send_fields(outsider, "POST /feedback", {"text": "x" * 256 * 1024})

    assert response.status_code == 413
    assert str(256 * 1024) in response.json["message"]


def test_photo_byte_limit(outsider):
    response = send_upload(outsider, bytes(15 * 1024**2 + 1))

    assert response.status_code == 413
    assert str(15 * 1024**2) in response.json["message"]


def test_photo_pixel_limit(outsider):
    assert_limit_named(send_upload(outsider, build_image((10_000, 5_001), "PNG", mode="1")), "photo", 50_000_000)


def test_photos_per_post_limit(guardian):
    fields = {"audience": {"classIds": [get_class_id(guardian)]}, "photoIds": [str(uuid4()) for _ in range(11)]}

    assert_limit_named(send_fields(guardian, "POST /announcements", fields), "photoIds", 10)


def test_children_per_guardian_limit(outsider):
    for _ in range(20):
        join_class(outsider)

    assert_limit_named(outsider.post("/children", build_child_body()), "children", 20)


def test_write_rate_limit_stops_only_that_users_writes(guardian, outsider):
    for _ in range(599):
        consume_write_limit(UUID(outsider.id))

    expect_success(outsider.patch("/me", {}))
    assert_rate_limited(outsider.patch("/me", {}), "rate_limited", "600/minute")
    expect_success(outsider.get("/sync"))
    expect_success(guardian.patch("/me", {}))


def claim_and_resign(guardian):
    response = guardian.post(CLAIM_PATH)
    return guardian.delete(f"/council-roles/{response.json['id']}") if response.status_code == 200 else response


def invite_and_revoke(guardian):
    response = post_invite(guardian, phone="+4791234567")
    return guardian.delete(f"/invites/{response.json['id']}") if response.status_code == 201 else response


def export_account(guardian):
    return guardian.get("/me/export")


@pytest.mark.parametrize("action", [invite_and_revoke, claim_and_resign, export_account])
def test_daily_rate_limit(guardian, action):
    for _ in range(30):
        expect_success(action(guardian))

    assert_rate_limited(action(guardian), "daily_limit_exceeded", "30/day")


def test_placement_request_rate_limit(outsider):
    for _ in range(29):
        consume_daily_limit("placement requests", UUID(outsider.id))

    join_class(outsider)
    assert_rate_limited(outsider.post("/children", build_child_body()), "daily_limit_exceeded", "30/day")


def test_code_attempt_rate_limit_also_refuses_the_correct_code(guardian, outsider):
    invite = expect_success(post_invite(guardian, phone="+4791234567"))
    expect_success(outsider.patch("/me", {"phone": "+4791234567"}))
    for _ in range(30):
        assert get_error(accept_invite(outsider, invite, code="0")) == (422, "invite_code_incorrect")

    assert_rate_limited(accept_invite(outsider, invite, code=invite["sent"]["code"]), "daily_limit_exceeded", "30/day")
