from tests.support.database import SCHOOL_ID
from tests.support.events import (
    add_kindergarten_child,
    build_event_body,
    build_taker_path,
    create_event,
    get_class_id,
    send_rsvp,
)
from tests.support.factories import create_guardian, join_class
from tests.support.guardian import expect_success


def add_family_with_events(approver, index):
    author = create_guardian()
    join_class(author, approver=approver)
    add_kindergarten_child(author, create_guardian(), className=f"Avdeling {index}")
    for fields in ({}, {"audience": {"schoolId": SCHOOL_ID, "grades": [3]}}):
        event = create_event(author, includeSiblings=True, **fields)
        expect_success(author.put(build_taker_path(event)))
        for rsvp in event["ownRsvps"]:
            expect_success(send_rsvp(author, event, child_id=rsvp["childId"]))


def test_query_counts_do_not_grow_with_events_or_families(guardian, count_queries):
    class_id = get_class_id(guardian)
    child_path = f"/children/{guardian.get_entity('child')['id']}"
    actions = [
        lambda: guardian.create_second_device().sync(),
        lambda: expect_success(guardian.post("/events", build_event_body(class_id, includeSiblings=True))),
        lambda: expect_success(guardian.patch(child_path, {"firstName": "Emma"})),
    ]
    add_family_with_events(guardian, 0)
    expected_counts = [count_queries(action) for action in actions]

    for index in range(1, 5):
        add_family_with_events(guardian, index)

    assert [count_queries(action) for action in actions] == expected_counts
