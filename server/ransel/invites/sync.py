from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.access.invites import IS_INVITE_VISIBLE
from ransel.access.viewer import Viewer, build_viewer_parameters
from ransel.invites.models import Invite
from ransel.invites.serializers import serialize_invites
from ransel.sync.models import EntityType
from ransel.sync.source import SyncSource

_VISIBLE_ID_QUERY = select(Invite.id).where(IS_INVITE_VISIBLE)


def _list_snapshot_ids(session: Session, viewer: Viewer, scope_ids: Collection[int]) -> Iterable[UUID]:
    """An invite can be older than the viewer's account or phone number, and so be absent from their change log."""
    if viewer.user.scope_id not in scope_ids:
        return []
    return session.scalars(_VISIBLE_ID_QUERY, build_viewer_parameters(viewer))


SOURCES = [SyncSource(EntityType.INVITE, serialize_invites, _list_snapshot_ids)]
