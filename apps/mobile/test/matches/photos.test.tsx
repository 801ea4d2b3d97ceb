import { screen } from "@testing-library/react-native";

import {
  getButton,
  pressButtons,
  readStoredLeague,
  renderOnline,
  renderResultStep,
} from "./matchScreens";
import { buildLeagueScenario } from "../support/buildLeagueScenario";
import { respondWithJson } from "../support/createRouteFetch";
import { advanceTime, renderApp } from "../support/renderApp";
import { renderScenario } from "../support/renderScenario";

const PAIR = ["Marta", "Diego"];

function setPickedImages(services, count: number) {
  const image = { uri: "file:///cache/photo.jpg", width: 2048, height: 1536 };
  services.imagePicker.result = { status: "picked", images: Array(count).fill(image) };
}

async function renderDetailWithPhotos(count: number) {
  const scenario = buildLeagueScenario([{ order: PAIR }]);
  const rendered = await renderScenario(scenario, `match/${scenario.matchIds[0]}`);
  setPickedImages(rendered.services, count);
  await pressButtons(rendered.user, ["Add photos", "Choose from library"]);
  await screen.findByRole("button", { name: `Photo 1 of ${count}` });
  return rendered;
}

test("explains a denied camera, opens settings and still saves the match", async () => {
  const { user, services } = await renderResultStep(PAIR);
  services.imagePicker.result = { status: "denied" };

  await pressButtons(user, ["Marta", "Photos", "Take a photo", "Open settings", "Save match"]);

  expect(services.openSystemSettings).toHaveBeenCalled();
  expect(screen.getByRole("heading", { name: "Marta wins" })).toBeOnTheScreen();
});

test("says so when a photo cannot be read", async () => {
  const { user, services } = await renderResultStep(PAIR);
  services.imagePicker.pickImages = () => Promise.reject(new Error("unsupported format"));

  await pressButtons(user, ["Photos", "Choose from library"]);

  expect(await screen.findByText(/That photo could not be added/)).toBeOnTheScreen();
});

test("saves the photos of a draft that survived a restart", async () => {
  const first = await renderResultStep(PAIR);
  await pressButtons(first.user, ["Marta", "Photos", "Take a photo"]);
  await screen.findByRole("button", { name: "1 photo" });
  first.app.unmount();
  const { user, services } = await renderApp({
    services: first.services,
    url: `${first.scenario.leagueUrl}/log`,
  });

  await pressButtons(user, ["Save match"]);

  expect(readStoredLeague(services).records.photos).toMatchObject([
    { localUri: expect.any(String) },
  ]);
});

test("deletes the files of a discarded draft", async () => {
  const { user, services } = await renderScenario(
    buildLeagueScenario([{ order: PAIR }]),
    "matches",
  );
  await pressButtons(user, ["Log match", /last on/, "Continue", "Photos", "Take a photo"]);
  await screen.findByRole("button", { name: "1 photo" });

  await pressButtons(user, ["Cancel", "Discard"]);

  expect(services.files.contents.size).toBe(0);
});

test("takes no sixth photo", async () => {
  await renderDetailWithPhotos(5);

  expect(screen.queryByRole("button", { name: "Add photos" })).toBeNull();
});

test("steps through the viewer and removes the photo on show", async () => {
  const { user, services } = await renderDetailWithPhotos(2);

  await pressButtons(user, ["Photo 1 of 2", "Next photo", "Remove photo"]);
  await user.press(screen.getAllByRole("button", { name: "Remove photo" }).at(-1)!);
  await screen.findByRole("button", { name: "Photo 1 of 1" });

  const { photos } = readStoredLeague(services).records;
  expect(photos.map(({ deletedAt }) => deletedAt !== null)).toEqual([false, true]);
});

test("retries a failed upload on request", async () => {
  const scenario = buildLeagueScenario([{ order: PAIR }]);
  const { user, services, server } = await renderOnline(scenario, `match/${scenario.matchIds[0]}`);
  const workingFetch = server.fetch;
  server.fetch = async (request) =>
    request.url.endsWith("/media")
      ? respondWithJson({ code: "invalid_image", message: "invalid_image" }, 422)
      : workingFetch(request);
  await pressButtons(user, ["Add photos", "Take a photo"]);
  await screen.findByRole("button", { name: "Photo 1 of 1, Not sent" });
  server.fetch = workingFetch;

  await pressButtons(user, ["Try again"]);
  await advanceTime(services, 1000);

  expect(getButton("Photo 1 of 1")).toBeOnTheScreen();
});
