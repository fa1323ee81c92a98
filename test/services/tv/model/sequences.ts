import fc from 'fast-check';
import {STEP_NAMES, type Step} from './steps';

const MAX_GROUP_COUNT = 24;

const STEP_WEIGHTS: Record<string, number> = {
  wait: 6,
  signIn: 6,
  powerOn: 6,
  book: 4,
  startWatching: 3,
  setNetwork: 3,
  extend: 2,
};

// Values of `first` that select one variant of a step.
const ONLINE = 0;
const OFFLINE = 2;
const NOW = 0;
const IN_AN_HOUR = 2;
const ONE_HOUR = 1;
const FIRST_APP = 0;
const FIRST_ACCOUNT = 3;
const SECOND_ACCOUNT = 4;

/** Orders of steps that single random steps reach too rarely. Parameters that are not given stay random. */
const STEP_GROUPS: [name: string, first?: number][][] = [
  [
    ['book', NOW],
    ['signIn'],
    ['enterStandby'],
    ['extend'],
    ['wait'],
    ['powerOn'],
  ],
  [['book', NOW], ['signIn'], ['cutPower'], ['extend'], ['wait'], ['powerOn']],
  [
    ['book', IN_AN_HOUR],
    ['setNetwork', OFFLINE],
    ['signOutFromPhone'],
    ['wait', ONE_HOUR],
    ['signIn'],
    ['setNetwork', ONLINE],
  ],
  [
    ['setFailingItem', FIRST_APP],
    ['signIn', FIRST_APP],
    ['signOutFromPhone'],
    ['book', NOW],
  ],
  [
    ['setFailingItem', FIRST_ACCOUNT],
    ['signIn', FIRST_ACCOUNT],
    ['signOutFromPhone'],
    ['book', NOW],
    ['signIn', SECOND_ACCOUNT],
    ['retryFromPhone'],
  ],
];

function createStepArbitrary(
  name: fc.Arbitrary<string>,
  first?: number,
): fc.Arbitrary<Step> {
  return fc.record({
    name,
    first: first === undefined ? fc.nat(59) : fc.constant(first),
    second: fc.nat(5),
    powerCutIndex: fc.oneof(
      {withCrossShrink: true},
      {arbitrary: fc.constant(null), weight: 6},
      {arbitrary: fc.integer({min: 1, max: 60}), weight: 1},
    ),
  });
}

const singleStep = fc.tuple(
  createStepArbitrary(
    fc.constantFrom(
      ...STEP_NAMES.flatMap(name =>
        Array<string>(STEP_WEIGHTS[name] ?? 1).fill(name),
      ),
    ),
  ),
);

const stepGroups = STEP_GROUPS.map(group =>
  fc.tuple(
    ...group.map(([name, first]) =>
      createStepArbitrary(fc.constant(name), first),
    ),
  ),
);

export const sequenceArbitrary: fc.Arbitrary<Step[]> = fc
  .array(fc.oneof({arbitrary: singleStep, weight: 25}, ...stepGroups), {
    minLength: 1,
    maxLength: MAX_GROUP_COUNT,
    size: 'max',
  })
  .map(groups => groups.flat());
