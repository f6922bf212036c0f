from tests.access.matrix import EVERYONE, SIGNED_IN, access_case


@access_case("GET /health", EVERYONE)
@access_case("GET /sync", SIGNED_IN)
@access_case("GET /me", SIGNED_IN)
@access_case("POST /socket-token", SIGNED_IN)
@access_case("DELETE /auth/session", SIGNED_IN)
def build_empty_request(scenario):
    return {}


@access_case("PATCH /me", SIGNED_IN)
def build_profile_update(scenario):
    return {"json": {"firstName": "Åse"}}
