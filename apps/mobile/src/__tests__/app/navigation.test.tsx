import { fireEvent, screen } from "expo-router/testing-library";

import { renderApp } from "../helpers/render-app";

test("the app opens on the Scan tab", async () => {
  await renderApp();

  expect(screen.getByRole("tab", { name: "Scan" })).toBeSelected();
});

test("pressing a tab opens its screen", async () => {
  await renderApp();

  fireEvent.press(screen.getByRole("tab", { name: "Settings" }));

  expect(await screen.findByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

test("an unknown route leads back to Scan", async () => {
  await renderApp({ url: "/unknown" });

  fireEvent.press(screen.getByRole("button", { name: "Go to Scan" }));

  expect(await screen.findByRole("heading", { name: "Scan" })).toBeOnTheScreen();
});
