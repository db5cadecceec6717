import re
from dataclasses import dataclass
from typing import Literal

from email_validator import EmailNotValidError, validate_email

from wislat.errors import ApiError, ErrorCode

Channel = Literal["email", "phone"]

MOBILE_NUMBER_PATTERN = re.compile(r"(?:(?:\+|00)97[02]0?|0)(5[0-9]{8})")
PHONE_SEPARATOR_PATTERN = re.compile(r"[\s()-]")
ASCII_DIGIT_TABLE = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹", "0123456789" * 2)
# These operators' numbers are reachable under both +970 and +972.
PALESTINIAN_PREFIXES = ("59", "56")


@dataclass(frozen=True)
class Identity:
    channel: Channel
    value: str


def parse_identity(text: str) -> Identity:
    """Return the canonical form of an e-mail address or a mobile number."""
    return parse_email(text) if "@" in text else parse_phone(text)


def parse_email(text: str) -> Identity:
    try:
        email = validate_email(text.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise ApiError(ErrorCode.INVALID_IDENTITY, "identity is not an e-mail address.") from None
    # Mail libraries decode an RFC 2047 encoded word, which would change the recipient.
    if "=?" in email.local_part:
        raise ApiError(ErrorCode.INVALID_IDENTITY, "identity contains an encoded word.")
    return Identity("email", f"{email.local_part}@{email.ascii_domain}".lower())


def parse_phone(text: str) -> Identity:
    digits = PHONE_SEPARATOR_PATTERN.sub("", text).translate(ASCII_DIGIT_TABLE)
    match = MOBILE_NUMBER_PATTERN.fullmatch(digits)
    if match is None:
        raise ApiError(ErrorCode.INVALID_IDENTITY, "identity is not a +970 or +972 mobile number.")
    national_number = match[1]
    country_code = "+970" if national_number.startswith(PALESTINIAN_PREFIXES) else "+972"
    return Identity("phone", country_code + national_number)
