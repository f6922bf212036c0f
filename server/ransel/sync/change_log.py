"""Selects from the `changes` table the ids of the entities that a sync page holds."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select, union_all
from sqlalchemy.orm import Session

from ransel.access.scopes import ReadableScope
from ransel.announcements.models import Announcement
from ransel.core.clock import get_now
from ransel.events.models import Event
from ransel.sync.cursor import Versions
from ransel.sync.models import Change, EntityType

# The history grows with the years, so a snapshot sends it last and in pages.
HISTORY_TYPES = (EntityType.EVENT, EntityType.ANNOUNCEMENT, EntityType.COMMENT)
HISTORY_PAGE_SIZE = 500
HOME_POST_COUNT = 10

EntityKey = tuple[EntityType, UUID]


def list_recorded_keys(
    session: Session, scopes: Sequence[ReadableScope], versions: Versions, entity_types: Collection[EntityType]
) -> list[EntityKey]:
    return list(session.execute(_select_keys(scopes, versions, entity_types))) if scopes else []


def list_home_post_keys(session: Session, scopes: Sequence[ReadableScope]) -> list[EntityKey]:
    """Return the next events, and the pinned and latest announcements."""
    posts = _select_keys(scopes, {}, [EntityType.EVENT, EntityType.ANNOUNCEMENT]).distinct().cte()
    events = select(posts).join(Event, Event.id == posts.c.entity_id).where(Event.ends_at > get_now())
    announcements = select(posts).join(Announcement, Announcement.id == posts.c.entity_id)
    query = union_all(
        events.order_by(Event.starts_at).limit(HOME_POST_COUNT),
        announcements.order_by(Announcement.is_pinned.desc(), Announcement.created_at.desc()).limit(HOME_POST_COUNT),
    )
    return [(entity_type, entity_id) for entity_type, entity_id in session.execute(query)]


def list_history_page(
    session: Session, scopes: Sequence[ReadableScope], start_id: UUID
) -> tuple[list[EntityKey], UUID | None]:
    """Return the page that starts at `start_id`, and the id at which the next one starts."""
    query = _select_keys(scopes, {}, HISTORY_TYPES).where(Change.entity_id >= start_id).distinct()
    keys: list[EntityKey] = list(session.execute(query.order_by(Change.entity_id).limit(HISTORY_PAGE_SIZE + 1)))
    if len(keys) <= HISTORY_PAGE_SIZE:
        return keys, None
    _, next_start_id = keys.pop()
    return keys, next_start_id


def _select_keys(
    scopes: Sequence[ReadableScope], versions: Versions, entity_types: Collection[EntityType]
) -> Select[EntityType, UUID]:
    return select(Change.entity_type, Change.entity_id).where(
        Change.entity_type.in_(entity_types),
        or_(*(_build_scope_filter(scope, versions.get(scope.id, 0)) for scope in scopes)),
    )


def _build_scope_filter(scope: ReadableScope, after_version: int) -> ColumnElement[bool]:
    condition = and_(Change.scope_id == scope.id, Change.version > after_version)
    return and_(condition, Change.created_at <= scope.ended_at) if scope.ended_at else condition
