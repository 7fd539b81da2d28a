import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** A render can start an effect whose result starts another. This many rounds cover the longest chain. */
const FLUSH_ROUND_COUNT = 5;
const FRAME_MS = 16;

/** Lets the in-memory store and storage answer, and renders the result. */
export async function flushPendingWork() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1)
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
}

/** Runs something outside the app, such as a camera frame or a network change, and lets the app react. */
export async function runExternalEvent(raiseEvent: () => unknown) {
  await act(async () => {
    await raiseEvent();
  });
  await flushPendingWork();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPendingWork();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPendingWork();
}

/** Opens the dropdown whose label is `label` and picks an option. */
export async function selectOption(label: string, optionName: string) {
  await pressButton(new RegExp(`^${label}(:|$)`));
  await pressControl('menuitem', optionName);
}

export function pressAndroidBackButton() {
  return runExternalEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function advanceClock(durationMs: number) {
  return runExternalEvent(() => jest.advanceTimersByTimeAsync(durationMs));
}
