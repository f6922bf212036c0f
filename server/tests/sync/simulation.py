"""Random user actions for the sync equivalence test. Each module in actions/ declares its own with `sync_action`."""

from dataclasses import dataclass
from random import Random

from tests.support.guardian import Guardian

ACTIONS = []


class MissingEntityError(Exception):
    """The action needs an entity that the actor does not have."""


@dataclass
class Step:
    actor: Guardian
    guardians: list[Guardian]
    random: Random

    def choose_entity(self, entity_type, **expected_fields):
        entities = self.actor.list_entities(entity_type, **expected_fields)
        if not entities:
            raise MissingEntityError
        return self.random.choice(entities)

    def choose_value(self, *values):
        return self.random.choice(values)

    def create_text(self):
        return f"Text {self.random.randrange(1_000_000)}"


def sync_action(action):
    """Register a function that takes a Step, sends one request as its actor, and returns the response."""
    ACTIONS.append(action)
    return action
