from enum import StrEnum


class NotificationKind(StrEnum):
    """What happened. The comment on each group names the entity that `target_id` refers to."""

    # A conversation
    MESSAGE = "message"
    # An announcement
    ANNOUNCEMENT = "announcement"
    ANNOUNCEMENT_COMMENT = "announcementComment"
    # An event
    EVENT_INVITATION = "eventInvitation"
    EVENT_REMINDER = "eventReminder"
    EVENT_CHANGE = "eventChange"
    EVENT_CANCELLATION = "eventCancellation"
    EVENT_COMMENT = "eventComment"
    # A placement
    PLACEMENT_REQUEST = "placementRequest"
    PLACEMENT_APPROVAL = "placementApproval"
    PLACEMENT_REJECTION = "placementRejection"
    PLACEMENT_REMOVAL = "placementRemoval"
    # An invite
    GUARDIAN_INVITE = "guardianInvite"
    # A child
    GUARDIAN_JOINED = "guardianJoined"
    # The class of the school year that ends
    SCHOOL_YEAR = "schoolYear"
    # A friend group round
    FRIEND_GROUPS = "friendGroups"
    # A council matter
    COUNCIL_MATTER = "councilMatter"
    COUNCIL_MATTER_STATUS = "councilMatterStatus"
    # A council role
    BOARD_SEAT_CLAIM = "boardSeatClaim"


# The kinds whose target is an announcement or an event.
POST_KINDS = {
    NotificationKind.ANNOUNCEMENT,
    NotificationKind.ANNOUNCEMENT_COMMENT,
    NotificationKind.EVENT_INVITATION,
    NotificationKind.EVENT_REMINDER,
    NotificationKind.EVENT_CHANGE,
    NotificationKind.EVENT_CANCELLATION,
    NotificationKind.EVENT_COMMENT,
}
