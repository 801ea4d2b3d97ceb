import { screen } from "@testing-library/react-native";

import { renderDevice } from "../sync/renderDevice";
import { createLocalLeague, createSyncedLeague } from "../sync/testDevice";

describe.each(["invite", "claim"])("a link to the %s screen", (path) => {
  test("asks for an account in a local-only league", async () => {
    await renderDevice(createLocalLeague().device, path);

    expect(screen.getByText("Sharing needs an account")).toBeOnTheScreen();
  });

  test("gives the reason in a read-only league", async () => {
    const { server, league, addMember } = await createSyncedLeague();
    const { member, memberAccount } = await addMember();
    member.logMatch();
    server.removeMember(league.leagueId, memberAccount.user);
    await member.sync();

    await renderDevice(member, path);

    expect(screen.getByText("You are no longer in this league.")).toBeOnTheScreen();
  });
});
