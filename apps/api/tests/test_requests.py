import json
import logging

import pytest

from dev.databases import replace_database_name
from palmares.logs import JsonFormatter


async def test_health_is_ok_when_the_database_answers(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_health_fails_without_the_database(create_client, database_url):
    missing_url = replace_database_name(database_url, "palmares_test_missing")

    async with create_client(database_url=missing_url) as client:
        response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


@pytest.mark.parametrize(("version", "expected_status"), [("0", 426), ("x", 426), ("1", 200)])
async def test_only_a_supported_protocol_version_is_served(client, version, expected_status):
    response = await client.get("/health", headers={"X-Protocol-Version": version})

    assert response.status_code == expected_status


async def test_unknown_path_has_an_error_code(client):
    assert (await client.get("/unknown")).json()["code"] == "not_found"


async def test_nul_byte_in_text_is_an_invalid_request(client, sign_in):
    account = await sign_in()

    response = await client.patch("/me", json={"displayName": "A\0a"}, headers=account.headers)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_request_log_names_the_route_and_not_the_url(client, caplog):
    with caplog.at_level(logging.INFO, "palmares.requests"):
        await client.get("/join/ABC234")

    [record] = (record for record in caplog.records if record.name == "palmares.requests")
    line = JsonFormatter().format(record)
    assert json.loads(line)["route"] == "/join/{code}"
    assert "ABC234" not in line


def test_error_log_omits_the_values_that_postgresql_quotes():
    error = ValueError("duplicate key\nDETAIL: Key (auth_id)=(ana@example.com) already exists")
    record = logging.makeLogRecord({"msg": "failed", "exc_info": (ValueError, error, None)})

    assert json.loads(JsonFormatter().format(record))["error"] == "ValueError: duplicate key"


@pytest.mark.parametrize(
    ("accept_language", "expected_text"),
    [("es-MX,en;q=0.8", "Unirme a la liga"), ("de,en;q=0.8,es;q=0.5", "Join the league")],
)
async def test_join_page_opens_the_app_in_the_readers_language(
    client, accept_language, expected_text
):
    response = await client.get("/join/abc234", headers={"Accept-Language": accept_language})

    assert f'<a href="palmares://join/ABC234">{expected_text}</a>' in response.text


async def test_join_page_does_not_echo_a_malformed_code(client):
    response = await client.get("/join/<EM>AB")

    assert response.status_code == 404
    assert "<EM>" not in response.text
