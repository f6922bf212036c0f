"""SQL conditions that relate a class to the same class one school year earlier: 4A to 3A, or a department to itself."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, select
from sqlalchemy.orm import aliased

from ransel.classes.models import MEMBER_STATUSES, Placement, PlacementStatus, SchoolClass

PreviousClass = aliased(SchoolClass, name="previous_class")
PreviousPlacement = aliased(Placement, name="previous_placement")


def build_successor_condition() -> ColumnElement[bool]:
    """SchoolClass is the class that PreviousClass moves up to."""
    return and_(
        SchoolClass.school_id == PreviousClass.school_id,
        SchoolClass.school_year == PreviousClass.school_year + 1,
        SchoolClass.grade.is_not_distinct_from(PreviousClass.grade + 1),
        SchoolClass.name_key == PreviousClass.name_key,
    )


def select_successor_ids(class_ids: Select[UUID]) -> Select[UUID]:
    query = select(SchoolClass.id).join(PreviousClass, build_successor_condition())
    return query.where(PreviousClass.id.in_(class_ids)).correlate(None)


def select_predecessor_ids(class_ids: Select[UUID]) -> Select[UUID]:
    query = select(PreviousClass.id).join(SchoolClass, build_successor_condition())
    return query.where(SchoolClass.id.in_(class_ids)).correlate(None)


def select_previous_child_ids() -> Select[UUID]:
    """Select the children of the class before the enclosing query's SchoolClass. Filter on PreviousPlacement."""
    return (
        select(PreviousPlacement.child_id)
        .join(PreviousClass, PreviousClass.id == PreviousPlacement.class_id)
        .where(build_successor_condition())
        .correlate(SchoolClass)
    )


def build_continuation_condition(*previous_class_filters: ColumnElement[bool]) -> ColumnElement[bool]:
    """A child from PreviousClass has joined SchoolClass."""
    previous_child_ids = select_previous_child_ids().where(
        PreviousPlacement.status.in_(MEMBER_STATUSES), *previous_class_filters
    )
    return exists().where(
        Placement.class_id == SchoolClass.id,
        Placement.status.in_(MEMBER_STATUSES),
        Placement.child_id.in_(previous_child_ids),
    )


def build_later_placement_condition(statuses: Collection[PlacementStatus]) -> ColumnElement[bool]:
    """The child of Placement also has one with any of `statuses` in a later school year than SchoolClass."""
    later_placement, later_class = aliased(Placement), aliased(SchoolClass)
    return exists().where(
        later_placement.child_id == Placement.child_id,
        later_placement.status.in_(statuses),
        later_class.id == later_placement.class_id,
        later_class.school_year > SchoolClass.school_year,
    )
