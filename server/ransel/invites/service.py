import secrets
from datetime import datetime, timedelta
from string import digits
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from ransel.access.families import get_own_child
from ransel.access.invites import get_invitable_guardian, get_received_invite, get_sent_invite, is_code_required
from ransel.children.changes import track_family_change
from ransel.children.models import Child, Guardianship
from ransel.children.service import check_child_limit
from ransel.core.clock import get_now
from ransel.core.database import acquire_lock
from ransel.core.errors import BusinessRuleError, InvalidInputError
from ransel.core.rate_limits import consume_daily_limit
from ransel.invites.changes import list_invite_recipients, record_invite
from ransel.invites.models import Invite, InviteDecline
from ransel.invites.schemas import InviteInput
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.service import delete_notifications, dismiss_notifications, notify_users
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User

INVITE_LIFETIME = timedelta(days=14)
CODE_LENGTH = 6


def create_invite(session: Session, user: User, child_id: UUID, data: InviteInput) -> Invite:
    child = get_own_child(session, user, child_id)
    if invite := _find_equal_invite(session, child, data):
        return invite
    _validate_recipient(user, child, data)
    invitee = get_invitable_guardian(session, user, data.guardian_id) if data.guardian_id else None
    consume_daily_limit("invites", user.id)

    invite = Invite(
        child=child,
        client_id=data.client_id,
        inviter=user,
        invitee=invitee,
        phone=data.phone,
        code="".join(secrets.choice(digits) for _ in range(CODE_LENGTH)) if data.phone else None,
        expires_at=get_now() + INVITE_LIFETIME,
    )
    session.add(invite)
    session.flush()
    record_invite(session, invite)
    recipient_ids = {recipient.id for recipient in list_invite_recipients(session, invite)} - child.guardian_ids
    # An actor would add the inviter's id and editable name to the verified name.
    notify_users(
        session, recipient_ids, NotificationKind.GUARDIAN_INVITE, target_id=invite.id, subject=user.verified_name
    )
    return invite


def _find_equal_invite(session: Session, child: Child, data: InviteInput) -> Invite | None:
    has_same_recipient = Invite.is_open & (Invite.phone == data.phone) & (Invite.invitee_id == data.guardian_id)
    is_repeat = Invite.client_id == data.client_id
    return session.scalar(select(Invite).where(Invite.child_id == child.id, is_repeat | has_same_recipient))


def _validate_recipient(user: User, child: Child, data: InviteInput) -> None:
    if (data.phone is None) == (data.guardian_id is None):
        raise InvalidInputError({"phone": "Exactly one of phone and guardianId is required."})
    # A co-guardian's number is not compared, because the error would confirm a number that they may not share.
    if data.phone and data.phone == user.phone:
        raise BusinessRuleError("invite_to_self", "phone is the inviter's own number.", "phone")
    if data.guardian_id in child.guardian_ids:
        raise BusinessRuleError("already_guardian", f"User {data.guardian_id} is already a guardian.", "guardianId")


def accept_invite(session: Session, user: User, invite_id: UUID, code: str = "") -> Child:
    acquire_lock(session, "children", user.id)
    invite = get_received_invite(session, user, invite_id)
    child = invite.child
    if user.id in child.guardian_ids:
        return child
    if not invite.is_open or invite.expires_at <= get_now():
        raise BusinessRuleError("invite_closed", f"Invite {invite_id} is used, revoked or expired.")
    if invite.code and is_code_required(invite, user):
        _validate_code(user, code, invite.code)
    check_child_limit(session, user)

    _close_invite(session, invite)
    with track_family_change(session, child):
        child.guardianships.append(Guardianship(user=user))
    notify_users(
        session,
        child.guardian_ids,
        NotificationKind.GUARDIAN_JOINED,
        target_id=child.id,
        actor=user,
        subject=user.verified_name,
    )
    return child


def _validate_code(user: User, code: str, expected_code: str) -> None:
    if not code:
        raise BusinessRuleError("invite_code_required", "code is required for an unverified phone number.", "code")
    consume_daily_limit("invite code attempts", user.id)
    typed_digits = "".join(character for character in code if character in digits)
    if not secrets.compare_digest(typed_digits, expected_code):
        raise BusinessRuleError("invite_code_incorrect", "code does not match the invite's code.", "code")


def decline_invite(session: Session, user: User, invite_id: UUID) -> None:
    invite = get_received_invite(session, user, invite_id)
    if invite.invitee_id:
        _close_invite(session, invite)
    else:
        session.merge(InviteDecline(invite_id=invite.id, user_id=user.id))
        # Even an unchanged entity in the family's next delta would reveal that the number has an account.
        record_change(session, EntityType.INVITE, invite.id, [user.scope_id])
        dismiss_notifications(session, user, invite.id)


def revoke_invite(session: Session, user: User, invite_id: UUID) -> None:
    _close_invite(session, get_sent_invite(session, user, invite_id))


def expire_invites(session: Session, now: datetime) -> None:
    delete_invites(session, Invite.expires_at <= now)


def delete_invites(session: Session, condition: ColumnElement[bool]) -> None:
    for invite in session.scalars(select(Invite).where(condition).order_by(Invite.id).with_for_update()).all():
        _close_invite(session, invite)
        session.delete(invite)


def _close_invite(session: Session, invite: Invite) -> None:
    invite.is_open = False
    record_invite(session, invite)
    delete_notifications(session, invite.id)
