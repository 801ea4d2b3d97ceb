from dataclasses import dataclass, field
from uuid import uuid4


@dataclass
class FakeMailer:
    codes: dict = field(default_factory=dict)

    async def send_code(self, email, code, locale):
        self.codes[email] = code

    def get_code(self, email):
        return self.codes[email]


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


async def sign_in_with_code(client, inbox, email):
    (await client.post("/auth/code", json={"email": email})).raise_for_status()
    body = {"email": email, "code": inbox.get_code(email)}
    session = (await client.post("/auth/verify", json=body)).raise_for_status().json()
    return Account(id=session["user"]["id"], email=email, token=session["token"])
