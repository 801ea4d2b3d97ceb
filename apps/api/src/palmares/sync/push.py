"""Applies a device's changes, each in its own savepoint, and reports each one's result."""

import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable, Sequence
from contextlib import asynccontextmanager
from typing import Any
from uuid import UUID

from psycopg.errors import ForeignKeyViolation
from pydantic import ValidationError
from sqlalchemy import insert, select
from sqlalchemy.exc import DataError, IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from palmares.accounts.service import lock_user
from palmares.auth.models import UserModel
from palmares.errors import ApiError, ErrorCode
from palmares.events.publisher import notify_league_changed
from palmares.leagues.changes import create_league_if_missing
from palmares.leagues.service import increment_version, lock_league, require_membership
from palmares.schemas import Schema
from palmares.sync.changes import AnyChange, Change, LeagueCreateChange
from palmares.sync.context import ChangeContext
from palmares.sync.handlers import HANDLERS, get_touched_ids
from palmares.sync.models import AppliedChangeModel
from palmares.sync.schemas import ChangeResult, PushResponse, RecordSet
from palmares.sync.tables import RecordTable, build_id_filter, create_record_lists

logger = logging.getLogger(__name__)

NIL_UUID = UUID(int=0)
SELECT_APPLIED_CHANGES = select(AppliedChangeModel).where(
    build_id_filter(AppliedChangeModel.change_id, AppliedChangeModel.league_id)
)

# A league's changes, and their results, by their index in the request.
IndexedChanges = dict[int, AnyChange]
IndexedResults = dict[int, ChangeResult]


class ChangeIdentity(Schema):
    change_id: UUID


async def apply_changes(
    session: AsyncSession, user_id: UUID, raw_changes: Sequence[object]
) -> PushResponse:
    results: IndexedResults = {}
    changes_by_league_id: dict[UUID, IndexedChanges] = defaultdict(dict)
    for index, raw_change in enumerate(raw_changes):
        try:
            change = Change.model_validate(raw_change).root
        except ValidationError:
            error = ApiError(ErrorCode.INVALID_RECORD, "the change does not match its schema")
            results[index] = create_rejection(read_change_id(raw_change), error)
        else:
            changes_by_league_id[change.league_id][index] = change

    user = await lock_user(session, user_id)
    records = create_record_lists()
    # Leagues share no records, so reordering them is safe. Locking in id order avoids deadlocks.
    for league_id, changes in sorted(changes_by_league_id.items()):
        results |= await create_league(session, user, changes)
        remaining = {index: change for index, change in changes.items() if index not in results}
        results |= await apply_league_changes(session, user_id, league_id, remaining, records)
    return PushResponse(
        results=[results[index] for index in sorted(results)], records=RecordSet(**records)
    )


def read_change_id(raw_change: object) -> UUID:
    try:
        return ChangeIdentity.model_validate(raw_change).change_id
    except ValidationError:
        return NIL_UUID


def create_rejection(change_id: UUID, error: ApiError) -> ChangeResult:
    logger.info("rejected change %s with %s: %s", change_id, error.code, error.message)
    return ChangeResult(change_id=change_id, status="rejected", code=error.code, warning_code=None)


@asynccontextmanager
async def isolate_change(connection: AsyncConnection) -> AsyncIterator[None]:
    """Roll back a failed change alone, and raise ApiError for data that the database refuses.

    The savepoint is the connection's: the session's would expire the locked league on rollback.
    """
    try:
        async with connection.begin_nested():
            yield
    except (DataError, IntegrityError) as error:
        is_reference = isinstance(error.orig, ForeignKeyViolation)
        code = ErrorCode.UNKNOWN_REFERENCE if is_reference else ErrorCode.INVALID_RECORD
        raise ApiError(code, f"the database raised {type(error.orig).__name__}") from error


async def create_league(
    session: AsyncSession, user: UserModel, changes: IndexedChanges
) -> IndexedResults:
    """Run any `league.create` among `changes`, and return the rejections."""
    rejections = {}
    for index, change in changes.items():
        if isinstance(change, LeagueCreateChange):
            try:
                async with isolate_change(await session.connection()):
                    await create_league_if_missing(session, user, change)
            except ApiError as error:
                rejections[index] = create_rejection(change.change_id, error)
    return rejections


async def apply_league_changes(
    session: AsyncSession,
    user_id: UUID,
    league_id: UUID,
    changes: IndexedChanges,
    records: dict[str, list[Any]],
) -> IndexedResults:
    """Apply `changes` in order, and add the records that the accepted ones touch to `records`."""
    connection = await session.connection()
    try:
        league = await lock_league(session, league_id)
        await require_membership(session, league_id, user_id)
    except ApiError as error:
        # A member who was removed after a lost response still learns what was accepted.
        recorded = await read_recorded_results(connection, league_id, changes.values())
        return {
            index: recorded.get(change.change_id) or create_rejection(change.change_id, error)
            for index, change in changes.items()
        }

    # Read under the lock, so that a concurrent duplicate has either committed or not started.
    recorded = await read_recorded_results(connection, league_id, changes.values())
    context = ChangeContext(connection, league, user_id, version=league.latest_version + 1)
    accepted: dict[UUID, ChangeResult] = {}
    results = {}
    for index, change in changes.items():
        result = recorded.get(change.change_id) or accepted.get(change.change_id)
        if result is None:
            result = await apply_change(context, change)
            if result.status != "rejected":
                accepted[change.change_id] = result
        results[index] = result

    if accepted:
        await record_results(connection, league_id, accepted.values())
        increment_version(league)
        await session.flush()
        await notify_league_changed(session, league_id)
    accepted_changes = [changes[index] for index in changes if results[index].status != "rejected"]
    for table, ids in group_touched_ids(accepted_changes).items():
        records[table.name] += await table.read_by_ids(connection, league_id, ids)
    return results


async def apply_change(context: ChangeContext, change: AnyChange) -> ChangeResult:
    try:
        async with isolate_change(context.connection):
            outcome = await HANDLERS[type(change)](context, change)
    except ApiError as error:
        return create_rejection(change.change_id, error)
    return ChangeResult(
        change_id=change.change_id,
        status=outcome.status,
        code=None,
        warning_code=outcome.warning_code,
    )


async def read_recorded_results(
    connection: AsyncConnection, league_id: UUID, changes: Iterable[AnyChange]
) -> dict[UUID, ChangeResult]:
    rows = await connection.execute(
        SELECT_APPLIED_CHANGES,
        {"league_id": league_id, "ids": [change.change_id for change in changes]},
    )
    return {row["change_id"]: ChangeResult(**row, code=None) for row in rows.mappings()}


async def record_results(
    connection: AsyncConnection, league_id: UUID, results: Iterable[ChangeResult]
) -> None:
    rows = [result.model_dump(exclude={"code"}) | {"league_id": league_id} for result in results]
    await connection.execute(insert(AppliedChangeModel), rows)


def group_touched_ids(changes: Iterable[AnyChange]) -> dict[RecordTable[Any], set[UUID]]:
    ids_by_table = defaultdict(set)
    for change in changes:
        for table, record_id in get_touched_ids(change).items():
            ids_by_table[table].add(record_id)
    return ids_by_table
