"""The operator's commands that change data."""

from collections.abc import Iterator
from contextlib import contextmanager
from getpass import getuser

import click
from flask.cli import AppGroup
from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.access.council import load_council_permissions
from ransel.access.viewer import load_viewer
from ransel.announcements.models import Announcement
from ransel.announcements.service import remove_announcement
from ransel.auth.models import AuthSession
from ransel.auth.sessions import revoke_auth_session
from ransel.children import guardians
from ransel.children.models import Child, Guardianship
from ransel.classes import removal
from ransel.classes import service as classes
from ransel.classes.models import Placement, SchoolClass
from ransel.comments.models import Comment
from ransel.comments.service import remove_comment
from ransel.conversations.messages import erase_message
from ransel.conversations.models import Message
from ransel.core.clock import get_now
from ransel.core.database import create_session
from ransel.council.changes import end_role
from ransel.council.matters import remove_matter
from ransel.council.models import CouncilMatter, CouncilRole, CouncilRoleKind
from ransel.council.roles import store_role
from ransel.events.models import Event
from ransel.events.service import remove_event
from ransel.moderation.cli.arguments import find_record, get_record, get_school
from ransel.moderation.models import AuditEntry, Report
from ransel.photos.deletion import delete_photos
from ransel.photos.models import Photo
from ransel.users.changes import reset_name_readers
from ransel.users.models import User

group = AppGroup()


@contextmanager
def _open_audited_transaction() -> Iterator[Session]:
    """Commit the running command's change and its audit entry together, or neither."""
    context = click.get_current_context()
    with create_session() as session, session.begin():
        yield session
        session.add(AuditEntry(operator=getuser(), command=context.info_name, arguments=context.params))
    click.echo("Done.")


@group.command()
@click.argument("report_id")
def resolve_report(report_id: str) -> None:
    """Take a report off the list, and erase its copy of the reported text."""
    with _open_audited_transaction() as session:
        report = get_record(session, Report, report_id)
        report.resolved_at = get_now()
        report.target_text = ""


@group.command()
@click.argument("content_id")
def remove_content(content_id: str) -> None:
    """Remove an event, announcement, comment, message, matter or photo."""
    with _open_audited_transaction() as session:
        if event := find_record(session, Event, content_id):
            remove_event(session, event)
        elif announcement := find_record(session, Announcement, content_id):
            remove_announcement(session, announcement)
        elif comment := find_record(session, Comment, content_id):
            remove_comment(session, comment)
        elif message := find_record(session, Message, content_id):
            erase_message(session, message)
        elif matter := find_record(session, CouncilMatter, content_id):
            remove_matter(session, matter)
        elif photo := find_record(session, Photo, content_id):
            reset_name_readers(session, session.get_one(User, photo.uploader_id))
            delete_photos(session, [photo])
        else:
            raise click.ClickException(f"No post, comment, message, matter or photo has the id {content_id!r}.")


@group.command()
@click.argument("user_id")
def suspend_user(user_id: str) -> None:
    """Sign a user out, refuse their sign-ins, and end their council roles."""
    with _open_audited_transaction() as session:
        user = get_record(session, User, user_id)
        user.suspended_at = get_now()
        for auth_session in session.scalars(select(AuthSession).filter_by(user_id=user.id)).all():
            revoke_auth_session(session, auth_session)
        for role in session.scalars(select(CouncilRole).filter_by(user_id=user.id)).all():
            end_role(session, role)


@group.command()
@click.argument("user_id")
def reinstate_user(user_id: str) -> None:
    """Let a suspended user sign in again."""
    with _open_audited_transaction() as session:
        get_record(session, User, user_id).suspended_at = None


@group.command()
@click.argument("school_id")
@click.argument("user_id")
def grant_board_seat(school_id: str, user_id: str) -> None:
    """Put one of a school's guardians on its council board."""
    with _open_audited_transaction() as session:
        school, user = get_school(session, school_id), get_record(session, User, user_id)
        if not load_council_permissions(session, load_viewer(session, user)).list_visible_class_ids(school.id):
            raise click.ClickException(f"User {user.id} has no visible, actively placed child at school {school.id}.")
        store_role(session, school.id, user.id, CouncilRoleKind.BOARD)


@group.command()
@click.argument("school_id")
@click.argument("user_id")
def revoke_board_seat(school_id: str, user_id: str) -> None:
    """Take a user off a school's council board."""
    with _open_audited_transaction() as session:
        school, user = get_school(session, school_id), get_record(session, User, user_id)
        role = session.scalar(select(CouncilRole).filter_by(school=school, user=user, kind=CouncilRoleKind.BOARD))
        if role is None:
            raise click.ClickException(f"User {user.id} has no board seat at school {school.id}.")
        end_role(session, role)


@group.command()
@click.argument("class_id")
def verify_class(class_id: str) -> None:
    """Mark a class as verified."""
    with _open_audited_transaction() as session:
        classes.verify_class(session, get_record(session, SchoolClass, class_id))


@group.command()
@click.argument("placement_id")
def remove_placement(placement_id: str) -> None:
    """Remove a child from a class. The family is told, and keeps no access."""
    with _open_audited_transaction() as session:
        removal.remove_placement(session, get_record(session, Placement, placement_id))


@group.command()
@click.argument("child_id")
@click.argument("user_id")
def remove_guardianship(child_id: str, user_id: str) -> None:
    """Remove one guardian from a child that has another."""
    with _open_audited_transaction() as session:
        child, user = get_record(session, Child, child_id), get_record(session, User, user_id)
        if session.get(Guardianship, (child.id, user.id)) is None:
            raise click.ClickException(f"User {user.id} is not a guardian of child {child.id}.")
        if len(child.guardianships) == 1:
            raise click.ClickException(f"User {user.id} is the only guardian of child {child.id}.")
        guardians.remove_guardianship(session, child, user)
