import {Logger} from '@nestjs/common';
import {afterEach, beforeEach, expect, it, vi} from 'vitest';
import {Ticker} from '../../src/clock/ticker';

Logger.overrideLogger(false);
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startTicker(task: () => Promise<unknown>) {
  const ticker = new Ticker();
  ticker.register('task', 1000, task);
  ticker.start();
  return ticker;
}

it('does not start a task that is still running', async () => {
  const task = vi.fn(() => new Promise(() => {}));
  startTicker(task);

  await vi.advanceTimersByTimeAsync(5000);

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs a task again after it has failed', async () => {
  const task = vi.fn().mockRejectedValue(new Error('failure'));
  startTicker(task);

  await vi.advanceTimersByTimeAsync(1000);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs no task after the shutdown', async () => {
  const task = vi.fn().mockResolvedValue(undefined);
  await startTicker(task).onModuleDestroy();

  await vi.advanceTimersByTimeAsync(5000);

  expect(task).toHaveBeenCalledTimes(1);
});
