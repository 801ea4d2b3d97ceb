from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from palmares.models import SyncedModel


class PhotoModel(SyncedModel):
    __tablename__ = "photos"
    __table_args__ = (
        Index(None, "league_id", "version", "id"),
        ForeignKeyConstraint(["league_id", "match_id"], ["matches.league_id", "matches.id"]),
    )

    league_id: Mapped[UUID] = mapped_column(ForeignKey("leagues.id"))
    match_id: Mapped[UUID] = mapped_column(index=True)
    # Null until the bytes are uploaded.
    storage_key: Mapped[str | None] = mapped_column(unique=True)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
