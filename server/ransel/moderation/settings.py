from functools import cache

from pydantic import EmailStr, Field
from pydantic_settings import BaseSettings


class OperatorSettings(BaseSettings):
    operator_name: str = Field(min_length=1)
    operator_email: EmailStr


@cache
def get_operator_settings() -> OperatorSettings:
    return OperatorSettings()
