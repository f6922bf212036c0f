from ransel.classes.serializers import serialize_classes, serialize_placement_requests, serialize_placements
from ransel.sync.models import EntityType
from ransel.sync.source import SyncSource

SOURCES = [
    SyncSource(EntityType.CLASS, serialize_classes),
    SyncSource(EntityType.PLACEMENT, serialize_placements),
    SyncSource(EntityType.PLACEMENT_REQUEST, serialize_placement_requests),
]
