import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";

test.each(["k7m 2qx", "Join us on Palmarés: https://example.com/join/K7M2QX"])(
  "pasting %j enters the code",
  async (pastedText) => {
    await renderApp({ account: "signedIn", url: "/join" });

    fireEvent.changeText(screen.getByLabelText("Join code"), pastedText);

    expect(screen.getByLabelText("Join code")).toHaveDisplayValue("K7M2QX");
  },
);

test("joining while offline asks for a connection", async () => {
  const { user } = await renderApp({ account: "signedIn", url: "/join/K7M2QX" });

  await user.press(screen.getByRole("button", { name: "Join league" }));

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});
