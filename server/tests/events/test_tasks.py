from functools import partial

import pytest

from tests.support.events import build_event_body, build_taker_path, create_event, get_class_id, update_event
from tests.support.factories import create_family, run_concurrently
from tests.support.guardian import expect_success, get_error


def test_full_task_shows_its_taker_and_rejects_another(guardian, classmate):
    path = build_taker_path(create_event(guardian))
    guardian.sync()
    expect_success(classmate.put(path))

    assert get_error(guardian.put(path)) == (422, "task_full")
    assert [taker["firstName"] for taker in guardian.get_entity("event")["tasks"][0]["takers"]] == ["Marte"]


def test_twenty_concurrent_requests_for_the_last_slot_give_one_taker(guardian):
    classmates = [create_family(guardian) for _ in range(20)]
    path = build_taker_path(create_event(guardian))

    responses = run_concurrently([partial(classmate.put, path) for classmate in classmates])

    assert sorted(response.status_code for response in responses) == [200] + [422] * 19
    assert guardian.get_entity("event")["tasks"][0]["takerCount"] == 1


def test_released_slot_can_be_taken_by_another(guardian, classmate):
    path = build_taker_path(create_event(guardian))
    expect_success(classmate.put(path))

    expect_success(classmate.delete(path))

    assert expect_success(guardian.put(path))["tasks"][0]["isTakenByMe"]


@pytest.mark.parametrize(("method", "expected_count"), [("PUT", 1), ("DELETE", 0)])
def test_repeated_request_is_harmless(guardian, method, expected_count):
    path = build_taker_path(create_event(guardian))

    events = [expect_success(guardian.request(method, path)) for _ in range(2)]

    assert [event["tasks"][0]["takerCount"] for event in events] == [expected_count] * 2


def test_slots_cannot_be_reduced_below_the_taker_count(guardian, classmate):
    event = create_event(guardian, tasks=[{"title": "Grille", "slots": 2}])
    for taker in (guardian, classmate):
        expect_success(taker.put(build_taker_path(event)))

    response = update_event(guardian, event, tasks=[event["tasks"][0] | {"slots": 1}])

    assert get_error(response) == (422, "too_few_slots")
    assert list(response.json["fields"]) == ["tasks.0.slots"]


@pytest.mark.parametrize(("task_count", "slots"), [(101, 1), (1, 501), (1, 0)])
def test_task_limits_are_enforced(guardian, task_count, slots):
    body = build_event_body(get_class_id(guardian), tasks=[{"title": "Grille", "slots": slots}] * task_count)

    assert get_error(guardian.post("/events", body)) == (422, "invalid_input")
