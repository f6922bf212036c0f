import pytest

from tests.support.events import (
    build_event_body,
    build_taker_path,
    create_event,
    get_class_id,
    send_rsvp,
    update_event,
)
from tests.support.factories import run_concurrently
from tests.support.guardian import expect_success, get_error


def test_event_reaches_the_class_with_clean_text_and_utc_times(guardian, classmate):
    create_event(
        guardian, title=" <b>Akedag</b> ", place=" ", start="2027-03-28T12:00:00+02:00", end="2027-03-28T14:00:00+02:00"
    )

    event = classmate.get_entity("event")

    assert (event["title"], event["place"], event["start"]) == ("<b>Akedag</b>", None, "2027-03-28T10:00:00Z")
    assert (event["author"]["firstName"], event["canEdit"], event["canDelete"]) == ("Ingrid", False, False)


def test_repeated_creation_stores_one_event(guardian):
    body = build_event_body(get_class_id(guardian))

    responses = run_concurrently([lambda: guardian.post("/events", body)] * 4)

    assert [response.json for response in responses] == [guardian.get_entity("event")] * 4


@pytest.mark.parametrize("end", ["2027-01-16T10:00:00+01:00", "2027-01-16T11:00:00+01:00"])
def test_end_must_be_after_start(guardian, end):
    body = build_event_body(get_class_id(guardian), start="2027-01-16T11:00:00+01:00", end=end)

    response = guardian.post("/events", body)

    assert get_error(response) == (422, "end_before_start")
    assert list(response.json["fields"]) == ["end"]


def test_edit_keeps_rsvps_and_takers(guardian, classmate):
    event = create_event(guardian)
    expect_success(send_rsvp(classmate, event))
    expect_success(classmate.put(build_taker_path(event)))
    tasks = [{"title": "Grille", "slots": 2}, event["tasks"][0] | {"title": "Ved"}]

    expect_success(update_event(guardian, event, title="Skidag", tasks=tasks))

    edited_event = classmate.get_entity("event", title="Skidag")
    assert edited_event["ownRsvps"][0]["answer"] == "yes"
    assert [(task["title"], task["isTakenByMe"]) for task in edited_event["tasks"]] == [
        ("Grille", False),
        ("Ved", True),
    ]


def test_repeated_edit_keeps_the_taker_of_a_task_that_it_added(guardian, classmate):
    event = create_event(guardian)
    tasks = [{"title": "Grille", "slots": 2}]
    expect_success(classmate.put(build_taker_path(expect_success(update_event(guardian, event, tasks=tasks)))))

    edited_event = expect_success(update_event(guardian, event, tasks=tasks))

    assert [task["takerCount"] for task in edited_event["tasks"]] == [1]


def test_edit_of_an_earlier_revision_is_rejected(guardian):
    event = create_event(guardian)
    expect_success(update_event(guardian, event, title="Skidag", baseRevision=event["revision"]))

    response = update_event(guardian, event, place="Gymsalen", baseRevision=event["revision"])

    assert get_error(response) == (422, "event_changed")
    assert guardian.get_entity("event")["title"] == "Skidag"


def test_deletion_removes_the_event_from_other_phones(guardian, classmate):
    event = create_event(guardian)
    expect_success(send_rsvp(classmate, event))
    expect_success(classmate.put(build_taker_path(event)))

    expect_success(guardian.delete(f"/events/{event['id']}"))

    assert classmate.list_entities("event") == []


def test_deletion_removes_the_comments_from_other_phones(guardian, classmate):
    event = create_event(guardian)
    expect_success(guardian.post(f"/posts/{event['id']}/comments", {"clientId": "1", "text": "Husk hjelm"}))
    assert classmate.get_entity("event")["engagement"]["commentCount"] == 1

    expect_success(guardian.delete(f"/events/{event['id']}"))

    assert classmate.list_entities("comment") == []
