from calendar import FRIDAY, SATURDAY, SUNDAY, THURSDAY, TUESDAY, WEDNESDAY
from collections.abc import Sequence
from datetime import datetime, time, timedelta
from typing import NamedTuple
from uuid import uuid4

import time_machine
from sqlalchemy.orm import Session

from dev.demo.context import Demo
from ransel.comments.models import ReactionEmoji
from ransel.comments.reactions import set_reaction
from ransel.comments.schemas import CommentInput
from ransel.comments.service import add_comment
from ransel.core.clock import OSLO, get_now, get_today
from ransel.events.cancellation import cancel_event
from ransel.events.models import Event, RsvpAnswer
from ransel.events.participation import set_rsvp, take_task
from ransel.events.schemas import DateRange, EventInput, Shift, TaskInput
from ransel.events.service import create_event
from ransel.posts.schemas import AudienceInput


class DemoTask(NamedTuple):
    title: str
    slots: int
    taker_names: Sequence[str] = ()
    # The hours at which a shift starts and ends.
    shift_hours: tuple[int, int] | None = None


class DemoEvent(NamedTuple):
    title: str
    author_name: str
    # The class that answers. With `is_school_wide`, its whole school is invited.
    class_label: str
    weeks_from_now: int
    weekday: int
    start_time: time
    duration_hours: float
    place: str
    description: str
    yes_count: int
    no_count: int
    is_school_wide: bool = False
    is_all_day: bool = False
    is_cancelled: bool = False
    deadline_days_before: int | None = None
    co_organizer_names: Sequence[str] = ()
    unanswered_child_name: str | None = None
    attending_sibling_names: Sequence[str] = ()
    tasks: Sequence[DemoTask] = ()
    # The author's name and the text.
    comments: Sequence[tuple[str, str]] = ()


EVENTS = [
    DemoEvent(
        title="Spillkveld for 3A",
        author_name="Ingrid Solheim",
        class_label="3A",
        weeks_from_now=-4,
        weekday=TUESDAY,
        start_time=time(17),
        duration_hours=2,
        place="Skolebiblioteket",
        description="Ta med et brettspill dere liker. Vi ordner popkorn og saft.",
        yes_count=20,
        no_count=4,
        tasks=[DemoTask("Poppe popkorn", 2, ["Henrik Solheim", "Li Wang"])],
        comments=[("Marte Haugen", "Så god idé! Vi tar med Ludo og Uno.")],
    ),
    DemoEvent(
        title="Loppemarked",
        author_name="Ingrid Solheim",
        co_organizer_names=["Marte Haugen"],
        class_label="3A",
        weeks_from_now=6,
        weekday=SATURDAY,
        start_time=time(0),
        duration_hours=24,
        is_all_day=True,
        deadline_days_before=7,
        place="Aulaen",
        description="Vi samler inn penger til leirskolen. Ta en vakt hvis du kan.",
        yes_count=12,
        no_count=2,
        tasks=[
            DemoTask("Kiosk", 2, ["Kari Aas", "Nils Gaup"], (10, 12)),
            DemoTask("Kiosk", 2, ["Li Wang"], (12, 14)),
            DemoTask("Rydde", 3, [], (14, 16)),
        ],
    ),
    DemoEvent(
        title="Skøytetur",
        author_name="Marte Haugen",
        class_label="3A",
        weeks_from_now=5,
        weekday=SUNDAY,
        start_time=time(12),
        duration_hours=2,
        is_cancelled=True,
        place="Kunstisbanen",
        description="Banen er stengt den helgen, så vi finner en ny dag.",
        yes_count=6,
        no_count=1,
    ),
    DemoEvent(
        title="Vinterfest",
        author_name="Ola Berg",
        class_label="3A",
        is_school_wide=True,
        weeks_from_now=4,
        weekday=FRIDAY,
        start_time=time(17, 30),
        duration_hours=2.5,
        place="Gymsalen",
        description="FAU inviterer hele skolen til fest med kiosk, lotteri og disko. Overskuddet går til biblioteket.",
        yes_count=11,
        no_count=1,
        tasks=[DemoTask("Stå i kiosken", 6, ["Line Foss", "Rune Nygård"]), DemoTask("Bake kake", 10, ["Nina Holm"])],
    ),
    DemoEvent(
        title="Foreldremøte",
        author_name="Marte Haugen",
        class_label="3A",
        weeks_from_now=1,
        weekday=WEDNESDAY,
        start_time=time(18),
        duration_hours=1.5,
        place="Klasserommet",
        description="Vi snakker om klassemiljø, lekser og skjermbruk. Kontaktlæreren er med den første timen.",
        yes_count=19,
        no_count=2,
        tasks=[DemoTask("Ta med kaffe", 2, ["Kari Aas"]), DemoTask("Skrive referat", 1)],
    ),
    DemoEvent(
        title="Dugnad i Blåbær",
        author_name="Thomas Lie",
        class_label="Blåbær",
        weeks_from_now=2,
        weekday=THURSDAY,
        start_time=time(17),
        duration_hours=2,
        place="Uteområdet",
        description="Vi gjør uteområdet klart og rydder i lekeboden. Det blir pizza til små og store etterpå.",
        yes_count=8,
        no_count=1,
        tasks=[DemoTask("Måke snø", 3, ["Ingrid Solheim", "Håkon Aune"]), DemoTask("Rydde lekeboden", 2, ["Lene Lie"])],
    ),
    DemoEvent(
        title="Akedag for 3A",
        author_name="Marte Haugen",
        class_label="3A",
        weeks_from_now=1,
        weekday=SATURDAY,
        start_time=time(11),
        duration_hours=3,
        place="Solbakkjordet",
        description="Ta med akebrett, hjelm og noe å sitte på. Vi tenner bål og griller pølser.",
        yes_count=14,
        no_count=3,
        deadline_days_before=2,
        unanswered_child_name="Emma Solheim",
        attending_sibling_names=["Olav Lie", "Thea Strand"],
        tasks=[DemoTask("Ta med ved", 1, ["Nils Gaup"]), DemoTask("Grille pølser", 3, ["Anna Nowak"])],
        comments=[
            ("Kari Aas", "Vi har to ekstra akebrett hvis noen vil låne."),
            ("Sana Hussain", "Jeg tar med kyllingpølser, så det er noe til alle."),
            ("Marte Haugen", "Supert, takk! Vi møtes ved gapahuken."),
        ],
    ),
]


def seed_events(session: Session, demo: Demo) -> None:
    today = get_today()
    for index, demo_event in enumerate(EVENTS):
        day = today + timedelta(weeks=demo_event.weeks_from_now, days=demo_event.weekday - today.weekday())
        start = datetime.combine(day, demo_event.start_time, OSLO)
        created_at = min(start, get_now()) - timedelta(days=len(EVENTS) - index)
        with time_machine.travel(created_at.timestamp()):
            author = demo.users[demo_event.author_name]
            event = create_event(session, author, _build_event_input(demo, demo_event, start))
            _seed_rsvps(session, demo, demo_event, event)
            _seed_takers(session, demo, demo_event, event)
            _seed_comments(session, demo, demo_event, event)
            if demo_event.is_cancelled:
                cancel_event(session, author, event.id)


def _build_event_input(demo: Demo, demo_event: DemoEvent, start: datetime) -> EventInput:
    school_class = demo.classes[demo_event.class_label]
    class_ids = [] if demo_event.is_school_wide else [school_class.id]
    day = start.date()
    days_before = demo_event.deadline_days_before
    return EventInput(
        client_id=str(uuid4()),
        title=demo_event.title,
        start=start,
        end=start + timedelta(hours=demo_event.duration_hours),
        all_day_dates=DateRange(first=day, last=day) if demo_event.is_all_day else None,
        rsvp_deadline=day - timedelta(days=days_before) if days_before else None,
        co_organizer_ids=[demo.users[name].id for name in demo_event.co_organizer_names],
        place=demo_event.place,
        description=demo_event.description,
        audience=AudienceInput(school_id=school_class.school_id, class_ids=class_ids),
        include_siblings=bool(demo_event.attending_sibling_names),
        tasks=[_build_task_input(task, start) for task in demo_event.tasks],
    )


def _build_task_input(task: DemoTask, event_start: datetime) -> TaskInput:
    if task.shift_hours is None:
        return TaskInput(title=task.title, slots=task.slots)
    start, end = (event_start.replace(hour=hour) for hour in task.shift_hours)
    return TaskInput(title=task.title, slots=task.slots, shift=Shift(start=start, end=end))


def _seed_rsvps(session: Session, demo: Demo, demo_event: DemoEvent, event: Event) -> None:
    answers = [RsvpAnswer.YES] * demo_event.yes_count + [RsvpAnswer.NO] * demo_event.no_count
    members = [
        member
        for member in demo.members[demo_event.class_label]
        if f"{member.child.first_name} {member.child.last_name}" != demo_event.unanswered_child_name
    ]
    for member, answer in zip(members, answers, strict=False):
        set_rsvp(session, member.guardians[0], event.id, member.child.id, answer)
    for name in demo_event.attending_sibling_names:
        sibling = demo.children[name]
        set_rsvp(session, sibling.guardianships[0].user, event.id, sibling.id, RsvpAnswer.YES)


def _seed_takers(session: Session, demo: Demo, demo_event: DemoEvent, event: Event) -> None:
    for demo_task, task in zip(demo_event.tasks, event.tasks, strict=True):
        for name in demo_task.taker_names:
            take_task(session, demo.users[name], task.id)


def _seed_comments(session: Session, demo: Demo, demo_event: DemoEvent, event: Event) -> None:
    for name, text in demo_event.comments:
        add_comment(session, demo.users[name], event.id, CommentInput(client_id=str(uuid4()), text=text))
        set_reaction(session, demo.users[name], event.id, ReactionEmoji.HEART)
