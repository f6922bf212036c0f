from datetime import datetime

from ransel.class_invites.codes import format_code
from ransel.class_invites.models import ClassInvite
from ransel.class_invites.schemas import ClassInviteDetails
from ransel.core.clock import OSLO, SCHOOL_YEAR_START_MONTH
from ransel.core.settings import get_settings


def serialize_class_invite(invite: ClassInvite) -> ClassInviteDetails:
    return ClassInviteDetails(
        code=format_code(invite.code),
        url=f"{get_settings().public_url.rstrip('/')}/join?token={invite.link_token}",
        expires_at=datetime(invite.school_class.school_year + 1, SCHOOL_YEAR_START_MONTH, 1, tzinfo=OSLO),
    )
