from random import Random
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from ransel.access.friend_groups import IS_LISTED, require_active_class, select_members
from ransel.children.models import Child
from ransel.classes.models import Placement, SchoolClass
from ransel.classes.succession import PreviousClass, build_successor_condition
from ransel.friend_groups.models import FriendGroupMember, FriendGroupRound
from ransel.friend_groups.partition import partition_children
from ransel.users.models import User


def propose_groups(session: Session, user: User, class_id: UUID, group_size: int) -> list[list[UUID]]:
    earlier_groups = list_earlier_groups(session, user, class_id)
    return partition_children(_list_child_ids(session, class_id), group_size, earlier_groups, Random())


def list_earlier_groups(
    session: Session, user: User, class_id: UUID, before_round_id: UUID | None = None
) -> list[list[UUID]]:
    """Return the groups of the class and of last year's class, reduced to the children that the class lists now."""
    require_active_class(session, user, class_id)
    previous_ids = (
        select(PreviousClass.id).join(SchoolClass, build_successor_condition()).where(SchoolClass.id == class_id)
    )
    query = (
        select_members()
        .join(FriendGroupRound, FriendGroupRound.id == FriendGroupMember.round_id)
        .with_only_columns(func.array_agg(Child.id.distinct()))
        .where(
            (FriendGroupRound.class_id == class_id) | FriendGroupRound.class_id.in_(previous_ids),
            FriendGroupRound.deleted_at.is_(None),
            Child.id.in_(_list_child_ids(session, class_id)),
        )
        .group_by(FriendGroupMember.group_id)
    )
    if before_round_id:
        end_time = select(FriendGroupRound.created_at).filter_by(id=before_round_id, class_id=class_id).correlate(None)
        query = query.where(FriendGroupRound.created_at < end_time.scalar_subquery())
    return sorted(sorted(child_ids) for child_ids in session.scalars(query) if len(child_ids) > 1)


def _list_child_ids(session: Session, class_id: UUID) -> list[UUID]:
    return list(session.scalars(select(Child.id).join(Placement).where(Placement.class_id == class_id, IS_LISTED)))
