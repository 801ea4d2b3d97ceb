"""The changes that a device pushes: a union tagged by `type`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from palmares.championships.schemas import ChampionshipFields, CountedMatch, FinalStanding
from palmares.leagues.schemas import LeagueFields, PlayerFields
from palmares.matches.schemas import GameFields, MatchFields
from palmares.media.schemas import PhotoFields
from palmares.schemas import Instant, Schema


class BaseChange(Schema):
    change_id: UUID
    base_change_id: UUID | None
    league_id: UUID
    updated_at: Instant


class LeagueCreateChange(BaseChange):
    type: Literal["league.create"]
    record: LeagueFields
    owner_player: PlayerFields


class LeagueSaveChange(BaseChange):
    type: Literal["league.save"]
    record: LeagueFields


class PlayerSaveChange(BaseChange):
    type: Literal["player.save"]
    record: PlayerFields


class PlayerStatusChange(BaseChange):
    type: Literal["player.archive", "player.unarchive"]
    player_id: UUID


class GameSaveChange(BaseChange):
    type: Literal["game.save"]
    record: GameFields


class MatchSaveChange(BaseChange):
    type: Literal["match.save"]
    record: MatchFields


class MatchStatusChange(BaseChange):
    type: Literal["match.delete", "match.restore", "match.dismissConflict"]
    match_id: UUID


class PhotoAddChange(BaseChange):
    type: Literal["photo.add"]
    record: PhotoFields


class PhotoRemoveChange(BaseChange):
    type: Literal["photo.remove"]
    photo_id: UUID


class ChampionshipSaveChange(BaseChange):
    type: Literal["championship.save"]
    record: ChampionshipFields


class ChampionshipStatusChange(BaseChange):
    type: Literal["championship.start", "championship.delete"]
    championship_id: UUID


class ChampionshipFinishChange(BaseChange):
    type: Literal["championship.finish"]
    championship_id: UUID
    finished_at: Instant
    final_standings: Annotated[list[FinalStanding], Field(max_length=2000)]
    counted_matches: list[CountedMatch]


class RoundStatusChange(BaseChange):
    type: Literal["round.open", "round.close"]
    championship_id: UUID
    round_id: UUID


AnyChange = (
    LeagueCreateChange
    | LeagueSaveChange
    | PlayerSaveChange
    | PlayerStatusChange
    | GameSaveChange
    | MatchSaveChange
    | MatchStatusChange
    | PhotoAddChange
    | PhotoRemoveChange
    | ChampionshipSaveChange
    | ChampionshipStatusChange
    | ChampionshipFinishChange
    | RoundStatusChange
)


class Change(RootModel[AnyChange]):
    root: AnyChange = Field(discriminator="type")
