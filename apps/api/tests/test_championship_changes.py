import pytest

from tests.support.changes import (
    CREATED_AT,
    build_championship,
    build_edit,
    build_game,
    build_round,
    generate_id,
    get_instant,
)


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
