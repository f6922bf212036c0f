import pytest

from tests.support.announcements import (
    send_reaction,
)
from tests.support.guardian import expect_success, get_error


def test_reactions_are_counted_by_emoji(guardian, classmate, post):
    expect_success(send_reaction(guardian, post, "👍"))
    guardian.sync()

    expect_success(send_reaction(classmate, post, "👍"))

    assert guardian.get_entity(post["type"])["engagement"]["reactions"] == [{"emoji": "👍", "count": 2}]


@pytest.mark.parametrize(("emoji", "expected_reactions"), [("❤️", [{"emoji": "❤️", "count": 1}]), (None, [])])
def test_reaction_replaces_the_users_earlier_one(guardian, post, emoji, expected_reactions):
    expect_success(send_reaction(guardian, post, "👍"))

    engagement = send_reaction(guardian, post, emoji).json["post"]["engagement"]

    assert (engagement["myReaction"], engagement["reactions"]) == (emoji, expected_reactions)


def test_emoji_outside_the_set_is_rejected(guardian, post):
    assert get_error(send_reaction(guardian, post, "🦊")) == (422, "invalid_input")
