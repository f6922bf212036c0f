from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.access.council import (
    can_edit_matter,
    get_board_permissions,
    get_readable_matter,
    get_school_viewer,
    load_board_member_ids,
)
from ransel.access.viewer import load_viewer
from ransel.core.clock import get_now
from ransel.core.database import acquire_lock
from ransel.core.errors import BusinessRuleError, ForbiddenError
from ransel.council.changes import record_matter
from ransel.council.models import CouncilMatter
from ransel.council.schemas import MatterInput, MatterStatusUpdate, MatterUpdate
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.service import delete_notifications, notify_users, update_notifications
from ransel.users.models import User


def propose_matter(session: Session, user: User, data: MatterInput) -> CouncilMatter:
    get_school_viewer(session, user, data.school_id)
    acquire_lock(session, "matter", user.id, data.client_id)
    if matter := session.scalar(select(CouncilMatter).filter_by(proposer_id=user.id, client_id=data.client_id)):
        return matter

    matter = CouncilMatter(proposer=user, **dict(data))
    session.add(matter)
    session.flush()
    record_matter(session, matter)
    notify_users(
        session,
        load_board_member_ids(session, [matter.school_id])[matter.school_id],
        NotificationKind.COUNCIL_MATTER,
        target_id=matter.id,
        actor=user,
        subject=matter.title,
    )
    return matter


def update_matter(session: Session, user: User, matter_id: UUID, update: MatterUpdate) -> None:
    matter = _get_editable_matter(session, user, matter_id)
    matter.title = update.title or matter.title
    if update.description is not None:
        matter.description = update.description
    record_matter(session, matter)
    update_notifications(session, matter.id, matter.title)


def withdraw_matter(session: Session, user: User, matter_id: UUID) -> None:
    remove_matter(session, _get_editable_matter(session, user, matter_id))


def remove_matter(session: Session, matter: CouncilMatter) -> None:
    record_matter(session, matter)
    delete_notifications(session, matter.id)
    session.delete(matter)


def set_matter_status(session: Session, user: User, matter_id: UUID, update: MatterStatusUpdate) -> None:
    matter = get_readable_matter(session, user, matter_id)
    get_board_permissions(session, user, matter.school_id)
    if "decision" in update.model_fields_set:
        matter.decision = update.decision or None
    if update.status != matter.status:
        matter.status = update.status
        matter.status_changed_at = get_now()
        _notify_proposer(session, user, matter)
    record_matter(session, matter)


def _notify_proposer(session: Session, actor: User, matter: CouncilMatter) -> None:
    # A proposer who has left the school can no longer open the matter.
    if matter.school_id in load_viewer(session, matter.proposer).active_school_ids:
        kind = NotificationKind.COUNCIL_MATTER_STATUS
        notify_users(session, [matter.proposer_id], kind, target_id=matter.id, actor=actor, subject=matter.title)


def _get_editable_matter(session: Session, user: User, matter_id: UUID) -> CouncilMatter:
    matter = get_readable_matter(session, user, matter_id)
    if matter.proposer_id != user.id:
        raise ForbiddenError
    if not can_edit_matter(user, matter):
        raise BusinessRuleError("matter_not_proposed", f"Matter {matter_id} has status {matter.status}.")
    return matter
