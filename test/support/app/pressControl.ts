import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './setUpApp';

const SETTLE_DURATION_MS = 100;

/** Presses the control with `role` and accessible `name`, and lets its requests finish. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(SETTLE_DURATION_MS);
}
