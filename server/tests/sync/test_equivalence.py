from contextlib import suppress
from random import Random

import pytest
from hypothesis import HealthCheck, Phase, assume, given, note, seed, settings
from hypothesis import strategies as st

from tests.support.database import reset_database
from tests.support.discovery import import_submodules
from tests.support.factories import create_guardian, join_class
from tests.sync.simulation import ACTIONS, MissingEntityError, Step

import_submodules("tests.sync.actions")

SEEDS = range(2)


def create_families():
    first, second, hidden, parallel = (create_guardian() for _ in range(4))
    join_class(first)
    join_class(second, approver=first)
    join_class(hidden, approver=first, hidden=True)
    join_class(parallel, className="B")
    join_class(second, className="B")
    return [first, second, hidden, parallel]


def run_action(action, guardians, random):
    """Run `action` as the first guardian, in random order, who has the entities that it needs."""
    for actor in random.sample(guardians, len(guardians)):
        with suppress(MissingEntityError):
            response = action(Step(actor, guardians, random))
            note(f"guardian {guardians.index(actor)}: {action.__name__} -> {response.status_code}")
            assert response.status_code < 500
            return


def assert_equal_to_snapshot(guardian):
    second_device = guardian.create_second_device()
    second_device.sync()
    guardian.sync()
    assert guardian.entities == second_device.entities


@pytest.mark.parametrize("hypothesis_seed", SEEDS)
def test_snapshot_plus_deltas_equals_fresh_snapshot(hypothesis_seed):
    @seed(hypothesis_seed)
    @settings(max_examples=1, deadline=None, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    @given(actions=st.permutations(ACTIONS * 2), random_seed=st.integers())
    def check_equivalence(actions, random_seed):
        # Hypothesis starts with the unshuffled order, which is the same for every seed.
        assume(actions != ACTIONS * 2)
        reset_database()
        guardians = create_families()
        random = Random(random_seed)
        for action in actions:
            run_action(action, guardians, random)
            # A guardian who skips a sync gets several actions in one delta.
            for guardian in random.sample(guardians, 2):
                assert_equal_to_snapshot(guardian)

    check_equivalence()
