"""Observes what the server does in PostgreSQL."""

from contextlib import contextmanager

from sqlalchemy import event, text

from tests.support.servers import wait_until

COUNT_BLOCKED_BACKENDS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_blocked_backends(database, expected_count):
    async def has_expected_count():
        async with database.engine.begin() as connection:
            return await connection.scalar(COUNT_BLOCKED_BACKENDS) >= expected_count

    await wait_until(has_expected_count)


@contextmanager
def record_statements(database):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(database.engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(database.engine.sync_engine, "before_cursor_execute", record_statement)
