"""Fictional schools. Real organization numbers start with 8 or 9, so these ids collide with none."""

from itertools import count, cycle

from sqlalchemy.orm import Session

from ransel.schools.models import School, SchoolKind

SCHOOL_ID = "100000001"
KINDERGARTEN_ID = "200000001"

MUNICIPALITIES = ["Oslo", "Bergen", "Trondheim", "Stavanger", "Tromsø", "Bærum", "Ålesund"]
SCHOOLS = [
    ("Solbakken skole", 1, 7),
    ("Fjellia skole", 1, 10),
    ("Bjørkelunden skole", 1, 7),
    ("Måkeskjæret skole", 1, 7),
    ("Nordlysbakken skole", 1, 10),
    ("Ekornlia skole", 1, 7),
    ("Øyvika oppvekstsenter", 1, 4),
    ("Solbakken ungdomsskole", 8, 10),
    ("Regnbuevika skole", 1, 7),
    ("Elvesvingen barne- og ungdomsskole", 1, 10),
    ("Bjørkelunden skole", 1, 7),
    ("Guovssahas skuvla", 1, 10),
    ("Åsenga montessoriskole", 1, 10),
    ("Fyrlykta ungdomsskole", 8, 10),
    ("Trikkesløyfa skole", 1, 7),
    ("Lyngheia skole", 1, 7),
    ("Granstubben ungdomsskole", 8, 10),
    ("Ærfuglneset skole", 1, 7),
]
KINDERGARTENS = [
    "Tusse barnehage",
    "Paraplyen barnehage",
    "Kongleskogen friluftsbarnehage",
    "Sjøstjerna barnehage",
    "Beaivváš mánáidgárdi",
    "Revehiet barnehage",
    "Krabbeteina barnehage",
    "Solbakken barnehage",
    "Sølepytten barnehage",
    "Humlesurr familiebarnehage",
    "Lammeenga gårdsbarnehage",
    "Snøfnugget barnehage",
    "Løvetannbakken barnehage",
    "Tusse barnehage",
    "Bakgården åpne barnehage",
    "Trollstubben naturbarnehage",
]


def seed_schools(session: Session) -> None:
    for number, municipality, (name, min_grade, max_grade) in zip(
        count(int(SCHOOL_ID)), cycle(MUNICIPALITIES), SCHOOLS
    ):
        session.add(
            School(
                id=str(number),
                name=name,
                kind=SchoolKind.SCHOOL,
                municipality=municipality,
                min_grade=min_grade,
                max_grade=max_grade,
            )
        )
    for number, municipality, name in zip(count(int(KINDERGARTEN_ID)), cycle(MUNICIPALITIES), KINDERGARTENS):
        session.add(School(id=str(number), name=name, kind=SchoolKind.KINDERGARTEN, municipality=municipality))
