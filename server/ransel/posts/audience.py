"""Validates and stores the audience that an author chose."""

from collections.abc import Sequence

from sqlalchemy import func, select, tuple_
from sqlalchemy.orm import Session

from ransel.access.posts import get_targetable_audience
from ransel.access.viewer import Viewer, load_viewer
from ransel.children.models import Child
from ransel.classes.models import Placement, PlacementStatus, SchoolClass
from ransel.core.clock import get_now, get_school_year, get_today
from ransel.posts.models import AudienceClass, AudienceGrade, Post
from ransel.posts.schemas import AudienceInput
from ransel.users.models import User


def set_audience(session: Session, post: Post, audience: AudienceInput) -> None:
    """Validate `audience` for `post.author`, and store `post` with it. Pass a new post before adding it to `session`.

    The caller records an existing post both before and after, so that those who lose it drop it.
    """
    viewer = load_viewer(session, post.author)
    post.school, classes = get_targetable_audience(session, viewer, audience, post)
    post.school_wide_since = None if classes or audience.grades else post.school_wide_since or get_now()
    _set_classes(post, classes)
    _set_grades(post, viewer, set(audience.grades))
    session.add(post)
    session.flush()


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
    school, classes = get_targetable_audience(session, viewer, audience)
    query = (
        select(func.count(Child.creator_id.distinct()))
        .join_from(Child, Placement)
        .join(SchoolClass)
        .where(SchoolClass.school_id == school.id, Placement.status == PlacementStatus.ACTIVE, ~Child.is_hidden)
    )
    if classes or audience.grades:
        cohorts = [(_get_grade_year(viewer, school.id, grade), grade) for grade in set(audience.grades)]
        is_in_cohort = tuple_(SchoolClass.school_year, SchoolClass.grade).in_(cohorts)
        query = query.where(SchoolClass.id.in_(audience.class_ids) | is_in_cohort)
    return session.execute(query).scalar_one()
