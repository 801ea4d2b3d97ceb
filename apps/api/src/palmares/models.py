"""The declarative base and the columns that every synced record has."""

from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


class SyncedModel(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]
    # The league's version at this row's last write. Pull selects on it.
    version: Mapped[int] = mapped_column(BigInteger)
    last_change_id: Mapped[UUID | None]
