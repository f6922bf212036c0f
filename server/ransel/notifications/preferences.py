from enum import StrEnum, auto

from sqlalchemy import ColumnElement, func

from ransel.notifications.kinds import NotificationKind
from ransel.users.models import User
from ransel.users.schemas import NotificationPreferences


class Preference(StrEnum):
    """A key of `User.notif_prefs`."""

    MESSAGES = auto()
    ANNOUNCEMENTS = auto()
    EVENTS = auto()
    COMMENTS = auto()
    PLACEMENTS = auto()
    FAMILY = auto()
    COUNCIL = auto()
    EVENT_EMAIL = "eventEmail"
    DAILY_DIGEST = "dailyDigest"


PREFERENCE_BY_KIND = {
    NotificationKind.MESSAGE: Preference.MESSAGES,
    NotificationKind.ANNOUNCEMENT: Preference.ANNOUNCEMENTS,
    NotificationKind.ANNOUNCEMENT_COMMENT: Preference.COMMENTS,
    NotificationKind.EVENT_INVITATION: Preference.EVENTS,
    NotificationKind.EVENT_REMINDER: Preference.EVENTS,
    NotificationKind.EVENT_CHANGE: Preference.EVENTS,
    NotificationKind.EVENT_CANCELLATION: Preference.EVENTS,
    NotificationKind.EVENT_COMMENT: Preference.COMMENTS,
    NotificationKind.PLACEMENT_REQUEST: Preference.PLACEMENTS,
    NotificationKind.PLACEMENT_APPROVAL: Preference.PLACEMENTS,
    NotificationKind.PLACEMENT_REJECTION: Preference.PLACEMENTS,
    NotificationKind.PLACEMENT_REMOVAL: Preference.PLACEMENTS,
    NotificationKind.GUARDIAN_INVITE: Preference.FAMILY,
    NotificationKind.GUARDIAN_JOINED: Preference.FAMILY,
    NotificationKind.SCHOOL_YEAR: Preference.FAMILY,
    NotificationKind.FRIEND_GROUPS: Preference.ANNOUNCEMENTS,
    NotificationKind.COUNCIL_MATTER: Preference.COUNCIL,
    NotificationKind.COUNCIL_MATTER_STATUS: Preference.COUNCIL,
    NotificationKind.BOARD_SEAT_CLAIM: Preference.COUNCIL,
}

PREFERENCE_DEFAULTS: dict[str, bool] = NotificationPreferences().model_dump()


def is_enabled(user: User, preference: Preference) -> bool:
    return user.notif_prefs.get(preference, PREFERENCE_DEFAULTS[preference])


def build_enabled_condition(preference: Preference) -> ColumnElement[bool]:
    """Match the users who have `preference` on and have not deleted their account."""
    is_on = func.coalesce(User.notif_prefs[preference.value].as_boolean(), PREFERENCE_DEFAULTS[preference])
    return User.deleted_at.is_(None) & is_on
