from sqlalchemy import Uuid, bindparam, delete, select, update
from sqlalchemy.orm import Session

from ransel.announcements.models import AnnouncementRead, Payment, Vote
from ransel.auth.identities import delete_user_credentials
from ransel.calendar_feed.models import CalendarFeed
from ransel.children.guardians import remove_user_from_families
from ransel.comments.models import Comment, Reaction
from ransel.conversations.models import Conversation, ConversationKind, ConversationMember, ConversationState, Message
from ransel.conversations.service import leave_group
from ransel.core.clock import get_now
from ransel.core.database import acquire_lock
from ransel.council.matters import remove_matter
from ransel.council.models import CouncilMatter, MatterStatus
from ransel.events.erasure import erase_user_events
from ransel.events.models import CoOrganizer
from ransel.feedback.models import Feedback
from ransel.invites.models import InviteDecline
from ransel.mail.models import DigestState
from ransel.moderation.models import Block, Report
from ransel.notifications.service import delete_notifications, erase_user_notifications
from ransel.photos.deletion import delete_user_photos
from ransel.posts.models import Post, PostKind
from ransel.schools.models import SchoolAffiliation
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.changes import reset_name_readers
from ransel.users.erasure import erase_personal_data
from ransel.users.models import User

# Rows that need no change record of their own, because everyone who can see them gets a fresh snapshot.
_OWNER_COLUMNS = (
    Comment.author_id,
    Reaction.user_id,
    Vote.user_id,
    CoOrganizer.user_id,
    CalendarFeed.user_id,
    Payment.user_id,
    AnnouncementRead.user_id,
    ConversationState.user_id,
    InviteDecline.user_id,
    Block.blocker_id,
    Block.blocked_id,
    Report.target_user_id,
    Feedback.user_id,
    DigestState.user_id,
    SchoolAffiliation.user_id,
)
_USER_ID = bindparam("deleted_user_id", type_=Uuid)
_ERASURE_STATEMENTS = [
    statement.execution_options(synchronize_session=False)
    for statement in (
        *(delete(column.class_).where(column == _USER_ID) for column in _OWNER_COLUMNS),
        # A message keeps its row, because the app treats a missing sequence number as a gap to fetch.
        update(Message)
        .where(Message.sender_id == _USER_ID, Message.deleted_at.is_(None))
        .values(text="", photo_id=None, deleted_at=bindparam("now")),
        # The operator still has to act on what the user reported.
        update(Report).where(Report.reporter_id == _USER_ID).values(reason=""),
    )
]
_DELETE_ANNOUNCEMENTS = (
    delete(Post)
    .where(Post.author_id == _USER_ID, Post.kind == PostKind.ANNOUNCEMENT)
    .returning(Post.id)
    .execution_options(synchronize_session=False)
)


def delete_account(session: Session, user: User) -> None:
    # The lock that adding a child takes, so that a concurrent request leaves no child behind.
    acquire_lock(session, "children", user.id)
    # The readers follow from affiliations, memberships and blocks, which the next steps delete.
    reset_name_readers(session, user)
    blocker_scope_ids = select(User.scope_id).where(User.id == Block.blocker_id, Block.blocked_id == user.id)
    record_change(session, EntityType.BLOCK, user.id, session.scalars(blocker_scope_ids))

    _erase_content(session, user)
    _leave_groups(session, user)
    remove_user_from_families(session, user)
    for statement in _ERASURE_STATEMENTS:
        session.execute(statement, {"deleted_user_id": user.id, "now": get_now()})
    erase_user_notifications(session, user)
    delete_user_credentials(session, user)
    erase_personal_data(user)


def _erase_content(session: Session, user: User) -> None:
    for announcement_id in session.scalars(_DELETE_ANNOUNCEMENTS, {"deleted_user_id": user.id}).all():
        delete_notifications(session, announcement_id)
    for matter in session.scalars(select(CouncilMatter).filter_by(proposer=user, status=MatterStatus.PROPOSED)).all():
        remove_matter(session, matter)
    erase_user_events(session, user)
    delete_user_photos(session, user)


def _leave_groups(session: Session, user: User) -> None:
    query = (
        select(Conversation.id)
        .join(ConversationMember)
        .where(
            ConversationMember.user_id == user.id,
            ConversationMember.left_at.is_(None),
            Conversation.kind == ConversationKind.GROUP,
        )
        .order_by(Conversation.id)
    )
    for conversation_id in session.scalars(query).all():
        leave_group(session, user, conversation_id)
