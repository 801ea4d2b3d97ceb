import pytest
from pydantic import ValidationError

from palmares.settings import Settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///palmares",
    "SECRET_KEY": "0123456789abcdef" * 4,
    "PUBLIC_URL": "https://palmares.test",
    "MEDIA_DIRECTORY": "media",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_empty_required_setting_is_refused(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize("key", ["0123456789abcdef", "x" * 64, "CHANGE-this-before-you-deploy-it!"])
def test_weak_secret_key_is_refused_without_being_printed(monkeypatch, key):
    monkeypatch.setenv("SECRET_KEY", key)

    with pytest.raises(ValidationError, match="SECRET_KEY") as error:
        Settings()

    assert key not in str(error.value)
