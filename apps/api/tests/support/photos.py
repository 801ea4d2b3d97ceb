from io import BytesIO

from PIL import Image

from tests.support.changes import build_photo


def encode_image(size=(64, 48), image_format="JPEG", **options):
    output = BytesIO()
    Image.new("RGB", size, "navy").save(output, image_format, **options)
    return output.getvalue()


async def add_photo(league):
    """Sync a match with a photo record, and return the photo's id."""
    save = league.build_match_save()
    photo = build_photo(save["record"]["id"])
    await league.owner.apply(save, league.build_change("photo.add", record=photo))
    return photo["id"]


async def upload_photo(device, photo_id, content=None):
    files = {"file": encode_image() if content is None else content}
    return await device.send("POST", "/media", data={"photoId": photo_id}, files=files)


async def store_photo(league, photo_id, content=None):
    """Return the uploaded photo's path."""
    response = await upload_photo(league.owner, photo_id, content)
    return f"/media/{response.raise_for_status().json()['storageKey']}"


async def store_avatar(device):
    """Return the uploaded avatar's path."""
    response = await device.request("PUT", "/me/avatar", files={"file": encode_image()})
    return response.json()["avatarUrl"]
