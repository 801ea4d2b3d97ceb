"""Single-use sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from palmares.auth.hashing import calculate_keyed_hash
from palmares.auth.models import SignInCodeModel
from palmares.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def hash_code(settings: Settings, email: str, code: str) -> str:
    return calculate_keyed_hash(settings, f"code:{email}:{code}")


async def store_code(session: AsyncSession, settings: Settings, email: str, code: str) -> None:
    values = {
        "code_hash": hash_code(settings, email, code),
        "attempt_count": 0,
        "expires_at": func.now() + CODE_LIFETIME,
    }
    await session.execute(
        insert(SignInCodeModel)
        .values(email_hash=calculate_keyed_hash(settings, email), **values)
        .on_conflict_do_update(index_elements=[SignInCodeModel.email_hash], set_=values)
    )


async def consume_code(session: AsyncSession, settings: Settings, email: str, code: str) -> bool:
    """Count an attempt and delete the code if it matches. The caller commits in either case.

    The update locks the row, so concurrent attempts run one after another.
    """
    has_email = SignInCodeModel.email_hash == calculate_keyed_hash(settings, email)
    code_hash = await session.scalar(
        update(SignInCodeModel)
        .where(
            has_email,
            SignInCodeModel.expires_at > func.now(),
            SignInCodeModel.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=SignInCodeModel.attempt_count + 1)
        .returning(SignInCodeModel.code_hash)
    )
    if code_hash is None or not hmac.compare_digest(code_hash, hash_code(settings, email, code)):
        return False
    await session.execute(delete(SignInCodeModel).where(has_email))
    return True
