"""What every change handler receives and returns."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import insert, update
from sqlalchemy.ext.asyncio import AsyncConnection

from palmares.errors import ApiError, ErrorCode
from palmares.leagues.models import LeagueModel
from palmares.rows import Values
from palmares.schemas import SyncedRecord
from palmares.sync.changes import BaseChange
from palmares.sync.tables import Record, RecordTable


@dataclass(frozen=True)
class Outcome:
    """An accepted change. A handler rejects one by raising ApiError."""

    status: Literal["applied", "conflict"]
    warning_code: ErrorCode | None = None


APPLIED = Outcome("applied")
CONFLICT = Outcome("conflict")


def clamp_to_now(instant: datetime) -> datetime:
    return min(instant, datetime.now(UTC))


def get_save_values(change: BaseChange) -> Values:
    """Return the columns that only a save writes; a status change leaves them alone."""
    return {"updated_at": clamp_to_now(change.updated_at), "last_change_id": change.change_id}


def is_conflict(change: BaseChange, stored: SyncedRecord) -> bool:
    return change.base_change_id != stored.last_change_id


def is_superseded(change: BaseChange, stored: SyncedRecord) -> bool:
    """Whether `change` conflicts with a later write, which wins."""
    return is_conflict(change, stored) and clamp_to_now(change.updated_at) < stored.updated_at


@dataclass
class ChangeContext:
    """One member's access to one locked league, for the length of a push."""

    connection: AsyncConnection
    league: LeagueModel
    user_id: UUID
    # Every record that the push writes in this league gets this version.
    version: int
    # Counted on first use, since a count reads every match of the league.
    match_count: int | None = None

    async def find_record(self, table: RecordTable[Record], record_id: UUID) -> Record | None:
        records = await table.read_by_ids(self.connection, self.league.id, [record_id])
        return records[0] if records else None

    async def require_record(self, table: RecordTable[Record], record_id: UUID) -> Record:
        record = await self.find_record(table, record_id)
        if record is None:
            message = f"league {self.league.id} has no record {record_id} in {table.name}"
            raise ApiError(ErrorCode.UNKNOWN_REFERENCE, message)
        return record

    async def insert_record(
        self, table: RecordTable[Any], change: BaseChange, values: Values
    ) -> None:
        """Insert a row. The primary key rejects an id that belongs to another league."""
        columns = {"league_id": self.league.id, "version": self.version, **get_save_values(change)}
        await self.connection.execute(insert(table.model), values | columns)

    async def update_record(self, table: RecordTable[Any], record_id: UUID, values: Values) -> None:
        """Update a row that `find_record` or `require_record` has found in this league."""
        statement = update(table.model).where(table.model.id == record_id)
        await self.connection.execute(statement, values | {"version": self.version})

    async def overwrite_record(
        self, table: RecordTable[Record], change: BaseChange, stored: Record, values: Values
    ) -> Outcome:
        """Save `values` over `stored`. In a conflict the last writer wins."""
        if not is_superseded(change, stored):
            await self.update_record(table, values["id"], values | get_save_values(change))
        return CONFLICT if is_conflict(change, stored) else APPLIED
