from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, func
from sqlalchemy.dialects.postgresql import insert

from palmares.auth.hashing import calculate_keyed_hash
from palmares.auth.models import RateLimitModel
from palmares.database import AppDatabase, Database
from palmares.errors import ErrorCode, RateLimitedError
from palmares.services import AppSettings
from palmares.settings import Settings

WINDOW = timedelta(hours=1)
IPV6_SUBNET_PREFIX_LENGTH = 64


def get_address_key(host: str) -> str:
    """Return the subnet of an IPv6 `host`, since one client can use every address in it."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(
        address.ipv4_mapped or IPv6Network((address, IPV6_SUBNET_PREFIX_LENGTH), strict=False)
    )


@dataclass(frozen=True)
class RateLimiter:
    """Counts in autocommit mode, so a request that fails afterwards still counts.

    Call it before the request's session runs its first query: see `Database`.
    """

    request: Request
    database: Database
    settings: Settings

    async def limit_by_address(self, action: str, limit: int) -> None:
        # Behind a trusted proxy, uvicorn has already replaced this with the forwarded address.
        host = self.request.client.host if self.request.client else ""
        await self.limit_by_key(f"{action}:address:{get_address_key(host)}", limit)

    async def limit_by_key(self, key: str, limit: int) -> None:
        is_expired = RateLimitModel.expires_at <= func.now()
        window_end = func.now() + WINDOW
        statement = (
            insert(RateLimitModel)
            .values(
                key_hash=calculate_keyed_hash(self.settings, key),
                request_count=1,
                expires_at=window_end,
            )
            .on_conflict_do_update(
                index_elements=[RateLimitModel.key_hash],
                set_={
                    "request_count": case((is_expired, 1), else_=RateLimitModel.request_count + 1),
                    "expires_at": case((is_expired, window_end), else_=RateLimitModel.expires_at),
                },
            )
            .returning(RateLimitModel.request_count)
        )
        async with self.database.autocommit_engine.connect() as connection:
            request_count = (await connection.execute(statement)).scalar_one()
        if request_count > limit:
            raise RateLimitedError(ErrorCode.RATE_LIMITED, f"more than {limit} requests in an hour")


async def get_rate_limiter(
    request: Request, database: AppDatabase, settings: AppSettings
) -> RateLimiter:
    return RateLimiter(request, database, settings)


RequestRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
