import pytest
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory
from sqlalchemy import text

from ransel.core.migrations import build_alembic_config
from tests.support.conversations import get_member_ids, list_message_texts, post_message, send_message
from tests.support.factories import create_client_id, join_class, leave_class
from tests.support.families import add_co_guardian, confirm_rollover, run_rollover, set_hidden
from tests.support.friend_groups import build_round_path
from tests.support.guardian import expect_success, get_error


def start_next_school_year(guardian):
    run_rollover()
    confirm_rollover(guardian)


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


def test_showing_a_hidden_child_does_not_add_a_guardian_who_left(guardian, classmate, conversation):
    expect_success(classmate.post(f"/conversations/{conversation['id']}/leave"))
    set_hidden(classmate)

    set_hidden(classmate, is_hidden=False)

    assert get_member_ids(guardian, conversation) == {guardian.id}


@pytest.mark.parametrize("end_placement", [leave_class, start_next_school_year])
def test_past_family_keeps_the_earlier_messages_read_only(guardian, classmate, conversation, end_placement):
    send_message(guardian, conversation, "Velkommen")

    end_placement(classmate)

    assert list_message_texts(classmate, conversation) == ["Velkommen"]
    assert classmate.get_entity("conversation", kind="group")["isReadOnly"]
    assert get_error(post_message(classmate, conversation)) == (403, "forbidden")


def test_past_family_gets_no_trace_of_a_later_message(guardian, classmate, conversation):
    send_message(guardian, conversation)
    leave_class(classmate)
    classmate.sync()

    message = send_message(guardian, conversation)

    classmate.sync()
    expect_success(classmate.get(f"/conversations/{conversation['id']}/messages?before=100"))
    assert message["id"].encode() not in classmate.received_bytes


def test_past_family_is_listed_only_for_other_past_families(guardian, classmate, conversation):
    send_message(guardian, conversation)

    leave_class(classmate)
    assert get_member_ids(guardian, conversation) == {guardian.id}

    leave_class(guardian)
    assert get_member_ids(guardian, conversation) == {guardian.id, classmate.id}


def test_past_family_does_not_see_a_later_member(guardian, classmate, conversation):
    send_message(guardian, conversation)
    leave_class(classmate)

    add_co_guardian(guardian)

    assert get_member_ids(classmate, conversation) == {guardian.id, classmate.id}


def test_guardian_who_left_gets_no_history_when_the_placement_ends(guardian, classmate, conversation):
    expect_success(classmate.post(f"/conversations/{conversation['id']}/leave"))
    send_message(guardian, conversation)

    leave_class(classmate)

    assert classmate.list_entities("conversation", kind="group") == []


def test_removal_ends_the_access_of_a_past_family(guardian, classmate, conversation):
    send_message(guardian, conversation)
    leave_class(classmate)

    expect_success(guardian.post(f"/placements/{classmate.get_entity('placement')['id']}/undo-approval"))

    assert classmate.list_entities("conversation") == []


def test_past_member_who_is_added_again_reads_from_then_on(guardian, classmate, conversation):
    send_message(guardian, conversation, "Velkommen")
    leave_class(classmate)
    join_class(classmate, approver=guardian)
    classmate.sync()

    body = {"clientId": create_client_id(), "memberIds": [classmate.id]}
    expect_success(guardian.post(f"/conversations/{conversation['id']}/members", body))
    send_message(guardian, conversation, "Hei igjen")

    assert list_message_texts(classmate, conversation) == ["Hei igjen"]


def test_migration_lets_a_family_that_was_already_hidden_return(guardian, classmate, conversation, session):
    send_message(guardian, conversation, "Velkommen")
    set_hidden(classmate)
    session.execute(text("ALTER TABLE conversation_members DROP COLUMN leave_reason"))
    with Operations.context(MigrationContext.configure(session.connection())):
        ScriptDirectory.from_config(build_alembic_config()).get_revision("0003").module.upgrade()
    session.commit()

    set_hidden(classmate, is_hidden=False)

    assert list_message_texts(classmate, conversation) == ["Velkommen"]
