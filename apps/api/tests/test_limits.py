"""Each limit, at its boundary and far above it. `server`'s workers run under a memory cap."""

import json
import struct
import zlib

import pytest
from sqlalchemy import func, insert, select, true

from palmares.leagues.models import PlayerModel
from palmares.matches.models import MatchModel
from tests.support.changes import build_game, build_photo, build_player
from tests.support.photos import add_photo, encode_image, upload_photo
from tests.support.servers import MEMORY_CAP_KILOBYTES

MEGABYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


async def post_json_content(device, path, content, **headers):
    headers = device.account.headers | JSON_HEADERS | headers
    return await device.client.post(path, content=content, headers=headers)


def encode_png_header(width, height):
    """Return a small PNG file that declares a larger size."""
    png = encode_image((1, 1), "PNG")
    chunk = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + chunk + struct.pack(">I", zlib.crc32(chunk)) + png[33:]


async def copy_row(execute, model, row_id, copy_count):
    columns = [column for column in model.__table__.columns if column.name != "id"]
    copies = (
        select(func.gen_random_uuid(), *columns)
        .join_from(model, func.generate_series(1, copy_count).alias(), true())
        .where(model.id == row_id)
    )
    await execute(insert(model).from_select([model.id, *columns], copies))


@pytest.mark.parametrize(
    ("size", "expected_status"), [(2 * MEGABYTE, 200), (2 * MEGABYTE + 1, 413)]
)
async def test_push_body_is_at_most_2_megabytes(server_device, size, expected_status):
    content = json.dumps({"changes": []}).ljust(size)

    response = await post_json_content(server_device, "/sync/push", content)

    assert response.status_code == expected_status


async def test_chunked_body_larger_than_a_workers_memory_is_refused(server_device):
    async def generate_chunks():
        for _ in range(MEMORY_CAP_KILOBYTES // 1024):
            yield b" " * MEGABYTE

    response = await post_json_content(server_device, "/sync/push", generate_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


@pytest.mark.parametrize(
    ("path", "content_type"),
    [
        ("/auth/code", "application/json"),
        ("/sync/push", "application/json"),
        ("/media", "multipart/form-data; boundary=x"),
    ],
)
async def test_declared_oversized_body_is_refused_unread(owner, path, content_type):
    chunks = iter([b" "])

    async def generate_chunks():
        yield next(chunks)

    headers = {"Content-Type": content_type, "Content-Length": str(1024 * MEGABYTE)}
    response = await post_json_content(owner, path, generate_chunks(), **headers)

    assert response.json()["code"] == "body_too_large"
    assert list(chunks) == [b" "]


async def test_push_of_200_changes_is_applied(server_device, league):
    saves = [league.build_match_save() for _ in range(200)]

    assert await server_device.push_for_outcomes(*saves) == ["applied"] * 200


async def test_push_far_above_200_changes_is_refused(server_device):
    response = await server_device.send("POST", "/sync/push", json={"changes": [{}] * 500_000})

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("size", "expected_code"),
    [
        (10 * MEGABYTE, None),
        (10 * MEGABYTE + 1, "body_too_large"),
        (100 * MEGABYTE, "body_too_large"),
    ],
)
async def test_photo_is_at_most_10_megabytes(server_device, league, size, expected_code):
    content = encode_image().ljust(size, b"\0")

    response = await upload_photo(server_device, await add_photo(league), content)

    assert response.json().get("code") == expected_code


async def test_photo_of_50_megapixels_is_accepted(server_device, league):
    content = encode_image((10_000, 5000), "PNG", compress_level=1)

    response = await upload_photo(server_device, await add_photo(league), content)

    assert response.status_code == 200


@pytest.mark.parametrize("size", [(10_000, 5001), (60_000, 60_000)])
async def test_photo_above_50_megapixels_is_refused(server_device, league, size):
    response = await upload_photo(server_device, await add_photo(league), encode_png_header(*size))

    assert (response.status_code, response.json()["code"]) == (413, "image_too_large")


async def test_match_takes_5_of_100_photos(server_device, league):
    save = league.build_match_save()
    photos = [build_photo(save["record"]["id"]) for _ in range(100)]

    outcomes = await server_device.push_for_outcomes(
        save, *(league.build_change("photo.add", record=photo) for photo in photos)
    )

    assert outcomes[1:] == ["applied"] * 5 + ["photo_limit"] * 95


@pytest.mark.parametrize(
    ("max_length", "build_save"),
    [
        (40, lambda league, text: league.build_change("player.save", record=build_player(text))),
        (255, lambda league, text: league.build_change("game.save", record=build_game(text))),
        (2000, lambda league, text: league.build_match_save(note=text)),
    ],
    ids=["player name", "game name", "note"],
)
async def test_text_length_is_limited(server_device, league, max_length, build_save):
    saves = [build_save(league, "ñ" * length) for length in (max_length, max_length + 1, 300_000)]

    outcomes = await server_device.push_for_outcomes(*saves)

    assert outcomes == ["applied", "invalid_record", "invalid_record"]


async def test_league_takes_2000_players(server_device, league, execute):
    await copy_row(execute, PlayerModel, league.guest_ids[0], 1999 - 1 - len(league.guest_ids))
    saves = [league.build_change("player.save", record=build_player()) for _ in range(2)]

    assert await server_device.push_for_outcomes(*saves) == ["applied", "player_limit"]


async def test_full_league_cannot_be_joined(stranger, league, execute):
    await copy_row(execute, PlayerModel, league.guest_ids[0], 2000 - 1 - len(league.guest_ids))

    response = await stranger.send("POST", "/leagues/join", json={"code": league.join_code})

    assert response.json()["code"] == "player_limit"


async def test_league_takes_50000_matches(server_device, league, execute):
    first_save, *saves = (league.build_match_save() for _ in range(3))
    await server_device.apply(first_save)
    await copy_row(execute, MatchModel, first_save["record"]["id"], 49_998)

    assert await server_device.push_for_outcomes(*saves) == ["applied", "match_limit"]
