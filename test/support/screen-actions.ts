import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Advances the fake timers, and flushes the promises and renders that follow. */
export async function advanceTime(milliseconds = 50) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl(Platform.select({ ios: 'button', android: 'tab' }), name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export function listEpisodeLabels() {
  return screen.queryAllByLabelText(/, intensity \d/).map((row) => row.props.accessibilityLabel);
}
