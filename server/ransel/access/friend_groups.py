"""Who sees a class's friend groups, who may change them, and which children they list."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session

from ransel.access.council import select_listed_roles
from ransel.access.viewer import Viewer, load_viewer
from ransel.children.models import Child
from ransel.classes.models import Placement, PlacementStatus
from ransel.core.errors import ForbiddenError
from ransel.council.models import CouncilRole
from ransel.friend_groups.models import FriendGroup, FriendGroupMember, FriendGroupRound
from ransel.users.models import User

# The condition on a Placement and its Child under which other families see the child in a group.
IS_LISTED = (Placement.status == PlacementStatus.ACTIVE) & ~Child.is_hidden


def select_members() -> Select[UUID, UUID]:
    """Select the group id and child id of each member, listed or not."""
    return (
        select(FriendGroupMember.group_id, Child.id)
        .join_from(FriendGroupMember, Placement)
        .join(Child, Child.id == Placement.child_id)
    )


def build_readable_round_condition(viewer: Viewer) -> ColumnElement[bool]:
    return FriendGroupRound.class_id.in_(viewer.active_class_ids) & FriendGroupRound.deleted_at.is_(None)


def build_editable_round_condition(user: User) -> ColumnElement[bool]:
    """`user` created the round, or is a contact of its class."""
    contact_class_ids = (
        select_listed_roles()
        .with_only_columns(CouncilRole.class_id)
        .where(CouncilRole.user_id == user.id, CouncilRole.class_id.is_not(None))
    )
    return (FriendGroupRound.creator_id == user.id) | FriendGroupRound.class_id.in_(contact_class_ids)


def require_active_class(session: Session, user: User, class_id: UUID) -> None:
    if class_id not in load_viewer(session, user).active_class_ids:
        raise ForbiddenError


def get_editable_round(session: Session, user: User, round_id: UUID) -> FriendGroupRound:
    query = select(FriendGroupRound).where(
        FriendGroupRound.id == round_id,
        build_readable_round_condition(load_viewer(session, user)),
        build_editable_round_condition(user),
    )
    group_round = session.scalar(query.with_for_update(of=FriendGroupRound, key_share=True))
    if group_round is None:
        raise ForbiddenError
    return group_round


def get_targetable_group(session: Session, viewer: Viewer, group_id: UUID) -> FriendGroup:
    group = session.get(FriendGroup, group_id)
    if group is None or group.round.class_id not in viewer.active_class_ids:
        raise ForbiddenError
    return group
