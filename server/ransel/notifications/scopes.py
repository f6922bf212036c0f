from collections.abc import Set
from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class SharedScopes:
    """Sync scopes in which a notification is recorded once, instead of in the user scope of each of `reader_ids`.

    Other readers of these scopes see the notification's id among the removed entities. What is recorded here must
    therefore not depend on who the recipients are, because they include hidden families.
    """

    scope_ids: Set[int]
    # Users who currently read at least one of `scope_ids`.
    reader_ids: Set[UUID]


NO_SHARED_SCOPES = SharedScopes(frozenset(), frozenset())
