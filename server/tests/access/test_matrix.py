import pytest

from dev.rate_limits import clear_rate_limits
from tests.access.matrix import CASES, Role, Scenario
from tests.support.database import dump_rows, reset_database, restore_rows
from tests.support.discovery import import_submodules
from tests.support.factories import create_guardian, join_class
from tests.support.guardian import expect_success
from tests.support.routes import list_http_routes

import_submodules("tests.access.cases")


@pytest.fixture(scope="module")
def initial_state(app):
    """A user in each role, two of their placements, and the database's rows. Restoring is faster than recreating."""
    reset_database()
    callers = {role: create_guardian() for role in Role}
    owner = callers[Role.OWNER]
    placements = {Role.OWNER: join_class(owner)}
    join_class(callers[Role.PENDING])
    expect_success(owner.post(f"/placements/{join_class(callers[Role.REJECTED])['id']}/reject"))
    placements[Role.PAST_MEMBER] = join_class(callers[Role.PAST_MEMBER], approver=owner)
    join_class(callers[Role.MEMBER], approver=owner)
    return callers, placements, dump_rows()


def restore_callers(initial_state):
    callers, placements, rows_by_table = initial_state
    restore_rows(rows_by_table)
    for caller in callers.values():
        clear_rate_limits(caller.id)
    return {role: caller.create_second_device() for role, caller in callers.items()}, placements


def get_outcome(response):
    return "allowed" if response.status_code < 400 else response.status_code


def test_every_route_has_an_access_case(app):
    assert list_http_routes(app) == CASES.keys()


@pytest.mark.parametrize("route", sorted(CASES))
def test_route_admits_exactly_the_allowed_roles(client, initial_state, route):
    case = CASES[route]
    method, path = route.split()
    callers, placements = restore_callers(initial_state)

    outcomes = {}
    for role, caller in callers.items():
        options = {"path": path, **case.build_request(Scenario(callers[Role.OWNER], placements[Role.OWNER], caller))}
        if role == Role.PAST_MEMBER:
            expect_success(caller.post(f"/placements/{placements[role]['id']}/leave"))
        send_request = client.open if role == Role.SIGNED_OUT else caller.request
        outcomes[role] = get_outcome(send_request(method=method, **options))

    denials = dict.fromkeys(Role, 403) | {Role.SIGNED_OUT: 401}
    assert outcomes == denials | dict.fromkeys(case.allowed_roles, "allowed")
