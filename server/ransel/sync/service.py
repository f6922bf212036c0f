"""The read side of sync. The caller provides a REPEATABLE READ transaction, so access, versions and rows agree."""

from uuid import UUID

from sqlalchemy.orm import Session

from ransel.access.scopes import ReadableScope, list_readable_scopes
from ransel.access.viewer import Viewer, load_viewer
from ransel.sync.change_log import (
    HISTORY_TYPES,
    EntityKey,
    list_changed_keys,
    list_history_page,
    list_home_post_keys,
    list_recorded_keys,
)
from ransel.sync.cursor import Cursor, decode_cursor, encode_cursor
from ransel.sync.models import EntityType
from ransel.sync.registry import SOURCES
from ransel.sync.schemas import Entity, EntityReference, SyncPage
from ransel.users.models import User

SCOPES_PER_PAGE = 40
LOWEST_ID = UUID(int=0)
# Home does not need these, so a snapshot sends them with the first page of the history.
DEFERRED_TYPES = {
    EntityType.GUARDIAN,
    EntityType.NOTIFICATION,
    EntityType.COUNCIL,
    EntityType.COUNCIL_MATTER,
    EntityType.COUNCIL_ROLE,
}


def build_sync_page(session: Session, user: User, since: str) -> SyncPage:
    scopes = list_readable_scopes(session, user)
    cursor = _get_valid_cursor(since, scopes)
    versions, history_start_id = cursor.versions, cursor.history_start_id

    changed_scopes = [scope for scope in scopes if scope.version > versions.get(scope.id, scope.version)]
    new_scopes = [scope for scope in scopes if scope.id not in versions]
    if not (changed_scopes or new_scopes or history_start_id):
        return SyncPage(cursor=since, is_reset=False, has_more=False, entities=[], removed_entities=[])

    viewer = load_viewer(session, user)
    # Home needs only the primary scopes, so they get a page of their own.
    snapshot_scopes = [scope for scope in new_scopes if scope.is_primary] or new_scopes[:SCOPES_PER_PAGE]
    has_more_scopes = len(snapshot_scopes) < len(new_scopes)

    changed_keys = list_changed_keys(session, changed_scopes, versions)
    snapshot_keys = _list_snapshot_keys(session, viewer, snapshot_scopes, _get_snapshot_types(cursor))
    if not versions:
        snapshot_keys += list_home_post_keys(session, snapshot_scopes)
    elif history_start_id and not has_more_scopes:
        if history_start_id == LOWEST_ID:
            snapshot_keys += _list_snapshot_keys(session, viewer, scopes, DEFERRED_TYPES)
        history_keys, history_start_id = list_history_page(session, scopes, history_start_id)
        snapshot_keys += history_keys

    entities, removed_entities = _serialize_entities(session, viewer, changed_keys, snapshot_keys)
    next_versions = versions | {scope.id: scope.version for scope in changed_scopes + snapshot_scopes}
    return SyncPage(
        cursor=encode_cursor(Cursor(cursor.database_epoch, next_versions, history_start_id)),
        is_reset=not versions,
        has_more=has_more_scopes or history_start_id is not None,
        entities=entities,
        removed_entities=removed_entities,
    )


def _get_valid_cursor(since: str, scopes: list[ReadableScope]) -> Cursor:
    """Start over if `since` is unreadable, of another epoch, behind a reset, ahead of us, or has a lost scope."""
    cursor = decode_cursor(since)
    database_epoch = scopes[0].database_epoch
    valid_ranges = {scope.id: range(scope.reset_version, scope.version + 1) for scope in scopes}
    if (
        cursor
        and cursor.database_epoch == database_epoch
        and all(version in valid_ranges.get(scope_id, ()) for scope_id, version in cursor.versions.items())
    ):
        return cursor
    return Cursor(database_epoch, {}, LOWEST_ID)


def _get_snapshot_types(cursor: Cursor) -> set[EntityType]:
    """Return the types to send of a new scope, without those that a later page will have."""
    entity_types = set(EntityType)
    if cursor.history_start_id == LOWEST_ID:
        entity_types -= {*HISTORY_TYPES, *DEFERRED_TYPES}
    if not cursor.versions:
        # Each conversation has a scope of its own, which is not primary.
        entity_types -= {EntityType.CONVERSATION, EntityType.MESSAGE}
    return entity_types


def _list_snapshot_keys(
    session: Session, viewer: Viewer, scopes: list[ReadableScope], entity_types: set[EntityType]
) -> list[EntityKey]:
    if not scopes:
        return []
    sources = [source for source in SOURCES if source.entity_type in entity_types]
    complete_types = [source.entity_type for source in sources if source.list_snapshot_ids is None]
    keys = list_recorded_keys(session, scopes, complete_types)
    for source in sources:
        if source.list_snapshot_ids:
            entity_ids = source.list_snapshot_ids(session, viewer, [scope.id for scope in scopes])
            keys += [(source.entity_type, entity_id) for entity_id in entity_ids]
    return keys


def _serialize_entities(
    session: Session, viewer: Viewer, changed_keys: list[EntityKey], snapshot_keys: list[EntityKey]
) -> tuple[list[Entity], list[EntityReference]]:
    """Return the visible entities, and references to the changed ones that are not visible."""
    entities: list[Entity] = []
    removed_entities: list[EntityReference] = []
    for source in SOURCES:
        changed_ids = _filter_ids(changed_keys, source.entity_type)
        if entity_ids := changed_ids | _filter_ids(snapshot_keys, source.entity_type):
            visible_entities = source.serialize(session, viewer, entity_ids)
            removed_ids = changed_ids - {entity.id for entity in visible_entities}
            entities += visible_entities
            removed_entities += [EntityReference(type=source.entity_type, id=entity_id) for entity_id in removed_ids]
    return entities, removed_entities


def _filter_ids(keys: list[EntityKey], expected_type: EntityType) -> set[UUID]:
    return {entity_id for entity_type, entity_id in keys if entity_type == expected_type}
