import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { createFakeServices } from "../fakes/createFakeServices";
import {
  createRouteFetch,
  respondWithJson,
  respondWithNoContent,
} from "../support/createRouteFetch";
import { advanceTime, renderApp, TEST_SESSION } from "../support/renderApp";

async function requestCode(handlers, email = "marta@example.com") {
  const fetch = createRouteFetch({ "POST /auth/code": respondWithNoContent, ...handlers });
  const context = await renderApp({ url: "/sign-in", services: createFakeServices({ fetch }) });
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  await context.user.press(screen.getByRole("button", { name: "Send code" }));
  return context;
}

async function enterCode(code) {
  fireEvent.changeText(await screen.findByLabelText("6-digit code"), code);
}

test("a malformed address is refused without a request", async () => {
  const sendCode = jest.fn(respondWithNoContent);

  await requestCode({ "POST /auth/code": sendCode }, "marta@");

  expect(await screen.findByText("Enter a valid email address.")).toBeOnTheScreen();
  expect(sendCode).not.toHaveBeenCalled();
});

test("a server that is silent for 15 seconds leads to an offer to retry", async () => {
  const { services } = await requestCode({ "POST /auth/code": () => new Promise(() => {}) });

  await advanceTime(services, 15_000);

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled();
});

test("a refused code shows Invalid code", async () => {
  const refusal = { code: "invalid_code", message: "code is wrong or expired" };
  await requestCode({ "POST /auth/verify": () => respondWithJson(refusal, 400) });

  await enterCode("000000");

  expect(await screen.findByText("Invalid code")).toBeOnTheScreen();
});

test("a pasted code with spaces is submitted as six digits", async () => {
  const verifyCode = jest.fn(() => respondWithJson(TEST_SESSION));
  await requestCode({ "POST /auth/verify": verifyCode });

  await enterCode(" 123 456 ");

  await screen.findByRole("heading", { name: "Your leagues" });
  expect(verifyCode).toHaveBeenCalledWith({
    email: "marta@example.com",
    code: "123456",
    locale: "en",
  });
});

test("the session token goes to the secure store", async () => {
  const { services } = await requestCode({
    "POST /auth/verify": () => respondWithJson(TEST_SESSION),
  });

  await enterCode("123456");

  await screen.findByRole("heading", { name: "Your leagues" });
  expect(await services.tokenStore.read()).toBe(TEST_SESSION.token);
});

test("a new code can be requested", async () => {
  const sendCode = jest.fn(respondWithNoContent);
  const { user } = await requestCode({ "POST /auth/code": sendCode });

  await user.press(await screen.findByRole("button", { name: "Send a new code" }));

  expect(await screen.findByText("A new code is on its way.")).toBeOnTheScreen();
  expect(sendCode).toHaveBeenCalledTimes(2);
});

test("continuing without an account makes no request", async () => {
  const fetch = jest.fn();
  const { user } = await renderApp({ services: createFakeServices({ fetch }) });

  await user.press(screen.getByRole("button", { name: "Continue without account" }));

  expect(await screen.findByText("Create your first league")).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});

test("Android's back button returns from the code to the email address", async () => {
  const platform = jest.replaceProperty(Platform, "OS", "android");
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await requestCode({});
  await screen.findByLabelText("6-digit code");
  const [, pressBack] = addListener.mock.lastCall;

  act(() => void pressBack());

  expect(screen.getByLabelText("Email")).toHaveDisplayValue("marta@example.com");
  platform.restore();
});
