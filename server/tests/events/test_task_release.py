from uuid import UUID

from ransel.classes.bulk_end import end_placements
from ransel.core.database import create_session
from tests.support.events import build_schedule, build_taker_path, create_event, get_class_id, update_event
from tests.support.factories import join_class, leave_class
from tests.support.guardian import expect_success


def create_taken_event(author, taker, **fields):
    event = create_event(author, **fields)
    expect_success(taker.put(build_taker_path(event)))
    author.sync()
    return event


def get_taker_count(guardian):
    return guardian.get_entity("event")["tasks"][0]["takerCount"]


def test_leaving_the_class_frees_the_slot(guardian, classmate):
    create_taken_event(guardian, classmate)

    leave_class(classmate)

    assert get_taker_count(guardian) == 0


def test_ended_event_keeps_a_taker_who_left(guardian, classmate):
    create_taken_event(guardian, classmate, **build_schedule(-7))

    leave_class(classmate)

    assert get_taker_count(guardian) == 1


def test_taker_with_another_child_in_the_class_keeps_the_slot(guardian, classmate):
    create_taken_event(guardian, classmate)
    placement = join_class(classmate, firstName="Tiril")

    expect_success(classmate.post(f"/placements/{placement['id']}/leave"))

    assert get_taker_count(guardian) == 1


def test_ending_placements_in_bulk_frees_the_slot(guardian, classmate):
    create_taken_event(guardian, classmate)
    placement_id = UUID(classmate.get_entity("placement")["id"])

    with create_session() as session, session.begin():
        end_placements(session, [placement_id])

    assert get_taker_count(guardian) == 0


def test_sibling_only_guardian_loses_the_slot_when_the_invited_child_leaves(guardian, classmate, sibling_guardian):
    create_taken_event(classmate, sibling_guardian, includeSiblings=True)
    placement = guardian.get_entity("placement", classId=get_class_id(guardian))

    expect_success(guardian.post(f"/placements/{placement['id']}/leave"))

    assert get_taker_count(classmate) == 0


def test_sibling_only_guardian_keeps_the_slot_through_an_edit(classmate, sibling_guardian):
    event = create_taken_event(classmate, sibling_guardian, includeSiblings=True)

    expect_success(update_event(classmate, event, title="Skidag"))

    assert get_taker_count(classmate) == 1


def test_narrowing_the_audience_frees_the_slot(classmate, sibling_guardian):
    event = create_taken_event(classmate, sibling_guardian, includeSiblings=True)

    expect_success(update_event(classmate, event, includeSiblings=False))

    assert get_taker_count(classmate) == 0
