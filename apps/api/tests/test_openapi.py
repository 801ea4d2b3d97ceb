"""Schemathesis generates valid and invalid requests from the server's OpenAPI document."""

import asyncio
import subprocess
import sys

import pytest

from tests.populated_league import populate_league

CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
# These end the session or the league, after which other routes would only answer 401 or 403.
DESTRUCTIVE_OPERATIONS = "^(sign_out|delete_user|delete_league|transfer_ownership)$"


@pytest.mark.parametrize("selection", ["--exclude", "--include"])
async def test_generated_requests_get_documented_responses_and_no_5xx(
    server, league, member, tmp_path, selection
):
    await populate_league(league, member)
    (tmp_path / "schemathesis.toml").write_text(f'[parameters]\nleague_id = "{league.id}"\n')

    process = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", "schemathesis.cli", "run"],
        str(server.client.base_url.join("/openapi.json")),
        *["--header", f"Authorization: Bearer {league.owner.account.token}"],
        *[f"{selection}-operation-id-regex", DESTRUCTIVE_OPERATIONS],
        *["--checks", ",".join(CHECKS), "--phases", "fuzzing"],
        *["--seed", "1", "--max-examples", "15", "--suppress-health-check", "all"],
        cwd=tmp_path,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
    )
    output, _ = await process.communicate()

    assert process.returncode == 0, output.decode()
