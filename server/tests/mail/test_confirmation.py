from datetime import timedelta

import pytest
import time_machine

from ransel.core.clock import get_now
from tests.support.guardian import expect_success, get_error
from tests.support.mail import get_link


@pytest.fixture
def link(smtp, outsider):
    expect_success(outsider.patch("/me", {"email": "ola@example.com"}))
    expect_success(outsider.post("/me/email-confirmation"))
    assert smtp.list_recipients() == ["ola@example.com"]
    return get_link(smtp.messages[0])


def is_email_verified(guardian):
    return guardian.get_entity("profile")["isEmailVerified"]


def test_opening_the_link_only_shows_a_form(client, outsider, link):
    assert '<form method="post">' in client.get(link).text
    assert not is_email_verified(outsider)


def test_submitting_the_form_verifies_the_address(client, outsider, link):
    outsider.sync()

    assert "Adressen er bekreftet" in client.post(link).text
    assert is_email_verified(outsider)


def test_link_does_not_verify_a_later_address(client, outsider, link):
    expect_success(outsider.patch("/me", {"email": "other@example.com"}))

    assert client.post(link).status_code == 400
    assert not is_email_verified(outsider)


def test_expired_link_shows_an_explanation(client, link):
    with time_machine.travel(get_now() + timedelta(days=4)):
        assert "Lenken virker ikke lenger" in client.post(link).text


def test_confirmation_token_does_not_unsubscribe(client, link):
    assert client.post(link.replace("/confirm?", "/unsubscribe?")).status_code == 400


def test_confirmation_requires_an_address(outsider):
    expect_success(outsider.patch("/me", {"email": None}))

    assert get_error(outsider.post("/me/email-confirmation")) == (422, "email_missing")


def test_confirmation_is_rate_limited(outsider):
    statuses = [outsider.post("/me/email-confirmation").status_code for _ in range(31)]

    assert statuses == [204] * 30 + [429]
