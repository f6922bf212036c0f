from ransel.sync.source import SyncSource

SOURCES: list[SyncSource] = []
