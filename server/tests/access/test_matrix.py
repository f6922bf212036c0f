import pytest

from tests.access.matrix import CASES, Role, Scenario
from tests.support.discovery import import_submodules
from tests.support.factories import create_guardian, join_class
from tests.support.guardian import expect_success
from tests.support.routes import list_http_routes

import_submodules("tests.access.cases")


def create_callers(owner):
    callers = {role: create_guardian() for role in Role if role != Role.OWNER}
    join_class(callers[Role.PENDING])
    expect_success(owner.post(f"/placements/{join_class(callers[Role.REJECTED])['id']}/reject"))
    past_placement = join_class(callers[Role.PAST_MEMBER], approver=owner)
    join_class(callers[Role.MEMBER], approver=owner)
    return callers | {Role.OWNER: owner}, past_placement


def get_outcome(response):
    return "allowed" if response.status_code < 400 else response.status_code


def test_every_route_has_an_access_case(app):
    assert list_http_routes(app) == CASES.keys()


@pytest.mark.parametrize("route", sorted(CASES))
def test_route_admits_exactly_the_allowed_roles(client, route):
    case = CASES[route]
    method, path = route.split()
    owner = create_guardian()
    placement = join_class(owner)
    callers, past_placement = create_callers(owner)

    outcomes = {}
    for role, caller in callers.items():
        options = {"path": path, **case.build_request(Scenario(owner, placement, caller))}
        if role == Role.PAST_MEMBER:
            expect_success(caller.post(f"/placements/{past_placement['id']}/leave"))
        send_request = client.open if role == Role.SIGNED_OUT else caller.request
        outcomes[role] = get_outcome(send_request(method=method, **options))

    denials = dict.fromkeys(Role, 403) | {Role.SIGNED_OUT: 401}
    assert outcomes == denials | dict.fromkeys(case.allowed_roles, "allowed")
