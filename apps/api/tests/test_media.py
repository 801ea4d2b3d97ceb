import asyncio
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.changes import generate_id
from tests.support.photos import add_photo, encode_image, store_avatar, store_photo, upload_photo


@pytest.fixture
async def photo_id(league):
    return await add_photo(league)


async def download_image(device, path):
    return Image.open(BytesIO((await device.request("GET", path)).content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_member_reads_an_uploaded_photo(member, league, photo_id, image_format):
    await member.pull()
    await store_photo(league, photo_id, encode_image((64, 48), image_format))

    photo = await member.pull_record("photos", photo_id)
    image = await download_image(member, f"/media/{photo['storageKey']}")

    assert (image.format, image.size) == ("JPEG", (64, 48))


async def test_repeated_uploads_share_one_key(league, photo_id):
    concurrent_paths = await asyncio.gather(*(store_photo(league, photo_id) for _ in range(2)))

    later_path = await store_photo(league, photo_id)

    assert concurrent_paths == [later_path, later_path]


async def test_upload_is_not_an_edit(owner, league, photo_id):
    photo = await owner.pull_record("photos", photo_id)

    await store_photo(league, photo_id)

    records = (await owner.pull_page())["records"]
    assert records["photos"][0]["lastChangeId"] == photo["lastChangeId"]
    assert records["matches"] == []


async def test_stored_photo_has_no_metadata(owner, league, photo_id):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (40.0, 25.0, 0.0)
    content = encode_image(exif=exif, xmp=b"<exif:GPSLatitude/>", comment="Madrid")

    image = await download_image(owner, await store_photo(league, photo_id, content))

    assert {"exif", "xmp", "comment"}.isdisjoint(image.info)


async def test_stored_photo_is_upright_and_at_most_2048_pixels(owner, league, photo_id):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image((3000, 1500), exif=exif)

    image = await download_image(owner, await store_photo(league, photo_id, content))

    assert image.size == (1024, 2048)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg onload='alert(1)'/>",
        encode_image((512, 512))[:-1000],
        encode_image((8, 8), "TIFF"),
    ],
    ids=["empty", "markup", "truncated", "unsupported format"],
)
async def test_file_that_is_not_an_accepted_image_is_refused(owner, photo_id, content):
    response = await upload_photo(owner, photo_id, content)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_image")


async def test_upload_to_an_unknown_photo_is_refused(owner):
    assert (await upload_photo(owner, generate_id())).json()["code"] == "not_found"


async def test_member_cannot_supply_the_photo_of_anothers_match(member, photo_id):
    assert (await upload_photo(member, photo_id)).json()["code"] == "not_logger_or_owner"


async def test_removed_photo_is_unreadable(owner, league, photo_id):
    path = await store_photo(league, photo_id)

    await owner.apply(league.build_change("photo.remove", photoId=photo_id))

    assert await owner.request_for_error_code("GET", path) == "not_found"


async def test_user_with_no_league_reads_their_own_avatar(stranger):
    image = await download_image(stranger, await store_avatar(stranger))

    assert image.size == (64, 48)


async def test_member_reads_another_members_avatar(owner, member, league):
    await member.pull()
    await store_avatar(owner)

    player = await member.pull_record("players", league.owner_player_id)

    assert (await download_image(member, player["avatarUrl"])).size == (64, 48)


async def test_deleted_avatar_is_unreadable(owner, member):
    path = await store_avatar(owner)

    await owner.request("DELETE", "/me/avatar")

    assert await member.request_for_error_code("GET", path) == "not_found"
