from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from palmares.models import Base, SyncedModel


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


class MediaFileModel(Base):
    """A file that may exist in the media directory. The row outlives the file."""

    __tablename__ = "media_files"

    storage_key: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
