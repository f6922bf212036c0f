from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload, selectinload

from ransel.access.friend_groups import build_editable_round_condition, build_readable_round_condition, select_members
from ransel.access.viewer import Viewer
from ransel.children.models import Child
from ransel.classes.models import Placement, PlacementStatus
from ransel.friend_groups.models import FriendGroup, FriendGroupMember, FriendGroupRound
from ransel.friend_groups.schemas import FriendGroupRoundEntity, PublishedFriendGroup
from ransel.users.schemas import Person


def serialize_rounds(session: Session, viewer: Viewer, round_ids: Collection[UUID]) -> list[FriendGroupRoundEntity]:
    query = (
        select(FriendGroupRound, build_editable_round_condition(viewer.user))
        .where(FriendGroupRound.id.in_(round_ids), build_readable_round_condition(viewer))
        .options(joinedload(FriendGroupRound.creator), selectinload(FriendGroupRound.groups))
        .order_by(FriendGroupRound.created_at, FriendGroupRound.id)
    )
    child_ids = _load_child_ids(session, viewer, round_ids)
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
        for group_round, can_edit in session.execute(query)
    ]


def _serialize_group(viewer: Viewer, group: FriendGroup, child_ids: list[UUID]) -> PublishedFriendGroup:
    conversation_id = group.conversation_id if viewer.child_ids.intersection(child_ids) else None
    return PublishedFriendGroup(id=group.id, number=group.number, child_ids=child_ids, conversation_id=conversation_id)


def _load_child_ids(session: Session, viewer: Viewer, round_ids: Collection[UUID]) -> defaultdict[UUID, list[UUID]]:
    """Return the current members by group id. A hidden child is included only for its own guardians, and last."""
    query = (
        select_members()
        .where(
            FriendGroupMember.round_id.in_(round_ids),
            Placement.status == PlacementStatus.ACTIVE,
            ~Child.is_hidden | Child.id.in_(viewer.child_ids),
        )
        .order_by(Child.is_hidden, FriendGroupMember.host_index, Child.id)
    )
    child_ids_by_group_id = defaultdict(list)
    for group_id, child_id in session.execute(query):
        child_ids_by_group_id[group_id].append(child_id)
    return child_ids_by_group_id
