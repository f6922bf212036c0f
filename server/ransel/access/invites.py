"""Who may see, answer and revoke a co-guardian invite."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import Session

from ransel.access.families import lock_child
from ransel.access.people import list_visible_guardians
from ransel.access.viewer import load_viewer
from ransel.core.errors import ForbiddenError
from ransel.core.statements import match_any
from ransel.invites.models import Invite, InviteDecline
from ransel.users.models import User

_IS_RECIPIENT = (Invite.invitee_id == bindparam("user_id")) | (Invite.phone == bindparam("user_phone"))
_IS_DECLINED = exists().where(InviteDecline.invite_id == Invite.id, InviteDecline.user_id == bindparam("user_id"))
# Takes the values of build_viewer_parameters.
IS_INVITE_VISIBLE = Invite.is_open & (match_any(Invite.child_id, "own_child_ids") | (_IS_RECIPIENT & ~_IS_DECLINED))

_RECEIVED_INVITE_QUERY = select(Invite.id).where(Invite.id == bindparam("invite_id"), _IS_RECIPIENT)
_CHILD_ID_QUERY = select(Invite.child_id).where(Invite.id == bindparam("invite_id"))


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
    if not session.scalar(
        _RECEIVED_INVITE_QUERY, {"invite_id": invite_id, "user_id": user.id, "user_phone": user.phone}
    ):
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
    lock_child(session, child_id)
    invite = session.get(Invite, invite_id)
    if invite is None:
        raise ForbiddenError
    return invite
