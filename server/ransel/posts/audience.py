"""Validates and stores the audience that an author chose."""

from collections.abc import Sequence

from sqlalchemy import func, select, tuple_
from sqlalchemy.orm import Session

from ransel.access.friend_groups import get_targetable_group
from ransel.access.posts import get_targetable_audience
from ransel.access.viewer import Viewer, load_viewer
from ransel.children.models import Child
from ransel.classes.models import Placement, PlacementStatus, SchoolClass
from ransel.core.clock import get_now, get_school_year, get_today
from ransel.core.errors import InvalidInputError
from ransel.friend_groups.models import FriendGroup, FriendGroupMember
from ransel.posts.models import AudienceClass, AudienceGrade, Post, PostKind
from ransel.posts.schemas import AudienceInput
from ransel.users.models import User


def set_audience(session: Session, post: Post, audience: AudienceInput) -> None:
    """Validate `audience` for `post.author`, and store `post` with it. Pass a new post before adding it to `session`.

    The caller records an existing post both before and after, so that those who lose it drop it.
    """
    viewer = load_viewer(session, post.author)
    if audience.friend_group_id and post.kind != PostKind.EVENT:
        raise InvalidInputError({"audience.friendGroupId": "Only an event can target a friend group."})
    group, audience = _extract_friend_group(session, viewer, audience)
    post.school, classes = get_targetable_audience(session, viewer, audience, post)
    post.school_wide_since = None if group or classes or audience.grades else post.school_wide_since or get_now()
    if group is not post.friend_group:
        post.friend_group = group
        post.friend_group_since = get_now() if group else None
    _set_classes(post, classes)
    _set_grades(post, viewer, set(audience.grades))
    session.add(post)
    session.flush()


def _extract_friend_group(
    session: Session, viewer: Viewer, audience: AudienceInput
) -> tuple[FriendGroup | None, AudienceInput]:
    """Return the targeted group, if any, and what remains of `audience`: with a group, only its school."""
    if audience.friend_group_id is None:
        return None, audience
    group = get_targetable_group(session, viewer, audience.friend_group_id)
    return group, AudienceInput(school_id=group.round.school_class.school_id)


def _set_classes(post: Post, classes: Sequence[SchoolClass]) -> None:
    targets = {target.class_id: target for target in post.audience_classes}
    post.audience_classes = [
        targets.get(school_class.id) or AudienceClass(school_class=school_class) for school_class in classes
    ]


def _set_grades(post: Post, viewer: Viewer, grades: set[int]) -> None:
    kept_targets = [target for target in post.audience_grades if target.grade in grades]
    post.audience_grades = kept_targets + [
        AudienceGrade(grade=grade, school_year=_get_grade_year(viewer, post.school.id, grade))
        for grade in grades - {target.grade for target in kept_targets}
    ]


def _get_grade_year(viewer: Viewer, school_id: str, grade: int) -> int:
    """Around the rollover, the author's own grade can be in the previous or next school year."""
    current_year = get_school_year(get_today())
    own_years = {
        membership.school_year
        for membership in viewer.active_memberships
        if (membership.school_id, membership.grade) == (school_id, grade)
    }
    return current_year if current_year in own_years else max(own_years, default=current_year)


def count_audience_families(session: Session, user: User, audience: AudienceInput) -> int:
    """Count the visible children that one guardian added as one family."""
    viewer = load_viewer(session, user)
    group, audience = _extract_friend_group(session, viewer, audience)
    school, classes = get_targetable_audience(session, viewer, audience)
    query = (
        select(func.count(Child.creator_id.distinct()))
        .join_from(Child, Placement)
        .join(SchoolClass)
        .where(SchoolClass.school_id == school.id, Placement.status == PlacementStatus.ACTIVE, ~Child.is_hidden)
    )
    if group:
        query = query.join(FriendGroupMember).where(FriendGroupMember.group_id == group.id)
    if classes or audience.grades:
        cohorts = [(_get_grade_year(viewer, school.id, grade), grade) for grade in set(audience.grades)]
        is_in_cohort = tuple_(SchoolClass.school_year, SchoolClass.grade).in_(cohorts)
        query = query.where(SchoolClass.id.in_(audience.class_ids) | is_in_cohort)
    return session.execute(query).scalar_one()
