import { screen } from '@testing-library/react-native';

import { advanceTimers, ANIMATION_MILLIS } from './renderApp';

/** Presses the topmost button with that name, and waits for any sheet or screen to settle. */
export async function pressButton({ user }, name) {
  await user.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTimers(ANIMATION_MILLIS);
}

export function listLines({ phone }, kind) {
  return phone.map.props.lines.filter(line => line.kind === kind);
}
