import type {Route} from '@playwright/test';
import {buildPage, NOW} from '../../test/support/hostFactories';
import {test as baseTest} from '../support/fixtures';
import type {PhonePage} from '../support/PhonePage';
import {
  harbourHouse,
  partialRun,
  propertyWithProblems,
  readyRun,
  sampleReplies,
  vacantProperty,
  waitingRun,
  withdrawnRun,
} from './phone-host-samples';
import {createStateCapture, LOCALES} from './phone-support';

type Replies = Record<string, object | ((route: Route) => unknown)>;

const test = baseTest.extend<{
  /** A signed-in phone whose requests get the sample replies, changed by `replies`. */
  openSamplePhone(
    locale: string,
    path?: string,
    replies?: Replies,
  ): Promise<PhonePage>;
}>({
  openSamplePhone: async ({openPhone, host, server}, provide) => {
    await server.setClock(NOW);
    await provide(async (locale, path, replies = {}) => {
      const phone = await openPhone({sessionToken: host.sessionToken, locale});
      for (const [pathname, reply] of Object.entries<Replies[string]>({
        ...sampleReplies,
        ...replies,
      })) {
        await phone.page.route(
          url => url.pathname === pathname,
          route =>
            typeof reply === 'function'
              ? reply(route)
              : route.fulfill({json: reply}),
        );
      }
      const url = new URL(phone.page.url());
      if (path) {
        url.searchParams.set('link', `afterstay://${path}`);
      }
      await phone.page.goto(url.href);
      return phone;
    });
  },
});

for (const {locale: language, hostTexts: texts} of LOCALES) {
  const captureState = createStateCapture(language);

  test.describe(language, () => {
    test('sign in', async ({openPhone}) => {
      const phone = await openPhone({locale: language});
      await captureState(phone, 'sign-in', texts.signIn.headline);

      await phone.fillField(texts.signIn.email, 'marta@');
      await phone.tapButton(texts.signIn.send);
      await captureState(phone, 'sign-in-invalid', texts.validation.email);

      await phone.fillField(texts.signIn.email, 'marta@example.com');
      await phone.tapButton(texts.signIn.send);
      await captureState(phone, 'sign-in-sent', texts.signIn.sentTitle);

      await phone.page.evaluate(() =>
        window.phoneControls!.openUrl('afterstay://sign-in?token=used'),
      );
      await captureState(
        phone,
        'sign-in-expired',
        texts.errors.signInLinkExpired,
      );
    });

    test('properties', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(language);
      await captureState(phone, 'properties', 'Dune Cottage');

      await phone.setConnected(false);
      await captureState(phone, 'properties-stale', texts.states.offlineBanner);

      await phone.openTab(texts.tabs.activity);
      await captureState(phone, 'activity-offline', texts.states.offlineTitle);
    });

    test('long names and search', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(language, undefined, {
        '/properties': route =>
          route.fulfill({
            json: buildPage(
              route.request().url().includes('search=')
                ? []
                : [propertyWithProblems],
            ),
          }),
      });
      await captureState(phone, 'properties-long', propertyWithProblems.name);

      await phone.page.getByRole('searchbox').fill('Castle');
      await captureState(
        phone,
        'properties-no-matches',
        texts.states.noMatches,
      );
    });

    test('empty lists', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(language, undefined, {
        '/properties': buildPage([]),
        '/runs': buildPage([]),
      });
      await captureState(
        phone,
        'properties-empty',
        texts.properties.emptyTitle,
      );

      await phone.openTab(texts.tabs.activity);
      await captureState(phone, 'activity-empty', texts.activity.emptyTitle);
    });

    test('loading and error', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(language, undefined, {
        '/properties': () => {},
        '/runs': route => route.fulfill({status: 400, json: {}}),
      });
      await captureState(phone, 'properties-loading', texts.tabs.properties);

      await phone.openTab(texts.tabs.activity);
      await captureState(phone, 'activity-error', texts.states.errorTitle);
    });

    test('property', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(
        language,
        `properties/${harbourHouse.id}`,
      );
      await captureState(phone, 'property', texts.stay.current);

      await phone.tapButton(texts.signOutNow.action);
      await captureState(phone, 'property-sign-out', texts.actions.cancel);
      await phone.tapButton(texts.actions.cancel);

      await phone.tapButton(texts.lateCheckout.title);
      await captureState(
        phone,
        'property-late-checkout',
        texts.lateCheckout.message,
      );
      await phone.tapButton(texts.actions.close);

      await captureState(
        phone,
        'property-upcoming',
        texts.property.guestScreenHint,
      );
    });

    test('vacant property', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(
        language,
        `properties/${vacantProperty.id}`,
      );
      await captureState(phone, 'property-vacant', texts.stay.vacant);
    });

    test('property with problems', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(
        language,
        `properties/${propertyWithProblems.id}`,
      );
      await captureState(
        phone,
        'property-problems',
        texts.problems.partialCheckout,
      );
      await captureState(phone, 'property-long', texts.property.devices);

      await phone.tapButton(texts.problems.openDevice);
      await captureState(phone, 'tv-problems', texts.device.droppedUploads);
    });

    test('late checkout removal', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(
        language,
        `properties/${propertyWithProblems.id}`,
      );
      await phone.tapButton(texts.lateCheckout.title);
      await phone.tapButton(texts.lateCheckout.remove);
      await captureState(
        phone,
        'property-late-checkout-removal',
        texts.lateCheckout.removeMessage,
      );
    });

    test('a failure after its sheet closed', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(
        language,
        `properties/${harbourHouse.id}`,
      );
      const heldRoute = new Promise<Route>(resolve =>
        phone.page.route('**/late-checkout', resolve),
      );
      await phone.tapButton(texts.lateCheckout.title);
      await phone.tapButton(texts.actions.save);
      await phone.tapButton(texts.actions.close);

      const json = {statusCode: 409, code: 'lateCheckoutOverlaps', message: ''};
      await (await heldRoute).fulfill({status: 409, json});
      await captureState(
        phone,
        'property-failure-toast',
        texts.states.commandFailed.replace(
          '{{reason}}',
          texts.errors.lateCheckoutOverlaps,
        ),
      );
    });

    test('TV', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(
        language,
        `properties/${harbourHouse.id}`,
      );
      await phone.tapButton(/^Loft/);
      await captureState(phone, 'tv', texts.guestMode.on);

      await phone.tapButton(texts.device.rename);
      await captureState(phone, 'tv-rename', texts.device.roomLabelHint);
      await phone.fillField(texts.device.roomLabel, 'Studio');
      await phone.tapButton(texts.actions.close);
      await captureState(phone, 'tv-rename-discard', texts.unsaved.message);
      await phone.tapButton(texts.unsaved.discard);

      await phone.tapButton(new RegExp(texts.device.changePin));
      await captureState(phone, 'tv-pin', texts.device.pinHint);
      await phone.tapButton(texts.actions.close);

      await phone.tapButton(texts.device.unlink);
      await captureState(phone, 'tv-unlink', texts.actions.cancel);
    });

    test('guest mode', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(
        language,
        `properties/${harbourHouse.id}`,
      );
      await phone.tapButton(/^Terrace/);
      await phone.page.getByRole('switch').click();
      await captureState(phone, 'tv-guest-mode', texts.clearing.now);
    });

    test('activity', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(language);
      await phone.openTab(texts.tabs.activity);
      await captureState(phone, 'activity', waitingRun.propertyName);
    });

    for (const [name, run] of Object.entries({
      partial: partialRun,
      ready: readyRun,
      waiting: waitingRun,
      withdrawn: withdrawnRun,
    })) {
      test(`${name} run`, async ({openSamplePhone}) => {
        const phone = await openSamplePhone(language, `runs/${run.id}`);
        await captureState(phone, `run-${name}`, run.devices[0].roomLabel!);
      });
    }

    test('account', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(language);
      await phone.openTab(texts.tabs.account);
      await captureState(phone, 'account', 'marta@example.com');

      await phone.tapButton(new RegExp(`^${texts.account.language}`));
      await captureState(phone, 'account-language', 'Deutsch');
      await phone.tapButton(texts.actions.close);

      await phone.tapButton(texts.account.delete);
      await captureState(phone, 'account-delete', texts.account.deleteTitle);
    });
  });
}
