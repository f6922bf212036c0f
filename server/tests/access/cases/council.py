from sqlalchemy import delete

from ransel.core.database import create_session
from ransel.council.models import CouncilRole
from tests.access.matrix import MEMBERS, OWNER_ONLY, access_case
from tests.support.council import (
    CLAIM_PATH,
    build_matter_body,
    build_role_body,
    claim_seat,
    propose_matter,
)
from tests.support.database import SCHOOL_ID


@access_case("POST /council-matters", MEMBERS)
def build_proposal(scenario):
    return {"json": build_matter_body()}


@access_case("PATCH /council-matters/<uuid:matter_id>", OWNER_ONLY)
@access_case("DELETE /council-matters/<uuid:matter_id>", OWNER_ONLY)
def build_matter_change(scenario):
    return {"path": f"/council-matters/{propose_matter(scenario.owner)['id']}", "json": {"title": "Ny tittel"}}


@access_case("PUT /council-matters/<uuid:matter_id>/status", OWNER_ONLY)
def build_status_change(scenario):
    claim_seat(scenario.owner)
    return {"path": f"/council-matters/{propose_matter(scenario.owner)['id']}/status", "json": {"status": "closed"}}


@access_case("POST /schools/<school_id>/board/claim", MEMBERS)
def build_seat_claim(scenario):
    with create_session() as session, session.begin():
        session.execute(delete(CouncilRole))
    return {"path": CLAIM_PATH}


@access_case("GET /schools/<school_id>/role-candidates", OWNER_ONLY)
def build_candidate_query(scenario):
    claim_seat(scenario.owner)
    return {"path": f"/schools/{SCHOOL_ID}/role-candidates"}


@access_case("PUT /council-roles", MEMBERS)
def build_own_contact_role(scenario):
    return {"json": build_role_body(scenario.caller, "classContact", scenario.placement["classId"])}


@access_case("DELETE /council-roles/<uuid:role_id>", OWNER_ONLY)
def build_role_removal(scenario):
    return {"path": f"/council-roles/{claim_seat(scenario.owner)['id']}"}


@access_case("GET /schools/<school_id>/class-verifications", OWNER_ONLY)
def build_verification_query(scenario):
    claim_seat(scenario.owner)
    return {"path": f"/schools/{SCHOOL_ID}/class-verifications"}


@access_case("POST /classes/<uuid:class_id>/verify", OWNER_ONLY)
def build_class_verification(scenario):
    claim_seat(scenario.owner)
    return {"path": f"/classes/{scenario.placement['classId']}/verify"}
