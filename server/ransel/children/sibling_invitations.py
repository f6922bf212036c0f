"""Records the events that a change to a family gives to, or takes from, relatives who read none of their scopes."""

from collections import defaultdict

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.orm import Session, aliased

from ransel.access.members import select_co_guardian_ids
from ransel.access.siblings import Sibling, select_sibling_ids
from ransel.children.models import Child, Guardianship
from ransel.classes.models import Placement, SchoolClass
from ransel.core.statements import match_any
from ransel.notifications.models import Notification, NotificationRecipient
from ransel.posts.models import Post
from ransel.posts.recipients import IS_PLACEMENT_IN_AUDIENCE
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User

_OwnGuardianship = aliased(Guardianship)
# Each relative, with the placement of another family's child whose sibling is the relative's own.
_SIBLING_LINK_QUERY = (
    select_sibling_ids()
    .join(Guardianship, Guardianship.child_id == Sibling.id)
    .with_only_columns(Guardianship.user_id, Placement.id)
    .where(
        Guardianship.user_id == any_(func.array(select_co_guardian_ids("guardian_ids").scalar_subquery())),
        Child.id.not_in(select(_OwnGuardianship.child_id).where(_OwnGuardianship.user_id == Guardianship.user_id)),
    )
    .distinct()
)
_NOTIFICATION_IDS = select(Notification.id).where(
    Notification.target_id == Post.id,
    NotificationRecipient.notification_id == Notification.id,
    NotificationRecipient.user_id == User.id,
)
_SIBLING_EVENT_QUERY = (
    select(Post.id, func.array(_NOTIFICATION_IDS.scalar_subquery()), User.scope_id)
    .join_from(Placement, SchoolClass)
    .join(Post, IS_PLACEMENT_IN_AUDIENCE)
    .join(User, User.id == bindparam("user_id"))
    .where(match_any(Placement.id, "placement_ids"), Post.include_siblings)
)


def record_sibling_invitations(session: Session, child: Child) -> None:
    placement_ids_by_user_id = defaultdict(list)
    for user_id, placement_id in session.execute(_SIBLING_LINK_QUERY, {"guardian_ids": child.guardian_ids}):
        placement_ids_by_user_id[user_id].append(placement_id)
    for user_id, placement_ids in placement_ids_by_user_id.items():
        events = session.execute(_SIBLING_EVENT_QUERY, {"user_id": user_id, "placement_ids": placement_ids})
        for event_id, notification_ids, scope_id in events:
            record_change(session, EntityType.EVENT, event_id, [scope_id])
            for notification_id in notification_ids:
                record_change(session, EntityType.NOTIFICATION, notification_id, [scope_id])
