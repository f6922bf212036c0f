"""Selects from the `changes` table the ids of the entities that a sync page holds."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, DateTime, Executable, Integer, bindparam, func, select, union_all
from sqlalchemy.orm import Session

from ransel.access.scopes import ReadableScope
from ransel.announcements.models import Announcement
from ransel.core.clock import get_now
from ransel.core.statements import match_any
from ransel.events.models import Event
from ransel.sync.cursor import Versions
from ransel.sync.models import Change, EntityType

# The history grows with the years, so a snapshot sends it last and in pages.
HISTORY_TYPES = (EntityType.EVENT, EntityType.ANNOUNCEMENT, EntityType.COMMENT)
HISTORY_PAGE_SIZE = 500
HOME_POST_COUNT = 10

EntityKey = tuple[EntityType, UUID]

_SCOPES = (
    func.unnest(
        bindparam("scope_ids", type_=ARRAY(Integer)),
        bindparam("end_times", type_=ARRAY(DateTime(timezone=True))),
        bindparam("after_versions", type_=ARRAY(BigInteger)),
    )
    .table_valued("id", "ended_at", "after_version")
    .render_derived()
)

_READABLE_KEYS = (
    select(Change.entity_type, Change.entity_id)
    .join(_SCOPES, _SCOPES.c.id == Change.scope_id)
    .where(_SCOPES.c.ended_at.is_(None) | (Change.created_at <= _SCOPES.c.ended_at))
)

# Each query filters by version or by type. With both, PostgreSQL often picks the wrong one of the two indexes.
_CHANGED_KEY_QUERY = _READABLE_KEYS.where(Change.version > _SCOPES.c.after_version)
_RECORDED_KEY_QUERY = _READABLE_KEYS.where(match_any(Change.entity_type, "entity_types"))

_HISTORY_QUERY = (
    _RECORDED_KEY_QUERY.where(Change.entity_id >= bindparam("start_id"))
    .distinct()
    .order_by(Change.entity_id)
    .limit(bindparam("limit"))
)

_EVENT_KEYS = _READABLE_KEYS.where(Change.entity_type == EntityType.EVENT).distinct().subquery()
_ANNOUNCEMENT_KEYS = _READABLE_KEYS.where(Change.entity_type == EntityType.ANNOUNCEMENT).distinct().subquery()

_HOME_POST_QUERY = union_all(
    select(_EVENT_KEYS)
    .join(Event, Event.id == _EVENT_KEYS.c.entity_id)
    .where(Event.ends_at > bindparam("now"))
    .order_by(Event.starts_at)
    .limit(bindparam("limit")),
    select(_ANNOUNCEMENT_KEYS)
    .join(Announcement, Announcement.id == _ANNOUNCEMENT_KEYS.c.entity_id)
    .order_by(Announcement.is_pinned.desc(), Announcement.created_at.desc())
    .limit(bindparam("limit")),
)


def list_changed_keys(session: Session, scopes: Sequence[ReadableScope], versions: Versions) -> list[EntityKey]:
    """Return the entities that changed in each of `scopes` after its version in `versions`."""
    after_versions = [versions[scope.id] for scope in scopes]
    return _list_keys(session, _CHANGED_KEY_QUERY, scopes, after_versions=after_versions)


def list_recorded_keys(
    session: Session, scopes: Sequence[ReadableScope], entity_types: Collection[EntityType]
) -> list[EntityKey]:
    return _list_keys(session, _RECORDED_KEY_QUERY, scopes, entity_types=entity_types)


def list_home_post_keys(session: Session, scopes: Sequence[ReadableScope]) -> list[EntityKey]:
    """Return the next events, and the pinned and latest announcements."""
    return _list_keys(session, _HOME_POST_QUERY, scopes, now=get_now(), limit=HOME_POST_COUNT)


def list_history_page(
    session: Session, scopes: Sequence[ReadableScope], start_id: UUID
) -> tuple[list[EntityKey], UUID | None]:
    """Return the page that starts at `start_id`, and the id at which the next one starts."""
    limit = HISTORY_PAGE_SIZE + 1
    keys = _list_keys(session, _HISTORY_QUERY, scopes, entity_types=HISTORY_TYPES, start_id=start_id, limit=limit)
    if len(keys) <= HISTORY_PAGE_SIZE:
        return keys, None
    _, next_start_id = keys.pop()
    return keys, next_start_id


def _list_keys(
    session: Session, query: Executable, scopes: Sequence[ReadableScope], **parameters: object
) -> list[EntityKey]:
    if not scopes:
        return []
    scope_parameters = {
        "scope_ids": [scope.id for scope in scopes],
        "end_times": [scope.ended_at for scope in scopes],
        "after_versions": [],
    }
    return [
        (entity_type, entity_id) for entity_type, entity_id in session.execute(query, scope_parameters | parameters)
    ]
