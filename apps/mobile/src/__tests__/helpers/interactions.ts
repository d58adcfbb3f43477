import { act, fireEvent, screen } from "expo-router/testing-library";

/** Does not wait for the promise that the button's handler returns, which may need timers. */
export async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => void fireEvent.press(button));
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
