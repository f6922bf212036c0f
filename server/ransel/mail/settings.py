from functools import cache
from typing import Annotated

from pydantic import AnyUrl, EmailStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict


class MailSettings(BaseSettings):
    # SMTP_URL can contain a password.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    smtp_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]
    mail_sender: EmailStr


@cache
def get_mail_settings() -> MailSettings:
    return MailSettings()
