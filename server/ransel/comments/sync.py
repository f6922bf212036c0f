from ransel.comments.serializers import serialize_comments
from ransel.sync.models import EntityType
from ransel.sync.source import SyncSource

SOURCES = [SyncSource(EntityType.COMMENT, serialize_comments)]
