import { act, fireEvent, screen } from "@testing-library/react-native";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { router } from "expo-router";

const SETTLE_STEP_COUNT = 5;
const SETTLE_STEP_MS = 100;

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Runs half a second of fake time, which covers debounces and sheet animations.
 * React renders only between steps, and each render can start another request.
 */
export async function waitUntilSettled() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) await advanceTime(SETTLE_STEP_MS);
}

export async function runAndSettle(action: () => unknown) {
  await act(async () => void action());
  await waitUntilSettled();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

export function pressButton(name: string | RegExp) {
  return pressElement("button", name);
}

export function selectTab(name: string | RegExp) {
  return pressElement("tab", name);
}

export function selectOption(name: string | RegExp) {
  return pressElement("radio", name);
}

export function pressElement(role: string, name: string | RegExp) {
  const element = screen.getByRole(role, { name });
  return runAndSettle(() => fireEvent.press(element));
}

/** Opens a sheet with the button `buttonName` and selects one of its options. */
export async function chooseOption(buttonName: string, optionName: string) {
  await pressButton(buttonName);
  await selectOption(optionName);
}

export function enterText(label: string, text: string) {
  return fillFields({ [label]: text });
}

export function fillFields(textsByLabel: Record<string, string>) {
  return runAndSettle(() =>
    Object.entries(textsByLabel).forEach(([label, text]) =>
      fireEvent.changeText(screen.getByLabelText(label), text),
    ),
  );
}

export function navigateTo(path: string) {
  return runAndSettle(() => router.navigate(path));
}

/** Applies to a running app, and to the next launch. */
export function setConnected(isConnected: boolean) {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });
  const listener = jest.mocked(addNetworkStateListener).mock.lastCall?.[0];
  return runAndSettle(() => listener?.({ isConnected }));
}

/** Like every query, this ignores screens and sheets that another one covers. */
export function expectText(...texts: (string | RegExp)[]) {
  texts.forEach((text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
}

export function expectNoText(...texts: (string | RegExp)[]) {
  expect(texts.filter((text) => screen.queryAllByText(text).length > 0)).toEqual([]);
}
