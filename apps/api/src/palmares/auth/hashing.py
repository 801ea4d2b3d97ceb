import hmac

from palmares.settings import Settings


def calculate_keyed_hash(settings: Settings, value: str) -> str:
    """A plain hash would not hide a 6-digit code, an address or a known email."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, value.encode(), "sha256").hexdigest()
