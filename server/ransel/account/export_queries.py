"""The sections of a data export. Each names its columns, so a new column cannot leak another person's data."""

from sqlalchemy import Executable, Uuid, bindparam, select

from ransel.announcements.models import Announcement, AnnouncementRead, MoneyCollection, Payment, PollOption, Vote
from ransel.auth.models import AuthSession, Identity
from ransel.calendar_feed.models import CalendarFeed
from ransel.children.models import Child, Guardianship, HideFlag
from ransel.classes.models import Placement, SchoolClass
from ransel.comments.models import Comment, Reaction
from ransel.conversations.models import Conversation, ConversationMember, ConversationState, Message
from ransel.council.models import CouncilMatter, CouncilRole
from ransel.events.models import CoOrganizer, Event, Rsvp, Task, TaskTaker
from ransel.feedback.models import Feedback
from ransel.friend_groups.models import FriendGroup, FriendGroupMember, FriendGroupRound
from ransel.invites.models import Invite
from ransel.moderation.models import Block, Report
from ransel.notifications.models import Notification, NotificationRecipient, PushDevice
from ransel.photos.models import Photo
from ransel.schools.models import School, SchoolAffiliation

_USER_ID = bindparam("user_id", type_=Uuid)

EXPORT_QUERIES: dict[str, Executable] = {
    "identities": select(Identity.provider, Identity.created_at).where(Identity.user_id == _USER_ID),
    "devices": select(AuthSession.device_name, AuthSession.created_at, PushDevice.device_id)
    .outerjoin_from(AuthSession, PushDevice)
    .where(AuthSession.user_id == _USER_ID),
    "children": select(
        Child.id, Child.first_name, Child.last_name, Child.birth_date, Guardianship.created_at.label("guardian_since")
    )
    .join(Child.guardianships)
    .where(Guardianship.user_id == _USER_ID),
    "hiddenChildren": select(HideFlag.child_id).where(HideFlag.user_id == _USER_ID),
    "schools": select(SchoolAffiliation.school_id, School.name)
    .join_from(SchoolAffiliation, School)
    .where(SchoolAffiliation.user_id == _USER_ID),
    "placements": select(
        Placement.child_id,
        Placement.status,
        Placement.activated_at,
        Placement.ended_at,
        Placement.class_id,
        SchoolClass.school_id,
        SchoolClass.school_year,
        SchoolClass.grade,
        SchoolClass.name.label("class_name"),
    )
    .join(Placement.school_class)
    .join(Guardianship, Guardianship.child_id == Placement.child_id)
    .where(Guardianship.user_id == _USER_ID)
    .order_by(Placement.created_at),
    "invites": select(Invite.child_id, Invite.created_at).where(Invite.inviter_id == _USER_ID),
    "events": select(Event.id, Event.title, Event.starts_at, Event.ends_at, Event.place, Event.description)
    .where(Event.author_id == _USER_ID)
    .order_by(Event.starts_at),
    "eventTasks": select(Task.event_id, Task.title, Task.slots, Task.starts_at, Task.ends_at)
    .join(Event)
    .where(Event.author_id == _USER_ID)
    .order_by(Task.event_id, Task.sort_index),
    "coOrganizedEvents": select(CoOrganizer.event_id, CoOrganizer.created_at).where(CoOrganizer.user_id == _USER_ID),
    "calendarFeeds": select(CalendarFeed.created_at).where(CalendarFeed.user_id == _USER_ID),
    "rsvps": select(Rsvp.event_id, Rsvp.child_id, Rsvp.answer, Rsvp.answered_at).where(Rsvp.responder_id == _USER_ID),
    "takenTasks": select(Task.event_id, Task.title, TaskTaker.created_at)
    .join(Task.takers)
    .where(TaskTaker.user_id == _USER_ID),
    "announcements": select(Announcement.id, Announcement.text, Announcement.created_at)
    .where(Announcement.author_id == _USER_ID)
    .order_by(Announcement.created_at),
    "pollOptions": select(PollOption.announcement_id, PollOption.option_index, PollOption.text)
    .join(Announcement, Announcement.id == PollOption.announcement_id)
    .where(Announcement.author_id == _USER_ID),
    "votes": select(Vote.announcement_id, PollOption.text, Vote.created_at)
    .join_from(Vote, PollOption)
    .where(Vote.user_id == _USER_ID),
    "collections": select(
        MoneyCollection.announcement_id, MoneyCollection.suggested_amount, MoneyCollection.vipps_number
    )
    .join(Announcement, Announcement.id == MoneyCollection.announcement_id)
    .where(Announcement.author_id == _USER_ID),
    "payments": select(Payment.announcement_id, Payment.created_at).where(Payment.user_id == _USER_ID),
    "readAnnouncements": select(AnnouncementRead.announcement_id, AnnouncementRead.created_at).where(
        AnnouncementRead.user_id == _USER_ID
    ),
    "comments": select(Comment.post_id, Comment.text, Comment.photo_id, Comment.created_at)
    .where(Comment.author_id == _USER_ID)
    .order_by(Comment.created_at),
    "reactions": select(Reaction.post_id, Reaction.emoji, Reaction.created_at).where(Reaction.user_id == _USER_ID),
    "photos": select(Photo.id, Photo.created_at).where(Photo.uploader_id == _USER_ID).order_by(Photo.created_at),
    "conversations": select(Conversation.id, Conversation.kind, ConversationMember.left_at)
    .join_from(Conversation, ConversationMember)
    .where(ConversationMember.user_id == _USER_ID),
    "conversationSettings": select(
        ConversationState.conversation_id, ConversationState.is_muted, ConversationState.last_read_sequence_number
    ).where(ConversationState.user_id == _USER_ID),
    "messages": select(Message.conversation_id, Message.text, Message.photo_id, Message.created_at)
    .where(Message.sender_id == _USER_ID, Message.deleted_at.is_(None))
    .order_by(Message.created_at),
    "friendGroupRounds": select(FriendGroupRound.class_id, FriendGroupRound.created_at).where(
        FriendGroupRound.creator_id == _USER_ID
    ),
    "friendGroups": select(Placement.child_id, Placement.class_id, FriendGroup.number, FriendGroup.created_at)
    .join_from(FriendGroupMember, FriendGroup)
    .join(Placement, Placement.id == FriendGroupMember.placement_id)
    .join(Guardianship, Guardianship.child_id == Placement.child_id)
    .where(Guardianship.user_id == _USER_ID),
    "councilMatters": select(
        CouncilMatter.school_id, CouncilMatter.title, CouncilMatter.description, CouncilMatter.created_at
    ).where(CouncilMatter.proposer_id == _USER_ID),
    "councilRoles": select(CouncilRole.school_id, CouncilRole.kind, CouncilRole.class_id, CouncilRole.created_at).where(
        CouncilRole.user_id == _USER_ID
    ),
    "notifications": select(Notification.kind, Notification.created_at, NotificationRecipient.is_read)
    .join_from(Notification, Notification.recipients)
    .where(NotificationRecipient.user_id == _USER_ID),
    "blocks": select(Block.blocked_id, Block.created_at).where(Block.blocker_id == _USER_ID),
    "reports": select(Report.target_type, Report.target_id, Report.reason, Report.created_at).where(
        Report.reporter_id == _USER_ID
    ),
    "feedback": select(Feedback.text, Feedback.app_version, Feedback.created_at).where(Feedback.user_id == _USER_ID),
}
