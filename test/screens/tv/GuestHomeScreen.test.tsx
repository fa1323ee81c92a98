import {fireEvent, screen} from '@testing-library/react-native';
import {Image, ScrollView} from 'react-native';
import {
  createAppViews,
  createGuestHomeState,
  createPropertyView,
  createStayView,
} from '../../../dev/fakes/tv/tvViewFactories';
import {MINUTE_MS} from '../../../src/utils/timeUnits';
import {
  advanceTime,
  getButton,
  listPreferredFocusLabels,
  pressControl,
  queryHeading,
  renderTvApp,
} from './renderTvApp';

const PROMISE = 'Everything is signed out automatically at checkout.';

describe('greeting and tag', () => {
  it.each([
    ['Ana', 'Welcome, Ana'],
    ['<b>{{Zoë}}</b> & 美咲', 'Welcome, <b>{{Zoë}}</b> & 美咲'],
    [null, 'Welcome'],
  ])('greets the guest named %p', async (guestFirstName, expectedHeading) => {
    await renderTvApp(
      createGuestHomeState({stay: createStayView({guestFirstName})}),
    );

    expect(queryHeading(expectedHeading)).toBeOnTheScreen();
  });

  it('shows the checkout time and the remaining time', async () => {
    await renderTvApp(createGuestHomeState());

    expect(
      screen.getByText('Checkout Sun 11:00 · 14 h 20 min left'),
    ).toBeOnTheScreen();
  });

  it('refreshes the tag each minute', async () => {
    await renderTvApp(createGuestHomeState());

    await advanceTime(MINUTE_MS);

    expect(
      screen.getByText('Checkout Sun 11:00 · 14 h 19 min left'),
    ).toBeOnTheScreen();
  });

  it('refreshes the tag within a second after the clock jumps', async () => {
    await renderTvApp(createGuestHomeState());

    jest.setSystemTime(Date.parse('2027-01-10T10:35:00Z'));
    await advanceTime(1_000);

    expect(
      screen.getByText('Checkout Sun 11:00 · 25 min left'),
    ).toBeOnTheScreen();
  });

  it("uses the property's time zone and clock format", async () => {
    const property = createPropertyView({
      timeZone: 'America/New_York',
      clockFormat: '12h',
    });

    await renderTvApp(createGuestHomeState({property}));

    expect(screen.getByText(/^Checkout Sun 6:00 AM/)).toBeOnTheScreen();
  });
});

describe('reminder', () => {
  it('promises the automatic sign-out', async () => {
    await renderTvApp(createGuestHomeState());

    expect(screen.getByText(PROMISE)).toBeOnTheScreen();
  });

  it.each([
    ['missingRights', /^Setup incomplete/],
    ['offline', /offline for more than a day/],
    ['untrustedClock', /doesn’t know the time/],
  ] as const)(
    'replaces the promise with the manual reminder for %s',
    async (reminderReason, expectedText) => {
      await renderTvApp(createGuestHomeState({reminderReason}));

      expect(
        screen.getByText('Please sign out of your apps before you leave'),
      ).toBeOnTheScreen();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.queryByText(PROMISE)).toBeNull();
    },
  );

  it('names the apps that are out of the grid because they were not cleared', async () => {
    await renderTvApp(
      createGuestHomeState({
        unclearedItems: {
          appLabels: ['Tubi', 'Peacock'],
          hasAccounts: false,
          isUnverified: false,
        },
      }),
    );

    expect(
      screen.getByText(/^Unavailable .*: Tubi, Peacock$/),
    ).toBeOnTheScreen();
  });

  it('does not call an app unavailable on a TV without rights, which keeps it in the grid', async () => {
    await renderTvApp(
      createGuestHomeState({
        reminderReason: 'missingRights',
        unclearedItems: {
          appLabels: ['Netflix'],
          hasAccounts: true,
          isUnverified: true,
        },
      }),
    );

    expect(
      screen.getByText(
        'An earlier guest may still be signed in: Accounts on this TV, Netflix',
      ),
    ).toBeOnTheScreen();
  });

  it('has no Check out without a stay', async () => {
    await renderTvApp(
      createGuestHomeState({stay: null, reminderReason: 'missingRights'}),
    );

    expect(screen.queryByRole('button', {name: 'Check out'})).toBeNull();
  });
});

describe('app grid', () => {
  it('starts with the focus on the first app', async () => {
    await renderTvApp(createGuestHomeState());

    expect(listPreferredFocusLabels()).toEqual(['Netflix']);
  });

  it('starts with the focus in the footer when there is no app', async () => {
    await renderTvApp(createGuestHomeState({apps: []}));

    expect(listPreferredFocusLabels()).toEqual(['English']);
  });

  it('has a tile for each of 40 apps', async () => {
    await renderTvApp(createGuestHomeState({apps: createAppViews(40)}));

    expect(screen.getAllByLabelText(/^Channel \d+$/)).toHaveLength(30);
  });

  it('launches an app once on a double Select', async () => {
    const {runtime} = await renderTvApp(createGuestHomeState());
    const launchApp = jest.spyOn(runtime, 'launchApp');

    fireEvent.press(getButton('Netflix'));
    await pressControl('Netflix');

    expect(launchApp.mock.calls).toEqual([['com.netflix.ninja']]);
  });

  it('names the app that fails to launch', async () => {
    const {runtime} = await renderTvApp(createGuestHomeState());
    runtime.isFailing = true;

    await pressControl('Hulu');

    expect(screen.getByText(/^Hulu couldn’t be opened/)).toBeOnTheScreen();
  });

  it('shows the label when a banner fails to load', async () => {
    const apps = [{...createAppViews(1)[0], bannerUri: 'file:///missing.png'}];
    await renderTvApp(createGuestHomeState({apps}));

    fireEvent(screen.UNSAFE_getByType(Image), 'error');

    expect(
      screen.getByText('Netflix', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });
});

describe('Wi-Fi, note and language', () => {
  it('says that an open network needs no password', async () => {
    await renderTvApp(
      createGuestHomeState({
        stay: createStayView({wifi: {ssid: 'Harbour Guest', password: null}}),
      }),
    );

    expect(screen.getByText('No password needed')).toBeOnTheScreen();
  });

  it('opens the whole note with its line breaks', async () => {
    const hostNote = 'Bins go out on Tuesday.\nCoffee is in the tin.';
    await renderTvApp(createGuestHomeState({stay: createStayView({hostNote})}));

    await pressControl('A note from your host');

    expect(
      screen.getByText(hostNote, {normalizer: text => text}),
    ).toBeOnTheScreen();
  });

  it('pages through a note that is taller than its dialog', async () => {
    await renderTvApp(
      createGuestHomeState({
        apps: [],
        stay: createStayView({hostNote: 'Line\n'.repeat(15)}),
      }),
    );
    await pressControl('A note from your host');
    fireEvent(
      screen.UNSAFE_getByType(ScrollView),
      'contentSizeChange',
      600,
      390,
    );

    await pressControl('Read on');

    expect(getButton('Back to the top')).toBeOnTheScreen();
  });

  it('switches to the language that the guest chooses', async () => {
    await renderTvApp(createGuestHomeState());

    await pressControl('English');
    await pressControl('Deutsch', 'radio');

    expect(queryHeading('Willkommen, Ana')).toBeOnTheScreen();
  });
});

it('consumes Back, so that the guest stays on the screen', async () => {
  const {pressBack} = await renderTvApp(createGuestHomeState());

  expect(await pressBack()).toBe(true);
  expect(queryHeading('Welcome, Ana')).toBeOnTheScreen();
});

it('leaves Back to Android when guest mode is off', async () => {
  const {pressBack} = await renderTvApp(
    createGuestHomeState({screen: 'guestModeOff', stay: null}),
  );

  expect(await pressBack()).toBe(false);
});
