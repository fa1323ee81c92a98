import {screen} from '@testing-library/react-native';
import type {RunDetail} from '../../../src/api/generated';
import {createPhone} from '../../support/createPhone';
import {
  buildAppResult,
  buildPage,
  buildProperty,
  buildRun,
  buildRunDevice,
} from '../../support/hostFactories';
import {
  pressControl,
  renderPhoneApp,
  sendChangeEvent,
} from '../../support/renderPhoneApp';

const RETRY_ROUTE = 'POST /runs/:id/retry';

function buildPartialRun() {
  const apps = [
    buildAppResult('Netflix'),
    buildAppResult('Hulu', {status: 'failed', error: 'refused'}),
  ];
  return buildRun({
    result: 'partial',
    failedAppCount: 1,
    devices: [buildRunDevice({result: 'partial', apps})],
  });
}

function buildUnreportedRun() {
  const device = buildRunDevice({
    result: 'pending',
    finishedAt: null,
    apps: [],
    accounts: null,
  });
  return buildRun({
    result: 'running',
    reportedDeviceCount: 0,
    devices: [device],
  });
}

async function openActivity(runs: RunDetail[]) {
  const phone = createPhone();
  phone.server.setRoute('GET /runs', () => buildPage(runs));
  phone.server.setRoute('GET /runs/:id', () => runs[0]);
  await renderPhoneApp(phone);
  await pressControl('Activity');
  return phone;
}

async function openRun(run: RunDetail) {
  const phone = await openActivity([run]);
  await pressControl(/^Harbour House/);
  return phone;
}

describe('the list', () => {
  it('says what will appear when there are no runs', async () => {
    await openActivity([]);

    expect(screen.getByText('No checkouts yet')).toBeOnTheScreen();
  });

  it('shows a run’s property, result, time and trigger', async () => {
    await openActivity([buildRun()]);

    expect(
      screen.getByRole('button', {
        name: 'Harbour House, Ready, Today 09:00, Scheduled checkout',
      }),
    ).toBeOnTheScreen();
  });

  it('counts the TVs that have reported', async () => {
    await openActivity([
      buildRun({result: 'running', deviceCount: 3, reportedDeviceCount: 2}),
    ]);

    expect(screen.getByText(/2 of 3 TVs reported/)).toBeOnTheScreen();
  });
});

describe('a run', () => {
  it('lists the apps of a clean TV on request', async () => {
    await openRun(buildRun());
    expect(screen.queryByText('Netflix')).toBeNull();

    await pressControl('2 apps and all accounts cleared');

    expect(screen.getByText('Netflix')).toBeOnTheScreen();
  });

  it('counts the failed apps in the headline', async () => {
    await openRun(buildPartialRun());

    expect(
      screen.getByRole('header', {name: '1 app may still be signed in'}),
    ).toBeOnTheScreen();
  });

  it('lists failed apps first', async () => {
    await openRun(buildPartialRun());

    expect(screen.getAllByText(/^(Hulu|Netflix)$/)[0]).toHaveTextContent(
      'Hulu',
    );
  });

  it('does not claim success when only an account remains', async () => {
    const device = buildRunDevice({
      result: 'partial',
      accounts: {status: 'failed', error: 'timeout'},
    });

    await openRun(buildRun({result: 'partial', devices: [device]}));

    expect(
      screen.getByRole('header', {name: 'An account may still be on a TV'}),
    ).toBeOnTheScreen();
  });

  it('does not claim success when a TV was unlinked before it reported', async () => {
    const device = buildRunDevice({
      result: 'withdrawn',
      apps: [],
      accounts: null,
    });

    await openRun(buildRun({result: 'partial', devices: [device]}));

    expect(
      screen.getByRole('header', {name: '1 TV wasn’t signed out'}),
    ).toBeOnTheScreen();
  });

  it('says that a TV without a report signs out when it is next on', async () => {
    await openRun(buildUnreportedRun());

    expect(
      screen.getByText(/it signs out when it’s next on/),
    ).toBeOnTheScreen();
  });

  it('shows a late result as it arrives', async () => {
    const run = buildUnreportedRun();
    const phone = await openRun(run);

    Object.assign(run, buildRun());
    await sendChangeEvent(phone, 'runs');

    expect(
      screen.getByRole('header', {name: 'Everything is signed out'}),
    ).toBeOnTheScreen();
  });

  it('opens its property', async () => {
    const {server} = await openRun(buildRun());
    server.setRoute('GET /properties/:id', () => buildProperty());

    await pressControl('Open property');

    expect(await screen.findByText('Staying now')).toBeOnTheScreen();
  });
});

describe('Try again', () => {
  it('shows the pending retry in place of the button', async () => {
    const run = buildPartialRun();
    const {server} = await openRun(run);
    server.setRoute(RETRY_ROUTE, () => {
      run.devices[0].isRetryPending = true;
      return run;
    });

    await pressControl('Try again');

    expect(screen.getByText('Trying again')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Try again'})).toBeNull();
  });

  it('shows a failed request', async () => {
    const {server} = await openRun(buildPartialRun());
    server.setFault({type: 'unreachable'}, `POST /runs/${buildRun().id}/retry`);

    await pressControl('Try again');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t be reached/);
  });

  it('is not offered for a clean run', async () => {
    await openRun(buildRun());

    expect(screen.queryByRole('button', {name: 'Try again'})).toBeNull();
  });
});
