from datetime import date, datetime
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Integer,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column

from palmares.models import Base, SyncedModel


class ChampionshipModel(SyncedModel):
    __tablename__ = "championships"
    __table_args__ = (
        UniqueConstraint("league_id", "id"),
        Index(None, "league_id", "version", "id"),
        CheckConstraint("status IN ('draft', 'active', 'finished')", name="status"),
        CheckConstraint("(status = 'finished') = (finished_at IS NOT NULL)", name="finished_at"),
    )

    league_id: Mapped[UUID] = mapped_column(ForeignKey("leagues.id"))
    name: Mapped[str]
    start_date: Mapped[date]
    points_table: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    counted_round_limit: Mapped[int | None]
    status: Mapped[str] = mapped_column(default="draft")
    created_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]


class RoundModel(Base):
    __tablename__ = "rounds"
    __table_args__ = (
        UniqueConstraint("league_id", "id"),
        # Deferrable, so that one statement can reorder rounds.
        UniqueConstraint("championship_id", "index", deferrable=True),
        ForeignKeyConstraint(
            ["league_id", "championship_id"], ["championships.league_id", "championships.id"]
        ),
        ForeignKeyConstraint(["league_id", "game_id"], ["games.league_id", "games.id"]),
        CheckConstraint("status IN ('open', 'closed')", name="status"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    league_id: Mapped[UUID]
    championship_id: Mapped[UUID]
    index: Mapped[int]
    name: Mapped[str]
    game_id: Mapped[UUID | None]
    status: Mapped[str] = mapped_column(default="open")


class FinalStandingModel(Base):
    __tablename__ = "final_standings"
    __table_args__ = (
        UniqueConstraint("player_id", "championship_id"),
        ForeignKeyConstraint(
            ["league_id", "championship_id"], ["championships.league_id", "championships.id"]
        ),
        ForeignKeyConstraint(["league_id", "player_id"], ["players.league_id", "players.id"]),
    )

    championship_id: Mapped[UUID] = mapped_column(primary_key=True)
    # The index in the `finalStandings` array, which orders players who share a rank.
    index: Mapped[int] = mapped_column(primary_key=True)
    league_id: Mapped[UUID]
    player_id: Mapped[UUID]
    rank: Mapped[int]
    points: Mapped[int]
    round_win_count: Mapped[int]
    rating: Mapped[int]
