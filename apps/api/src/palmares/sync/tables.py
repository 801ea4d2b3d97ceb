"""Reads the synced tables as API records, with SQLAlchemy Core: the ORM is too slow for pulls."""

from collections import defaultdict
from collections.abc import Collection
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Uuid,
    and_,
    any_,
    bindparam,
    func,
    select,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import InstrumentedAttribute

from palmares.championships.models import ChampionshipModel, FinalStandingModel, RoundModel
from palmares.championships.schemas import Championship
from palmares.leagues.models import LeagueModel, PlayerModel
from palmares.leagues.schemas import League, Player
from palmares.matches.models import GameModel, MatchModel, MatchResultModel
from palmares.matches.schemas import Game, Match
from palmares.media.models import PhotoModel
from palmares.media.schemas import Photo
from palmares.models import SyncedModel
from palmares.rows import Values, read_rows
from palmares.schemas import SyncedRecord

Record = TypeVar("Record", bound=SyncedRecord)

IDS_PARAMETER = any_(bindparam("ids", type_=ARRAY(Uuid)))


def build_id_filter(
    record_id: InstrumentedAttribute[UUID], league_id: InstrumentedAttribute[UUID]
) -> ColumnElement[bool]:
    """Match the rows in the `ids` parameter that belong to the `league_id` parameter.

    IS NOT DISTINCT FROM cannot use an index, which leaves the primary key. With `=`, the planner
    scans the whole league for each lookup whenever its statistics take the league for a small one.
    """
    return and_(record_id == IDS_PARAMETER, league_id.is_not_distinct_from(bindparam("league_id")))


class ChildTable:
    """A table whose rows are an array field of a record, in the order of their `index`."""

    def __init__(self, field_name: str, parent_id: InstrumentedAttribute[UUID]) -> None:
        self.field_name = field_name
        self.parent_id_name = parent_id.key
        model = parent_id.class_
        self.statement = (
            select(model.__table__).where(parent_id == IDS_PARAMETER).order_by(model.index)
        )

    async def attach_rows(self, connection: AsyncConnection, parents: list[Values]) -> None:
        parameters = {"ids": [parent["id"] for parent in parents]}
        rows_by_parent_id = defaultdict(list)
        for row in await read_rows(connection, self.statement, parameters):
            rows_by_parent_id[row[self.parent_id_name]].append(row)
        for parent in parents:
            parent[self.field_name] = rows_by_parent_id[parent["id"]]


class RecordTable(Generic[Record]):
    """A synced table. Every read is limited to one league."""

    def __init__(
        self,
        model: type[SyncedModel],
        league_id: InstrumentedAttribute[UUID],
        adapter: TypeAdapter[list[Record]],
        *children: ChildTable,
    ) -> None:
        self.model = model
        # Also the name of the table's field in RecordSet.
        self.name: str = model.__tablename__
        self.adapter = adapter
        self.children = children
        self.select_by_ids = select(model.__table__).where(build_id_filter(model.id, league_id))
        self.latest_version = (
            select(func.max(model.version))
            .where(league_id == bindparam("league_id"))
            .scalar_subquery()
        )
        self.select_page = (
            select(model.__table__)
            .where(
                league_id == bindparam("league_id"),
                tuple_(model.version, model.id) > tuple_(bindparam("version"), bindparam("id")),
            )
            .order_by(model.version, model.id)
            .limit(bindparam("limit"))
        )

    async def read_by_ids(
        self, connection: AsyncConnection, league_id: UUID, ids: Collection[UUID]
    ) -> list[Record]:
        parameters = {"league_id": league_id, "ids": list(ids)}
        return await self.read_records(connection, self.select_by_ids, parameters)

    async def read_page(
        self, connection: AsyncConnection, league_id: UUID, after: tuple[int, UUID], limit: int
    ) -> list[Record]:
        """Return the first `limit` records whose (version, id) is greater than `after`."""
        parameters = {"league_id": league_id, "version": after[0], "id": after[1], "limit": limit}
        return await self.read_records(connection, self.select_page, parameters)

    async def read_records(
        self, connection: AsyncConnection, statement: Select[Any], parameters: Values
    ) -> list[Record]:
        rows = await read_rows(connection, statement, parameters)
        if rows:
            for child in self.children:
                await child.attach_rows(connection, rows)
        return self.adapter.validate_python(rows)


LEAGUES = RecordTable(LeagueModel, LeagueModel.id, TypeAdapter(list[League]))
PLAYERS = RecordTable(PlayerModel, PlayerModel.league_id, TypeAdapter(list[Player]))
GAMES = RecordTable(GameModel, GameModel.league_id, TypeAdapter(list[Game]))
CHAMPIONSHIPS = RecordTable(
    ChampionshipModel,
    ChampionshipModel.league_id,
    TypeAdapter(list[Championship]),
    ChildTable("rounds", RoundModel.championship_id),
    ChildTable("final_standings", FinalStandingModel.championship_id),
)
MATCHES = RecordTable(
    MatchModel,
    MatchModel.league_id,
    TypeAdapter(list[Match]),
    ChildTable("results", MatchResultModel.match_id),
)
PHOTOS = RecordTable(PhotoModel, PhotoModel.league_id, TypeAdapter(list[Photo]))

# Each table comes after the tables that it refers to.
RECORD_TABLES: list[RecordTable[Any]] = [LEAGUES, PLAYERS, GAMES, CHAMPIONSHIPS, MATCHES, PHOTOS]


def create_record_lists() -> dict[str, list[Any]]:
    """Return the fields of an empty RecordSet."""
    return {table.name: [] for table in RECORD_TABLES}
