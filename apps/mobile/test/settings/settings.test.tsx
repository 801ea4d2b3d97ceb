import { fireEvent, screen } from "@testing-library/react-native";

import { buildLeagueCreate } from "../../dev/demo/changeBuilders";
import { createFakeServices } from "../fakes/createFakeServices";
import { createRouteFetch, respondWithJson } from "../support/createRouteFetch";
import { advanceTime, renderApp, TEST_SESSION } from "../support/renderApp";

test("the chosen language survives a restart", async () => {
  const { app, services, user } = await renderApp({ account: "local", url: "/settings" });
  await user.press(screen.getByRole("radio", { name: "Español" }));

  app.unmount();
  await renderApp({ services });

  expect(screen.getByRole("heading", { name: "Tus ligas" })).toBeOnTheScreen();
});

test("signing out warns about changes that have not synced", async () => {
  const changes = [buildLeagueCreate({ name: "Friday Crew" })];
  const { user } = await renderApp({ account: "signedIn", changes, url: "/settings" });

  await user.press(screen.getByRole("button", { name: "Sign out" }));

  expect(screen.getByText(/1 change has not synced yet/)).toBeOnTheScreen();
});

test("deleting the account while offline keeps the session", async () => {
  const { services, user } = await renderApp({ account: "signedIn", url: "/settings" });

  await user.press(screen.getByRole("button", { name: "Delete account" }));
  await user.press(screen.getByRole("button", { name: "Delete my account" }));

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(await services.tokenStore.read()).not.toBeNull();
});

test("a refused notification prompt offers the system settings", async () => {
  const services = createFakeServices();
  Object.assign(services.notifications, { permission: "undetermined", promptResult: "denied" });
  const { user } = await renderApp({ services, account: "signedIn", url: "/settings" });

  fireEvent(screen.getByLabelText("League news"), "valueChange", true);
  await advanceTime(services, 0);
  await user.press(await screen.findByRole("button", { name: "Open settings" }));

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test("a denied camera explains how to allow it", async () => {
  const { services, user } = await renderApp({ account: "signedIn", url: "/settings" });
  services.imagePicker.result = { status: "denied" };

  await user.press(screen.getByRole("button", { name: "Profile photo" }));
  await user.press(screen.getByRole("button", { name: "Take a photo" }));

  expect(await screen.findByText(/needs permission to use your camera/)).toBeOnTheScreen();
});

test("a package's licence opens in full", async () => {
  const { user } = await renderApp({ account: "local", url: "/licences" });

  await user.press(screen.getByText("zustand"));

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

test("a name that was changed on another phone is shown", async () => {
  const fetch = createRouteFetch({
    "GET /me": () => respondWithJson({ ...TEST_SESSION.user, displayName: "Martita" }),
  });

  await renderApp({
    services: createFakeServices({ fetch }),
    account: "signedIn",
    url: "/settings",
  });

  expect(await screen.findByText("Martita")).toBeOnTheScreen();
});

test("an expired session offers to sign in again", async () => {
  const fetch = createRouteFetch({
    "GET /me": () => respondWithJson({ code: "unauthorized", message: "token is revoked" }, 401),
  });
  const { user } = await renderApp({
    services: createFakeServices({ fetch }),
    account: "signedIn",
    url: "/settings",
  });

  await user.press(await screen.findByRole("button", { name: "Back" }));

  expect(screen.getByText("Session ended")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sign in with email" })).toBeOnTheScreen();
});
