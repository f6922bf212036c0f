from ransel.events.serializers import serialize_events
from ransel.sync.models import EntityType
from ransel.sync.source import SyncSource

SOURCES = [SyncSource(EntityType.EVENT, serialize_events)]
