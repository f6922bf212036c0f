from collections.abc import Sequence
from random import Random
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select, union
from sqlalchemy.orm import Session

from ransel.access.classes import get_active_class
from ransel.access.friend_groups import IS_LISTED
from ransel.children.models import Child
from ransel.classes.models import Placement
from ransel.classes.succession import select_predecessor_ids
from ransel.core.statements import match_any
from ransel.friend_groups.models import FriendGroupMember, FriendGroupRound
from ransel.friend_groups.partition import partition_children
from ransel.users.models import User

_CLASS_ID = bindparam("class_id", type_=Uuid)
_CHILD_ID_QUERY = select(Child.id).join(Placement).where(Placement.class_id == _CLASS_ID, IS_LISTED)
_END_TIME = select(FriendGroupRound.created_at).filter_by(id=bindparam("round_id"), class_id=_CLASS_ID).correlate(None)
_GROUP_QUERY = (
    select(func.array_agg(Placement.child_id.distinct()))
    .join_from(FriendGroupRound, FriendGroupMember)
    .join(Placement)
    .where(
        FriendGroupRound.class_id.in_(union(select(_CLASS_ID), select_predecessor_ids(select(_CLASS_ID)))),
        FriendGroupRound.deleted_at.is_(None),
        match_any(Placement.child_id, "child_ids"),
    )
    .group_by(FriendGroupMember.group_id)
)
_EARLIER_GROUP_QUERY = _GROUP_QUERY.where(FriendGroupRound.created_at < _END_TIME.scalar_subquery())


def propose_groups(session: Session, user: User, class_id: UUID, group_size: int) -> list[list[UUID]]:
    child_ids = _list_child_ids(session, user, class_id)
    return partition_children(child_ids, group_size, _list_groups(session, class_id, child_ids), Random())


def list_earlier_groups(session: Session, user: User, class_id: UUID, before_round_id: UUID | None) -> list[list[UUID]]:
    return _list_groups(session, class_id, _list_child_ids(session, user, class_id), before_round_id)


def _list_child_ids(session: Session, user: User, class_id: UUID) -> Sequence[UUID]:
    school_class = get_active_class(session, user, class_id)
    return session.scalars(_CHILD_ID_QUERY, {"class_id": school_class.id}).all()


def _list_groups(
    session: Session, class_id: UUID, child_ids: Sequence[UUID], before_round_id: UUID | None = None
) -> list[list[UUID]]:
    """Return the groups of the class and of last year's class, reduced to `child_ids`."""
    query = _EARLIER_GROUP_QUERY if before_round_id else _GROUP_QUERY
    groups = session.scalars(query, {"class_id": class_id, "child_ids": child_ids, "round_id": before_round_id})
    return sorted(sorted(group) for group in groups if len(group) > 1)
