"""Maps each kind of change to its handler and to the records that it touches."""

from collections.abc import Awaitable, Callable
from typing import Any, assert_never
from uuid import UUID

from palmares.championships.changes import (
    finish_championship,
    save_championship,
    set_championship_status,
    set_round_status,
)
from palmares.leagues.changes import confirm_league, save_league, save_player, set_player_status
from palmares.matches.changes import save_game, save_match, set_match_status
from palmares.media.changes import add_photo, remove_photo
from palmares.sync import changes
from palmares.sync.context import ChangeContext, Outcome
from palmares.sync.tables import (
    CHAMPIONSHIPS,
    GAMES,
    LEAGUES,
    MATCHES,
    PHOTOS,
    PLAYERS,
    RecordTable,
)

HANDLERS: dict[type[changes.AnyChange], Callable[[ChangeContext, Any], Awaitable[Outcome]]] = {
    changes.LeagueCreateChange: confirm_league,
    changes.LeagueSaveChange: save_league,
    changes.PlayerSaveChange: save_player,
    changes.PlayerStatusChange: set_player_status,
    changes.GameSaveChange: save_game,
    changes.MatchSaveChange: save_match,
    changes.MatchStatusChange: set_match_status,
    changes.PhotoAddChange: add_photo,
    changes.PhotoRemoveChange: remove_photo,
    changes.ChampionshipSaveChange: save_championship,
    changes.ChampionshipStatusChange: set_championship_status,
    changes.ChampionshipFinishChange: finish_championship,
    changes.RoundStatusChange: set_round_status,
}


def get_touched_ids(change: changes.AnyChange) -> dict[RecordTable[Any], UUID]:
    match change:
        case changes.LeagueCreateChange():
            return {LEAGUES: change.league_id, PLAYERS: change.owner_player.id}
        case changes.LeagueSaveChange():
            return {LEAGUES: change.league_id}
        case changes.PlayerSaveChange():
            return {PLAYERS: change.record.id}
        case changes.PlayerStatusChange():
            return {PLAYERS: change.player_id}
        case changes.GameSaveChange():
            return {GAMES: change.record.id}
        case changes.MatchSaveChange():
            return {MATCHES: change.record.id}
        case changes.MatchStatusChange():
            return {MATCHES: change.match_id}
        case changes.PhotoAddChange():
            return {PHOTOS: change.record.id}
        case changes.PhotoRemoveChange():
            return {PHOTOS: change.photo_id}
        case changes.ChampionshipSaveChange():
            return {CHAMPIONSHIPS: change.record.id}
        case (
            changes.ChampionshipStatusChange()
            | changes.ChampionshipFinishChange()
            | changes.RoundStatusChange()
        ):
            return {CHAMPIONSHIPS: change.championship_id}
        case _:
            assert_never(change)
