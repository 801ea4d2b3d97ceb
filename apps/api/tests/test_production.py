import re
import subprocess

from tests.support.devices import Device, create_league
from tests.support.servers import COMMAND, TIMEOUT_SECONDS, build_environment, wait_until


async def test_new_user_goes_from_sign_in_to_a_synced_match(server):
    account = await server.sign_in()
    league = await create_league(Device(server.client, account))
    save = league.build_match_save()

    await league.owner.apply(save)

    match = await Device(server.client, account).pull_record("matches", save["record"]["id"])
    assert match["results"] == save["record"]["results"]


async def test_log_holds_no_token_code_or_email(server):
    account = await server.sign_in()
    league = await create_league(Device(server.client, account))
    await server.client.get(f"/join/{league.join_code}")

    async with server.subscribe(account):
        log = server.log_path.read_text()

    assert '"route": "/auth/verify"' in log
    for secret in (account.token, account.email, league.join_code):
        assert secret not in log
    assert not re.search(rf"\b{server.inbox.get_code(account.email)}\b", log)


async def test_client_address_is_the_one_that_the_proxy_appended(server):
    await server.client.get("/health", headers={"X-Forwarded-For": "192.0.2.7, 192.0.2.8"})

    async def read_addresses():
        return re.findall(r'"client_address": "(192[^"]+)"', server.log_path.read_text())

    assert await wait_until(read_addresses) == ["192.0.2.8"]


async def test_dev_inbox_is_absent(server):
    account = await server.sign_in()

    response = await server.client.get("/dev/inbox", params={"email": account.email})

    assert response.status_code == 404


def test_server_exits_without_a_required_setting(settings):
    environment = build_environment(settings, smtp_port=1) | {"SMTP_HOST": ""}

    result = subprocess.run(
        [*COMMAND, "--port", "0", "--workers", "2"],
        env=environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert "invalid settings" in result.stderr
    assert "Application startup complete" not in result.stderr
