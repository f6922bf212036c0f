from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.access.members import list_child_guardians
from ransel.invites.models import Invite
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User


def list_invite_recipients(session: Session, invite: Invite) -> Sequence[User]:
    if invite.invitee:
        return [invite.invitee]
    return session.scalars(select(User).where(User.phone == invite.phone)).all()


def record_invite(session: Session, invite: Invite) -> None:
    users = [*list_child_guardians(session, [invite.child_id]), *list_invite_recipients(session, invite)]
    record_change(session, EntityType.INVITE, invite.id, [user.scope_id for user in users])
