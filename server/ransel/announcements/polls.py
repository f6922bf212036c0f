from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import Session

from ransel.access.posts import get_writable_post
from ransel.announcements.models import Announcement, Poll, PollOption, Vote
from ransel.announcements.schemas import PollInput
from ransel.core.database import acquire_lock
from ransel.core.errors import BusinessRuleError
from ransel.posts.changes import record_post
from ransel.users.models import User

_HAS_VOTES_QUERY = select(exists().where(Vote.announcement_id == bindparam("announcement_id")))
_OWN_VOTE_QUERY = select(Vote).filter_by(announcement_id=bindparam("announcement_id"), user_id=bindparam("user_id"))


def set_poll(session: Session, announcement: Announcement, data: PollInput | None) -> None:
    if data == _build_poll_input(announcement.poll):
        return
    if announcement.poll and session.scalar(_HAS_VOTES_QUERY, {"announcement_id": announcement.id}):
        raise BusinessRuleError("poll_locked", "A poll cannot change after the first vote.", field="poll")
    if data and len({text.casefold() for text in data.options}) < len(data.options):
        raise BusinessRuleError("poll_options_repeated", "The poll has two equal options.", field="poll")

    announcement.poll = None
    if data:
        # The new rows reuse the primary keys of the deleted ones.
        session.flush()
        options = [PollOption(option_index=index, text=text) for index, text in enumerate(data.options)]
        announcement.poll = Poll(is_multiple_choice=data.multi, options=options)


def set_vote(session: Session, user: User, announcement_id: UUID, option_indexes: set[int]) -> None:
    announcement = get_writable_post(session, user, Announcement, announcement_id)
    _check_choice(announcement.poll, option_indexes)

    # Concurrent votes from two of the user's phones would otherwise both be stored.
    acquire_lock(session, "votes", announcement_id, user.id)
    votes = session.scalars(_OWN_VOTE_QUERY, {"announcement_id": announcement_id, "user_id": user.id}).all()
    for vote in votes:
        if vote.option_index not in option_indexes:
            session.delete(vote)
    for option_index in option_indexes - {vote.option_index for vote in votes}:
        session.add(Vote(announcement_id=announcement_id, option_index=option_index, user_id=user.id))
    record_post(session, announcement)


def _build_poll_input(poll: Poll | None) -> PollInput | None:
    if poll is None:
        return None
    return PollInput(options=[option.text for option in poll.options], multi=poll.is_multiple_choice)


def _check_choice(poll: Poll | None, option_indexes: set[int]) -> None:
    if poll is None or not option_indexes <= {option.option_index for option in poll.options}:
        message = f"The announcement has no poll with the option indexes {sorted(option_indexes)}."
        raise BusinessRuleError("poll_option_unknown", message, field="optionIndexes")
    if not poll.is_multiple_choice and len(option_indexes) != 1:
        message = f"A single-choice poll takes exactly one option index, not {len(option_indexes)}."
        raise BusinessRuleError("poll_single_choice", message, field="optionIndexes")
