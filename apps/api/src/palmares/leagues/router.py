from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from palmares.accounts.service import lock_user
from palmares.auth.dependencies import CurrentUser
from palmares.auth.rate_limits import RequestRateLimiter
from palmares.database import DatabaseSession
from palmares.errors import ErrorCode, NotFoundError
from palmares.events.publisher import notify_league_changed
from palmares.leagues.members import (
    add_member,
    delete_leagues,
    end_membership,
    get_player_membership,
)
from palmares.leagues.merges import merge_players, unmerge_player
from palmares.leagues.models import LeagueModel
from palmares.leagues.schemas import JoinCodeResponse, JoinRequest, JoinResponse, PlayerReference
from palmares.leagues.service import (
    generate_join_code,
    lock_league,
    lock_leagues,
    mark_changed,
    normalize_join_code,
    require_membership,
    require_owner,
)
from palmares.services import AppSettings

router = APIRouter(prefix="/leagues")


async def begin_member_write(
    league_id: UUID, user: CurrentUser, session: DatabaseSession
) -> LeagueModel:
    league = await lock_league(session, league_id)
    await require_membership(session, league_id, user.id)
    # Queued now, so that it reaches members whom the route removes. A refusal rolls it back.
    await notify_league_changed(session, league_id)
    return league


MemberLeague = Annotated[LeagueModel, Depends(begin_member_write)]


async def begin_owner_write(league: MemberLeague, user: CurrentUser) -> LeagueModel:
    require_owner(league, user.id)
    return league


OwnedLeague = Annotated[LeagueModel, Depends(begin_owner_write)]


@router.post("/join")
async def join_league(
    body: JoinRequest,
    user: CurrentUser,
    limiter: RequestRateLimiter,
    session: DatabaseSession,
    settings: AppSettings,
) -> JoinResponse:
    await limiter.limit_by_address("join", settings.join_limit_per_address)
    await limiter.limit_by_key(f"join:user:{user.id}", settings.join_limit_per_user)
    profile = await lock_user(session, user.id)
    leagues = await lock_leagues(session, LeagueModel.join_code == normalize_join_code(body.code))
    if not leagues:
        raise NotFoundError(ErrorCode.INVALID_CODE, "no league has this join code")
    league = leagues[0]
    player_id = await add_member(session, league, profile)
    await notify_league_changed(session, league.id)
    return JoinResponse(league_id=league.id, player_id=player_id)


@router.post("/{league_id}/join-code")
async def regenerate_join_code(league: OwnedLeague, session: DatabaseSession) -> JoinCodeResponse:
    league.join_code = await generate_join_code(session)
    mark_changed(league, league)
    return JoinCodeResponse(join_code=league.join_code)


@router.post("/{league_id}/leave", status_code=204)
async def leave_league(league: MemberLeague, user: CurrentUser, session: DatabaseSession) -> None:
    await end_membership(session, league, await require_membership(session, league.id, user.id))


@router.delete("/{league_id}", status_code=204)
async def delete_league(league: OwnedLeague, session: DatabaseSession) -> None:
    await delete_leagues(session, [league])


@router.put("/{league_id}/owner", status_code=204)
async def transfer_ownership(
    body: PlayerReference, league: OwnedLeague, session: DatabaseSession
) -> None:
    membership = await get_player_membership(session, league.id, body.player_id)
    league.owner_id = membership.user_id
    mark_changed(league, league)


@router.delete("/{league_id}/members/{player_id}", status_code=204)
async def remove_member(player_id: UUID, league: OwnedLeague, session: DatabaseSession) -> None:
    membership = await get_player_membership(session, league.id, player_id)
    await end_membership(session, league, membership)


@router.post("/{league_id}/players/{player_id}/claim", status_code=204)
async def claim_guest(
    player_id: UUID, league: MemberLeague, user: CurrentUser, session: DatabaseSession
) -> None:
    membership = await require_membership(session, league.id, user.id)
    await merge_players(session, league, guest_id=player_id, target_id=membership.player_id)


@router.post("/{league_id}/players/{player_id}/merge", status_code=204)
async def merge_guest(
    player_id: UUID, body: PlayerReference, league: OwnedLeague, session: DatabaseSession
) -> None:
    """Merge the guest in the path into the player in the body."""
    await merge_players(session, league, guest_id=player_id, target_id=body.player_id)


@router.delete("/{league_id}/players/{player_id}/merge", status_code=204)
async def undo_merge(player_id: UUID, league: OwnedLeague, session: DatabaseSession) -> None:
    await unmerge_player(session, league, player_id)
