import { pullLeague, pushChanges } from "../../apps/mobile/dev/demo/apiClient";
import { buildGameSave, buildMatchSave } from "../../apps/mobile/dev/demo/changeBuilders";
import { restoreSession } from "../support/fixtures";
import { pressButton } from "../support/pressButton";
import { pushDeletion, pushEdit, seedLeagueWithMatch } from "../support/revisedLeague";
import { expect, test } from "../support/screenshots";

test("conflict and audit", async ({ page, t, capture }) => {
  const { leagueId, marta, match } = await seedLeagueWithMatch();
  await restoreSession(page, marta);
  await page.goto(`/league/${leagueId}/audit`);
  await expect(page.getByText(t("sync.audit.emptyTitle"))).toBeVisible();
  await capture("audit-empty");

  const game = buildGameSave(leagueId, { name: "Brass: Birmingham" });
  const extra = buildMatchSave(leagueId, {
    gameId: game.record.id,
    results: match.results.map(({ playerId, position }) => ({ playerId, position })),
  });
  await pushChanges(marta, [game, extra]);
  const { matches } = await pullLeague(marta, leagueId);
  await pushDeletion(
    marta,
    matches.find(({ id }) => id === extra.record.id)!,
  );
  const results = match.results.map((result) => ({
    ...result,
    position: 3 - result.position,
    score: 40 + 17 * result.position,
  }));
  await pushEdit(marta, match, { results, note: "Tom's last row was worth 17" });
  await pushEdit(marta, match, { durationMin: 45 });
  await expect(page.getByText(t("sync.audit.conflict", { name: "Marta" }))).toBeVisible();
  await capture("audit");

  await pressButton(page, t("sync.audit.restoreVersion"));
  await capture("audit-restore");

  await page.goto(`/league/${leagueId}/match/${match.id}`);
  await expect(page.getByText(t("sync.conflict.otherVersion"))).toBeVisible();
  await capture("match-conflict");

  await page.route("**/leagues/*/audit*", (route) => route.abort());
  await page.goto(`/league/${leagueId}/audit`);
  await expect(page.getByText(t("sync.audit.errorTitle"))).toBeVisible();
  await capture("audit-error");
});

test("waiting, refused and read-only", async ({ page, t, capture }) => {
  const { leagueId, marta, diego } = await seedLeagueWithMatch();
  const { players, games } = await pullLeague(marta, leagueId);
  const getPlayerId = (name) => players.find((player) => player.name === name)!.id;
  const results = ["Diego", "Tom"].map((name, index) => ({
    playerId: getPlayerId(name),
    position: index + 1,
  }));
  const ownMatch = buildMatchSave(leagueId, { gameId: games[0]!.id, results });
  await pushChanges(diego, [ownMatch]);
  await restoreSession(page, diego);
  await page.goto("/sync");
  await expect(page.getByText(t("sync.summary.live"))).toBeVisible();
  await capture("sync-synced");

  await page.route("**/sync/*", (route) => route.abort());
  await page.goto(`/league/${leagueId}/log?matchId=${ownMatch.record.id}`);
  await page.getByLabel(t("matches.editor.scoreFor", { name: "Diego" })).fill("61");
  await pressButton(page, t("matches.editor.save"));
  await page.goto(`/league/${leagueId}/matches`);
  await expect(page.getByText(t("sync.notice.offline"))).toBeVisible();
  await capture("sync-notice-offline");

  await page.goto("/sync");
  await expect(page.getByText(t("sync.summary.offline"))).toBeVisible();
  await capture("sync-offline");

  await page.unrouteAll();
  await page.route("**/sync/push", async (route) => {
    const { changes } = route.request().postDataJSON();
    for (const { record } of changes) record.playedAt = "2999-01-01T00:00:00.000Z";
    await route.continue({ postData: { changes } });
  });
  await pressButton(page, t("sync.syncNow"));
  await expect(page.getByText(t("sync.summary.rejected"))).toBeVisible();
  await capture("sync-refused");

  await pressButton(page, t("sync.discard"));
  await capture("sync-discard");

  await page.goto(`/league/${leagueId}/standings`);
  await expect(page.getByText(t("sync.notice.rejected", { count: 1 }))).toBeVisible();
  await capture("sync-notice-refused");

  await marta.client.DELETE("/leagues/{league_id}/members/{player_id}", {
    params: { path: { league_id: leagueId, player_id: getPlayerId("Diego") } },
  });
  await expect(page.getByText(t("sync.readOnly.removed"))).toBeVisible();
  await capture("sync-notice-read-only");

  await pressButton(page, t("sync.readOnly.options"));
  await capture("sync-read-only");
});
