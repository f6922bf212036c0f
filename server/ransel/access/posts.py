"""Who may read, write on and target an event or announcement."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session, joinedload

from ransel.access.people import load_roster
from ransel.access.siblings import Sibling, select_sibling_ids
from ransel.access.viewer import Membership, Viewer, get_access_end, load_viewer
from ransel.classes.models import SchoolClass
from ransel.core.errors import BusinessRuleError, ForbiddenError
from ransel.core.statements import match_any
from ransel.friend_groups.models import FRIEND_GROUP_SCOPE_IDS
from ransel.posts.models import Post
from ransel.posts.schemas import AudienceInput
from ransel.schools.models import School
from ransel.users.models import User

PostT = TypeVar("PostT", bound=Post)


class PostLock(Enum):
    """A row lock that lasts until the commit."""

    # Keeps others from editing or deleting the post.
    SHARED = auto()
    # For editing or deleting the post.
    EXCLUSIVE = auto()


@dataclass(frozen=True)
class PostAccess:
    """What one viewer gets of one readable post."""

    is_author: bool
    # The viewer gets the event's details, tasks and own RSVPs, but no audience, names, comments or photos.
    is_sibling_only: bool
    # When the viewer's family left the audience.
    ended_at: datetime | None
    # The viewer's children in the audience, and those invited as siblings.
    child_ids: frozenset[UUID]
    sibling_ids: frozenset[UUID]
    # The users whose photos and contact details the viewer gets, or None for all users.
    sharing_user_ids: frozenset[UUID] | None

    @property
    def is_read_only(self) -> bool:
        return self.ended_at is not None

    @property
    def can_edit(self) -> bool:
        return self.is_author and not self.is_read_only

    @property
    def can_write(self) -> bool:
        """Whether the viewer may comment, react, vote and add photos."""
        return not self.is_read_only and not self.is_sibling_only

    def covers_time(self, time: datetime) -> bool:
        return self.ended_at is None or time <= self.ended_at

    def shows_content(self, created_at: datetime) -> bool:
        """Return whether the viewer gets a comment, reaction or vote that was written at `created_at`."""
        return not self.is_sibling_only and self.covers_time(created_at)

    def shows_personal_data(self, user_id: UUID) -> bool:
        """Return whether the viewer gets the photos and contact details of `user_id`."""
        return self.sharing_user_ids is None or user_id in self.sharing_user_ids

    def shows_photo(self, uploader_id: UUID, attached_at: datetime) -> bool:
        return self.shows_personal_data(uploader_id) and self.shows_content(attached_at)


@dataclass(frozen=True)
class _SiblingLink:
    """One of the viewer's children, and the placement of one of its siblings."""

    child_id: UUID
    class_id: UUID
    school_id: str
    school_year: int
    grade: int | None
    friend_group_scope_ids: list[int]


_SIBLING_LINK_QUERY = (
    select_sibling_ids()
    .add_columns(SchoolClass.id, SchoolClass.school_id, SchoolClass.school_year, SchoolClass.grade)
    .add_columns(FRIEND_GROUP_SCOPE_IDS)
    .where(match_any(Sibling.id, "child_ids"))
)
_CLASS_QUERY = select(SchoolClass).where(match_any(SchoolClass.id, "class_ids"))

# A lock has its own statement, because a statement that waited for a lock reads joined tables as they were before.
_POST_ID_QUERY = select(Post.id).where(Post.id == bindparam("post_id"))
_LOCK_QUERIES = {
    PostLock.SHARED: _POST_ID_QUERY.with_for_update(read=True, key_share=True),
    PostLock.EXCLUSIVE: _POST_ID_QUERY.with_for_update(),
}
_OWN_POST_LOCK_QUERY = _LOCK_QUERIES[PostLock.EXCLUSIVE].where(Post.author_id == bindparam("user_id"))


def load_post_access(session: Session, viewer: Viewer, posts: Collection[Post]) -> dict[UUID, PostAccess]:
    """Return the access by post id, for those of `posts` that the viewer may read."""
    sibling_links = _load_sibling_links(session, viewer) if any(post.include_siblings for post in posts) else []
    classmate_ids = _load_class_guardian_ids(session, viewer) if viewer.restricted_school_ids else frozenset()
    return {
        post.id: access for post in posts if (access := _evaluate_access(viewer, post, sibling_links, classmate_ids))
    }


def list_readable_posts(
    session: Session, viewer: Viewer, model: type[PostT], post_ids: Collection[UUID]
) -> list[tuple[PostT, PostAccess]]:
    posts = _load_posts(session, model, post_ids)
    access_by_post_id = load_post_access(session, viewer, posts)
    return [(post, access_by_post_id[post.id]) for post in posts if post.id in access_by_post_id]


def get_readable_post(
    session: Session, user: User, model: type[PostT], post_id: UUID, lock: PostLock | None = None
) -> tuple[PostT, PostAccess]:
    if lock:
        session.execute(_LOCK_QUERIES[lock], {"post_id": post_id})
    posts = list_readable_posts(session, load_viewer(session, user), model, [post_id])
    if not posts:
        raise ForbiddenError
    return posts[0]


def get_writable_post(session: Session, user: User, model: type[PostT], post_id: UUID) -> PostT:
    """Return a post on which `user` may comment, react, vote and add photos."""
    post, access = get_readable_post(session, user, model, post_id, PostLock.SHARED)
    if not access.can_write:
        raise ForbiddenError
    return post


def get_own_post(session: Session, user: User, model: type[PostT], post_id: UUID) -> PostT:
    """Lock and return a post for deletion, which an author may do also after leaving."""
    own_ids = session.scalars(_OWN_POST_LOCK_QUERY, {"post_id": post_id, "user_id": user.id}).all()
    posts = _load_posts(session, model, own_ids)
    if not posts:
        raise ForbiddenError
    return posts[0]


def get_editable_post(session: Session, user: User, model: type[PostT], post_id: UUID) -> PostT:
    post = get_own_post(session, user, model, post_id)
    if not load_author_access(session, post).can_edit:
        raise ForbiddenError
    return post


def load_author_access(session: Session, post: Post) -> PostAccess:
    return load_post_access(session, load_viewer(session, post.author), [post])[post.id]


def get_targetable_audience(
    session: Session, viewer: Viewer, audience: AudienceInput, post: Post | None = None
) -> tuple[School, Sequence[SchoolClass]]:
    """Return the school and classes of `audience`. A stored `post` cannot move to another school."""
    classes = session.scalars(_CLASS_QUERY, {"class_ids": audience.class_ids}).all() if audience.class_ids else []
    school_ids = {school_class.school_id for school_class in classes}
    if audience.school_id:
        school_ids.add(audience.school_id)
    if len(classes) != len(set(audience.class_ids)) or not school_ids <= viewer.active_school_ids:
        raise ForbiddenError
    if not school_ids:
        raise BusinessRuleError("audience_required", "The audience requires classIds or schoolId.", "audience")
    if post and post.school_id:
        school_ids.add(post.school_id)
    if len(school_ids) > 1:
        message = f"A post belongs to one school, but the audience involves {', '.join(sorted(school_ids))}."
        raise BusinessRuleError("audience_spans_schools", message, "audience")
    return session.get_one(School, school_ids.pop()), classes


def _load_posts(session: Session, model: type[PostT], post_ids: Collection[UUID]) -> Sequence[PostT]:
    return session.scalars(_select_posts(model), {"post_ids": post_ids}).unique().all() if post_ids else []


@cache
def _select_posts(model: type[Post]) -> Select[Any]:
    return (
        select(model)
        .options(joinedload(model.audience_classes), joinedload(model.audience_grades))
        .where(match_any(Post.id, "post_ids"))
        .order_by(Post.created_at, Post.id)
    )


def _evaluate_access(
    viewer: Viewer, post: Post, sibling_links: list[_SiblingLink], classmate_ids: frozenset[UUID]
) -> PostAccess | None:
    is_author = post.author_id == viewer.user.id
    memberships = [
        membership
        for membership in viewer.memberships
        if (targeted_at := post.get_targeting_time(membership)) and membership.covers_time(targeted_at)
    ]
    sibling_ids = {link.child_id for link in sibling_links if post.include_siblings and post.get_targeting_time(link)}
    if not (memberships or is_author or sibling_ids):
        return None

    is_sibling_only = not memberships and not is_author
    ended_at = None if is_sibling_only else _get_post_access_end(viewer, post, memberships)
    child_ids = frozenset(membership.child_id for membership in memberships if ended_at or membership.is_active)
    return PostAccess(
        is_author=is_author,
        is_sibling_only=is_sibling_only,
        ended_at=ended_at,
        child_ids=child_ids,
        sibling_ids=frozenset() if ended_at else frozenset(sibling_ids - child_ids),
        sharing_user_ids=classmate_ids if post.school_id in viewer.restricted_school_ids else None,
    )


def _get_post_access_end(viewer: Viewer, post: Post, audience_memberships: list[Membership]) -> datetime | None:
    """An author outside the audience follows the post for as long as they are at the school."""
    memberships = audience_memberships or [
        membership for membership in viewer.memberships if membership.school_id == post.school_id
    ]
    return get_access_end(memberships) if memberships else post.created_at


def _load_sibling_links(session: Session, viewer: Viewer) -> list[_SiblingLink]:
    return [_SiblingLink(*row) for row in session.execute(_SIBLING_LINK_QUERY, {"child_ids": viewer.child_ids})]


def _load_class_guardian_ids(session: Session, viewer: Viewer) -> frozenset[UUID]:
    return frozenset({viewer.user.id, *(entry.guardian_id for entry in load_roster(session, viewer))})
