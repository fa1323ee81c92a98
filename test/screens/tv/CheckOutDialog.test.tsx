import {fireEvent, screen} from '@testing-library/react-native';
import {
  createClearPassView,
  createGuestHomeState,
  createStayView,
  VIEW_NOW_MS,
} from '../../../dev/fakes/tv/tvViewFactories';
import type {StayView} from '../../../src/stores/TvViewState';
import {MINUTE_MS} from '../../../src/utils/timeUnits';
import {
  getButton,
  listPreferredFocusLabels,
  pressControl,
  pressBackInDialog,
  queryHeading,
  renderTvApp,
} from './renderTvApp';

async function openDialog(stay: Partial<StayView> = {}) {
  const tv = await renderTvApp(
    createGuestHomeState({stay: createStayView(stay)}),
  );
  await pressControl('Check out');
  return {
    ...tv,
    checkOutNow: jest.spyOn(tv.runtime, 'checkOutNow'),
    scheduleCheckout: jest.spyOn(tv.runtime, 'scheduleCheckout'),
  };
}

it('starts on the harmless choice', async () => {
  await openDialog();

  expect(listPreferredFocusLabels()).toEqual(['Keep watching']);
});

it("closes when another guest's stay begins", async () => {
  const {setState} = await openDialog();

  await setState({stay: createStayView({id: 'stay-2'})});

  expect(queryHeading('Check out')).toBeNull();
});

it('is replaced by the progress screen when the checkout starts', async () => {
  const {setState} = await openDialog();

  await setState({
    screen: 'checkoutProgress',
    clearPass: createClearPassView(['pending']),
  });

  expect(queryHeading('Check out')).toBeNull();
  expect(queryHeading('Signing you out')).toBeOnTheScreen();
});

describe('Check out now', () => {
  it('first says that all TVs sign out', async () => {
    const {checkOutNow} = await openDialog();

    await pressControl('Check out now');

    expect(screen.getByText(/^All TVs here sign out/)).toBeOnTheScreen();
    expect(checkOutNow).not.toHaveBeenCalled();
  });

  it('starts its confirmation on Cancel', async () => {
    await openDialog();

    await pressControl('Check out now');

    expect(listPreferredFocusLabels()).toEqual(['Cancel']);
  });

  it('submits once on a double Select', async () => {
    const {checkOutNow} = await openDialog();
    await pressControl('Check out now');

    fireEvent.press(getButton('Yes, check out'));
    await pressControl('Yes, check out');

    expect(checkOutNow).toHaveBeenCalledTimes(1);
  });

  it('returns to the options on Back', async () => {
    await openDialog();
    await pressControl('Check out now');

    await pressBackInDialog();

    expect(getButton('Set checkout time')).toBeOnTheScreen();
  });

  it('shows a failure', async () => {
    const {runtime} = await openDialog();
    runtime.isFailing = true;
    await pressControl('Check out now');

    await pressControl('Yes, check out');

    expect(
      screen.getByText('That didn’t work. Please try again.'),
    ).toBeOnTheScreen();
  });

  it('says that only this TV signs out during an early check-in', async () => {
    await openDialog({hasArrived: false});

    await pressControl('Check out now');

    expect(screen.getByText(/^This TV signs out/)).toBeOnTheScreen();
  });

  it('says that only this TV signs out of an unbooked stay', async () => {
    await openDialog({isBooked: false});

    expect(screen.getByText(/^This TV signs out/)).toBeOnTheScreen();
  });
});

describe('Set checkout time', () => {
  it('starts on the current checkout', async () => {
    await openDialog({checkoutAtMs: Date.parse('2027-01-10T09:30:00Z')});

    await pressControl('Set checkout time');

    expect(listPreferredFocusLabels()).toEqual(['09:30']);
  });

  it('schedules the chosen time', async () => {
    const {scheduleCheckout} = await openDialog();
    await pressControl('Set checkout time');

    await pressControl('10:30');

    expect(scheduleCheckout.mock.calls).toEqual([
      [Date.parse('2027-01-10T10:30:00Z')],
    ]);
  });

  it('schedules a time on another day', async () => {
    const {scheduleCheckout} = await openDialog();
    await pressControl('Set checkout time');

    await pressControl('Today', 'radio');
    await pressControl('22:00');

    expect(scheduleCheckout.mock.calls).toEqual([
      [Date.parse('2027-01-09T22:00:00Z')],
    ]);
  });

  it('is not offered when less than 15 minutes remain', async () => {
    const departureAtMs = VIEW_NOW_MS + 10 * MINUTE_MS;

    await openDialog({departureAtMs, checkoutAtMs: departureAtMs});

    expect(screen.getByText(/in less than 15 minutes/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: 'Set checkout time'}),
    ).toBeNull();
  });
});
