"""Applies a change in a family's relation to a friend group to the members of the group's conversation."""

from collections.abc import Collection
from enum import IntEnum, auto
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.conversations.changes import record_conversation
from ransel.conversations.models import Conversation, ConversationMember, LeaveReason
from ransel.core.clock import get_now
from ransel.core.statements import match_any
from ransel.sync.changes import reset_scopes

_MEMBER_QUERY = select(ConversationMember).where(match_any(ConversationMember.conversation_id, "conversation_ids"))


class GroupAccess(IntEnum):
    """What a child's place in a group gives its guardians. A guardian of twins has the higher value."""

    NONE = auto()
    PAST = auto()
    HIDDEN = auto()
    LISTED = auto()


class AccessChange(NamedTuple):
    conversation: Conversation
    user_id: UUID
    user_scope_id: int
    previous_access: GroupAccess
    access: GroupAccess


def update_conversation_members(session: Session, changes: Collection[AccessChange]) -> None:
    """The caller has locked the conversations."""
    if not changes:
        return
    rows = session.scalars(_MEMBER_QUERY, {"conversation_ids": {change.conversation.id for change in changes}})
    members = {(member.conversation_id, member.user_id): member for member in rows}
    for change in changes:
        member = members.get((change.conversation.id, change.user_id))
        if change.access == GroupAccess.LISTED:
            _add_member(session, change, member)
        elif member and change.access < change.previous_access:
            _remove_member(change, member)
        else:
            continue
        record_conversation(session, change.conversation)
        reset_scopes(session, [change.user_scope_id])


def _add_member(session: Session, change: AccessChange, member: ConversationMember | None) -> None:
    next_sequence_number = change.conversation.last_sequence_number + 1
    if member is None:
        key = {"conversation_id": change.conversation.id, "user_id": change.user_id}
        session.add(ConversationMember(**key, first_sequence_number=next_sequence_number))
    elif member.leave_reason:
        member.left_at = member.leave_reason = None
    # Showing a hidden child does not undo its guardian's own choice to leave.
    elif member.left_at and change.previous_access != GroupAccess.HIDDEN:
        member.left_at = None
        member.first_sequence_number = next_sequence_number


def _remove_member(change: AccessChange, member: ConversationMember) -> None:
    if member.left_at and not member.leave_reason:
        return
    member.left_at = member.left_at or get_now()
    if change.access == GroupAccess.HIDDEN:
        member.leave_reason = LeaveReason.CHILD_HIDDEN
    elif change.access == GroupAccess.PAST and change.conversation.last_sequence_number > 0:
        member.leave_reason = LeaveReason.PLACEMENT_ENDED
    else:
        member.leave_reason = None
