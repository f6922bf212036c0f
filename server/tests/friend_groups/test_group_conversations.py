import pytest

from tests.support.conversations import get_member_ids, list_message_texts, post_message, send_message
from tests.support.factories import join_class, leave_class
from tests.support.families import add_co_guardian, get_own_child_id, set_hidden
from tests.support.friend_groups import build_round_path, put_round
from tests.support.guardian import expect_success, get_error


def remove_family(family, approver):
    expect_success(approver.post(f"/placements/{family.get_entity('placement')['id']}/undo-approval"))


def delete_child(guardian):
    expect_success(guardian.delete(f"/children/{get_own_child_id(guardian)}"))


def test_conversation_has_only_the_guardians_of_the_group(guardian, classmate, other_guardian, conversation):
    other_guardian.sync()

    assert get_member_ids(classmate, conversation) == {guardian.id, classmate.id}
    assert conversation["id"].encode() not in other_guardian.received_bytes


@pytest.mark.parametrize("end_listing", [leave_class, set_hidden, delete_child])
def test_unlisted_family_loses_an_empty_conversation(guardian, classmate, conversation, end_listing):
    guardian.sync()

    end_listing(classmate)

    assert get_member_ids(guardian, conversation) == {guardian.id}
    assert classmate.list_entities("conversation", kind="group") == []


def test_removed_family_loses_the_conversation(guardian, classmate, conversation):
    remove_family(classmate, approver=guardian)

    assert get_error(post_message(classmate, conversation)) == (403, "forbidden")


def test_family_with_a_visible_twin_in_the_group_keeps_the_conversation(guardian, classmate, group_round, conversation):
    child_ids = [*group_round["groups"][0]["childIds"], join_class(classmate)["childId"]]
    expect_success(guardian.put(build_round_path(group_round), {"groups": [child_ids, []]}))

    expect_success(classmate.patch(f"/children/{child_ids[-1]}", {"hidden": True}))

    assert classmate.id in get_member_ids(guardian, conversation)


def test_new_co_guardian_joins_the_conversation(guardian, classmate, conversation):
    co_guardian = add_co_guardian(classmate)

    assert get_member_ids(co_guardian, conversation) == {guardian.id, classmate.id, co_guardian.id}


def test_moved_family_changes_conversation(guardian, classmate, other_guardian, group_round):
    expect_success(put_round(guardian, group_round, [[guardian], [other_guardian, classmate]]))

    assert classmate.get_entity("conversation", kind="group")["name"].startswith("Vennegruppe 2 · 3A · ")


def test_guardian_who_left_is_not_added_again_by_an_edit(
    guardian, classmate, other_guardian, group_round, conversation
):
    expect_success(classmate.post(f"/conversations/{conversation['id']}/leave"))

    expect_success(put_round(guardian, group_round, [[classmate, guardian], [other_guardian]]))

    assert get_member_ids(guardian, conversation) == {guardian.id}


def test_deleting_the_round_keeps_only_conversations_with_messages(guardian, other_guardian, group_round, conversation):
    send_message(guardian, conversation, "Velkommen")

    expect_success(guardian.delete(build_round_path(group_round)))

    assert list_message_texts(guardian, conversation) == ["Velkommen"]
    assert other_guardian.list_entities("conversation", kind="group") == []


def test_groups_outlive_the_account_of_their_creator(guardian, classmate, conversation):
    expect_success(guardian.delete("/me"))

    assert classmate.get_entity("friendGroupRound")["creator"]["firstName"] == ""
    assert get_member_ids(classmate, conversation) == {classmate.id}
