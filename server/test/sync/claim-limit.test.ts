import {expect, it} from 'vitest';
import {getNextClaimLimit} from '../../src/sync/claim-limit';

it.each([
  {
    behavior: 'grows on an idle instance',
    limit: 20,
    utilization: 0.2,
    expected: 40,
  },
  {
    behavior: 'stays at its maximum',
    limit: 100,
    utilization: 0.2,
    expected: 100,
  },
  {
    behavior: 'halves on a busy instance',
    limit: 100,
    utilization: 0.9,
    expected: 50,
  },
  {behavior: 'never stops the polls', limit: 20, utilization: 1, expected: 20},
])('the claim limit $behavior', ({limit, utilization, expected}) => {
  expect(getNextClaimLimit(limit, utilization)).toBe(expected);
});
