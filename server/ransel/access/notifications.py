"""A recipient sees a notification only while they have access to its target."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.orm import Session

from ransel.access.council import IS_ROLE_VISIBLE
from ransel.access.friend_groups import IS_ROUND_READABLE
from ransel.access.invites import IS_INVITE_VISIBLE
from ransel.access.posts import PostAccess, list_readable_posts
from ransel.access.viewer import Viewer, build_viewer_parameters
from ransel.classes.models import Placement, PlacementStatus
from ransel.core.statements import match_any
from ransel.council.models import CouncilMatter, CouncilRole
from ransel.friend_groups.models import FriendGroupRound
from ransel.invites.models import Invite
from ransel.notifications.kinds import POST_KINDS, NotificationKind
from ransel.notifications.models import Notification
from ransel.posts.models import Post

_IS_OPEN_REQUEST = (Placement.status == PlacementStatus.PENDING) & match_any(Placement.class_id, "active_class_ids")
_TARGET_CONDITIONS = [
    (Placement.id, match_any(Placement.child_id, "own_child_ids") | _IS_OPEN_REQUEST),
    (Invite.id, IS_INVITE_VISIBLE),
    (FriendGroupRound.id, IS_ROUND_READABLE),
    (CouncilMatter.id, match_any(CouncilMatter.school_id, "active_school_ids")),
    (CouncilRole.id, IS_ROLE_VISIBLE),
]
_READABLE_TARGET_QUERY = union_all(
    *(select(column).where(match_any(column, "target_ids"), condition) for column, condition in _TARGET_CONDITIONS)
)


@dataclass(frozen=True)
class NotificationAccess:
    viewer: Viewer
    access_by_post_id: dict[UUID, PostAccess]
    other_target_ids: set[UUID]

    def shows_notification(self, notification: Notification) -> bool:
        if notification.kind == NotificationKind.EVENT_CANCELLATION:
            return self._shows_cancellation(notification)
        if access := self.access_by_post_id.get(notification.target_id):
            return notification.kind != NotificationKind.EVENT_COMMENT or not access.is_sibling_only
        return notification.target_id in self.other_target_ids

    def shows_actor(self, notification: Notification) -> bool:
        access = self.access_by_post_id.get(notification.target_id)
        return access is None or not access.is_sibling_only

    def _shows_cancellation(self, notification: Notification) -> bool:
        """The audience is deleted with the event, so access follows its school."""
        # Guardians who were invited through a sibling get no actor, and need not belong to the school.
        if notification.actor_id is None:
            return bool(self.viewer.child_ids)
        return any(membership.school_id == notification.event_school_id for membership in self.viewer.memberships)


def load_notification_access(
    session: Session, viewer: Viewer, notifications: Collection[Notification]
) -> NotificationAccess:
    post_ids = {notification.target_id for notification in notifications if notification.kind in POST_KINDS}
    other_ids = {notification.target_id for notification in notifications} - post_ids
    return NotificationAccess(
        viewer,
        access_by_post_id={post.id: access for post, access in list_readable_posts(session, viewer, Post, post_ids)},
        other_target_ids=_filter_readable_targets(session, viewer, other_ids) if other_ids else set(),
    )


def _filter_readable_targets(session: Session, viewer: Viewer, target_ids: set[UUID]) -> set[UUID]:
    readable_ids = session.scalars(
        _READABLE_TARGET_QUERY, {"target_ids": target_ids, **build_viewer_parameters(viewer)}
    )
    return {*readable_ids, *(target_ids & (viewer.child_ids | viewer.class_ids))}
