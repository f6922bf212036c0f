"""Who sees a class's friend groups, who may change them, and which children they list."""

from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session

from ransel.access.council import CONTACT_CLASS_IDS
from ransel.access.viewer import Viewer, build_viewer_parameters, load_viewer
from ransel.children.models import Child
from ransel.classes.models import Placement, PlacementStatus
from ransel.core.errors import ForbiddenError
from ransel.core.statements import match_any
from ransel.friend_groups.models import FriendGroup, FriendGroupMember, FriendGroupRound
from ransel.users.models import User

# The condition on a Placement and its Child under which other families see the child in a group.
IS_LISTED = (Placement.status == PlacementStatus.ACTIVE) & ~Child.is_hidden

# These two take the values of build_viewer_parameters.
IS_ROUND_READABLE = match_any(FriendGroupRound.class_id, "active_class_ids") & FriendGroupRound.deleted_at.is_(None)
IS_ROUND_EDITABLE = (FriendGroupRound.creator_id == bindparam("user_id")) | FriendGroupRound.class_id.in_(
    CONTACT_CLASS_IDS
)

_LOCK_EDITABLE_ROUND = (
    select(FriendGroupRound)
    .where(FriendGroupRound.id == bindparam("round_id"), IS_ROUND_READABLE, IS_ROUND_EDITABLE)
    .with_for_update(of=FriendGroupRound, key_share=True)
)


def select_members() -> Select[UUID, UUID]:
    """Select the group id and child id of each member, listed or not."""
    return (
        select(FriendGroupMember.group_id, Child.id)
        .join_from(FriendGroupMember, Placement)
        .join(Child, Child.id == Placement.child_id)
    )


def get_editable_round(session: Session, user: User, round_id: UUID) -> FriendGroupRound:
    group_round = session.scalar(
        _LOCK_EDITABLE_ROUND, {"round_id": round_id, **build_viewer_parameters(load_viewer(session, user))}
    )
    if group_round is None:
        raise ForbiddenError
    return group_round


def get_targetable_group(session: Session, viewer: Viewer, group_id: UUID) -> FriendGroup:
    group = session.get(FriendGroup, group_id)
    if group is None or group.round.class_id not in viewer.active_class_ids:
        raise ForbiddenError
    return group
