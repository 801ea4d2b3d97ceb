from hashlib import sha256
from pathlib import Path

from palmares.auth.schemas import Locale


class ConsoleMailer:
    """Prints each code, and keeps an email's latest in a file that every worker can read."""

    def __init__(self, inbox_directory: Path) -> None:
        self.inbox_directory = inbox_directory

    async def send_code(self, email: str, code: str, locale: Locale) -> None:
        self.get_path(email).write_text(code)
        print(f"Sign-in code for {email}: {code}", flush=True)

    def read_code(self, email: str) -> str | None:
        path = self.get_path(email)
        return path.read_text() if path.exists() else None

    def get_path(self, email: str) -> Path:
        return self.inbox_directory / sha256(email.lower().encode()).hexdigest()
