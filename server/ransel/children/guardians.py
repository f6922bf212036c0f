"""Ending guardianships. A child is deleted with its last one."""

from uuid import UUID

from sqlalchemy.orm import Session

from ransel.access.families import get_own_child, lock_own_children
from ransel.children.changes import track_family_change
from ransel.children.models import Child
from ransel.classes.placements import delete_placement
from ransel.classes.removal import transfer_approval
from ransel.core.database import acquire_lock
from ransel.core.errors import BusinessRuleError
from ransel.invites.models import Invite
from ransel.invites.service import delete_invites
from ransel.notifications.service import delete_notifications
from ransel.users.models import User


def delete_child(session: Session, user: User, child_id: UUID) -> None:
    # The lock that adding a child takes, so that transfer_approval misses no concurrently added twin.
    acquire_lock(session, "children", user.id)
    child = get_own_child(session, user, child_id)
    if len(child.guardianships) > 1:
        raise BusinessRuleError("child_has_other_guardian", f"Child {child_id} has another guardian.")
    remove_guardianship(session, child, user)


def remove_own_guardianship(session: Session, user: User, child_id: UUID) -> None:
    child = get_own_child(session, user, child_id)
    if len(child.guardianships) == 1:
        raise BusinessRuleError("last_guardian", f"Child {child_id} has no other guardian.")
    remove_guardianship(session, child, user)


def remove_user_from_families(session: Session, user: User) -> None:
    for child in lock_own_children(session, user):
        remove_guardianship(session, child, user)
    # An invite to the user's phone number remains, because deleting it would reveal that the number had an account.
    delete_invites(session, Invite.invitee_id == user.id)


def remove_guardianship(session: Session, child: Child, user: User) -> None:
    """End the user's guardianship. Their hide flag remains for as long as the child does."""
    with track_family_change(session, child):
        # The user knows the codes of all the child's invites, and could return through any of them.
        delete_invites(session, Invite.child_id == child.id)
        child.guardianships = [guardianship for guardianship in child.guardianships if guardianship.user_id != user.id]
        if child.guardianships:
            _withdraw_requests(session, child, user)
        else:
            _delete_child_rows(session, child)


def _withdraw_requests(session: Session, child: Child, user: User) -> None:
    """A class approves the adult who is named on a request, so it must not admit the other guardians alone."""
    for placement in list(child.placements):
        if placement.is_pending_request and placement.requester_id == user.id:
            delete_placement(session, placement)


def _delete_child_rows(session: Session, child: Child) -> None:
    for placement in list(child.placements):
        transfer_approval(session, placement)
        delete_placement(session, placement)
    delete_notifications(session, child.id)
    session.delete(child)
