from ransel.children.serializers import serialize_children
from ransel.sync.models import EntityType
from ransel.sync.source import SyncSource

SOURCES = [SyncSource(EntityType.CHILD, serialize_children)]
