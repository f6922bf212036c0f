from dev.logins import build_login
from ransel.core.clock import get_now
from ransel.users.models import User
from tests.support.factories import join_class
from tests.support.guardian import expect_success, get_error
from tests.support.sign_in import build_exchange_body, sign_in


def list_linked_providers(user):
    return [link["provider"] for link in user.get("/auth/identities").json["providers"] if link["isLinked"]]


def test_linked_provider_opens_the_same_account(client):
    user = sign_in(client, "vipps")

    expect_success(user.post("/auth/identities", build_exchange_body(client, "bankid")))

    assert list_linked_providers(user) == ["vipps", "bankid"]
    assert sign_in(client, "bankid").id == user.id


def test_linking_the_same_identity_again_changes_nothing(client):
    user = sign_in(client, "vipps")

    expect_success(user.post("/auth/identities", build_exchange_body(client, "vipps")))

    assert list_linked_providers(user) == ["vipps"]


def test_linking_vipps_verifies_the_typed_phone_number(client):
    user = sign_in(client, "bankid", "Åse Vik")
    expect_success(user.patch("/me", {"phone": build_login("Åse Vik").phone}))
    assert not user.get_entity("profile")["isPhoneVerified"]

    expect_success(user.post("/auth/identities", build_exchange_body(client, "vipps", "Åse Vik")))

    assert user.get_entity("profile")["isPhoneVerified"]


def test_linking_needs_the_verifier(client):
    user = sign_in(client, "vipps")

    response = user.post("/auth/identities", build_exchange_body(client, "bankid") | {"codeVerifier": "x" * 43})

    assert get_error(response) == (422, "invalid_sign_in_code")
    assert list_linked_providers(user) == ["vipps"]


def test_linking_deletes_an_empty_duplicate_account(client, session):
    user, duplicate = sign_in(client, "bankid"), sign_in(client, "vipps")

    expect_success(user.post("/auth/identities", build_exchange_body(client, "vipps")))

    assert sign_in(client, "vipps").id == user.id
    assert duplicate.get("/me").status_code == 401
    assert session.get_one(User, duplicate.id).phone is None


def test_linking_refuses_an_account_with_a_child(client):
    user, other_account = sign_in(client, "bankid"), sign_in(client, "vipps")
    join_class(other_account)

    response = user.post("/auth/identities", build_exchange_body(client, "vipps"))

    assert get_error(response) == (422, "identity_in_use")
    assert sign_in(client, "vipps").id == other_account.id


def test_linking_refuses_a_suspended_account(client, session):
    user, suspended_account = sign_in(client, "bankid"), sign_in(client, "vipps")
    session.get_one(User, suspended_account.id).suspended_at = get_now()
    session.commit()

    assert get_error(user.post("/auth/identities", build_exchange_body(client, "vipps"))) == (422, "identity_in_use")


def test_linking_refuses_a_second_identity_at_one_provider(client):
    user = sign_in(client, "vipps", "Åse Vik")

    response = user.post("/auth/identities", build_exchange_body(client, "vipps", "Per Vik"))

    assert get_error(response) == (422, "provider_already_linked")
