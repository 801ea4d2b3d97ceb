import { act, screen } from "@testing-library/react-native";

import { openTool } from "./openTool";
import { createFakeServices } from "../fakes/createFakeServices";

function createServicesWithDraws(draws) {
  return createFakeServices({ getRandomUint32: () => draws.shift() });
}

function shakeDevice(services) {
  act(() => [2.5, 1, 2.5, 1].forEach((z) => services.motionSensor.emit({ x: 0, y: 0, z })));
}

test("adds a roll's values and total to the history", async () => {
  const { pressButton } = await openTool("Dice", { services: createServicesWithDraws([4, 2, 5]) });
  await pressButton("One more die");

  await pressButton("Roll");

  expect(screen.getByLabelText("3d6: 5, 3, 6. Total 14")).toBeOnTheScreen();
});

test("rolls the kind of die chosen in the dropdown", async () => {
  const { user, pressButton } = await openTool("Dice", {
    services: createServicesWithDraws([16, 19]),
  });
  await user.press(screen.getByLabelText("Kind of die: d6"));
  await user.press(await screen.findByLabelText("d20"));

  await pressButton("Roll");

  expect(screen.getByLabelText("2d20: 17, 20. Total 37")).toBeOnTheScreen();
});

test("keeps the history across a restart", async () => {
  const { app, services, pressButton } = await openTool("Dice", {
    services: createServicesWithDraws([0, 3]),
  });
  await pressButton("Roll");

  app.unmount();
  await openTool("Dice", { services });

  expect(screen.getByLabelText("2d6: 1, 4. Total 5")).toBeOnTheScreen();
});

test("rolls once for a shake", async () => {
  const { services } = await openTool("Dice");

  shakeDevice(services);

  expect(screen.getAllByLabelText(/^2d6: /)).toHaveLength(1);
});

test("stops reading the sensor when another tab is opened", async () => {
  const { services, user } = await openTool("Dice", { url: "/tools", account: "local" });
  expect(services.motionSensor.listeners.size).toBe(1);

  await user.press(screen.getByLabelText("Settings"));

  expect(services.motionSensor.listeners.size).toBe(0);
});

test("does not suggest shaking on a device with no accelerometer", async () => {
  const services = createFakeServices();
  services.motionSensor.isAvailable = async () => false;

  await openTool("Dice", { services });

  expect(screen.getByText("Tap the dice to roll")).toBeOnTheScreen();
});
