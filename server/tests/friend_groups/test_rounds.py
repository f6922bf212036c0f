from tests.support.council import put_class_contact
from tests.support.events import get_class_id
from tests.support.factories import create_family, leave_class
from tests.support.families import confirm_rollover, get_own_child_id, run_rollover, set_hidden
from tests.support.friend_groups import (
    build_round_body,
    build_round_path,
    list_child_ids,
    post_round,
    publish_round,
    put_round,
)
from tests.support.guardian import expect_success, get_error


def list_groups(guardian):
    return [group["childIds"] for group in guardian.get_entity("friendGroupRound")["groups"]]


def get_history(guardian, class_label="3A", **query):
    path = f"/classes/{get_class_id(guardian, class_label)}/friend-group-history"
    return expect_success(guardian.get(path, query_string=query))["groups"]


def propose_groups(guardian, group_size):
    path = f"/classes/{get_class_id(guardian)}/friend-group-proposals"
    return expect_success(guardian.post(path, {"groupSize": group_size}))["groups"]


def test_class_sees_the_groups_in_host_order(guardian, classmate, other_guardian):
    publish_round(guardian, [[classmate, guardian], [other_guardian]])

    assert list_groups(other_guardian) == list_child_ids([[classmate, guardian], [other_guardian]])


def test_publishing_notifies_the_families(classmate, group_round):
    notification = classmate.get_entity("notification", kind="friendGroups")

    assert (notification["targetId"], notification["subject"]) == (group_round["id"], "3A")


def test_change_notifies_only_the_moved_family(guardian, classmate, other_guardian, group_round):
    for recipient in (classmate, other_guardian):
        expect_success(recipient.post("/notifications/read", {}))

    expect_success(put_round(guardian, group_round, [[guardian], [classmate, other_guardian]]))

    assert classmate.list_entities("notification", isRead=False)
    assert not other_guardian.list_entities("notification", isRead=False)


def test_repeated_publication_returns_the_same_round(guardian):
    body = build_round_body(get_class_id(guardian), list_child_ids([[guardian]]))

    first_round, second_round = (expect_success(guardian.post("/friend-group-rounds", body)) for _ in range(2))

    assert first_round == second_round


def test_child_cannot_be_in_two_groups(guardian, classmate):
    assert get_error(post_round(guardian, [[guardian, classmate], [classmate]])) == (422, "invalid_input")


def test_group_count_is_fixed_after_publishing(guardian, classmate, group_round):
    assert get_error(put_round(guardian, group_round, [[guardian, classmate]])) == (422, "invalid_input")


def test_class_contact_can_delete_the_round(guardian, classmate, group_round):
    expect_success(put_class_contact(classmate, classmate))
    assert classmate.get_entity("friendGroupRound")["canEdit"]

    expect_success(classmate.delete(build_round_path(group_round)))

    assert guardian.list_entities("friendGroupRound") == []
    assert get_history(guardian) == []


def test_proposal_avoids_earlier_pairs(guardian, classmate, other_guardian):
    guardian_groups = [[guardian, classmate], [other_guardian, create_family(guardian)]]
    publish_round(guardian, guardian_groups)

    proposed_pairs = {frozenset(group) for _ in range(10) for group in propose_groups(guardian, 2)}

    assert proposed_pairs.isdisjoint(map(frozenset, list_child_ids(guardian_groups)))


def test_history_includes_last_years_class(guardian, classmate):
    publish_round(guardian, [[guardian, classmate]])
    run_rollover()
    confirm_rollover(guardian)
    confirm_rollover(classmate)

    assert get_history(guardian, "4A") == [sorted([get_own_child_id(guardian), get_own_child_id(classmate)])]


def test_history_of_an_edited_round_has_only_earlier_rounds(guardian, classmate, other_guardian):
    publish_round(guardian, [[guardian, classmate]])
    edited_round = publish_round(guardian, [[guardian, other_guardian]])

    history = get_history(guardian, beforeRoundId=edited_round["id"])

    assert history == [sorted([get_own_child_id(guardian), get_own_child_id(classmate)])]


def test_hidden_child_cannot_be_put_in_a_group(guardian, classmate):
    set_hidden(classmate)

    assert get_error(post_round(guardian, [[guardian, classmate]])) == (422, "class_list_changed")


def test_family_that_hides_after_publishing_reaches_no_other_phone(guardian, classmate):
    publish_round(guardian, [[guardian, classmate]])
    guardian.sync()
    set_hidden(classmate)
    guardian.received_bytes = b""

    assert list_groups(guardian) == propose_groups(guardian, 2) == list_child_ids([[guardian]])
    assert get_history(guardian) == []
    assert get_own_child_id(classmate).encode() not in guardian.received_bytes


def test_hidden_child_keeps_its_group_through_an_edit(guardian, classmate, other_guardian, group_round):
    set_hidden(classmate)
    expect_success(put_round(guardian, group_round, [[other_guardian], [guardian]]))

    set_hidden(classmate, is_hidden=False)

    assert list_groups(guardian) == list_child_ids([[other_guardian, classmate], [guardian]])


def test_child_that_leaves_the_class_leaves_its_group(guardian, classmate):
    publish_round(guardian, [[guardian, classmate]])
    guardian.sync()

    leave_class(classmate)

    assert list_groups(guardian) == list_child_ids([[guardian]])
    assert classmate.list_entities("friendGroupRound") == []
