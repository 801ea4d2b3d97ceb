from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from palmares.models import Base, SyncedModel


class LeagueModel(SyncedModel):
    __tablename__ = "leagues"

    name: Mapped[str]
    description: Mapped[str | None]
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    join_code: Mapped[str | None] = mapped_column(unique=True)
    # The highest version of any record in the league; `version` is that of this row alone.
    latest_version: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class PlayerModel(SyncedModel):
    __tablename__ = "players"
    __table_args__ = (UniqueConstraint("league_id", "id"), Index(None, "league_id", "version"))

    league_id: Mapped[UUID] = mapped_column(ForeignKey("leagues.id"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    avatar_url: Mapped[str | None]
    merged_into_id: Mapped[UUID | None] = mapped_column(ForeignKey("players.id"))
    archived_at: Mapped[datetime | None]
    is_former_member: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class MembershipModel(Base):
    """A current member. Leaving or removal deletes the row and archives the player."""

    __tablename__ = "memberships"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    league_id: Mapped[UUID] = mapped_column(ForeignKey("leagues.id"), primary_key=True, index=True)
    player_id: Mapped[UUID] = mapped_column(ForeignKey("players.id"))
    joined_at: Mapped[datetime]
