import pytest

from tests.support.factories import create_family
from tests.support.friend_groups import publish_round


@pytest.fixture
def other_guardian(guardian):
    """A guardian in 3A whose child is in group 2 of `group_round`."""
    return create_family(guardian)


@pytest.fixture
def group_round(guardian, classmate, other_guardian):
    """Published by `guardian`, whose child shares group 1 with the child of `classmate`."""
    return publish_round(guardian, [[guardian, classmate], [other_guardian]])


@pytest.fixture
def conversation(group_round):
    """The conversation of group 1."""
    return {"id": group_round["groups"][0]["conversationId"]}
