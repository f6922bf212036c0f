from collections.abc import Sequence

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from ransel.invites.models import Invite
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User

_PHONE_OWNER_QUERY = select(User).where(User.phone == bindparam("phone"))


def list_invite_recipients(session: Session, invite: Invite) -> Sequence[User]:
    if invite.invitee:
        return [invite.invitee]
    return session.scalars(_PHONE_OWNER_QUERY, {"phone": invite.phone}).all()


def record_invite(session: Session, invite: Invite) -> None:
    users = [*invite.child.guardians, *list_invite_recipients(session, invite)]
    record_change(session, EntityType.INVITE, invite.id, [user.scope_id for user in users])
