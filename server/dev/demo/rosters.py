from typing import NamedTuple

from dev.demo.schools import KINDERGARTEN_ID, SCHOOL_ID
from ransel.classes.schemas import ClassChoice


class RosterEntry(NamedTuple):
    child_name: str
    days_until_birthday: int
    guardian_names: list[str]
    is_hidden: bool = False


class Roster(NamedTuple):
    class_choice: ClassChoice
    # The age that the children reach in the calendar year in which the school year starts.
    age: int
    entries: list[RosterEntry]


ROSTER_3A = Roster(
    ClassChoice(school_id=SCHOOL_ID, grade=3, class_name="A"),
    age=8,
    entries=[
        RosterEntry("Sofie Haugen", 19, ["Marte Haugen", "Ola Berg"]),
        RosterEntry("Emma Solheim", 114, ["Ingrid Solheim", "Henrik Solheim"]),
        RosterEntry("Áilu Gaup", 4, ["Máret Gaup", "Nils Gaup"]),
        RosterEntry("Kacper Nowak", 61, ["Anna Nowak"]),
        RosterEntry("Øyvind Aas", 203, ["Kari Aas"]),
        RosterEntry("Mia Eide", 37, ["Jon Eide", "Camilla Eide"]),
        RosterEntry("Astrid Wang", 150, ["Li Wang", "Eirik Dahl"]),
        RosterEntry("Nora Lie", 88, ["Thomas Lie", "Lene Lie"]),
        RosterEntry("Ida Moen", 245, ["Silje Moen", "Anders Moen"]),
        RosterEntry("Leo Moen", 245, ["Silje Moen", "Anders Moen"]),
        RosterEntry("Zara Hussain", 172, ["Sana Hussain", "Imran Hussain"]),
        RosterEntry("Jakob Strand", 290, ["Bjørn Strand", "Åse Strand"]),
        RosterEntry("Maja Kowalska", 52, ["Łukasz Kowalski", "Ewa Kowalska"]),
        RosterEntry("Filip Hansen", 131, ["Kari Hansen", "Petter Hansen"]),
        RosterEntry("Selam Tesfay", 311, ["Rahel Tesfay", "Dawit Tesfay"]),
        RosterEntry("Oskar Bakke", 75, ["Tone Bakke", "Guro Bakke"]),
        RosterEntry("Linh Nguyen", 222, ["Mai Nguyen", "Minh Nguyen"]),
        RosterEntry("Theodor Vik", 188, ["Kristian Vik"]),
        RosterEntry("Daryna Melnyk", 268, ["Olena Melnyk"]),
        RosterEntry("Aksel Rønning", 99, ["Hilde Rønning", "Espen Rønning"]),
        RosterEntry("Frida Sæther", 330, ["Maria Sæther", "Lars Sæther"]),
        RosterEntry("Omar Haddad", 160, ["Layla Haddad", "Karim Haddad"]),
        RosterEntry("Tuva Myhre", 279, ["Stine Myhre", "Geir Myhre"]),
        RosterEntry("Mathias Ødegård", 45, ["Randi Ødegård"]),
        RosterEntry("Vilde Lund", 140, ["Hanne Lund"], is_hidden=True),
    ],
)
ROSTER_3B = Roster(
    ClassChoice(school_id=SCHOOL_ID, grade=3, class_name="B"),
    age=8,
    entries=[
        RosterEntry("Hedda Foss", 28, ["Line Foss", "Magnus Foss"]),
        RosterEntry("Isak Tangen", 123, ["Erlend Tangen"]),
        RosterEntry("Priya Kumar", 197, ["Anjali Kumar", "Ravi Kumar"]),
        RosterEntry("Sverre Holm", 254, ["Nina Holm"]),
        RosterEntry("Alma Brekke", 302, ["Torunn Brekke", "Pål Brekke"]),
    ],
)
PENDING_REQUESTS = [
    (ROSTER_3A, RosterEntry("Yusuf Warsame", 212, ["Amina Warsame"])),
    (ROSTER_3B, RosterEntry("Oda Rønning", 88, ["Gunnhild Rønning"])),
    (ROSTER_3B, RosterEntry("Danylo Melnyk", 164, ["Oksana Melnyk"])),
]

ROSTERS = [
    ROSTER_3A,
    ROSTER_3B,
    Roster(
        ClassChoice(school_id=SCHOOL_ID, grade=5, class_name="A"),
        age=10,
        entries=[
            RosterEntry("Sander Berg", 66, ["Ola Berg"]),
            RosterEntry("Thea Strand", 143, ["Bjørn Strand", "Åse Strand"]),
            RosterEntry("Elias Nygård", 231, ["Vibeke Nygård", "Rune Nygård"]),
            RosterEntry("Lucia Torres", 318, ["Carmen Torres"]),
        ],
    ),
    Roster(
        ClassChoice(school_id=KINDERGARTEN_ID, class_name="Blåbær"),
        age=4,
        entries=[
            RosterEntry("Olav Lie", 57, ["Thomas Lie", "Lene Lie"]),
            RosterEntry("Jonas Solheim", 229, ["Ingrid Solheim", "Henrik Solheim"]),
            RosterEntry("Ella Sandvik", 24, ["Julie Sandvik", "Martin Sandvik"]),
            RosterEntry("Noah Abdi", 105, ["Hodan Abdi"]),
            RosterEntry("Live Aune", 136, ["Sigrid Aune", "Håkon Aune"]),
            RosterEntry("Matas Petrauskas", 181, ["Rasa Petrauskienė"]),
            RosterEntry("Iben Fjeld", 209, ["Mari Fjeld", "Sindre Fjeld"]),
            RosterEntry("Ludvig Hauge", 263, ["Vegard Hauge"]),
            RosterEntry("Sara Karimi", 296, ["Neda Karimi", "Reza Karimi"]),
            RosterEntry("Tiril Næss", 337, ["Elise Næss"]),
        ],
    ),
]
