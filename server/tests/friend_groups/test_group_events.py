import pytest

from ransel.access.scopes import list_scope_user_ids
from ransel.friend_groups.models import FriendGroup
from tests.support.events import add_kindergarten_child, build_taker_path, send_rsvp, summarize_invitees, update_event
from tests.support.factories import create_client_id, create_guardian, join_class, leave_class
from tests.support.families import get_own_child_id, set_hidden
from tests.support.friend_groups import build_round_path, create_group_event, publish_round, put_round
from tests.support.guardian import expect_success, get_error


@pytest.fixture
def group(group_round):
    return group_round["groups"][0]


@pytest.fixture
def event(guardian, group):
    return create_group_event(guardian, group)


def test_event_invites_only_the_children_of_the_group(classmate, event):
    invitees = classmate.get_entity("event")["invitees"]

    assert summarize_invitees(invitees) == {("Emma", None, None), ("Sofie", None, None)}
    assert classmate.get_entity("notification", kind="eventInvitation")["targetId"] == event["id"]


def test_rest_of_the_class_learns_nothing_of_the_event(guardian, other_guardian, event):
    expect_success(update_event(guardian, event, title="Pizzakveld"))
    other_guardian.sync()

    assert event["id"].encode() not in other_guardian.received_bytes
    assert get_error(send_rsvp(other_guardian, event, child_id=get_own_child_id(other_guardian))) == (403, "forbidden")


def test_change_in_the_group_scope_signals_only_its_families(session, guardian, classmate, group):
    user_ids = list_scope_user_ids(session, [session.get(FriendGroup, group["id"]).scope_id])

    assert set(map(str, user_ids)) == {guardian.id, classmate.id}


def test_author_outside_the_group_gets_the_event(other_guardian, group):
    create_group_event(other_guardian, group)

    assert other_guardian.get_entity("event", canEdit=True)["ownRsvps"] == []


def test_event_follows_the_members_of_the_group(guardian, classmate, other_guardian, group_round, event):
    expect_success(classmate.put(build_taker_path(event)))

    expect_success(put_round(guardian, group_round, [[guardian, other_guardian], [classmate]]))

    assert classmate.list_entities("event") == []
    assert other_guardian.get_entity("event")["tasks"][0]["takerCount"] == 0
    assert summarize_invitees(guardian.get_entity("event")["invitees"]) == {("Emma", None, None), ("Nora", None, None)}


def test_hidden_family_gets_the_event_without_being_counted(guardian, classmate, event):
    set_hidden(classmate)

    assert classmate.get_entity("event")["id"] == event["id"]
    assert guardian.get_entity("event")["counts"]["unanswered"] == 1


def test_family_that_left_keeps_only_earlier_events(guardian, classmate, group, event):
    leave_class(classmate)
    classmate.sync()

    later_event = create_group_event(guardian, group)

    assert classmate.get_entity("event", isReadOnly=True)["id"] == event["id"]
    assert later_event["id"].encode() not in classmate.received_bytes


def test_siblings_of_only_the_group_are_invited(guardian, classmate, other_guardian, group):
    invited_guardian, uninvited_guardian = create_guardian(), create_guardian()
    add_kindergarten_child(classmate, invited_guardian)
    add_kindergarten_child(other_guardian, uninvited_guardian, className="Tyttebær")
    uninvited_guardian.sync()

    event = create_group_event(guardian, group, includeSiblings=True)
    uninvited_guardian.sync()

    assert invited_guardian.get_entity("event")["isSiblingOnly"]
    assert event["id"].encode() not in uninvited_guardian.received_bytes


def test_event_outlives_its_round(guardian, classmate, group_round, event):
    expect_success(guardian.delete(build_round_path(group_round)))

    assert classmate.get_entity("event")["id"] == event["id"]


def test_audience_size_counts_the_families_of_the_group(guardian, group):
    assert expect_success(guardian.post("/audience-size", {"friendGroupId": group["id"]})) == {"familyCount": 2}


def test_other_class_cannot_target_the_group(outsider, group):
    join_class(outsider, className="B")

    assert get_error(outsider.post("/audience-size", {"friendGroupId": group["id"]})) == (403, "forbidden")


def test_announcement_cannot_target_a_group(guardian, group):
    body = {"clientId": create_client_id(), "text": "Hei", "audience": {"friendGroupId": group["id"]}}

    assert list(guardian.post("/announcements", body).json["fields"]) == ["audience.friendGroupId"]


def test_snapshot_query_count_does_not_grow_with_the_rounds(guardian, classmate, count_queries):
    query_counts = []
    for _ in range(2):
        create_group_event(classmate, publish_round(classmate, [[guardian, classmate]])["groups"][0])
        query_counts.append(count_queries(guardian.create_second_device().sync))

    assert query_counts[0] == query_counts[1]
