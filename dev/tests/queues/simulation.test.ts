import { simulateQueues } from '../../queue-history/simulation';

it('notes dead workers, spares healthy queues and times a backlog well', () => {
  // The rule was worked out on seeds 1 to 3.
  const result = simulateQueues(90210);

  expect(result.deadNoted).toBeGreaterThanOrEqual(0.99);
  expect(result.healthyNoted).toBeLessThanOrEqual(0.005);
  expect(result.clearError).toBeLessThanOrEqual(0.06);
  expect(result.clearError).toBeLessThanOrEqual(result.lastTwoClearError / 2);
});
