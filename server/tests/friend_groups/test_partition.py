from itertools import combinations
from random import Random
from uuid import UUID

import pytest

from ransel.friend_groups.partition import partition_children


def create_child_ids(child_count):
    return [UUID(int=index) for index in range(child_count)]


def count_repeated_pairs(child_count, group_size, round_count, seed):
    random = Random(seed)
    groups = []
    for _ in range(round_count):
        groups += partition_children(create_child_ids(child_count), group_size, groups, random)
    pairs = [frozenset(pair) for group in groups for pair in combinations(group, 2)]
    return len(pairs) - len(set(pairs))


def test_three_rounds_of_24_children_in_groups_of_4_repeat_no_pair():
    assert {count_repeated_pairs(24, 4, round_count=3, seed=seed) for seed in range(50)} == {0}


def test_unavoidable_repeats_are_minimal():
    # Each of the two new groups must take two children from each old group.
    assert count_repeated_pairs(8, 4, round_count=2, seed=0) == 4


@pytest.mark.parametrize(
    ("child_count", "group_size", "expected_sizes"),
    [(23, 4, [3, 4, 4, 4, 4, 4]), (21, 5, [5, 5, 5, 6]), (7, 2, [2, 2, 3]), (3, 4, [3])],
)
def test_uneven_class_gets_sizes_that_differ_by_at_most_one(child_count, group_size, expected_sizes):
    child_ids = create_child_ids(child_count)

    groups = partition_children(child_ids, group_size, [child_ids[:3]], Random(0))

    assert sorted(map(len, groups)) == expected_sizes
    assert sorted(child_id for group in groups for child_id in group) == child_ids
