"""The access matrix. Each module in cases/ declares its area's routes with `access_case`."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum, auto

from tests.support.guardian import Guardian


class Role(StrEnum):
    """The caller's relation to 3A."""

    SIGNED_OUT = auto()
    OUTSIDER = auto()
    PENDING = auto()
    REJECTED = auto()
    PAST_MEMBER = auto()
    MEMBER = auto()
    # The member who created the object that the route acts on.
    OWNER = auto()


EVERYONE = set(Role)
SIGNED_IN = EVERYONE - {Role.SIGNED_OUT}
OWNER_ONLY = {Role.OWNER}
MEMBERS = {Role.MEMBER, Role.OWNER}
READERS = MEMBERS | {Role.PAST_MEMBER}


@dataclass
class Scenario:
    owner: Guardian
    # The owner's placement in 3A, with `id`, `classId` and `childId`.
    placement: dict
    # For the signed-out role, a user whose token is not sent.
    caller: Guardian


@dataclass
class AccessCase:
    allowed_roles: set[Role]
    build_request: Callable[[Scenario], dict]


CASES: dict[str, AccessCase] = {}


def access_case(route, allowed_roles):
    """Register a function that creates what `route` needs, and returns request options such as `path` and `json`."""

    def register_case(build_request):
        CASES[route] = AccessCase(allowed_roles, build_request)
        return build_request

    return register_case
