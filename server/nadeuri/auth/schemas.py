import unicodedata
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from nadeuri.core.enums import Language
from nadeuri.core.schemas import CamelModel


def normalize_email(email: str) -> str:
    # NFKC converts the full-width letters that Japanese and Chinese keyboards produce.
    typed_email = unicodedata.normalize("NFKC", email).strip()
    address = validate_email(typed_email, allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


EmailAddress = Annotated[
    str,
    Field(max_length=320, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]


class CodeRequest(CamelModel):
    email: EmailAddress
    lang: Language = Language.EN


class CodeReceipt(CamelModel):
    expires_in_seconds: int


class CodeVerification(CamelModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SessionGrant(CamelModel):
    token: str
    user_id: UUID
    email: str
