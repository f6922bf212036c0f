from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from ransel.access.content import (
    PERSON_COLUMNS,
    POST_ACCESS,
    AccessByPostId,
    build_access_parameters,
    build_content_condition,
)
from ransel.access.posts import PostAccess, get_readable_post
from ransel.access.viewer import Viewer
from ransel.announcements.models import Announcement, Poll, Vote
from ransel.announcements.schemas import PollOptionResult, PollResult, PollVoters
from ransel.core.statements import match_any
from ransel.users.models import User
from ransel.users.schemas import Person

# Keyed by announcement id and option index.
VotersByOption = defaultdict[tuple[UUID, int], list[Person]]

_POLL_QUERY = select(Poll).where(match_any(Poll.announcement_id, "announcement_ids"))
_IS_VOTE_VISIBLE = build_content_condition(Vote.announcement_id, Vote.created_at)
_SUMMARY_QUERY = (
    select(
        Vote.announcement_id,
        func.count(Vote.user_id.distinct()),
        func.array_agg(Vote.option_index),
        func.array_agg(Vote.option_index).filter(Vote.user_id == bindparam("user_id")),
    )
    .join(POST_ACCESS, _IS_VOTE_VISIBLE)
    .group_by(Vote.announcement_id)
)
_VOTER_QUERY = (
    select(Vote.announcement_id, Vote.option_index, PERSON_COLUMNS)
    .join_from(Vote, User)
    .join(POST_ACCESS, _IS_VOTE_VISIBLE)
    .order_by(Vote.created_at, Vote.user_id)
)


@dataclass(frozen=True)
class _VoteSummary:
    voter_count: int = 0
    # One element per vote.
    option_indexes: Sequence[int] = ()
    own_option_indexes: Sequence[int] | None = None


def load_poll_results(
    session: Session, viewer: Viewer, announcements: Sequence[tuple[Announcement, PostAccess]]
) -> dict[UUID, PollResult]:
    """Return the result by announcement id, for those of `announcements` that have a poll."""
    parameters = {"announcement_ids": [post.id for post, _ in announcements]}
    polls = {poll.announcement_id: poll for poll in session.scalars(_POLL_QUERY, parameters).unique()}
    if not polls:
        return {}
    summaries = _summarize_votes(
        session, viewer, {post.id: access for post, access in announcements if post.id in polls}
    )
    listed_polls = {
        post.id: access for post, access in announcements if post.id in polls and not post.is_for_grade_or_school
    }
    voters = _load_voters(session, listed_polls) if listed_polls else None
    return {
        post_id: _serialize_poll(poll, summaries[post_id], voters if post_id in listed_polls else None)
        for post_id, poll in polls.items()
    }


def list_poll_voters(session: Session, user: User, announcement_id: UUID) -> PollVoters:
    announcement, access = get_readable_post(session, user, Announcement, announcement_id)
    voters = _load_voters(session, {announcement_id: access})
    options = announcement.poll.options if announcement.poll else []
    return PollVoters(voters_by_option=[voters[announcement_id, option.option_index] for option in options])


def _serialize_poll(poll: Poll, summary: _VoteSummary, voters: VotersByOption | None) -> PollResult:
    return PollResult(
        options=[
            PollOptionResult(
                text=option.text,
                vote_count=summary.option_indexes.count(option.option_index),
                voters=None if voters is None else voters[poll.announcement_id, option.option_index],
            )
            for option in poll.options
        ],
        multi=poll.is_multiple_choice,
        voter_count=summary.voter_count,
        my_option_indexes=sorted(summary.own_option_indexes or []),
    )


def _summarize_votes(
    session: Session, viewer: Viewer, access_by_post_id: AccessByPostId
) -> defaultdict[UUID, _VoteSummary]:
    summaries: defaultdict[UUID, _VoteSummary] = defaultdict(_VoteSummary)
    rows = session.execute(_SUMMARY_QUERY, build_access_parameters(access_by_post_id) | {"user_id": viewer.user.id})
    for announcement_id, voter_count, option_indexes, own_option_indexes in rows:
        summaries[announcement_id] = _VoteSummary(voter_count, option_indexes, own_option_indexes)
    return summaries


def _load_voters(session: Session, access_by_post_id: AccessByPostId) -> VotersByOption:
    voters: VotersByOption = defaultdict(list)
    for announcement_id, option_index, user in session.execute(
        _VOTER_QUERY, build_access_parameters(access_by_post_id)
    ):
        voters[announcement_id, option_index].append(Person.from_user(user))
    return voters
