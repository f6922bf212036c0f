"""Selects from the `changes` table the ids of the entities that a sync page holds."""

import operator
from collections.abc import Callable, Collection, Sequence
from itertools import product
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, DateTime, Executable, Integer, Select, bindparam, func, select, union_all
from sqlalchemy.orm import QueryableAttribute, Session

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


def _select_keys(
    column: QueryableAttribute[Any], compare: Callable[[Any, Any], ColumnElement[bool]]
) -> Select[EntityType, UUID]:
    """Select the readable keys of each scope whose `column` matches that scope's element of the `values` parameter.

    One value for each scope lets PostgreSQL use the index on both columns, whatever the scope's size.
    """
    scopes = (
        func.unnest(
            bindparam("scope_ids", type_=ARRAY(Integer)),
            bindparam("end_times", type_=ARRAY(DateTime(timezone=True))),
            bindparam("values", type_=ARRAY(column.type)),
        )
        .table_valued("id", "ended_at", "value")
        .render_derived()
    )
    return (
        select(Change.entity_type, Change.entity_id)
        .join(scopes, (scopes.c.id == Change.scope_id) & compare(column, scopes.c.value))
        .where(scopes.c.ended_at.is_(None) | (Change.created_at <= scopes.c.ended_at))
    )


_CHANGED_KEY_QUERY = _select_keys(Change.version, operator.gt)
_RECORDED_KEY_QUERY = _select_keys(Change.entity_type, operator.eq)

_HISTORY_QUERY = (
    _RECORDED_KEY_QUERY.where(Change.entity_id >= bindparam("start_id"))
    .distinct()
    .order_by(Change.entity_id)
    .limit(bindparam("limit"))
)

_POST_KEYS = _RECORDED_KEY_QUERY.distinct().cte()

_HOME_POST_QUERY = union_all(
    select(_POST_KEYS)
    .join(Event, Event.id == _POST_KEYS.c.entity_id)
    .where(_POST_KEYS.c.entity_type == EntityType.EVENT, Event.ends_at > bindparam("now"))
    .order_by(Event.starts_at)
    .limit(bindparam("limit")),
    select(_POST_KEYS)
    .join(Announcement, Announcement.id == _POST_KEYS.c.entity_id)
    .where(_POST_KEYS.c.entity_type == EntityType.ANNOUNCEMENT)
    .order_by(Announcement.is_pinned.desc(), Announcement.created_at.desc())
    .limit(bindparam("limit")),
)


def list_changed_keys(session: Session, scopes: Sequence[ReadableScope], versions: Versions) -> list[EntityKey]:
    """Return the entities that changed in each of `scopes` after its version in `versions`."""
    return _list_keys(session, _CHANGED_KEY_QUERY, [(scope, versions[scope.id]) for scope in scopes])


def list_recorded_keys(
    session: Session, scopes: Sequence[ReadableScope], entity_types: Collection[EntityType]
) -> list[EntityKey]:
    return _list_keys(session, _RECORDED_KEY_QUERY, list(product(scopes, entity_types)))


def list_home_post_keys(session: Session, scopes: Sequence[ReadableScope]) -> list[EntityKey]:
    """Return the next events, and the pinned and latest announcements."""
    scope_types = list(product(scopes, [EntityType.EVENT, EntityType.ANNOUNCEMENT]))
    return _list_keys(session, _HOME_POST_QUERY, scope_types, now=get_now(), limit=HOME_POST_COUNT)


def list_history_page(
    session: Session, scopes: Sequence[ReadableScope], start_id: UUID
) -> tuple[list[EntityKey], UUID | None]:
    """Return the page that starts at `start_id`, and the id at which the next one starts."""
    scope_types = list(product(scopes, HISTORY_TYPES))
    keys = _list_keys(session, _HISTORY_QUERY, scope_types, start_id=start_id, limit=HISTORY_PAGE_SIZE + 1)
    if len(keys) <= HISTORY_PAGE_SIZE:
        return keys, None
    _, next_start_id = keys.pop()
    return keys, next_start_id


def _list_keys(
    session: Session, query: Executable, scope_values: Sequence[tuple[ReadableScope, object]], **parameters: object
) -> list[EntityKey]:
    if not scope_values:
        return []
    parameters |= {
        "scope_ids": [scope.id for scope, _ in scope_values],
        "end_times": [scope.ended_at for scope, _ in scope_values],
        "values": [value for _, value in scope_values],
    }
    return [(entity_type, entity_id) for entity_type, entity_id in session.execute(query, parameters)]
