from ransel.moderation.serializers import serialize_blocks
from ransel.sync.models import EntityType
from ransel.sync.source import SyncSource

SOURCES = [SyncSource(EntityType.BLOCK, serialize_blocks)]
