"""Who may see, answer and revoke a co-guardian invite."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, select
from sqlalchemy.orm import Session

from ransel.access.families import lock_child
from ransel.access.people import list_visible_guardians
from ransel.access.viewer import Viewer, load_viewer
from ransel.core.errors import ForbiddenError
from ransel.invites.models import Invite, InviteDecline
from ransel.users.models import User

_CHILD_ID_QUERY = select(Invite.child_id).where(Invite.id == bindparam("invite_id"))


def _build_recipient_condition(user: User) -> ColumnElement[bool]:
    return (Invite.invitee_id == user.id) | (Invite.phone.is_not(None) & (Invite.phone == user.phone))


def build_visible_invite_condition(viewer: Viewer) -> ColumnElement[bool]:
    is_declined = exists().where(InviteDecline.invite_id == Invite.id, InviteDecline.user_id == viewer.user.id)
    is_received = _build_recipient_condition(viewer.user) & ~is_declined
    return Invite.is_open & (Invite.child_id.in_(viewer.child_ids) | is_received)


def is_code_required(invite: Invite, user: User) -> bool:
    """Anyone can type a number into their profile, so only a verified one identifies the invitee."""
    return invite.phone is not None and not user.is_phone_verified


def get_sent_invite(session: Session, user: User, invite_id: UUID) -> Invite:
    invite = _lock_invite(session, invite_id)
    if user.id not in invite.child.guardian_ids:
        raise ForbiddenError
    return invite


def get_received_invite(session: Session, user: User, invite_id: UUID) -> Invite:
    invite = _lock_invite(session, invite_id)
    if invite.invitee_id != user.id and (invite.phone is None or invite.phone != user.phone):
        raise ForbiddenError
    return invite


def get_invitable_guardian(session: Session, user: User, guardian_id: UUID) -> User:
    guardians = list_visible_guardians(session, load_viewer(session, user), [guardian_id])
    if not guardians or not guardians[0].is_reachable:
        raise ForbiddenError
    return guardians[0].user


def _lock_invite(session: Session, invite_id: UUID) -> Invite:
    """Lock the invite's child, and return the invite as it is after the wait."""
    child_id = session.scalar(_CHILD_ID_QUERY, {"invite_id": invite_id})
    if child_id is None:
        raise ForbiddenError
    child = lock_child(session, child_id)
    invite = session.get(Invite, invite_id)
    if invite is None or invite.child is not child:
        raise ForbiddenError
    return invite
