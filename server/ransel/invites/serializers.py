from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from ransel.access.invites import IS_INVITE_VISIBLE, is_code_required
from ransel.access.viewer import Viewer, build_viewer_parameters
from ransel.core.statements import match_any
from ransel.invites.models import Invite
from ransel.invites.schemas import InviteEntity, SentInvite
from ransel.users.schemas import Person

_INVITE_QUERY = (
    select(Invite)
    .where(match_any(Invite.id, "invite_ids"), IS_INVITE_VISIBLE)
    .options(joinedload(Invite.inviter), joinedload(Invite.invitee))
)


def serialize_invites(session: Session, viewer: Viewer, invite_ids: Collection[UUID]) -> list[InviteEntity]:
    return [
        InviteEntity(
            type="invite",
            id=invite.id,
            inviter_verified_name=invite.inviter.verified_name,
            requires_code=invite.child_id not in viewer.child_ids and is_code_required(invite, viewer.user),
            sent=_serialize_sent_invite(invite) if invite.child_id in viewer.child_ids else None,
            created_at=invite.created_at,
            expires_at=invite.expires_at,
        )
        for invite in session.scalars(_INVITE_QUERY, {"invite_ids": invite_ids, **build_viewer_parameters(viewer)})
    ]


def _serialize_sent_invite(invite: Invite) -> SentInvite:
    invitee = Person.from_user(invite.invitee) if invite.invitee else None
    return SentInvite(child_id=invite.child_id, phone=invite.phone, code=invite.code, invitee=invitee)
