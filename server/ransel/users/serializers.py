from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import Session

from ransel.access.people import list_visible_guardians
from ransel.access.viewer import Viewer
from ransel.users.models import User
from ransel.users.schemas import GuardianEntity, NotificationPreferences, ProfileEntity


def serialize_profile(user: User) -> ProfileEntity:
    return ProfileEntity(
        type="profile",
        id=user.id,
        first_name=user.first_name,
        last_name=user.last_name,
        verified_name=user.verified_name,
        phone=user.phone,
        is_phone_verified=user.is_phone_verified,
        email=user.email,
        is_email_verified=user.is_email_verified,
        address=user.address,
        share_level=user.share_level,
        locale=user.locale,
        theme=user.theme,
        notif_prefs=NotificationPreferences.model_validate(user.notif_prefs),
        is_profile_complete=user.is_profile_complete,
    )


def serialize_guardians(session: Session, viewer: Viewer, user_ids: Collection[UUID]) -> list[GuardianEntity]:
    return [
        GuardianEntity(
            type="guardian",
            id=guardian.user.id,
            first_name=guardian.user.first_name,
            last_name=guardian.user.last_name,
            phone=guardian.user.phone if guardian.shows_contact_details else None,
            email=guardian.user.email if guardian.shows_contact_details else None,
            address=guardian.user.address if guardian.shows_contact_details else None,
            can_message=guardian.is_reachable and guardian.user.id != viewer.user.id,
            school_ids=sorted(guardian.school_ids),
        )
        for guardian in list_visible_guardians(session, viewer, user_ids)
    ]
