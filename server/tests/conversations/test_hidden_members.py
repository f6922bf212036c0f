import pytest

from tests.support.conversations import get_member_ids, send_message, start_conversation
from tests.support.families import get_own_child_id, set_hidden
from tests.support.guardian import expect_success


@pytest.fixture
def group(guardian, classmate):
    """Created and synced by `guardian`, before `classmate` hid their child."""
    group = start_conversation(guardian, [classmate], name="Dugnad")
    guardian.sync()
    set_hidden(classmate)
    guardian.sync()
    return group


def test_hidden_guardian_is_listed_only_for_themselves(guardian, classmate, group):
    assert get_member_ids(guardian, group) == {guardian.id}
    assert get_member_ids(classmate, group) == {guardian.id, classmate.id}


def test_first_message_lists_a_hidden_guardian(guardian, classmate, group):
    send_message(classmate, group)

    assert classmate.id in get_member_ids(guardian, group)


def test_showing_the_child_lists_the_guardian(guardian, classmate, group):
    set_hidden(classmate, is_hidden=False)

    assert classmate.id in get_member_ids(guardian, group)


def test_hidden_creator_stays_listed(guardian, classmate, group):
    set_hidden(guardian)

    assert guardian.id in get_member_ids(classmate, group)


def test_deleting_the_hidden_child_does_not_list_the_guardian(guardian, classmate, group):
    expect_success(classmate.delete(f"/children/{get_own_child_id(classmate)}"))

    assert get_member_ids(guardian.create_second_device(), group) == {guardian.id}
    assert get_member_ids(classmate, group) == {guardian.id, classmate.id}
