from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from ransel.access.classes import get_active_class
from ransel.access.friend_groups import IS_LISTED, get_editable_round
from ransel.access.members import list_child_guardians
from ransel.children.models import Child
from ransel.classes.models import Placement, SchoolClass
from ransel.conversations.models import Conversation, ConversationKind, ConversationMember
from ransel.core.clock import get_now, get_today
from ransel.core.database import acquire_lock
from ransel.core.errors import BusinessRuleError, InvalidInputError
from ransel.core.statements import match_any
from ransel.events.changes import track_friend_group_events
from ransel.events.task_release import release_family_tasks
from ransel.friend_groups.changes import record_round, track_friend_groups
from ransel.friend_groups.conversations import AccessChange, GroupAccess, update_conversation_members
from ransel.friend_groups.models import FriendGroup, FriendGroupMember, FriendGroupRound
from ransel.friend_groups.schemas import FriendGroupRoundInput
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.service import delete_notifications, notify_users
from ransel.sync.changes import reset_scopes
from ransel.users.models import User

# A conversation has one name for all its members, so it is in the school's language.
CONVERSATION_NAME_FORMAT = "Vennegruppe {number} · {class_label} · {day:%m.%Y}"

_REPEATED_ROUND_QUERY = select(FriendGroupRound).where(
    FriendGroupRound.creator_id == bindparam("user_id"), FriendGroupRound.client_id == bindparam("client_id")
)

_EMPTY_CONVERSATION_MEMBER_QUERY = (
    select(Conversation, User.id, User.scope_id)
    .join_from(FriendGroup, Conversation)
    .join(ConversationMember)
    .join(User, User.id == ConversationMember.user_id)
    .where(FriendGroup.round_id == bindparam("round_id"), Conversation.last_sequence_number == 0)
    .order_by(Conversation.id)
    .with_for_update(of=Conversation, key_share=True)
)

_LISTED_CHILD_QUERY = (
    select(Child.id, Placement.id)
    .join_from(Child, Placement)
    .where(Placement.class_id == bindparam("class_id"), IS_LISTED)
)
_LOCK_LISTED_CHILDREN = _LISTED_CHILD_QUERY.order_by(Child.id).with_for_update(of=Child, read=True)

_DELETE_MEMBERS = (
    delete(FriendGroupMember)
    .where(
        FriendGroupMember.round_id == bindparam("round_id"), match_any(FriendGroupMember.placement_id, "placement_ids")
    )
    .returning(FriendGroupMember.placement_id, FriendGroupMember.group_id)
    .execution_options(synchronize_session=False)
)


def publish_round(session: Session, user: User, data: FriendGroupRoundInput) -> FriendGroupRound:
    school_class = get_active_class(session, user, data.class_id)
    acquire_lock(session, "friend group round", user.id, data.client_id)
    if group_round := session.scalar(_REPEATED_ROUND_QUERY, {"user_id": user.id, "client_id": data.client_id}):
        return group_round

    child_ids_by_group = [child_ids for child_ids in data.groups if child_ids]
    groups = [_build_group(school_class, index + 1) for index in range(len(child_ids_by_group))]
    group_round = FriendGroupRound(school_class=school_class, creator=user, client_id=data.client_id, groups=groups)
    session.add(group_round)
    session.flush()
    _assign_children(session, user, group_round, child_ids_by_group)
    return group_round


def update_round(session: Session, user: User, round_id: UUID, child_ids_by_group: list[list[UUID]]) -> None:
    group_round = get_editable_round(session, user, round_id)
    if len(child_ids_by_group) != len(group_round.groups):
        raise InvalidInputError({"groups": f"groups must have the round's group count ({len(group_round.groups)})."})
    _assign_children(session, user, group_round, child_ids_by_group)


def delete_round(session: Session, user: User, round_id: UUID) -> None:
    """The groups keep their events, and those conversations that have a message."""
    group_round = get_editable_round(session, user, round_id)
    group_round.deleted_at = get_now()
    record_round(session, group_round)
    delete_notifications(session, round_id)
    members = session.execute(_EMPTY_CONVERSATION_MEMBER_QUERY, {"round_id": round_id})
    update_conversation_members(
        session, [AccessChange(*member, GroupAccess.LISTED, GroupAccess.NONE) for member in members]
    )


def _build_group(school_class: SchoolClass, number: int) -> FriendGroup:
    name = CONVERSATION_NAME_FORMAT.format(number=number, class_label=school_class.label, day=get_today())
    return FriendGroup(number=number, conversation=Conversation(kind=ConversationKind.GROUP, name=name))


def _assign_children(
    session: Session, user: User, group_round: FriendGroupRound, child_ids_by_group: list[list[UUID]]
) -> None:
    placement_ids = _lock_listed_children(session, group_round.class_id)
    if not all(child_id in placement_ids for child_ids in child_ids_by_group for child_id in child_ids):
        message = f"groups contains a child that class {group_round.class_id} does not list."
        raise BusinessRuleError("class_list_changed", message, "groups")

    group_ids = [group.id for group in group_round.groups]
    with track_friend_group_events(session, group_ids), track_friend_groups(session, group_ids):
        moved_child_ids = _replace_members(session, group_round, child_ids_by_group, placement_ids)
    record_round(session, group_round)

    guardians = list_child_guardians(session, moved_child_ids)
    reset_scopes(session, [guardian.scope_id for guardian in guardians])
    guardian_ids = [guardian.id for guardian in guardians]
    release_family_tasks(session, guardian_ids)
    notify_users(
        session,
        guardian_ids,
        NotificationKind.FRIEND_GROUPS,
        target_id=group_round.id,
        actor=user,
        subject=group_round.school_class.label,
    )


def _lock_listed_children(session: Session, class_id: UUID) -> dict[UUID, UUID]:
    """Return the placement ids by child id. No child is hidden or leaves the class before the commit."""
    locked_ids = set(session.scalars(_LOCK_LISTED_CHILDREN, {"class_id": class_id}))
    # A statement that waited for a child's lock has read its placement from before the wait.
    rows = session.execute(_LISTED_CHILD_QUERY, {"class_id": class_id})
    return {child_id: placement_id for child_id, placement_id in rows if child_id in locked_ids}


def _replace_members(
    session: Session,
    group_round: FriendGroupRound,
    child_ids_by_group: list[list[UUID]],
    placement_ids: dict[UUID, UUID],
) -> list[UUID]:
    """Return the children whose group changed. An unlisted member is unknown to the editor, and keeps its group."""
    parameters = {"round_id": group_round.id, "placement_ids": list(placement_ids.values())}
    old_group_ids = dict(session.execute(_DELETE_MEMBERS, parameters).all())
    members = [
        FriendGroupMember(
            round_id=group_round.id, placement_id=placement_ids[child_id], group_id=group.id, host_index=host_index
        )
        for group, child_ids in zip(group_round.groups, child_ids_by_group, strict=True)
        for host_index, child_id in enumerate(child_ids)
    ]
    session.add_all(members)
    new_group_ids = {member.placement_id: member.group_id for member in members}
    return [
        child_id
        for child_id, placement_id in placement_ids.items()
        if old_group_ids.get(placement_id) != new_group_ids.get(placement_id)
    ]
