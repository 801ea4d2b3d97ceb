from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from palmares.models import Base


class AppliedChangeModel(Base):
    """The result of an accepted change. Never expired: a device may retry at any later time."""

    __tablename__ = "applied_changes"
    __table_args__ = (CheckConstraint("status IN ('applied', 'conflict')", name="status"),)

    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    league_id: Mapped[UUID] = mapped_column(ForeignKey("leagues.id"), primary_key=True)
    status: Mapped[str]
    warning_code: Mapped[str | None]


class EpochModel(Base):
    """The server epoch: no row until the first rotation, then exactly one."""

    __tablename__ = "epochs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
