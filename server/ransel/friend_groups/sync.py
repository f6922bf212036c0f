from ransel.friend_groups.serializers import serialize_rounds
from ransel.sync.models import EntityType
from ransel.sync.source import SyncSource

SOURCES = [SyncSource(EntityType.FRIEND_GROUP_ROUND, serialize_rounds)]
