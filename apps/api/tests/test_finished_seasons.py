import asyncio

from tests.support.changes import (
    build_edit,
    build_photo,
)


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
