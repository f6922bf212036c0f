from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from ransel.access.comments import build_content_filter
from ransel.access.posts import PostAccess, get_readable_post
from ransel.access.viewer import Viewer
from ransel.announcements.models import Announcement, Poll, Vote
from ransel.announcements.schemas import PollOptionResult, PollResult, PollVoters
from ransel.users.models import User
from ransel.users.schemas import Person

# Keyed by announcement id and option index.
VotersByOption = defaultdict[tuple[UUID, int], list[Person]]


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
    if not any(post.poll for post, _ in announcements):
        return {}
    summaries = _summarize_votes(session, viewer, {post.id: access for post, access in announcements if post.poll})
    voters = _load_voters(
        session, {post.id: access for post, access in announcements if post.poll and not post.is_for_grade_or_school}
    )
    return {
        post.id: _serialize_poll(post.poll, summaries[post.id], None if post.is_for_grade_or_school else voters)
        for post, _ in announcements
        if post.poll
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
    session: Session, viewer: Viewer, access_by_post_id: Mapping[UUID, PostAccess]
) -> defaultdict[UUID, _VoteSummary]:
    query = (
        select(
            Vote.announcement_id,
            func.count(Vote.user_id.distinct()),
            func.array_agg(Vote.option_index),
            func.array_agg(Vote.option_index).filter(Vote.user_id == viewer.user.id),
        )
        .where(build_content_filter(access_by_post_id, Vote.announcement_id, Vote.created_at))
        .group_by(Vote.announcement_id)
    )
    summaries: defaultdict[UUID, _VoteSummary] = defaultdict(_VoteSummary)
    for announcement_id, voter_count, option_indexes, own_option_indexes in session.execute(query):
        summaries[announcement_id] = _VoteSummary(voter_count, option_indexes, own_option_indexes)
    return summaries


def _load_voters(session: Session, access_by_post_id: Mapping[UUID, PostAccess]) -> VotersByOption:
    query = (
        select(Vote.announcement_id, Vote.option_index, User)
        .join_from(Vote, User)
        .where(build_content_filter(access_by_post_id, Vote.announcement_id, Vote.created_at))
        .order_by(Vote.created_at, Vote.user_id)
    )
    voters: VotersByOption = defaultdict(list)
    for announcement_id, option_index, user in session.execute(query):
        voters[announcement_id, option_index].append(Person.from_user(user))
    return voters
