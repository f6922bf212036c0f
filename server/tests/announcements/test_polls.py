from functools import partial

import pytest

from tests.support.announcements import (
    POLL,
    WHOLE_SCHOOL,
    create_announcement,
    send_announcement,
    send_vote,
    update_announcement,
)
from tests.support.factories import run_concurrently
from tests.support.guardian import expect_success, get_error


@pytest.fixture
def announcement(guardian):
    return create_announcement(guardian, poll=POLL)


def list_vote_counts(guardian):
    return [option["voteCount"] for option in guardian.get_entity("announcement")["poll"]["options"]]


def test_second_choice_replaces_the_first_in_a_single_choice_poll(guardian, announcement):
    expect_success(send_vote(guardian, announcement, [0]))

    assert send_vote(guardian, announcement, [2]).json["poll"]["myOptionIndexes"] == [2]
    assert list_vote_counts(guardian) == [0, 0, 1]


def test_simultaneous_choices_of_one_user_store_one_vote(guardian, announcement):
    responses = run_concurrently([partial(send_vote, guardian, announcement, [index % 3]) for index in range(6)])

    assert {response.status_code for response in responses} == {200}
    assert sum(list_vote_counts(guardian)) == 1


@pytest.mark.parametrize("option_indexes", [[0, 1], []])
def test_single_choice_poll_takes_exactly_one_option(guardian, announcement, option_indexes):
    assert get_error(send_vote(guardian, announcement, option_indexes)) == (422, "poll_single_choice")


@pytest.mark.parametrize(("poll", "option_index"), [(POLL, 3), (POLL, -1), (None, 0)])
def test_vote_for_an_unknown_option_is_rejected(guardian, poll, option_index):
    announcement = create_announcement(guardian, poll=poll)

    assert get_error(send_vote(guardian, announcement, [option_index])) == (422, "poll_option_unknown")


def test_multiple_choice_poll_counts_a_voter_once(guardian):
    announcement = create_announcement(guardian, poll=POLL | {"multi": True})

    assert send_vote(guardian, announcement, [2, 0]).json["poll"]["voterCount"] == 1
    assert list_vote_counts(guardian) == [1, 0, 1]


def test_empty_choice_retracts_a_multiple_choice_vote(guardian):
    announcement = create_announcement(guardian, poll=POLL | {"multi": True})
    expect_success(send_vote(guardian, announcement, [0, 2]))

    expect_success(send_vote(guardian, announcement, []))

    assert list_vote_counts(guardian) == [0, 0, 0]


def test_class_poll_syncs_voters_by_name(guardian, classmate, announcement):
    expect_success(send_vote(classmate, announcement, [1]))

    options = guardian.get_entity("announcement")["poll"]["options"]

    assert [[voter["firstName"] for voter in option["voters"]] for option in options] == [[], ["Marte"], []]


def test_school_poll_syncs_counts_and_serves_names_on_request(guardian, classmate):
    announcement = create_announcement(guardian, poll=POLL, audience=WHOLE_SCHOOL)
    expect_success(send_vote(classmate, announcement, [0]))

    option = guardian.get_entity("announcement")["poll"]["options"][0]
    voters = guardian.get(f"/announcements/{announcement['id']}/voters").json["votersByOption"]

    assert option == {"text": "Grilling", "voteCount": 1, "voters": None}
    assert voters == [[{"id": classmate.id, "firstName": "Marte", "lastName": "Haugen"}], [], []]


def test_options_can_change_before_the_first_vote(guardian, announcement):
    response = update_announcement(guardian, announcement, poll={"options": ["Kino", "Bowling"]})

    assert [option["text"] for option in response.json["poll"]["options"]] == ["Kino", "Bowling"]


@pytest.mark.parametrize("poll", [{"options": ["Kino", "Bowling"]}, POLL | {"multi": True}, None])
def test_poll_is_locked_after_the_first_vote(guardian, announcement, poll):
    expect_success(send_vote(guardian, announcement, [0]))

    assert get_error(update_announcement(guardian, announcement, poll=poll)) == (422, "poll_locked")


def test_edit_with_an_unchanged_poll_keeps_the_votes(guardian, announcement):
    expect_success(send_vote(guardian, announcement, [0]))

    expect_success(update_announcement(guardian, announcement, text="Ny tekst", poll=POLL))

    assert list_vote_counts(guardian) == [1, 0, 0]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"poll": {"options": ["Ja"]}}, "invalid_input"),
        ({"poll": {"options": list("abcdefghijk")}}, "invalid_input"),
        ({"poll": {"options": ["Ja", " "]}}, "invalid_input"),
        ({"poll": {"options": ["Ja", "ja "]}}, "poll_options_repeated"),
        ({"poll": POLL, "text": ""}, "poll_question_missing"),
    ],
)
def test_invalid_poll_is_rejected(guardian, fields, expected_code):
    assert get_error(send_announcement(guardian, **fields)) == (422, expected_code)
    assert guardian.list_entities("announcement") == []
