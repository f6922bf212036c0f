from ransel.announcements.serializers import serialize_announcements
from ransel.sync.models import EntityType
from ransel.sync.source import SyncSource

SOURCES = [SyncSource(EntityType.ANNOUNCEMENT, serialize_announcements)]
