from dataclasses import dataclass, field
from uuid import uuid4


@dataclass
class FakeMailer:
    codes: dict = field(default_factory=dict)

    async def send_code(self, email, code, locale):
        self.codes[email] = code


@dataclass(frozen=True)
class Account:
    id: str
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def generate_email():
    return f"{uuid4().hex}@example.com"
