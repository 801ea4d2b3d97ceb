// The league actions that need a connection. Their effects reach the device through the next pull.

import type { JoinResponse } from "@palmares/api-schema";

import { type ApiClient, unwrapResponse } from "./client";

interface PlayerPath {
  leagueId: string;
  playerId: string;
}

function getLeagueOptions(leagueId: string): { params: { path: { league_id: string } } } {
  return { params: { path: { league_id: leagueId } } };
}

function getPlayerOptions({ leagueId, playerId }: PlayerPath): {
  params: { path: { league_id: string; player_id: string } };
} {
  return { params: { path: { league_id: leagueId, player_id: playerId } } };
}

export function joinLeague(api: ApiClient, code: string): Promise<JoinResponse> {
  return unwrapResponse(api.POST("/leagues/join", { body: { code } }));
}

export async function regenerateJoinCode(api: ApiClient, leagueId: string): Promise<void> {
  await unwrapResponse(api.POST("/leagues/{league_id}/join-code", getLeagueOptions(leagueId)));
}

export async function leaveLeague(api: ApiClient, leagueId: string): Promise<void> {
  await unwrapResponse(api.POST("/leagues/{league_id}/leave", getLeagueOptions(leagueId)));
}

export async function deleteLeague(api: ApiClient, leagueId: string): Promise<void> {
  await unwrapResponse(api.DELETE("/leagues/{league_id}", getLeagueOptions(leagueId)));
}

export async function transferOwnership(api: ApiClient, path: PlayerPath): Promise<void> {
  const options = { ...getLeagueOptions(path.leagueId), body: { playerId: path.playerId } };
  await unwrapResponse(api.PUT("/leagues/{league_id}/owner", options));
}

export async function removeMember(api: ApiClient, path: PlayerPath): Promise<void> {
  const options = getPlayerOptions(path);
  await unwrapResponse(api.DELETE("/leagues/{league_id}/members/{player_id}", options));
}

export async function claimGuest(api: ApiClient, path: PlayerPath): Promise<void> {
  const options = getPlayerOptions(path);
  await unwrapResponse(api.POST("/leagues/{league_id}/players/{player_id}/claim", options));
}

export async function mergeGuest(
  api: ApiClient,
  path: PlayerPath,
  targetId: string,
): Promise<void> {
  const options = { ...getPlayerOptions(path), body: { playerId: targetId } };
  await unwrapResponse(api.POST("/leagues/{league_id}/players/{player_id}/merge", options));
}

export async function undoMerge(api: ApiClient, path: PlayerPath): Promise<void> {
  const options = getPlayerOptions(path);
  await unwrapResponse(api.DELETE("/leagues/{league_id}/players/{player_id}/merge", options));
}
