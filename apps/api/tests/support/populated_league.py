"""A league with a record of every type, and a valid request for each route that reaches it."""

from dataclasses import dataclass

from tests.support.changes import build_championship, build_edit, build_round
from tests.support.devices import League
from tests.support.photos import add_photo, encode_image, store_avatar, store_photo


@dataclass(frozen=True)
class PopulatedLeague:
    league: League
    member_player_id: str
    match_save: dict
    championship: dict
    pending_photo_id: str
    photo_path: str
    avatar_path: str

    def build_request(self, name):
        """Return the method, path and options with which the league's owner would succeed."""
        path = self.league.path
        first_guest_id, _, merged_guest_id = self.league.guest_ids
        guest_path = f"{path}/players/{first_guest_id}"
        member = {"json": {"playerId": self.member_player_id}}
        upload = {"files": {"file": encode_image()}, "data": {"photoId": self.pending_photo_id}}
        return {
            "regenerate_join_code": ("POST", f"{path}/join-code", {}),
            "leave_league": ("POST", f"{path}/leave", {}),
            "delete_league": ("DELETE", path, {}),
            "transfer_ownership": ("PUT", f"{path}/owner", member),
            "remove_member": ("DELETE", f"{path}/members/{self.member_player_id}", {}),
            "claim_guest": ("POST", f"{guest_path}/claim", {}),
            "merge_guest": ("POST", f"{guest_path}/merge", member),
            "undo_merge": ("DELETE", f"{path}/players/{merged_guest_id}/merge", {}),
            "list_revisions": ("GET", f"{path}/audit", {}),
            "upload_photo": ("POST", "/media", upload),
            "get_media": ("GET", self.photo_path, {}),
            "get_media (avatar)": ("GET", self.avatar_path, {}),
        }[name]


LEAGUE_REQUEST_NAMES = [
    "regenerate_join_code",
    "leave_league",
    "delete_league",
    "transfer_ownership",
    "remove_member",
    "claim_guest",
    "merge_guest",
    "undo_merge",
    "list_revisions",
    "upload_photo",
    "get_media",
    "get_media (avatar)",
]


async def populate_league(league, member):
    owner = league.owner
    save = league.build_match_save()
    edit = build_edit(save, note="Rematch")
    championship = build_championship([build_round(0)])
    await owner.apply(save, edit, league.build_change("championship.save", record=championship))
    await owner.request("POST", f"{league.path}/players/{league.guest_ids[2]}/claim")
    return PopulatedLeague(
        league=league,
        member_player_id=await league.add_member(member),
        match_save=edit,
        championship=championship,
        pending_photo_id=await add_photo(league),
        photo_path=await store_photo(league, await add_photo(league)),
        avatar_path=await store_avatar(owner),
    )
