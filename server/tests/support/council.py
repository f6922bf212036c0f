from tests.support.database import SCHOOL_ID
from tests.support.factories import create_client_id
from tests.support.guardian import expect_success

CLAIM_PATH = f"/schools/{SCHOOL_ID}/board/claim"


def build_matter_body(**fields):
    return {
        "clientId": create_client_id(),
        "schoolId": SCHOOL_ID,
        "title": "Tryggere skolevei",
        "description": "Gangfeltet er mørkt.",
        **fields,
    }


def propose_matter(guardian, **fields):
    return expect_success(guardian.post("/council-matters", build_matter_body(**fields)))


def put_matter_status(guardian, matter, status, **fields):
    return guardian.put(f"/council-matters/{matter['id']}/status", {"status": status, **fields})


def claim_seat(guardian, school_id=SCHOOL_ID):
    return expect_success(guardian.post(f"/schools/{school_id}/board/claim"))


def build_role_body(holder, role, class_id=None):
    return {"schoolId": SCHOOL_ID, "userId": holder.id, "role": role, "classId": class_id}


def put_seat(actor, holder, role="board"):
    return actor.put("/council-roles", build_role_body(holder, role))


def put_class_contact(actor, holder):
    """Make `holder` the contact of their only class."""
    return actor.put("/council-roles", build_role_body(holder, "classContact", holder.get_entity("class")["id"]))
