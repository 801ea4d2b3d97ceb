from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    CheckConstraint,
    Double,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from palmares.models import Base, SyncedModel


class GameModel(SyncedModel):
    __tablename__ = "games"
    __table_args__ = (
        UniqueConstraint("league_id", "id"),
        Index(None, "league_id", "version", "id"),
    )

    league_id: Mapped[UUID] = mapped_column(ForeignKey("leagues.id"))
    catalogue_id: Mapped[int]
    name: Mapped[str]
    year: Mapped[int | None]
    thumbnail_url: Mapped[str | None]
    min_players: Mapped[int | None]
    max_players: Mapped[int | None]
    is_lowest_score_best: Mapped[bool]


class MatchModel(SyncedModel):
    __tablename__ = "matches"
    __table_args__ = (
        UniqueConstraint("league_id", "id"),
        Index(None, "league_id", "version", "id"),
        ForeignKeyConstraint(["league_id", "game_id"], ["games.league_id", "games.id"]),
        ForeignKeyConstraint(["league_id", "round_id"], ["rounds.league_id", "rounds.id"]),
        CheckConstraint("format IN ('individual', 'teams', 'cooperative')", name="format"),
        CheckConstraint(
            "(format = 'cooperative') = (is_cooperative_win IS NOT NULL)", name="cooperative_win"
        ),
        CheckConstraint("NOT (format = 'cooperative' AND is_rated)", name="cooperative_unrated"),
    )

    league_id: Mapped[UUID] = mapped_column(ForeignKey("leagues.id"))
    game_id: Mapped[UUID]
    round_id: Mapped[UUID | None] = mapped_column(index=True)
    played_at: Mapped[datetime]
    utc_offset_min: Mapped[int]
    duration_min: Mapped[int | None]
    note: Mapped[str | None]
    format: Mapped[str]
    is_rated: Mapped[bool]
    is_cooperative_win: Mapped[bool | None]
    import_id: Mapped[UUID | None]
    logged_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    has_conflict: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class MatchResultModel(Base):
    __tablename__ = "match_results"
    __table_args__ = (
        ForeignKeyConstraint(["league_id", "match_id"], ["matches.league_id", "matches.id"]),
        ForeignKeyConstraint(["league_id", "player_id"], ["players.league_id", "players.id"]),
        UniqueConstraint("player_id", "match_id"),
        CheckConstraint("position BETWEEN 1 AND 12", name="position"),
    )

    match_id: Mapped[UUID] = mapped_column(primary_key=True)
    # The index in the match's `results` array.
    index: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[UUID]
    league_id: Mapped[UUID]
    player_id: Mapped[UUID]
    position: Mapped[int]
    score: Mapped[float | None] = mapped_column(Double)
    team_index: Mapped[int | None]


class MatchRevisionModel(Base):
    """An audit entry. Both versions are `MatchFields` snapshots, which name people by id only."""

    __tablename__ = "match_revisions"
    __table_args__ = (
        ForeignKeyConstraint(["league_id", "match_id"], ["matches.league_id", "matches.id"]),
        Index(None, "league_id", "created_at"),
        CheckConstraint("action IN ('edit', 'delete', 'restore', 'conflict')", name="action"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    league_id: Mapped[UUID]
    match_id: Mapped[UUID] = mapped_column(index=True)
    action: Mapped[str]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
    replaced_version: Mapped[dict[str, Any]] = mapped_column(JSONB)
    resulting_version: Mapped[dict[str, Any]] = mapped_column(JSONB)
