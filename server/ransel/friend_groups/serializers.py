from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from ransel.access.friend_groups import (
    IS_ROUND_EDITABLE,
    IS_ROUND_READABLE,
    select_members,
)
from ransel.access.viewer import Viewer, build_viewer_parameters
from ransel.children.models import Child
from ransel.classes.models import Placement, PlacementStatus
from ransel.core.statements import match_any
from ransel.friend_groups.models import FriendGroup, FriendGroupMember, FriendGroupRound
from ransel.friend_groups.schemas import FriendGroupRoundEntity, PublishedFriendGroup
from ransel.users.schemas import Person

_ROUND_QUERY = (
    select(FriendGroupRound, IS_ROUND_EDITABLE)
    .where(match_any(FriendGroupRound.id, "round_ids"), IS_ROUND_READABLE)
    .options(joinedload(FriendGroupRound.creator), joinedload(FriendGroupRound.groups))
    .order_by(FriendGroupRound.created_at, FriendGroupRound.id)
)
_MEMBER_QUERY = (
    select_members()
    .where(
        match_any(FriendGroupMember.round_id, "round_ids"),
        Placement.status == PlacementStatus.ACTIVE,
        ~Child.is_hidden | match_any(Child.id, "own_child_ids"),
    )
    .order_by(Child.is_hidden, FriendGroupMember.host_index, Child.id)
)


def serialize_rounds(session: Session, viewer: Viewer, round_ids: Collection[UUID]) -> list[FriendGroupRoundEntity]:
    rounds = session.execute(_ROUND_QUERY, {"round_ids": round_ids, **build_viewer_parameters(viewer)}).unique().all()
    child_ids = _load_child_ids(session, viewer, [group_round.id for group_round, _ in rounds])
    return [
        FriendGroupRoundEntity(
            type="friendGroupRound",
            id=group_round.id,
            class_id=group_round.class_id,
            creator=Person.from_user(group_round.creator),
            groups=[_serialize_group(viewer, group, child_ids[group.id]) for group in group_round.groups],
            can_edit=can_edit,
            created_at=group_round.created_at,
        )
        for group_round, can_edit in rounds
    ]


def _serialize_group(viewer: Viewer, group: FriendGroup, child_ids: list[UUID]) -> PublishedFriendGroup:
    conversation_id = group.conversation_id if viewer.child_ids.intersection(child_ids) else None
    return PublishedFriendGroup(id=group.id, number=group.number, child_ids=child_ids, conversation_id=conversation_id)


def _load_child_ids(session: Session, viewer: Viewer, round_ids: Collection[UUID]) -> defaultdict[UUID, list[UUID]]:
    """Return the current members by group id. A hidden child is included only for its own guardians, and last."""
    child_ids_by_group_id = defaultdict(list)
    for group_id, child_id in session.execute(
        _MEMBER_QUERY, {"round_ids": round_ids, **build_viewer_parameters(viewer)}
    ):
        child_ids_by_group_id[group_id].append(child_id)
    return child_ids_by_group_id
