from tests.support.conversations import list_message_texts, send_message
from tests.support.families import add_co_guardian, set_hidden
from tests.support.friend_groups import build_round_path
from tests.support.guardian import expect_success


def test_showing_a_hidden_child_restores_the_earlier_messages(guardian, classmate, conversation):
    send_message(guardian, conversation, "Velkommen")
    set_hidden(classmate)
    classmate.sync()

    set_hidden(classmate, is_hidden=False)

    assert list_message_texts(classmate, conversation) == ["Velkommen"]


def test_new_co_guardian_gets_no_empty_conversation_of_a_deleted_round(guardian, classmate, group_round):
    expect_success(guardian.delete(build_round_path(group_round)))

    co_guardian = add_co_guardian(classmate)

    assert co_guardian.list_entities("conversation", kind="group") == []
