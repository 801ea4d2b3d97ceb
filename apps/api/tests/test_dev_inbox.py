import httpx
import pytest

from dev.application import create_dev_app
from dev.console_mailer import ConsoleMailer


@pytest.mark.parametrize(
    ("address", "expected_code"), [("127.0.0.1", "123456"), ("192.0.2.1", "not_found")]
)
async def test_inbox_answers_only_loopback_clients(monkeypatch, tmp_path, address, expected_code):
    monkeypatch.setenv("INBOX_DIRECTORY", str(tmp_path))
    await ConsoleMailer(tmp_path).send_code("ana@example.com", "123456", "en")
    transport = httpx.ASGITransport(create_dev_app(), client=(address, 0))

    async with httpx.AsyncClient(transport=transport, base_url="http://palmares.test") as client:
        response = await client.get("/dev/inbox", params={"email": "Ana@example.com"})

    assert response.json()["code"] == expected_code
