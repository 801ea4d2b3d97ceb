import asyncio
from dataclasses import dataclass

import pytest

from tests.changes import (
    CREATED_AT,
    build_championship,
    build_edit,
    build_game,
    build_photo,
    build_round,
    generate_id,
    get_instant,
)
from tests.devices import League


@dataclass(frozen=True)
class Season:
    """Builds the changes of one championship of two rounds. The second takes one game only."""

    league: League
    save: dict

    @property
    def id(self):
        return self.save["record"]["id"]

    @property
    def rounds(self):
        return self.save["record"]["rounds"]

    def build_change(self, change_type, **fields):
        return self.league.build_change(change_type, championshipId=self.id, **fields)

    def build_round_change(self, change_type, index=0):
        return self.build_change(change_type, roundId=self.rounds[index]["id"])

    def build_match_save(self, index=0, **fields):
        return self.league.build_match_save(roundId=self.rounds[index]["id"], **fields)

    def build_finish(self, *match_saves):
        return self.build_change(
            "championship.finish",
            finishedAt=CREATED_AT,
            finalStandings=[
                {"playerId": player_id, "rank": 1, "points": 10, "roundWinCount": 1, "rating": 1000}
                for player_id in self.league.guest_ids
            ],
            countedMatches=[
                {"matchId": save["record"]["id"], "lastChangeId": save["changeId"]}
                for save in match_saves
            ],
        )

    async def pull(self):
        return await self.league.owner.pull_record("championships", self.id)


@pytest.fixture
def unsaved_season(league):
    championship = build_championship([build_round(0), build_round(1, league.game_id)])
    return Season(league, league.build_change("championship.save", record=championship))


@pytest.fixture
async def draft(owner, unsaved_season):
    await owner.apply(unsaved_season.save)
    return unsaved_season


@pytest.fixture
async def season(owner, draft):
    await owner.apply(draft.build_change("championship.start"))
    return draft


@pytest.fixture
async def other_game_id(owner, league):
    game = build_game("Azul")
    await owner.apply(league.build_change("game.save", record=game))
    return game["id"]


async def test_a_new_championship_is_a_draft_with_no_final_standings(draft):
    championship = await draft.pull()

    assert (championship["status"], championship["finalStandings"]) == ("draft", None)


async def test_a_whole_season_loads_in_one_push(owner, unsaved_season):
    season = unsaved_season
    saves = [season.build_match_save(0), season.build_match_save(1, isRated=False)]
    finish = season.build_finish(*saves)

    await owner.apply(
        season.save,
        season.build_change("championship.start"),
        *saves,
        season.build_round_change("round.close"),
        finish,
    )

    championship = await season.pull()
    assert (championship["status"], championship["finishedAt"]) == ("finished", CREATED_AT)
    assert championship["finalStandings"] == finish["finalStandings"]
    assert [round_["status"] for round_ in championship["rounds"]] == ["closed", "open"]


async def test_only_the_owner_runs_a_championship(member, season):
    outcomes = await member.push_for_outcomes(
        build_edit(season.save, name="Mine"),
        season.build_change("championship.start"),
        season.build_change("championship.delete"),
        season.build_round_change("round.close"),
        season.build_finish(),
    )

    assert outcomes == ["not_owner"] * 5


async def test_a_draft_takes_no_match_close_or_finish(owner, draft):
    outcomes = await owner.push_for_outcomes(
        draft.build_match_save(), draft.build_round_change("round.close"), draft.build_finish()
    )

    assert outcomes == ["championship_not_active"] * 3


async def test_an_offline_match_that_reaches_a_closed_round_is_saved_without_it(
    owner, member, season
):
    await owner.apply(season.build_round_change("round.close"))

    response = await member.push(season.build_match_save())

    [result], [match] = response["results"], response["records"]["matches"]
    assert (result["status"], result["warningCode"]) == ("applied", "round_closed")
    assert match["roundId"] is None


async def test_an_offline_match_outlives_its_removed_round(owner, member, season):
    await owner.apply(build_edit(season.save, rounds=season.rounds[:1]))

    response = await member.push(season.build_match_save(1))

    assert response["results"][0]["warningCode"] == "unknown_reference"
    assert response["records"]["matches"][0]["roundId"] is None


async def test_a_reopened_round_takes_matches(owner, season):
    outcomes = await owner.push_for_outcomes(
        season.build_round_change("round.close"),
        season.build_round_change("round.open"),
        season.build_match_save(),
    )

    assert outcomes == ["applied"] * 3


async def test_an_edited_match_stays_in_its_closed_round(owner, season):
    save = season.build_match_save()
    await owner.apply(save, season.build_round_change("round.close"))

    response = await owner.push(build_edit(save, note="edited"))

    assert response["records"]["matches"][0]["roundId"] == season.rounds[0]["id"]


async def test_a_round_with_a_game_rejects_other_games(owner, season, other_game_id):
    outcomes = await owner.push_for_outcomes(season.build_match_save(1, gameId=other_game_id))

    assert outcomes == ["wrong_round_game"]


async def test_a_save_reorders_rounds_and_keeps_every_status(owner, season):
    first, second = season.rounds
    await owner.apply(season.build_round_change("round.close"))

    await owner.apply(
        build_edit(
            season.save, rounds=[second | {"index": 0}, first | {"index": 1}, build_round(2)]
        )
    )

    championship = await season.pull()
    assert championship["status"] == "active"
    assert [round_["status"] for round_ in championship["rounds"]] == ["open", "closed", "open"]


async def test_an_older_conflicting_save_changes_no_round(owner, season):
    await owner.apply(build_edit(season.save, name="Newer"))

    outcomes = await owner.push_for_outcomes(
        build_edit(season.save, get_instant(hours=-1), rounds=season.rounds[:1])
    )

    assert outcomes == ["conflict"]
    assert len((await season.pull())["rounds"]) == 2


async def test_a_round_with_matches_keeps_its_existence_and_game(owner, season, other_game_id):
    first, second = season.rounds
    await owner.apply(season.build_match_save(1))

    outcomes = await owner.push_for_outcomes(
        build_edit(season.save, rounds=[first]),
        build_edit(season.save, rounds=[first, second | {"gameId": other_game_id}]),
    )

    assert outcomes == ["round_has_matches"] * 2


async def test_removing_a_round_unlinks_its_deleted_matches(owner, league, season):
    save = season.build_match_save(1)
    await owner.apply(save, league.build_change("match.delete", matchId=save["record"]["id"]))
    await owner.pull()

    await owner.apply(build_edit(season.save, rounds=season.rounds[:1]))

    assert (await owner.pull_record("matches", save["record"]["id"]))["roundId"] is None


async def test_a_championship_is_deleted_only_while_it_has_no_matches(owner, league, season):
    save = season.build_match_save()
    await owner.apply(save)

    outcomes = await owner.push_for_outcomes(
        season.build_change("championship.delete"),
        league.build_change("match.delete", matchId=save["record"]["id"]),
        season.build_change("championship.delete"),
    )

    assert outcomes == ["round_has_matches", "applied", "applied"]
    assert (await season.pull())["deletedAt"] is not None


async def test_a_championship_starts_once(owner, season):
    outcomes = await owner.push_for_outcomes(season.build_change("championship.start"))

    assert outcomes == ["championship_not_draft"]


async def test_invalid_rounds_are_rejected(owner, league, season):
    repeated_round = build_round(0)
    round_lists = [
        [repeated_round, repeated_round | {"index": 1}],
        [build_round(0), build_round(0)],
        season.rounds,
        [build_round(0, game_id=generate_id())],
    ]

    outcomes = await owner.push_for_outcomes(
        *(
            league.build_change("championship.save", record=build_championship(rounds))
            for rounds in round_lists
        )
    )

    assert outcomes == [*["invalid_record"] * 3, "unknown_reference"]


async def test_a_finish_that_missed_a_match_or_an_edit_is_rejected(owner, season):
    save = season.build_match_save()
    await owner.apply(save, build_edit(save, note="edited"))

    outcomes = await owner.push_for_outcomes(season.build_finish(), season.build_finish(save))

    assert outcomes == ["standings_outdated"] * 2


async def test_a_finish_does_not_count_deleted_matches(owner, league, season):
    save = season.build_match_save()
    await owner.apply(save, league.build_change("match.delete", matchId=save["record"]["id"]))

    outcomes = await owner.push_for_outcomes(season.build_finish(save), season.build_finish())

    assert outcomes == ["standings_outdated", "applied"]


async def test_a_finish_racing_a_late_match_never_freezes_standings_without_it(
    owner, member, season
):
    save = season.build_match_save()

    outcomes = await asyncio.gather(
        owner.push_for_outcomes(season.build_finish()), member.push_for_outcomes(save)
    )

    match = await owner.pull_record("matches", save["record"]["id"])
    assert (outcomes, match["roundId"]) in [
        ([["applied"], ["season_finished"]], None),
        ([["standings_outdated"], ["applied"]], season.rounds[0]["id"]),
    ]


async def test_a_match_that_arrives_after_the_finish_is_saved_without_its_round(owner, season):
    await owner.apply(season.build_finish())

    response = await owner.push(season.build_match_save())

    assert response["results"][0]["warningCode"] == "season_finished"
    assert response["records"]["matches"][0]["roundId"] is None


async def test_a_finished_season_is_immutable(owner, league, season):
    save = season.build_match_save()
    match_id = save["record"]["id"]
    photo = build_photo(match_id)
    await owner.apply(
        save, league.build_change("photo.add", record=photo), season.build_finish(save)
    )

    outcomes = await owner.push_for_outcomes(
        build_edit(save, roundId=None),
        league.build_change("match.delete", matchId=match_id),
        league.build_change("match.restore", matchId=match_id),
        league.build_change("photo.add", record=build_photo(match_id)),
        league.build_change("photo.remove", photoId=photo["id"]),
        build_edit(season.save, name="Renamed"),
        season.build_change("championship.start"),
        season.build_change("championship.delete"),
        season.build_round_change("round.open"),
        season.build_finish(save),
    )

    assert outcomes == ["season_finished"] * 10


async def test_editing_an_earlier_match_leaves_a_finished_season_alone(owner, league, season):
    earlier_save = league.build_match_save(playedAt="2025-01-01T20:00:00.000Z")
    await owner.apply(earlier_save, season.build_finish())
    expected_championship = await season.pull()
    reversed_match = league.build_match_save(
        league.guest_ids[::-1], id=earlier_save["record"]["id"]
    )["record"]

    await owner.apply(build_edit(earlier_save, results=reversed_match["results"]))

    owner.cursor = None
    assert await season.pull() == expected_championship
