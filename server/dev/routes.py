"""Routes with which end-to-end tests and benchmarks prepare their data."""

import random

from apiflask import APIBlueprint, EmptySchema

from dev.logins import sign_in_by_name
from dev.rollover import simulate_rollover
from ransel.auth.guard import allow_anonymous
from ransel.auth.schemas import SignInResult
from ransel.core.request import get_session
from ransel.core.schemas import Name, Schema, SchoolId
from ransel.schools.models import School, SchoolKind
from ransel.schools.schemas import SchoolRecord

blueprint = APIBlueprint("dev", __name__, url_prefix="/dev")

# Above the demo schools' ids, and below real organization numbers.
SCHOOL_IDS = range(300_000_000, 800_000_000)


class DevTokenInput(Schema):
    name: Name


class DevSchoolInput(Schema):
    name: Name
    kind: SchoolKind = SchoolKind.SCHOOL


class DevRolloverInput(Schema):
    school_id: SchoolId | None = None


@blueprint.post("/token")
@allow_anonymous
@blueprint.input(DevTokenInput)
@blueprint.output(SignInResult)
def create_dev_token(json_data: DevTokenInput) -> SignInResult:
    return sign_in_by_name(get_session(), json_data.name)


@blueprint.post("/schools")
@allow_anonymous
@blueprint.input(DevSchoolInput)
@blueprint.output(SchoolRecord)
def create_school(json_data: DevSchoolInput) -> SchoolRecord:
    record = SchoolRecord(id=str(random.choice(SCHOOL_IDS)), municipality="Oslo", departments=[], **dict(json_data))
    get_session().add(School(**dict(record)))
    return record


@blueprint.post("/rollover")
@allow_anonymous
@blueprint.input(DevRolloverInput)
@blueprint.output(EmptySchema, status_code=204)
def run_rollover(json_data: DevRolloverInput) -> None:
    simulate_rollover(json_data.school_id)
