from ransel.sync.models import EntityType
from ransel.sync.source import SyncSource
from ransel.users.serializers import serialize_guardians, serialize_profile

SOURCES = [
    SyncSource(EntityType.PROFILE, lambda _session, viewer, _ids: [serialize_profile(viewer.user)]),
    SyncSource(EntityType.GUARDIAN, serialize_guardians),
]
