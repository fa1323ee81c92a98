import fc from 'fast-check';
import {START_MS} from '../support/scheduleFactories';
import {sequenceArbitrary} from './sequences';
import {SimulatedTv} from './SimulatedTv';
import {executeStep, type Step} from './steps';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 400);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const SEQUENCE_TIMEOUT_MS = 1_000;

/** Restores the network, guest mode and power, so that the TV can send every pending result. */
async function recoverTv(tv: SimulatedTv) {
  const parameters = {first: 1, second: 0, powerCutIndex: null};
  await executeStep(tv, {name: 'setNetwork', ...parameters});
  await executeStep(tv, {name: 'setGuestMode', ...parameters});
  tv.powerOn(0);
  await tv.waitUntilIdle();
}

function listUndeliveredResults({
  server,
  shownPassTimesMs,
  shownFailedApps,
  view,
}: SimulatedTv) {
  const {results} = server;
  const reportedTimesMs = results.map(result => Date.parse(result.finishedAt));
  const reportedFailures = results
    .flatMap(result => result.apps)
    .filter(app => app.status === 'failed')
    .map(app => app.packageName);
  return [
    ...server
      .listUnreportedPeriods()
      .map(({booking}) => `Run of stay ${booking.id}`),
    ...server.clearRequests.map(({id}) => `Clear request ${id}`),
    ...[...shownPassTimesMs]
      .filter(timeMs => !reportedTimesMs.includes(timeMs))
      .map(timeMs => `Pass at ${timeMs}`),
    ...[...shownFailedApps]
      .filter(name => !reportedFailures.includes(name))
      .map(name => `Failure of ${name}`),
    ...(view.admin.pendingUploadCount > 0 ? ['Queued uploads'] : []),
  ];
}

async function runSequence(steps: Step[]) {
  jest.clearAllTimers();
  jest.setSystemTime(START_MS);
  const tv = new SimulatedTv();
  tv.powerOn(0);
  await tv.waitUntilIdle();

  for (const step of steps) {
    await executeStep(tv, step);
  }
  await recoverTv(tv);
  tv.power.cutPower();

  expect({
    violations: tv.oracle.violations,
    undeliveredResults: listUndeliveredResults(tv),
    crashReports: tv.crashReporter.reports,
  }).toEqual({violations: [], undeliveredResults: [], crashReports: []});
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

it(
  'leaks nothing, clears nothing early, releases the update block and delivers every result',
  () =>
    fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
    }),
  SEQUENCE_COUNT * SEQUENCE_TIMEOUT_MS,
);
