from datetime import timedelta

import pytest
from sqlalchemy import update

from palmares.matches.models import MatchRevisionModel
from tests.support.changes import build_edit, build_photo, generate_id, get_instant
from tests.support.devices import create_league


@pytest.fixture
async def save(owner, league):
    save = league.build_match_save(note="original") | {"updatedAt": get_instant(days=-1)}
    await owner.apply(save)
    return save


@pytest.fixture
def match_id(save):
    return save["record"]["id"]


async def merge_guest(league, guest_id, target_id):
    path = f"{league.path}/players/{guest_id}/merge"
    await league.owner.request("POST", path, json={"playerId": target_id})


async def test_a_match_reaches_another_member_unchanged(owner, member, league):
    player_ids = [*league.guest_ids, league.owner_player_id]
    save = league.build_match_save(player_ids, note="<b>¡Olé!</b> 🎲\n", durationMin=45)
    for result, score in zip(save["record"]["results"], [12, -4.5, 0, None], strict=True):
        result["score"] = score

    await owner.apply(save)

    match = await member.pull_record("matches", save["record"]["id"])
    assert {name: match[name] for name in save["record"]} == save["record"]
    assert (match["loggedBy"], match["lastChangeId"]) == (owner.account.id, save["changeId"])


async def test_a_member_cannot_change_a_match_that_another_logged(member, league, save, match_id):
    outcomes = await member.push_for_outcomes(
        build_edit(save, note="edited"),
        league.build_change("match.delete", matchId=match_id),
        league.build_change("match.restore", matchId=match_id),
        league.build_change("match.dismissConflict", matchId=match_id),
        league.build_change("photo.add", record=build_photo(match_id)),
    )

    assert outcomes == ["not_logger_or_owner"] * 5


async def test_the_owners_edit_keeps_the_logger(owner, member, league):
    save = league.build_match_save()
    await member.apply(save)

    response = await owner.push(build_edit(save, note="edited", loggedBy=owner.account.id))

    [match] = response["records"]["matches"]
    assert (match["note"], match["loggedBy"]) == ("edited", member.account.id)


async def test_a_match_cannot_refer_to_another_leagues_records(owner, league):
    other_league = await create_league(owner)

    outcomes = await owner.push_for_outcomes(
        league.build_match_save(gameId=other_league.game_id),
        league.build_match_save([league.guest_ids[0], other_league.guest_ids[0]]),
    )

    assert outcomes == ["unknown_reference"] * 2


@pytest.mark.parametrize(
    ("offset_min", "winning_note", "losing_note"),
    [(-1, "incoming", "stored"), (-20, "stored", "incoming")],
)
async def test_the_later_edit_wins_a_conflict_and_the_other_goes_to_the_audit(
    owner, league, save, offset_min, winning_note, losing_note
):
    await owner.apply(build_edit(save, get_instant(minutes=-10), note="stored"))

    response = await owner.push(build_edit(save, get_instant(minutes=offset_min), note="incoming"))

    [match] = response["records"]["matches"]
    revision = (await league.read_audit())[0]
    assert response["results"][0]["status"] == "conflict"
    assert (match["note"], match["hasConflict"]) == (winning_note, True)
    assert (revision["action"], revision["replacedVersion"]["note"]) == ("conflict", losing_note)


async def test_a_clock_that_runs_ahead_does_not_beat_later_edits(owner, save):
    await owner.apply(build_edit(save, get_instant(days=1), note="clock ahead"))

    response = await owner.push(build_edit(save, get_instant(seconds=1), note="later"))

    assert response["records"]["matches"][0]["note"] == "later"


async def test_an_edit_on_the_latest_base_applies_although_its_clock_runs_behind(owner, save):
    response = await owner.push(build_edit(save, get_instant(days=-3), note="clock behind"))

    [match] = response["records"]["matches"]
    assert (match["note"], match["hasConflict"]) == ("clock behind", False)


async def test_saving_identical_content_twice_is_no_conflict(owner, league, save):
    outcomes = await owner.push_for_outcomes(save | {"changeId": generate_id()})

    assert outcomes == ["applied"]
    assert await league.read_audit() == []


async def test_older_identical_save_does_not_let_an_older_edit_win(owner, save, match_id):
    await owner.apply(build_edit(save, get_instant(hours=-1), note="latest"))

    await owner.push(
        build_edit(save, get_instant(hours=-3), note="latest"),
        build_edit(save, get_instant(hours=-2), note="earlier"),
    )

    assert (await owner.pull_record("matches", match_id))["note"] == "latest"


async def test_dismissing_clears_the_conflict(owner, league, save, match_id):
    await owner.push(build_edit(save, note="first"), build_edit(save, note="second"))

    await owner.apply(league.build_change("match.dismissConflict", matchId=match_id))

    assert (await owner.pull_record("matches", match_id))["hasConflict"] is False


async def test_a_stale_note_edit_does_not_restore_a_deleted_match(owner, league, save, match_id):
    await owner.apply(league.build_change("match.delete", matchId=match_id))

    await owner.apply(build_edit(save, note="stale"))

    assert (await owner.pull_record("matches", match_id))["deletedAt"] is not None


async def test_a_stale_note_edit_does_not_drop_another_phones_photo(owner, member, league):
    save = league.build_match_save()
    photo = build_photo(save["record"]["id"])
    await member.apply(save)
    await owner.apply(league.build_change("photo.add", record=photo))

    await member.apply(build_edit(save, note="stale"))

    assert (await member.pull_record("photos", photo["id"]))["deletedAt"] is None


async def test_a_match_takes_five_photos_not_counting_removed_ones(owner, league, match_id):
    additions = [league.build_change("photo.add", record=build_photo(match_id)) for _ in range(7)]
    removal = league.build_change("photo.remove", photoId=additions[0]["record"]["id"])

    outcomes = await owner.push_for_outcomes(*additions[:6], removal, additions[6])

    assert outcomes == [*["applied"] * 5, "photo_limit", "applied", "applied"]


async def test_a_full_league_takes_edits_but_no_new_match(owner, league, save, monkeypatch):
    monkeypatch.setattr("palmares.matches.changes.MAX_MATCH_COUNT", 2)

    outcomes = await owner.push_for_outcomes(
        league.build_match_save(), league.build_match_save(), build_edit(save, note="edited")
    )

    assert outcomes == ["applied", "match_limit", "applied"]


async def test_a_late_match_between_merged_players_is_rejected(owner, league):
    first_id, second_id, third_id = league.guest_ids
    await merge_guest(league, first_id, second_id)
    await merge_guest(league, second_id, third_id)

    outcomes = await owner.push_for_outcomes(
        league.build_match_save([first_id, third_id]),
        league.build_match_save([first_id, second_id]),
        league.build_match_save([first_id, league.owner_player_id]),
    )

    assert outcomes == ["duplicate_player", "duplicate_player", "applied"]


async def test_a_match_between_players_merged_since_is_not_restored(owner, league, match_id):
    await owner.apply(league.build_change("match.delete", matchId=match_id))
    await merge_guest(league, *league.guest_ids[:2])

    outcomes = await owner.push_for_outcomes(league.build_change("match.restore", matchId=match_id))

    assert outcomes == ["duplicate_player"]


async def test_the_audit_lists_who_did_what_newest_first(owner, league, save, match_id):
    await owner.apply(
        build_edit(save, note="edited"),
        league.build_change("match.delete", matchId=match_id),
        league.build_change("match.delete", matchId=match_id),
        league.build_change("match.restore", matchId=match_id),
    )

    revisions = await league.read_audit()

    assert [revision["action"] for revision in revisions] == ["restore", "delete", "edit"]
    assert revisions[2]["userId"] == owner.account.id
    assert revisions[2]["replacedVersion"] == save["record"]
    assert revisions[2]["resultingVersion"] == save["record"] | {"note": "edited"}


async def test_the_audit_filters_by_match(owner, league, save, match_id):
    other_save = league.build_match_save()
    await owner.apply(other_save, build_edit(other_save, note="a"), build_edit(save, note="b"))

    revisions = await league.read_audit(matchId=match_id)

    assert [revision["matchId"] for revision in revisions] == [match_id]


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
async def test_the_audit_covers_30_days(owner, league, save, execute, age_days, expected_count):
    await owner.apply(build_edit(save, note="edited"))
    await execute(
        update(MatchRevisionModel)
        .filter_by(league_id=league.id)
        .values(created_at=MatchRevisionModel.created_at - timedelta(days=age_days))
    )

    assert len(await league.read_audit()) == expected_count
