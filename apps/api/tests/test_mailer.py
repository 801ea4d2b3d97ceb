import pytest

from palmares.auth.mailer import SmtpMailer
from palmares.errors import UnavailableError
from palmares.settings import SmtpSettings
from tests.smtp import run_smtp_server


@pytest.fixture
async def inbox():
    async with run_smtp_server() as inbox:
        yield inbox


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
