from datetime import date, datetime, timedelta
from uuid import uuid4

import time_machine
from sqlalchemy.orm import Session

from dev.demo.context import ClassMember, Demo
from dev.demo.rosters import PENDING_REQUESTS, ROSTERS, Roster, RosterEntry
from dev.logins import build_identity, build_login
from ransel.auth.identities import get_or_create_user, link_identity
from ransel.auth.models import Provider
from ransel.children.changes import track_family_change
from ransel.children.models import Guardianship
from ransel.children.schemas import ChildInput
from ransel.children.service import add_child
from ransel.classes.models import Placement, PlacementStatus
from ransel.classes.placements import decide_placement
from ransel.core.clock import OSLO, SCHOOL_YEAR_START_MONTH, get_school_year, get_today
from ransel.notifications.service import delete_notifications
from ransel.users.models import ShareLevel, User
from ransel.users.schemas import ProfileUpdate
from ransel.users.service import update_profile

SHARE_LEVELS = {
    **dict.fromkeys(["Marte Haugen", "Ola Berg", "Li Wang", "Line Foss", "Vibeke Nygård"], ShareLevel.SCHOOL),
    **dict.fromkeys(["Hanne Lund", "Kristian Vik", "Geir Myhre", "Vegard Hauge"], ShareLevel.HIDDEN),
}
STREETS = ["Eksempelveien", "Solbakkstien", "Prøvegata"]


def seed_families(session: Session) -> Demo:
    demo = Demo()
    today = get_today()
    with time_machine.travel(datetime(get_school_year(today), SCHOOL_YEAR_START_MONTH, 1, tzinfo=OSLO).timestamp()):
        for roster in ROSTERS:
            for entry in roster.entries:
                _admit_family(session, demo, entry, _request_placement(session, demo, roster, entry, today))
    for roster, entry in PENDING_REQUESTS:
        _request_placement(session, demo, roster, entry, today)
    return demo


def _request_placement(session: Session, demo: Demo, roster: Roster, entry: RosterEntry, today: date) -> Placement:
    first_name, last_name = entry.child_name.split()
    birthday = today + timedelta(days=entry.days_until_birthday)
    child_input = ChildInput(
        **dict(roster.class_choice),
        client_id=str(uuid4()),
        first_name=first_name,
        last_name=last_name,
        # Counting from the 1st turns 29 February into 1 March in a common year.
        birth_date=date(get_school_year(today) - roster.age, birthday.month, 1) + timedelta(days=birthday.day - 1),
        hidden=entry.is_hidden,
    )
    placement = add_child(session, _get_or_create_guardian(session, demo, entry.guardian_names[0]), child_input)
    demo.children[entry.child_name] = placement.child
    demo.classes[placement.school_class.label] = placement.school_class
    return placement


def _admit_family(session: Session, demo: Demo, entry: RosterEntry, placement: Placement) -> None:
    members = demo.members.setdefault(placement.school_class.label, [])
    if placement.status == PlacementStatus.PENDING:
        decide_placement(session, members[0].guardians[0], placement.id, is_approved=True)
        delete_notifications(session, placement.id)
    guardians = [_get_or_create_guardian(session, demo, name) for name in entry.guardian_names]
    for co_guardian in guardians[1:]:
        with track_family_change(session, placement.child):
            placement.child.guardianships.append(Guardianship(user=co_guardian))
    if not entry.is_hidden:
        members.append(ClassMember(placement.child, guardians))


def _get_or_create_guardian(session: Session, demo: Demo, name: str) -> User:
    if name in demo.users:
        return demo.users[name]
    login = build_login(name)
    user = get_or_create_user(session, build_identity(login, Provider.VIPPS))
    link_identity(session, user, build_identity(login, Provider.BANKID))
    index = len(demo.users)
    profile = ProfileUpdate(
        share_level=SHARE_LEVELS.get(name, ShareLevel.CLASS),
        email=None if index % 6 == 5 else login.email,
        address=None if index % 2 else f"{STREETS[index % len(STREETS)]} {12 + index}, 0587 Oslo",
    )
    demo.users[name] = update_profile(session, user, profile)
    return user
