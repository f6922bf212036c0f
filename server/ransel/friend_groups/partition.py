"""Splits children into groups with few repeated pairs, by min-conflicts local search."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from itertools import permutations
from random import Random
from uuid import UUID

MAX_SWAP_COUNT = 1_500
# The share of swaps with a random partner, which lets the search leave a local minimum.
RANDOM_SWAP_PROBABILITY = 0.03


class _Partition:
    """An assignment of children to groups. A pair costs the number of earlier groups that contained it."""

    def __init__(self, child_ids: Sequence[UUID], group_count: int, earlier_groups: Iterable[Sequence[UUID]]) -> None:
        pair_counts = Counter(pair for group in earlier_groups for pair in permutations(group, 2))
        self.pair_costs = [[pair_counts[first, second] for second in child_ids] for first in child_ids]
        self.group_indexes = [index % group_count for index in range(len(child_ids))]
        # By child index and group index: the cost of that child's pairs with the group's members.
        self.group_costs = [
            [sum(costs[group_index::group_count]) for group_index in range(group_count)] for costs in self.pair_costs
        ]

    def list_child_costs(self) -> list[int]:
        return [costs[group_index] for costs, group_index in zip(self.group_costs, self.group_indexes, strict=True)]

    def list_swap_partners(self, child: int) -> list[int]:
        return [other for other, group in enumerate(self.group_indexes) if group != self.group_indexes[child]]

    def get_swap_delta(self, first: int, second: int) -> int:
        first_group, second_group = self.group_indexes[first], self.group_indexes[second]
        old_cost = self.group_costs[first][first_group] + self.group_costs[second][second_group]
        new_cost = self.group_costs[first][second_group] + self.group_costs[second][first_group]
        return new_cost - 2 * self.pair_costs[first][second] - old_cost

    def swap_children(self, first: int, second: int) -> None:
        first_group, second_group = self.group_indexes[first], self.group_indexes[second]
        self.group_indexes[first], self.group_indexes[second] = second_group, first_group
        for group_costs, pair_costs in zip(self.group_costs, self.pair_costs, strict=True):
            difference = pair_costs[second] - pair_costs[first]
            group_costs[first_group] += difference
            group_costs[second_group] -= difference


def partition_children(
    child_ids: Sequence[UUID], group_size: int, earlier_groups: Iterable[Sequence[UUID]], random: Random
) -> list[list[UUID]]:
    """Return groups of about `group_size` in random host order. Their sizes differ by at most one."""
    shuffled_ids = random.sample(child_ids, len(child_ids))
    # The second bound keeps a child from being alone in a group.
    group_count = min(round(len(child_ids) / group_size), len(child_ids) // 2)
    if group_count <= 1:
        return [shuffled_ids]

    group_indexes = _minimize_cost(_Partition(shuffled_ids, group_count, earlier_groups), random)
    groups = defaultdict(list)
    for child_id, group_index in zip(shuffled_ids, group_indexes, strict=True):
        groups[group_index].append(child_id)
    return list(groups.values())


def _minimize_cost(partition: _Partition, random: Random) -> list[int]:
    """Return each child's group index in the cheapest assignment that the search reaches."""
    costs = partition.list_child_costs()
    best_cost, best_indexes = sum(costs), partition.group_indexes.copy()
    for _ in range(MAX_SWAP_COUNT):
        if best_cost == 0:
            break
        (child,) = random.choices(range(len(costs)), weights=costs)
        partition.swap_children(child, _choose_swap_partner(partition, child, random))
        costs = partition.list_child_costs()
        if sum(costs) < best_cost:
            best_cost, best_indexes = sum(costs), partition.group_indexes.copy()
    return best_indexes


def _choose_swap_partner(partition: _Partition, child: int, random: Random) -> int:
    partners = partition.list_swap_partners(child)
    if random.random() < RANDOM_SWAP_PROBABILITY:
        return random.choice(partners)
    return min(partners, key=lambda partner: (partition.get_swap_delta(child, partner), random.random()))
