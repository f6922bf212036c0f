from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select, update

from dev.logins import build_login
from ransel.auth.identities import delete_user_credentials, hash_subject
from ransel.auth.models import AuthSession, Identity
from ransel.auth.settings import get_auth_settings
from ransel.auth.tasks import delete_expired_auth_sessions
from ransel.auth.tokens import TokenPurpose, verify_token
from ransel.core.clock import get_now
from ransel.core.errors import UnauthorizedError
from ransel.core.redis import get_redis
from ransel.users.models import User
from tests.support.factories import run_concurrently
from tests.support.guardian import expect_success, get_error
from tests.support.sign_in import build_exchange_body, sign_in


def test_vipps_gives_a_verified_name_phone_and_email(client):
    profile = sign_in(client, "vipps", "Åse Marie Vik").get("/me").json

    assert (profile["firstName"], profile["verifiedName"]) == ("Åse Marie", "Åse Marie Vik")
    assert (profile["phone"], profile["isPhoneVerified"]) == (build_login("Åse Marie Vik").phone, True)
    assert (profile["email"], profile["isEmailVerified"]) == ("ase.marie.vik@example.com", True)


def test_bankid_gives_only_a_verified_name(client):
    profile = sign_in(client, "bankid", "Åse Vik").get("/me").json

    assert (profile["verifiedName"], profile["phone"], profile["email"]) == ("Åse Vik", None, None)


@pytest.mark.parametrize("provider", ["vipps", "bankid"])
def test_second_sign_in_opens_the_same_account(client, provider):
    assert sign_in(client, provider).id == sign_in(client, provider).id


def test_providers_are_not_linked_automatically(client):
    assert sign_in(client, "vipps").id != sign_in(client, "bankid").id


def test_concurrent_first_sign_ins_create_one_user(app, client):
    bodies = [build_exchange_body(client) for _ in range(4)]

    responses = run_concurrently(
        [lambda body=body: app.test_client().post("/auth/session", json=body) for body in bodies]
    )

    assert len({expect_success(response)["profile"]["id"] for response in responses}) == 1


def test_locale_applies_only_to_a_new_user(client):
    sign_in(client, locale="pl")

    assert sign_in(client, locale="en").get("/me").json["locale"] == "pl"


def test_stored_subject_hash_depends_on_the_key(client, session, monkeypatch):
    subject = build_login("Åse Vik").subject
    sign_in(client, "vipps", "Åse Vik")
    stored_hash = session.scalar(select(Identity.national_id_hash))
    assert stored_hash == hash_subject("vipps", subject)

    monkeypatch.setenv("IDENTITY_HASH_KEY", "x" * 32)
    get_auth_settings.cache_clear()

    assert stored_hash != hash_subject("vipps", subject)


def test_code_works_once(client):
    body = build_exchange_body(client)
    expect_success(client.post("/auth/session", json=body))

    assert get_error(client.post("/auth/session", json=body)) == (422, "invalid_sign_in_code")


def test_code_expires_within_two_minutes(client):
    (key,) = get_redis().keys(f"auth:code:{build_exchange_body(client)['code']}:*")

    assert 0 < get_redis().ttl(key) <= 120


def test_wrong_verifier_creates_no_user_and_keeps_the_code(client, session):
    body = build_exchange_body(client)

    response = client.post("/auth/session", json=body | {"codeVerifier": "x" * 43})

    assert get_error(response) == (422, "invalid_sign_in_code")
    assert session.scalars(select(User)).all() == []
    assert client.post("/auth/session", json=body).status_code == 201


def test_suspended_user_cannot_sign_in(client, session):
    sign_in(client)
    session.execute(update(User).values(suspended_at=get_now()))
    session.commit()

    assert get_error(client.post("/auth/session", json=build_exchange_body(client))) == (403, "account_suspended")


@pytest.mark.parametrize(("age_days", "expected_status"), [(179, 200), (181, 401)])
def test_session_lasts_180_days(client, age_days, expected_status):
    user = sign_in(client)

    with time_machine.travel(get_now() + timedelta(days=age_days)):
        assert user.get("/me").status_code == expected_status


@pytest.mark.parametrize(("age_days", "expected_count"), [(179, 1), (181, 0)])
def test_daily_job_deletes_only_expired_sessions(client, session, age_days, expected_count):
    sign_in(client)

    with time_machine.travel(get_now() + timedelta(days=age_days)):
        delete_expired_auth_sessions()

    assert len(session.scalars(select(AuthSession)).all()) == expected_count


def test_socket_token_expires_after_it_was_verified(app, session, outsider):
    token = expect_success(outsider.post("/socket-token"))["token"]
    with app.app_context():
        verify_token(session, token, TokenPurpose.SOCKET)

        with time_machine.travel(get_now() + timedelta(seconds=61)), pytest.raises(UnauthorizedError):
            verify_token(session, token, TokenPurpose.SOCKET)


def test_device_list_marks_the_current_device(client, outsider):
    phone = sign_in(client, deviceName="Phone")
    sign_in(client, deviceName="Tablet")

    devices = phone.get("/auth/sessions").json["sessions"]

    assert [(device["deviceName"], device["isCurrent"]) for device in devices] == [("Tablet", False), ("Phone", True)]


def test_signing_out_another_device_revokes_only_its_token(client):
    phone, tablet = sign_in(client), sign_in(client)
    tablet_id = phone.get("/auth/sessions").json["sessions"][0]["id"]

    expect_success(phone.delete(f"/auth/sessions/{tablet_id}"))

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (200, 401)


def test_deleted_credentials_no_longer_open_the_account(client, session):
    user = sign_in(client)

    delete_user_credentials(session, session.get_one(User, user.id))
    session.commit()

    assert user.get("/me").status_code == 401
    assert sign_in(client).id != user.id
