import { screen } from "@testing-library/react-native";

import { openTool } from "./openTool";
import { createFakeServices } from "../fakes/createFakeServices";
import { advanceTime } from "../support/renderApp";

async function startCountdown(options = {}) {
  const view = await openTool("Timer", options);
  await view.selectChip("1:00");
  await view.pressButton("Start");
  return view;
}

/** Moves the clock with no timer firing, as in the background, and then allows one poll. */
async function skipTime(services, durationMs) {
  services.clock.advance(durationMs - 250);
  await advanceTime(services, 250);
}

function getClock() {
  return screen.getByRole("timer");
}

test("shows the right time after the app was in the background", async () => {
  const { services } = await startCountdown();

  await skipTime(services, 18_000);

  expect(getClock()).toHaveTextContent("0:42");
});

test("leaves out the time spent paused", async () => {
  const { services, pressButton } = await startCountdown();
  await skipTime(services, 10_000);
  await pressButton("Pause");
  await skipTime(services, 600_000);

  await pressButton("Resume");
  await skipTime(services, 5000);

  expect(getClock()).toHaveTextContent("0:45");
});

test("keeps counting through a restart", async () => {
  const { app, services } = await startCountdown();

  app.unmount();
  services.clock.advance(25_000);
  await openTool("Timer", { services });

  expect(getClock()).toHaveTextContent("0:35");
});

test("plays the alert at the deadline while another tool is open", async () => {
  const { services, selectChip } = await startCountdown();
  await selectChip("Dice");

  await skipTime(services, 60_000);

  expect(services.haptics.playedPatterns).toContain("alert");
});

test("plays no alert for a deadline that passed in the background", async () => {
  const { services } = await startCountdown();

  await skipTime(services, 600_000);

  expect(screen.getByText("Time’s up")).toBeOnTheScreen();
  expect(services.haptics.playedPatterns).not.toContain("alert");
});

test("schedules a notification for the deadline", async () => {
  const { services } = await startCountdown();

  expect([...services.notifications.scheduled.values()]).toEqual([
    {
      fireAtMs: services.clock.timeMs + 60_000,
      message: {
        title: "Time’s up",
        body: "Your 1:00 countdown has finished.",
        url: "/game-tools",
      },
    },
  ]);
});

test("cancels the notification on pause", async () => {
  const { services, pressButton } = await startCountdown();

  await pressButton("Pause");

  expect(services.notifications.scheduled.size).toBe(0);
});

test("runs, and says why it cannot notify, when permission is denied", async () => {
  const services = createFakeServices();
  services.notifications.promptResult = "denied";
  await startCountdown({ services });

  await skipTime(services, 1000);

  expect(getClock()).toHaveTextContent("0:59");
  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
});

test("keeps the screen awake until the countdown ends", async () => {
  const { services } = await startCountdown();
  expect(services.screenLock.holderCount).toBe(1);

  await skipTime(services, 62_000);

  expect(services.screenLock.holderCount).toBe(0);
});

test("keeps a running timer when a change of mode is cancelled", async () => {
  const { services, selectChip, pressButton } = await startCountdown();
  await skipTime(services, 10_000);

  await selectChip("Stopwatch");
  await pressButton("Cancel");

  expect(getClock()).toHaveTextContent("0:50");
});

test("changes mode once the reset is confirmed", async () => {
  const { selectChip, pressButton } = await startCountdown();

  await selectChip("Stopwatch");
  await pressButton("Reset timer");

  expect(getClock()).toHaveTextContent("0:00");
});

test.each([
  ["0", "", "Set at least one second."],
  ["1", "75", "Use 0 to 59."],
  ["-2", "0", "Use 0 to 999."],
  ["12", "30", "12:30"],
])("a duration of %j minutes and %j seconds shows %j", async (minutes, seconds, expectedText) => {
  const { user, pressButton } = await openTool("Timer");
  await pressButton("Other duration");
  await user.paste(screen.getByLabelText("Minutes"), minutes);
  await user.paste(screen.getByLabelText("Seconds"), seconds);

  await pressButton("Save");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("totals each player's turns", async () => {
  const { services, selectChip, pressButton, addPlayers } = await openTool("Timer");
  await selectChip("Per turn");
  await pressButton("Choose players");
  await addPlayers("Marta", "Diego");
  await pressButton("Done");
  await pressButton("Start");

  await skipTime(services, 75_000);
  await pressButton("Next turn");
  await skipTime(services, 20_000);

  expect(screen.getByRole("radio", { name: "Marta, 1:15 in total" })).not.toBeChecked();
  expect(screen.getByRole("radio", { name: "Diego, 0:20 in total" })).toBeChecked();
});
