from concurrent.futures import ThreadPoolExecutor
from itertools import count
from uuid import uuid4

from ransel.auth.sessions import create_auth_session
from ransel.auth.tokens import create_token
from ransel.core.database import create_session
from ransel.users.service import create_user
from tests.support.database import SCHOOL_ID
from tests.support.guardian import Guardian, expect_success

_phone_numbers = (f"+47{number}" for number in count(40_010_000))


def create_guardian(first_name="Kari", last_name="Hansen"):
    """Create a signed-in user with a verified phone number and e-mail address, and no children."""
    with Guardian.app.app_context(), create_session() as session, session.begin():
        user = create_user(session, first_name, last_name, next(_phone_numbers), f"{uuid4().hex}@example.com")
        return Guardian(user.id, create_token(create_auth_session(session, user)))


def create_client_id():
    return str(uuid4())


def build_child_body(**fields):
    return {
        "clientId": create_client_id(),
        "firstName": "Nora",
        "lastName": "Lie",
        "birthDate": "2018-05-04",
        "schoolId": SCHOOL_ID,
        "grade": 3,
        "className": "A",
        **fields,
    }


def join_class(guardian, approver=None, **child_fields):
    """Add a child, to 3A by default, and return its placement. An occupied class needs an `approver`."""
    placement = expect_success(guardian.post("/children", build_child_body(**child_fields)))["placement"]
    if approver:
        expect_success(approver.post(f"/placements/{placement['id']}/approve"))
    return placement


def create_family(approver=None, **child_fields):
    """Create a guardian with one child, in 3A by default, and return the guardian."""
    guardian = create_guardian()
    join_class(guardian, approver, **child_fields)
    return guardian


def leave_class(guardian):
    """End the only active placement of the guardian's family."""
    placement = guardian.get_entity("placement", status="active")
    expect_success(guardian.post(f"/placements/{placement['id']}/leave"))


def run_concurrently(actions):
    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(lambda action: action(), actions))
