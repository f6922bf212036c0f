from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import time_machine
from sqlalchemy.orm import Session

from dev.demo.context import Demo
from dev.demo.schools import SCHOOL_ID
from ransel.core.clock import get_now
from ransel.council.matters import propose_matter, set_matter_status
from ransel.council.models import CouncilRoleKind, MatterStatus
from ransel.council.roles import store_role
from ransel.council.schemas import MatterInput, MatterStatusUpdate

SEATS = {
    "Ola Berg": CouncilRoleKind.BOARD,
    "Li Wang": CouncilRoleKind.BOARD,
    "Anna Nowak": CouncilRoleKind.MEMBER,
}


@dataclass(frozen=True)
class DemoMatter:
    title: str
    description: str
    proposer_name: str
    age_in_days: int
    status: MatterStatus = MatterStatus.PROPOSED
    decision: str | None = None


MATTERS = [
    DemoMatter(
        "Refleksvester til førsteklassingene",
        "Kan FAU spandere refleksvester på 1. trinn før det blir mørkt om morgenen?",
        "Marte Haugen",
        75,
        MatterStatus.CLOSED,
        "Vedtatt. Vi kjøper 60 vester for overskuddet fra høstkafeen.",
    ),
    DemoMatter(
        "Tryggere skolevei",
        "Gangfeltet ved butikken er mørkt om morgenen. Vi ber kommunen om belysning.",
        "Ola Berg",
        29,
        MatterStatus.ACTIVE,
        "Brevet er sendt, og kommunen har lovet å komme på befaring.",
    ),
    DemoMatter(
        "Byttedag for vinterutstyr",
        "Ski og skøyter som er blitt for små, kan få nye eiere i gymsalen.",
        "Anna Nowak",
        7,
        MatterStatus.ACTIVE,
    ),
    DemoMatter("Lengre matpause", "Mange matpakker kommer halvspiste hjem. Kan barna få mer tid?", "Kari Aas", 5),
    DemoMatter("Sykkelstativ under tak", "Stativet ved gymsalen er fullt før klokka åtte.", "Nils Gaup", 3),
    DemoMatter(
        "Felles regler for smartklokker",
        "Klassene har ulike regler i dag. Kan vi bli enige om én anbefaling for hele skolen?",
        "Ingrid Solheim",
        1,
    ),
]


def seed_council(session: Session, demo: Demo) -> None:
    for name, kind in SEATS.items():
        store_role(session, SCHOOL_ID, demo.users[name].id, kind)
    store_role(session, SCHOOL_ID, demo.users["Marte Haugen"].id, CouncilRoleKind.CLASS_CONTACT, demo.classes["3A"].id)
    for entry in MATTERS:
        with time_machine.travel((get_now() - timedelta(days=entry.age_in_days)).timestamp()):
            _seed_matter(session, demo, entry)


def _seed_matter(session: Session, demo: Demo, entry: DemoMatter) -> None:
    data = MatterInput(client_id=str(uuid4()), school_id=SCHOOL_ID, title=entry.title, description=entry.description)
    matter = propose_matter(session, demo.users[entry.proposer_name], data)
    update = MatterStatusUpdate(status=entry.status, decision=entry.decision)
    set_matter_status(session, demo.users["Ola Berg"], matter.id, update)
