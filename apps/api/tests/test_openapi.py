"""Schemathesis generates valid and invalid requests from the server's OpenAPI document."""

import asyncio
import json
import subprocess
import sys

import pytest

from tests.support.populated_league import populate_league

CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
# These end the session or the league, after which other routes would only answer 401 or 403.
DESTRUCTIVE_OPERATIONS = ["sign_out", "delete_user", "delete_league", "transfer_ownership"]
SELECTIONS = {
    "others": [f"--exclude-operation-id={name}" for name in DESTRUCTIVE_OPERATIONS],
    **{name: [f"--include-operation-id={name}"] for name in DESTRUCTIVE_OPERATIONS},
}


def build_configuration(target):
    """Make most generated ids real ones. A random id would stop at the route's first check."""
    league = target.league
    player_ids = [*league.guest_ids, league.owner_player_id, target.member_player_id]
    values_by_parameter = {
        "path.league_id": [league.id],
        "path.player_id": player_ids,
        "path.key": [target.photo_path.removeprefix("/media/")],
        "query.matchId": [target.match_save["record"]["id"]],
        "body.playerId": player_ids,
        "body.photoId": [target.pending_photo_id],
        "body.code": [league.join_code],
        "body.changes[*].leagueId": [league.id],
    }
    return "".join(
        f'dictionaries."{name}".values = {json.dumps(values)}\n'
        f'parameters."{name}" = {{ dictionary = "{name}", probability = 0.9 }}\n'
        for name, values in values_by_parameter.items()
    )


@pytest.mark.parametrize("selection", SELECTIONS)
async def test_generated_requests_get_documented_responses_and_no_5xx(
    server, league, member, tmp_path, selection
):
    configuration = build_configuration(await populate_league(league, member))
    (tmp_path / "schemathesis.toml").write_text(configuration)

    process = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", "schemathesis.cli", "run"],
        str(server.client.base_url.join("/openapi.json")),
        *["--header", f"Authorization: Bearer {league.owner.account.token}"],
        *SELECTIONS[selection],
        *["--checks", ",".join(CHECKS), "--phases", "fuzzing"],
        *["--seed", "1", "--max-examples", "15", "--suppress-health-check", "all"],
        cwd=tmp_path,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
    )
    output, _ = await process.communicate()

    assert process.returncode == 0, output.decode()
