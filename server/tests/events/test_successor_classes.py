from uuid import UUID

import pytest

from ransel.events.rollover import add_successor_classes
from tests.support.database import SCHOOL_ID
from tests.support.events import build_schedule, create_event, get_class_id
from tests.support.factories import join_class


@pytest.mark.parametrize("run_count", [1, 2])
@pytest.mark.parametrize("fields", [{}, {"audience": {"schoolId": SCHOOL_ID, "grades": [3]}}])
def test_successor_class_is_invited_only_to_upcoming_events(guardian, outsider, session, fields, run_count):
    create_event(guardian, **build_schedule(-7), **fields)
    upcoming_event = create_event(guardian, **fields)
    successor_ids = {UUID(get_class_id(guardian)): UUID(join_class(outsider, grade=4)["classId"])}
    assert outsider.list_entities("event") == []

    for _ in range(run_count):
        add_successor_classes(session, successor_ids)
        session.commit()

    assert outsider.get_entity("event")["id"] == upcoming_event["id"]
