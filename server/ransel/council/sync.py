from ransel.council.serializers import serialize_councils, serialize_matters, serialize_roles
from ransel.sync.models import EntityType
from ransel.sync.source import SyncSource

SOURCES = [
    SyncSource(EntityType.COUNCIL, serialize_councils),
    SyncSource(EntityType.COUNCIL_MATTER, serialize_matters),
    SyncSource(EntityType.COUNCIL_ROLE, serialize_roles),
]
