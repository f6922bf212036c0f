from sqlalchemy.orm import Session

from ransel.access.families import lock_own_children
from ransel.sync.changes import reset_scopes
from ransel.users.changes import record_guardian, record_profile, reset_name_readers
from ransel.users.models import User
from ransel.users.schemas import ProfileUpdate


def create_user(
    session: Session, first_name: str, last_name: str, verified_phone: str | None, verified_email: str | None
) -> User:
    """Create a user from what the identity provider verified."""
    user = User(
        first_name=first_name,
        last_name=last_name,
        verified_name=f"{first_name} {last_name}",
        phone=verified_phone,
        verified_phone=verified_phone,
        email=verified_email,
        verified_email=verified_email,
    )
    session.add(user)
    session.flush()
    record_profile(session, user)
    return user


def update_profile(session: Session, user: User, update: ProfileUpdate) -> User:
    # The scopes that list the user follow from which children are hidden.
    children = lock_own_children(session, user)
    # A lower share level leaves the school's scope, so the guardian is recorded both before and after.
    record_guardian(session, user, children)
    previous_name = (user.first_name, user.last_name)

    user.first_name = update.first_name or user.first_name
    user.last_name = update.last_name or user.last_name
    user.locale = update.locale or user.locale
    user.theme = update.theme or user.theme
    if update.phone and update.phone != user.phone:
        user.phone = update.phone
        # The number determines which co-guardian invites the user can see.
        reset_scopes(session, [user.scope_id])
    if "email" in update.model_fields_set:
        user.email = update.email
    if "address" in update.model_fields_set:
        user.address = update.address or None
    if update.notif_prefs:
        user.notif_prefs = user.notif_prefs | update.notif_prefs.model_dump(exclude_unset=True)
    if update.share_level:
        user.share_level = update.share_level
        # Choosing what to share is the last step of profile setup.
        user.is_profile_complete = user.phone is not None

    record_profile(session, user)
    record_guardian(session, user, children)
    if (user.first_name, user.last_name) != previous_name:
        reset_name_readers(session, user)
    return user
