from datetime import datetime, time, timedelta
from uuid import UUID, uuid4

import time_machine
from sqlalchemy.orm import Session

from dev.demo import threads
from dev.demo.context import Demo
from dev.demo.conversations import send_thread
from ransel.core.clock import OSLO, get_now, get_today
from ransel.events.models import RsvpAnswer
from ransel.events.participation import set_rsvp
from ransel.events.schemas import EventInput
from ransel.events.service import create_event
from ransel.friend_groups.models import FriendGroup, FriendGroupRound
from ransel.friend_groups.schemas import FriendGroupRoundInput
from ransel.friend_groups.service import publish_round
from ransel.posts.schemas import AudienceInput

CURRENT_GROUPS = [
    ["Sofie Haugen", "Jakob Strand", "Selam Tesfay", "Leo Moen"],
    ["Emma Solheim", "Áilu Gaup", "Øyvind Aas", "Zara Hussain"],
    ["Kacper Nowak", "Mia Eide", "Omar Haddad", "Tuva Myhre"],
    ["Astrid Wang", "Filip Hansen", "Daryna Melnyk", "Aksel Rønning"],
    ["Nora Lie", "Oskar Bakke", "Linh Nguyen", "Mathias Ødegård"],
    ["Ida Moen", "Theodor Vik", "Maja Kowalska", "Frida Sæther"],
]


def seed_friend_groups(session: Session, demo: Demo) -> None:
    current_groups = [[demo.children[name].id for name in names] for names in CURRENT_GROUPS]
    # Each diagonal of CURRENT_GROUPS has children from four different groups.
    earlier_groups = [
        [current_groups[(row + column) % len(current_groups)][column] for column in range(len(group))]
        for row, group in enumerate(current_groups)
    ]
    _publish_groups(session, demo, earlier_groups, days_ago=85)
    group = _publish_groups(session, demo, current_groups, days_ago=41).groups[1]
    send_thread(session, demo, group.conversation, threads.FRIEND_GROUP)
    _seed_gathering(session, demo, group)


def _publish_groups(session: Session, demo: Demo, groups: list[list[UUID]], days_ago: int) -> FriendGroupRound:
    data = FriendGroupRoundInput(client_id=str(uuid4()), class_id=demo.classes["3A"].id, groups=groups)
    with time_machine.travel((get_now() - timedelta(days=days_ago)).timestamp(), tick=False):
        return publish_round(session, demo.users["Marte Haugen"], data)


def _seed_gathering(session: Session, demo: Demo, group: FriendGroup) -> None:
    start = datetime.combine(get_today() + timedelta(days=16), time(17), OSLO)
    data = EventInput(
        client_id=str(uuid4()),
        title="Vennegruppe hos Áilu",
        description="Vi lager bål og steker pinnebrød. Ta på varme klær!",
        start=start,
        end=start + timedelta(hours=2),
        audience=AudienceInput(friend_group_id=group.id),
    )
    with time_machine.travel((get_now() - timedelta(days=6)).timestamp(), tick=False):
        event = create_event(session, demo.users["Máret Gaup"], data)
        for child in (demo.children[name] for name in CURRENT_GROUPS[group.number - 1]):
            set_rsvp(session, child.guardianships[0].user, event.id, child.id, RsvpAnswer.YES)
