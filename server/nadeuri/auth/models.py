from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel


class Account(SQLModel, table=True):
    """Every table with a user's data references this one with ON DELETE CASCADE."""

    __tablename__ = "account"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    # The highest revision among the account's synced records.
    revision: int = Field(default=0, sa_type=BigInteger)


class AuthSession(SQLModel, table=True):
    """A token is valid only while the row that it names exists."""

    __tablename__ = "auth_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)


class SignInCode(SQLModel, table=True):
    """The latest code of an address. The address is stored in clear only once it is verified."""

    __tablename__ = "sign_in_code"

    email_hash: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int = 0
    expires_at: datetime


class RateCounter(SQLModel, table=True):
    __tablename__ = "rate_counter"

    subject: str = Field(primary_key=True)
    limit_name: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime
