from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from palmares.models import Base


class UserModel(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_id: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    # Not unique: updating a unique column blocks other transactions' foreign key checks on the
    # row, which can deadlock with a league's lock.
    avatar_url: Mapped[str | None] = mapped_column(index=True)
    locale: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class SessionModel(Base):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class SignInCodeModel(Base):
    """The latest code of an email. Requesting another replaces it."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitModel(Base):
    """The request count of one key in a fixed window that ends at `expires_at`."""

    __tablename__ = "rate_limits"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
