"""The operator's read-only commands. Each prints one JSON object per line."""

import json

import click
from flask.cli import AppGroup
from sqlalchemy import Executable, String, func, or_, select

from ransel.children.models import Child, Guardianship
from ransel.classes.models import Placement, SchoolClass
from ransel.comments.models import Comment
from ransel.conversations.models import Message
from ransel.core.database import create_session
from ransel.council.models import CouncilRole
from ransel.feedback.models import Feedback
from ransel.moderation.cli.arguments import find_record, get_record, get_school
from ransel.moderation.models import AuditEntry, Report
from ransel.photos.models import Photo, PostPhoto
from ransel.posts.models import Post
from ransel.schools.models import School
from ransel.users.models import User

group = AppGroup()

_limit_option = click.option("--limit", type=click.IntRange(min=1, max=1_000_000), default=100, show_default=True)


def _print_rows(query: Executable) -> None:
    with create_session() as session:
        for row in session.execute(query).mappings():
            line = json.dumps(dict(row), ensure_ascii=False, default=str)
            # JSON leaves C1 and bidirectional control characters unescaped, and a terminal would act on them.
            click.echo("".join(char if char.isprintable() else json.dumps(char)[1:-1] for char in line))


@group.command()
@_limit_option
def list_feedback(limit: int) -> None:
    """List feedback, newest first."""
    query = select(Feedback.created_at, Feedback.user_id, Feedback.app_version, Feedback.text)
    _print_rows(query.order_by(Feedback.created_at.desc()).limit(limit))


@group.command()
def list_reports() -> None:
    """List unresolved reports, oldest first."""
    query = select(
        Report.id,
        Report.created_at,
        Report.reporter_id,
        Report.reason,
        Report.target_type,
        Report.target_id,
        Report.target_user_id,
        Report.target_text,
    )
    _print_rows(query.where(Report.resolved_at.is_(None)).order_by(Report.created_at))


@group.command()
@_limit_option
def list_audit_entries(limit: int) -> None:
    """List the operator's changes, newest first."""
    query = select(AuditEntry.created_at, AuditEntry.operator, AuditEntry.command, AuditEntry.arguments)
    _print_rows(query.order_by(AuditEntry.created_at.desc()).limit(limit))


@group.command()
@click.argument("text")
@_limit_option
def find_users(text: str, limit: int) -> None:
    """Find users by id, or by part of a name, phone number or e-mail address."""
    name = func.concat(User.first_name, " ", User.last_name).label("name")
    is_match = or_(
        User.id.cast(String) == text,
        User.phone.contains(text.replace(" ", ""), autoescape=True),
        *(column.icontains(text, autoescape=True) for column in (name, User.verified_name, User.email)),
    )
    query = select(User.id, name, User.verified_name, User.phone, User.email, User.suspended_at)
    _print_rows(query.where(is_match, User.deleted_at.is_(None)).order_by(name).limit(limit))


@group.command()
@click.argument("text")
@_limit_option
def find_schools(text: str, limit: int) -> None:
    """Find schools and kindergartens by part of a name."""
    query = select(School.id, School.name, School.municipality).where(School.name.icontains(text, autoescape=True))
    _print_rows(query.order_by(School.name).limit(limit))


@group.command()
@click.argument("user_id")
def list_children(user_id: str) -> None:
    """List a user's children with their guardians and placements."""
    with create_session() as session:
        user = get_record(session, User, user_id)
    guardian_ids = select(func.array_agg(Guardianship.user_id)).where(Guardianship.child_id == Child.id)
    _print_rows(
        select(
            Child.id.label("child_id"),
            Child.first_name,
            guardian_ids.label("guardian_ids"),
            Placement.id.label("placement_id"),
            Placement.status,
            SchoolClass.school_id,
            SchoolClass.school_year,
            SchoolClass.grade,
            SchoolClass.name.label("class_name"),
        )
        .outerjoin_from(Child, Placement)
        .outerjoin(SchoolClass, SchoolClass.id == Placement.class_id)
        .where(Child.guardianships.any(user_id=user.id))
        .order_by(Child.created_at, Placement.created_at)
    )


@group.command()
@click.argument("school_id")
def list_classes(school_id: str) -> None:
    """List a school's classes, newest school year first."""
    with create_session() as session:
        school = get_school(session, school_id)
    _print_rows(
        select(SchoolClass.id, SchoolClass.school_year, SchoolClass.grade, SchoolClass.name, SchoolClass.is_verified)
        .where(SchoolClass.school_id == school.id)
        .order_by(SchoolClass.school_year.desc(), SchoolClass.grade, SchoolClass.name_key)
    )


@group.command()
@click.argument("school_id")
def list_roles(school_id: str) -> None:
    """List a school's council roles."""
    with create_session() as session:
        school = get_school(session, school_id)
    _print_rows(
        select(CouncilRole.kind, CouncilRole.user_id, User.verified_name, CouncilRole.class_id)
        .join(CouncilRole.user)
        .where(CouncilRole.school_id == school.id)
        .order_by(CouncilRole.kind, CouncilRole.created_at)
    )


@group.command()
@click.argument("content_id")
def list_photos(content_id: str) -> None:
    """List the photos of an event, announcement, comment or message."""
    with create_session() as session:
        if post := find_record(session, Post, content_id):
            condition = Photo.id.in_(select(PostPhoto.photo_id).where(PostPhoto.post_id == post.id))
        elif parent := find_record(session, Comment, content_id) or find_record(session, Message, content_id):
            condition = Photo.id.in_([parent.photo_id])
        else:
            raise click.ClickException(f"No post, comment or message has the id {content_id!r}.")
    _print_rows(select(Photo.id, Photo.uploader_id, Photo.created_at).where(condition).order_by(Photo.created_at))
