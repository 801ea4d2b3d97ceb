import ssl

import pytest
import trustme

from palmares.auth.mailer import SmtpMailer
from palmares.errors import UnavailableError
from palmares.settings import SmtpSettings
from tests.support.smtp import run_smtp_server


@pytest.fixture
async def inbox():
    async with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture
def certificate_authority(tmp_path, monkeypatch):
    """A certificate authority that the mailer trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


def run_tls_server(security, certificate):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(context)
    if security == "starttls":
        return run_smtp_server(tls_context=context, require_starttls=True)
    # aiosmtpd recognizes only STARTTLS as TLS.
    return run_smtp_server(implicit_tls_context=context, auth_require_tls=False)


def create_mailer(inbox, **settings):
    return SmtpMailer(
        SmtpSettings(host="127.0.0.1", port=inbox.port, sender="codes@example.com", **settings)
    )


@pytest.mark.parametrize(
    ("locale", "expected_subject", "expected_text"),
    [
        ("en", "Your Palmarés sign-in code", "Your code is 012345"),
        ("es", "Tu código para entrar en Palmarés", "Tu código es 012345"),
    ],
)
async def test_email_is_in_the_users_language(inbox, locale, expected_subject, expected_text):
    await create_mailer(inbox, security="none").send_code("ana@example.com", "012345", locale)

    [message] = inbox.messages
    assert (message["To"], message["Subject"]) == ("ana@example.com", expected_subject)
    assert expected_text in message.get_content()


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_mailer_logs_in_and_delivers_over_tls(certificate_authority, security):
    async with run_tls_server(security, certificate_authority.issue_cert("127.0.0.1")) as inbox:
        mailer = create_mailer(inbox, security=security, username="palmares", password="hunter2")

        await mailer.send_code("ana@example.com", "012345", "en")

    assert inbox.logins == [("palmares", "hunter2")]
    assert inbox.get_code("ana@example.com") == "012345"


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_server_with_another_hosts_certificate_gets_no_password(
    certificate_authority, security
):
    async with run_tls_server(security, certificate_authority.issue_cert("other.test")) as inbox:
        mailer = create_mailer(inbox, security=security, username="palmares", password="hunter2")

        with pytest.raises(UnavailableError):
            await mailer.send_code("ana@example.com", "012345", "en")

    assert (inbox.logins, inbox.messages) == ([], [])


async def test_default_security_sends_nothing_to_a_server_without_starttls(inbox):
    with pytest.raises(UnavailableError):
        await create_mailer(inbox).send_code("ana@example.com", "012345", "en")

    assert inbox.messages == []


async def test_smtp_hang_ends_in_a_coded_error(inbox):
    inbox.is_responsive.clear()
    mailer = create_mailer(inbox, security="none", timeout_seconds=0.2)

    with pytest.raises(UnavailableError) as error:
        await mailer.send_code("ana@example.com", "012345", "en")

    assert error.value.code == "email_unavailable"
