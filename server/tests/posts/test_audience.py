from uuid import UUID, uuid4

import pytest

from ransel.classes.models import SchoolClass
from tests.support.database import KINDERGARTEN_ID, OTHER_SCHOOL_ID, SCHOOL_ID
from tests.support.events import add_kindergarten_child, build_event_body, create_event, get_class_id, update_event
from tests.support.factories import create_family, create_guardian, join_class, leave_class
from tests.support.guardian import expect_success, get_error

WHOLE_SCHOOL = {"schoolId": SCHOOL_ID}
THIRD_GRADE = {"schoolId": SCHOOL_ID, "grades": [3]}


@pytest.mark.parametrize(
    ("fields", "expected_labels"),
    [({}, {"3A"}), ({"audience": THIRD_GRADE}, {"3A", "3B"}), ({"audience": WHOLE_SCHOOL}, {"3A", "3B", "5A"})],
)
def test_post_reaches_exactly_its_audience_including_later_classes(guardian, classmate, fields, expected_labels):
    create_event(guardian, **fields)

    readers = {
        "3A": classmate,
        "3B": create_family(className="B"),
        "5A": create_family(grade=5),
        "other school": create_family(schoolId=OTHER_SCHOOL_ID),
    }

    assert {label for label, reader in readers.items() if reader.list_entities("event")} == expected_labels


def test_grade_audience_excludes_the_same_grade_in_another_school_year(guardian, session):
    next_year_guardian = create_family(className="B")
    session.get(SchoolClass, UUID(get_class_id(next_year_guardian, "3B"))).school_year += 1
    session.commit()

    create_event(guardian, audience=THIRD_GRADE)

    assert next_year_guardian.list_entities("event") == []


def test_audience_carries_its_labels(guardian):
    audience = create_event(guardian)["audience"]

    assert [summary["label"] for summary in audience["classes"]] == ["3A"]
    assert (audience["schoolName"], audience["isWholeSchool"]) == ("Solbakken skole", False)


def test_author_outside_the_audience_keeps_the_post_without_being_invited(guardian):
    create_event(guardian, audience={"schoolId": SCHOOL_ID, "grades": [5]})

    event = guardian.get_entity("event")

    assert (event["canEdit"], event["canTakeTasks"], event["ownRsvps"]) == (True, False, [])


@pytest.mark.parametrize(
    ("audience", "expected_error"),
    [
        ({}, (422, "audience_required")),
        ({"grades": [3]}, (422, "audience_required")),
        ({"schoolId": OTHER_SCHOOL_ID}, (403, "forbidden")),
        ({"classIds": [str(uuid4())], "schoolId": SCHOOL_ID}, (403, "forbidden")),
    ],
)
def test_invalid_audience_is_rejected(guardian, audience, expected_error):
    assert get_error(guardian.post("/events", build_event_body(None, audience=audience))) == expected_error


def test_post_cannot_move_to_another_school(guardian):
    add_kindergarten_child(guardian)

    response = update_event(guardian, create_event(guardian), audience={"schoolId": KINDERGARTEN_ID})

    assert get_error(response) == (422, "audience_spans_schools")


def test_narrowed_audience_removes_the_post_from_other_phones(guardian):
    parallel_guardian = create_family(className="B")
    event = create_event(guardian, audience=WHOLE_SCHOOL)
    assert parallel_guardian.list_entities("event")

    expect_success(update_event(guardian, event, audience={"classIds": [get_class_id(guardian)]}))

    assert parallel_guardian.list_entities("event") == []


@pytest.mark.parametrize("audience", [THIRD_GRADE, WHOLE_SCHOOL])
def test_widened_audience_does_not_reach_a_family_that_left(guardian, audience):
    former_guardian = create_family(className="B")
    event = create_event(guardian)
    leave_class(former_guardian)

    expect_success(update_event(guardian, event, audience=audience))

    assert former_guardian.list_entities("event") == []
    assert former_guardian.get(f"/events/{event['id']}/invitees").status_code == 403


def test_audience_size_counts_each_visible_family_once(guardian, classmate):
    join_class(classmate, firstName="Tvilling")
    join_class(create_guardian(), approver=guardian, hidden=True)
    join_class(create_guardian())
    create_family(className="B")
    create_family(grade=5)
    audiences = [{"classIds": [get_class_id(guardian)]}, THIRD_GRADE, WHOLE_SCHOOL]

    sizes = [expect_success(guardian.post("/audience-size", audience)) for audience in audiences]

    assert sizes == [{"familyCount": 2}, {"familyCount": 3}, {"familyCount": 4}]
