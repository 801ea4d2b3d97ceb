"""Reads one page of the records that a device lacks. The caller provides a snapshot."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncConnection

from palmares.leagues.models import LeagueModel, MembershipModel, PlayerModel
from palmares.sync.cursor import Cursor, Progress, encode_cursor, get_end_position, get_positions
from palmares.sync.epoch import read_epoch
from palmares.sync.schemas import LeagueRemoval, PullResponse, RecordSet
from palmares.sync.tables import IDS_PARAMETER, RECORD_TABLES, create_record_lists

MAX_PAGE_RECORD_COUNT = 2000
# Each changed league costs a fixed number of queries, so this bounds the queries of a page.
MAX_PAGE_LEAGUE_COUNT = 10

SELECT_LATEST_VERSIONS = (
    select(LeagueModel.id, LeagueModel.latest_version)
    .join(MembershipModel)
    .where(MembershipModel.user_id == bindparam("user_id"))
    .order_by(LeagueModel.id)
)
SELECT_TABLE_VERSIONS = select(*(table.latest_version for table in RECORD_TABLES))
SELECT_FORMER_LEAGUES = select(
    LeagueModel.id,
    LeagueModel.deleted_at,
    exists()
    .where(PlayerModel.league_id == LeagueModel.id, PlayerModel.user_id == bindparam("user_id"))
    .label("was_member"),
).where(LeagueModel.id == IDS_PARAMETER)


@dataclass
class Page:
    records: dict[str, list[Any]] = field(default_factory=create_record_lists)

    @property
    def remaining_count(self) -> int:
        return MAX_PAGE_RECORD_COUNT - sum(map(len, self.records.values()))


async def read_changes(
    connection: AsyncConnection, user_id: UUID, cursor: Cursor | None, held_league_ids: list[UUID]
) -> PullResponse:
    """`held_league_ids` covers a league that the device has pushed and never pulled."""
    epoch = await read_epoch(connection)
    rows = await connection.execute(SELECT_LATEST_VERSIONS, {"user_id": user_id})
    latest_versions = {row.id: row.latest_version for row in rows}
    cursor = cursor or Cursor(epoch=epoch, leagues={})
    is_reset = cursor.epoch != epoch or is_ahead(cursor, latest_versions)
    progress_by_league_id = {
        league_id: 0 if is_reset else cursor.leagues.get(league_id, 0)
        for league_id in latest_versions
    }

    page = Page()
    changed_league_ids = [
        league_id
        for league_id, version in latest_versions.items()
        if progress_by_league_id[league_id] != version
    ]
    for league_id in changed_league_ids[:MAX_PAGE_LEAGUE_COUNT]:
        progress_by_league_id[league_id] = await fill_page(
            connection,
            page,
            league_id,
            progress_by_league_id[league_id],
            latest_versions[league_id],
        )
        if page.remaining_count == 0:
            break

    former_ids = sorted({*cursor.leagues, *held_league_ids} - latest_versions.keys())
    return PullResponse(
        cursor=encode_cursor(Cursor(epoch=epoch, leagues=progress_by_league_id)),
        has_more=progress_by_league_id != latest_versions,
        is_reset=is_reset,
        records=RecordSet(**page.records),
        removals=await read_removals(connection, user_id, former_ids),
    )


def is_ahead(cursor: Cursor, latest_versions: dict[UUID, int]) -> bool:
    """Whether the cursor is ahead of the database: a restore with no epoch rotation."""
    return any(
        version > latest_version
        for league_id, latest_version in latest_versions.items()
        for version, _ in get_positions(cursor.leagues.get(league_id, 0))
    )


async def fill_page(
    connection: AsyncConnection,
    page: Page,
    league_id: UUID,
    progress: Progress,
    latest_version: int,
) -> Progress:
    """Add a league's rows after `progress` to `page`, and return the new progress.

    A table is read only once the tables before it are complete in this snapshot, so a record never
    arrives before one that it refers to. A row written between pages gets a higher version than
    any position, so it is never skipped.
    """
    positions = get_positions(progress)
    # The usual pull brings one match, so this query saves one for each of the other tables.
    versions = (await connection.execute(SELECT_TABLE_VERSIONS, {"league_id": league_id})).one()
    for index, table in enumerate(RECORD_TABLES):
        if get_end_position(versions[index] or 0) > positions[index]:
            records = await table.read_page(
                connection, league_id, positions[index], page.remaining_count
            )
            page.records[table.name] += records
            if page.remaining_count == 0:
                positions[index] = (records[-1].version, records[-1].id)
                return positions
        positions[index] = get_end_position(latest_version)
    return latest_version


async def read_removals(
    connection: AsyncConnection, user_id: UUID, league_ids: list[UUID]
) -> list[LeagueRemoval]:
    """`unknown` covers a league, or a membership, that a restored backup does not hold."""
    if not league_ids:
        return []
    removals = {
        league_id: LeagueRemoval(league_id=league_id, reason="unknown") for league_id in league_ids
    }
    parameters = {"user_id": user_id, "ids": league_ids}
    for league in await connection.execute(SELECT_FORMER_LEAGUES, parameters):
        if league.deleted_at is not None:
            removals[league.id].reason = "deleted"
        elif league.was_member:
            removals[league.id].reason = "removed"
    return list(removals.values())
