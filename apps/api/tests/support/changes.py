"""Builds the records and changes that a device would push."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from palmares.schemas import format_instant

CREATED_AT = "2026-01-10T20:00:00.000Z"


def generate_id():
    return str(uuid4())


def get_instant(**offset):
    return format_instant(datetime.now(UTC) + timedelta(**offset))


def build_change(league_id, change_type, **fields):
    return {
        "type": change_type,
        "changeId": generate_id(),
        "baseChangeId": None,
        "leagueId": league_id,
        "updatedAt": get_instant(),
        **fields,
    }


def build_edit(base_change, updated_at=None, **record_fields):
    """Return a save of `base_change`'s record, made by a device that has seen `base_change`."""
    return base_change | {
        "changeId": generate_id(),
        "baseChangeId": base_change["changeId"],
        "updatedAt": updated_at or get_instant(),
        "record": base_change["record"] | record_fields,
    }


def build_player(name="Guest"):
    return {"id": generate_id(), "name": name, "createdAt": CREATED_AT}


def build_league_creation(name="Friday Crew"):
    league = {"id": generate_id(), "name": name, "description": None, "createdAt": CREATED_AT}
    return build_change(
        league["id"], "league.create", record=league, ownerPlayer=build_player("Owner")
    )


def build_game(name="Catan"):
    return {
        "id": generate_id(),
        "catalogueId": 0,
        "name": name,
        "year": None,
        "thumbnailUrl": None,
        "minPlayers": None,
        "maxPlayers": None,
        "isLowestScoreBest": False,
    }


def build_match(game_id, player_ids, **fields):
    """Return a match that `player_ids` finished in that order."""
    match_id = fields.get("id") or generate_id()
    return {
        "id": match_id,
        "gameId": game_id,
        "playedAt": CREATED_AT,
        "utcOffsetMin": 60,
        "durationMin": None,
        "note": None,
        "roundId": None,
        "format": "individual",
        "isRated": True,
        "isCooperativeWin": None,
        "importId": None,
        "createdAt": CREATED_AT,
        "results": [
            {
                "id": generate_id(),
                "matchId": match_id,
                "playerId": player_id,
                "position": position,
                "score": None,
                "teamIndex": None,
            }
            for position, player_id in enumerate(player_ids, start=1)
        ],
        **fields,
    }


def build_photo(match_id):
    return {
        "id": generate_id(),
        "matchId": match_id,
        "width": 2048,
        "height": 1536,
        "createdAt": CREATED_AT,
    }


def build_round(index, game_id=None):
    return {"id": generate_id(), "index": index, "name": f"Round {index + 1}", "gameId": game_id}


def build_championship(rounds):
    return {
        "id": generate_id(),
        "name": "Winter Cup",
        "startDate": "2026-01-01",
        "pointsTable": [10, 7, 5, 3, 1],
        "countedRoundLimit": None,
        "createdAt": CREATED_AT,
        "rounds": rounds,
    }
