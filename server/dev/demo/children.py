from datetime import datetime, timedelta
from uuid import uuid4

import time_machine
from sqlalchemy.orm import Session

from dev.demo.context import Demo
from dev.logins import build_identity, build_login
from ransel.auth.identities import get_or_create_user
from ransel.auth.models import Provider
from ransel.children.changes import track_family_change
from ransel.children.schemas import ChildInput
from ransel.children.service import add_child
from ransel.class_invites.service import create_class_invite
from ransel.classes.models import Placement, PlacementStatus
from ransel.classes.placements import decide_placement
from ransel.classes.removal import expire_undo_deadlines
from ransel.classes.service import ensure_class, verify_class
from ransel.core.clock import OSLO, SCHOOL_YEAR_START_MONTH, get_now
from ransel.invites.schemas import InviteInput
from ransel.invites.service import create_invite
from ransel.users.models import ShareLevel
from ransel.users.schemas import ProfileUpdate
from ransel.users.service import update_profile


def seed_children(session: Session, demo: Demo) -> None:
    _seed_past_class(session, demo)
    _seed_duplicate_child(session, demo)
    create_class_invite(session, demo.users["Marte Haugen"], demo.classes["3A"].id)
    expire_undo_deadlines(session, get_now())


def _seed_past_class(session: Session, demo: Demo) -> None:
    current_class = demo.classes["3A"]
    year_start = datetime(current_class.school_year, SCHOOL_YEAR_START_MONTH, 1, tzinfo=OSLO)
    # A past class syncs only what was committed before it ended.
    with time_machine.travel(year_start.replace(year=year_start.year - 1).timestamp()):
        past_class = ensure_class(session, current_class.school, current_class.school_year - 1, 2, current_class.name)
        verify_class(session, past_class)
        for member in demo.members["3A"]:
            placement = Placement(
                school_class=past_class,
                requester=member.guardians[0],
                status=PlacementStatus.PAST,
                activated_at=get_now(),
                ended_at=year_start + timedelta(hours=1),
            )
            with track_family_change(session, member.child):
                member.child.placements.append(placement)
        session.commit()


def _seed_duplicate_child(session: Session, demo: Demo) -> None:
    """Both of Sander's parents have added him to 5A, and his mother has invited Ola Berg to her record."""
    child, school_class, father = demo.children["Sander Berg"], demo.classes["5A"], demo.users["Ola Berg"]
    mother = get_or_create_user(session, build_identity(build_login("Tina Holt"), Provider.VIPPS))
    update_profile(session, mother, ProfileUpdate(share_level=ShareLevel.CLASS))
    child_input = ChildInput(
        client_id=str(uuid4()),
        first_name=child.first_name,
        last_name=child.last_name,
        birth_date=child.birth_date,
        school_id=school_class.school_id,
        grade=school_class.grade,
        class_name=school_class.name,
    )
    placement = add_child(session, mother, child_input)
    decide_placement(session, demo.users["Vibeke Nygård"], placement.id, is_approved=True)
    create_invite(session, mother, placement.child_id, InviteInput(client_id=str(uuid4()), phone=father.phone))
