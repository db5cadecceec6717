"""Configuration from the environment. Each variable is a field's name in upper case."""

from typing import Annotated, Literal

from pydantic import EmailStr, Field, NonNegativeInt, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The part of `Settings` that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    token_secret: SecretStr = Field(min_length=32)
    token_lifetime_days: PositiveInt = 180

    code_resend_seconds: NonNegativeInt = 60
    codes_per_identity_per_hour: PositiveInt = 5
    codes_per_identity_per_day: PositiveInt = 15
    codes_per_address_per_hour: PositiveInt = 60
    verifications_per_address_per_hour: PositiveInt = 300

    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_from: EmailStr | None = None
    smtp_timeout_seconds: float = Field(default=10, gt=0)
    sms_gateway_address: Annotated[str, Field(pattern=r"^\S*\{number\}\S*@\S+$")] | None = None
