from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, select
from sqlalchemy.orm import Session

from ransel.classes.models import Placement, SchoolClass
from ransel.classes.succession import PreviousClass, build_successor_condition
from ransel.core.clock import get_now
from ransel.events.models import Event
from ransel.posts.changes import record_posts_with_comments
from ransel.posts.models import AudienceClass
from ransel.posts.recipients import IS_CLASS_IN_AUDIENCE

_COMPLETED_ROLLOVER_QUERY = select(PreviousClass.id, SchoolClass.id).where(
    PreviousClass.school_id == bindparam("school_id"),
    exists().where(Placement.class_id == PreviousClass.id, Placement.is_rolled_over),
    build_successor_condition(),
)


def apply_completed_rollovers(session: Session, event: Event) -> None:
    """Invite next year's class for each class in the audience that the rollover job has already processed."""
    if successor_ids := dict(session.execute(_COMPLETED_ROLLOVER_QUERY, {"school_id": event.school_id}).all()):
        add_successor_classes(session, successor_ids, Event.id == event.id)


def add_successor_classes(
    session: Session, successor_ids: Mapping[UUID, UUID], *event_filters: ColumnElement[bool]
) -> None:
    """Invite next year's class to each upcoming event that invites a key of `successor_ids`, by class or by grade."""
    query = (
        select(Event, SchoolClass.id)
        .join(SchoolClass, IS_CLASS_IN_AUDIENCE)
        .where(SchoolClass.id.in_(successor_ids), Event.ends_at > get_now(), Event.school_wide_since.is_(None))
        .where(*event_filters)
    )
    successor_query = select(SchoolClass).where(SchoolClass.id.in_(successor_ids.values()))
    successors = {successor.id: successor for successor in session.scalars(successor_query)}

    changed_events = set()
    for event, class_id in session.execute(query).all():
        successor = successors[successor_ids[class_id]]
        if all(target.school_class is not successor for target in event.audience_classes):
            event.audience_classes.append(AudienceClass(school_class=successor))
            changed_events.add(event)
    record_posts_with_comments(session, changed_events)
