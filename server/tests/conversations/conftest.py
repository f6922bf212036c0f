import pytest

from tests.support.conversations import get_class_conversation, start_conversation
from tests.support.factories import create_family


@pytest.fixture
def class_conversation(guardian, classmate):
    return get_class_conversation(guardian)


@pytest.fixture
def direct_conversation(guardian, classmate):
    return start_conversation(guardian, [classmate])


@pytest.fixture
def group(guardian, classmate):
    return start_conversation(guardian, [classmate], name="17. mai-komiteen")


@pytest.fixture
def other_classmate(guardian):
    return create_family(guardian)
