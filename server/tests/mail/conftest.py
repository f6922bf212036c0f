import pytest
from pydantic import AnyUrl

from ransel.mail.settings import get_mail_settings
from tests.support.mail import SmtpServer


@pytest.fixture
def smtp(monkeypatch):
    with SmtpServer() as server:
        monkeypatch.setattr(get_mail_settings(), "smtp_url", AnyUrl(server.url))
        yield server
