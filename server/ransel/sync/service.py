"""The read side of sync. The caller provides a REPEATABLE READ transaction, so access, versions and rows agree."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import Session

from ransel.access.scopes import ReadableScope, list_readable_scopes
from ransel.access.viewer import Viewer, load_viewer
from ransel.sync.cursor import Versions, decode_cursor, encode_cursor
from ransel.sync.models import Change, EntityType
from ransel.sync.registry import SOURCES
from ransel.sync.schemas import Entity, EntityReference, SyncPage
from ransel.users.models import User

SCOPES_PER_PAGE = 40

EntityIds = defaultdict[EntityType, set[UUID]]


def build_sync_page(session: Session, user: User, cursor: str) -> SyncPage:
    viewer = load_viewer(session, user)
    scopes = list_readable_scopes(session, viewer)
    versions = _get_valid_versions(cursor, scopes)

    changed_scopes = [scope for scope in scopes if scope.version > versions.get(scope.id, scope.version)]
    new_scopes = [scope for scope in scopes if scope.id not in versions]
    # Home needs only the primary scopes, so they get a page of their own.
    snapshot_scopes = [scope for scope in new_scopes if scope.is_primary] or new_scopes[:SCOPES_PER_PAGE]

    changed_ids = _list_recorded_ids(session, changed_scopes, versions, list(EntityType))
    snapshot_ids = _list_snapshot_ids(session, viewer, snapshot_scopes)

    entities: list[Entity] = []
    removed_entities: list[EntityReference] = []
    for source in SOURCES:
        entity_type = source.entity_type
        if entity_ids := changed_ids[entity_type] | snapshot_ids[entity_type]:
            visible_entities = source.serialize(session, viewer, entity_ids)
            removed_ids = changed_ids[entity_type] - {entity.id for entity in visible_entities}
            entities += visible_entities
            removed_entities += [EntityReference(type=entity_type, id=entity_id) for entity_id in removed_ids]

    return SyncPage(
        cursor=encode_cursor(versions | {scope.id: scope.version for scope in changed_scopes + snapshot_scopes}),
        is_reset=not versions,
        has_more=len(snapshot_scopes) < len(new_scopes),
        entities=entities,
        removed_entities=removed_entities,
    )


def _get_valid_versions(cursor: str, scopes: list[ReadableScope]) -> Versions:
    """Return the cursor's versions, or none if it is unreadable, behind a reset, ahead of us, or has a lost scope."""
    versions = decode_cursor(cursor) or {}
    valid_ranges = {scope.id: range(scope.reset_version, scope.version + 1) for scope in scopes}
    is_valid = all(version in valid_ranges.get(scope_id, ()) for scope_id, version in versions.items())
    return versions if is_valid else {}


def _list_snapshot_ids(session: Session, viewer: Viewer, scopes: list[ReadableScope]) -> EntityIds:
    complete_types = [source.entity_type for source in SOURCES if source.list_snapshot_ids is None]
    entity_ids = _list_recorded_ids(session, scopes, {}, complete_types)
    scope_ids = [scope.id for scope in scopes]
    for source in SOURCES:
        if scope_ids and source.list_snapshot_ids:
            entity_ids[source.entity_type].update(source.list_snapshot_ids(session, viewer, scope_ids))
    return entity_ids


def _list_recorded_ids(
    session: Session, scopes: list[ReadableScope], versions: Versions, entity_types: list[EntityType]
) -> EntityIds:
    entity_ids: EntityIds = defaultdict(set)
    if scopes:
        query = select(Change.entity_type, Change.entity_id).where(
            Change.entity_type.in_(entity_types),
            or_(*(_build_scope_filter(scope, versions.get(scope.id, 0)) for scope in scopes)),
        )
        for entity_type, entity_id in session.execute(query):
            entity_ids[entity_type].add(entity_id)
    return entity_ids


def _build_scope_filter(scope: ReadableScope, after_version: int) -> ColumnElement[bool]:
    condition = and_(Change.scope_id == scope.id, Change.version > after_version)
    return and_(condition, Change.created_at <= scope.ended_at) if scope.ended_at else condition
