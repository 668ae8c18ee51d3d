import { act } from '@testing-library/react-native';

const STEPS = 10;

/** Moves fake time on in steps, since React draws, and sets its next timers, only between them. */
export async function pass(milliseconds: number) {
  for (let step = 0; step < STEPS; step++) {
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / STEPS));
  }
}
