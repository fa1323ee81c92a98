import type {Route} from '@playwright/test';
import {buildPage, NOW} from '../../test/support/hostFactories';
import de from '../../src/i18n/locales/de/host.json';
import en from '../../src/i18n/locales/en/host.json';
import {test as baseTest, expect} from '../support/fixtures';
import type {PhonePage} from '../support/PhonePage';
import {capturePhone} from './capturePhone';
import {
  harbourHouse,
  partialRun,
  readyRun,
  sampleReplies,
  troubledProperty,
  vacantProperty,
  waitingRun,
  withdrawnRun,
} from './phone-host-samples';

type Replies = Record<string, object | ((route: Route) => unknown)>;

const test = baseTest.extend<{
  /** A signed-in phone whose requests get the sample replies, changed by `replies`. */
  openSamplePhone(
    locale: string,
    link?: string,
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

for (const [language, texts] of Object.entries({en, de})) {
  /** Waits for `text`, and scrolls to it, before the capture. */
  const capture = async (
    phone: PhonePage,
    name: string,
    text: string | RegExp,
  ) => {
    await expect(phone.getText(text)).toBeVisible();
    await phone.getText(text).scrollIntoViewIfNeeded();
    await capturePhone(phone, `${name}-${language}`);
  };

  test.describe(language, () => {
    test('sign in', async ({openPhone}) => {
      const phone = await openPhone({locale: language});
      await capture(phone, 'sign-in', texts.signIn.headline);

      await phone.fill(texts.signIn.email, 'marta@');
      await phone.tap(texts.signIn.send);
      await capture(phone, 'sign-in-invalid', texts.validation.email);

      await phone.fill(texts.signIn.email, 'marta@example.com');
      await phone.tap(texts.signIn.send);
      await capture(phone, 'sign-in-sent', texts.signIn.sentTitle);

      await phone.page.evaluate(() =>
        window.phoneControls!.openUrl('afterstay://sign-in?token=used'),
      );
      await capture(phone, 'sign-in-expired', texts.errors.signInLinkExpired);
    });

    test('properties', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(language);
      await capture(phone, 'properties', 'Dune Cottage');

      await phone.setConnected(false);
      await capture(phone, 'properties-stale', texts.states.offlineBanner);

      await phone.openTab(texts.tabs.activity);
      await capture(phone, 'activity-offline', texts.states.offlineTitle);
    });

    test('long names and search', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(language, undefined, {
        '/properties': route =>
          route.fulfill({
            json: buildPage(
              route.request().url().includes('search=')
                ? []
                : [troubledProperty],
            ),
          }),
      });
      await capture(phone, 'properties-long', troubledProperty.name);

      await phone.page.getByRole('searchbox').fill('Castle');
      await capture(phone, 'properties-no-matches', texts.states.noMatches);
    });

    test('empty lists', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(language, undefined, {
        '/properties': buildPage([]),
        '/runs': buildPage([]),
      });
      await capture(phone, 'properties-empty', texts.properties.emptyTitle);

      await phone.openTab(texts.tabs.activity);
      await capture(phone, 'activity-empty', texts.activity.emptyTitle);
    });

    test('loading and error', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(language, undefined, {
        '/properties': () => {},
        '/runs': route => route.fulfill({status: 400, json: {}}),
      });
      await capture(phone, 'properties-loading', texts.tabs.properties);

      await phone.openTab(texts.tabs.activity);
      await capture(phone, 'activity-error', texts.states.errorTitle);
    });

    test('property', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(
        language,
        `properties/${harbourHouse.id}`,
      );
      await capture(phone, 'property', texts.stay.current);

      await phone.tap(texts.signOutNow.action);
      await capture(phone, 'property-sign-out', texts.actions.cancel);
      await phone.tap(texts.actions.cancel);

      await phone.tap(texts.lateCheckout.title);
      await capture(
        phone,
        'property-late-checkout',
        texts.lateCheckout.message,
      );
      await phone.tap(texts.actions.close);

      await capture(phone, 'property-upcoming', texts.property.guestScreenHint);
    });

    test('vacant property', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(
        language,
        `properties/${vacantProperty.id}`,
      );
      await capture(phone, 'property-vacant', texts.stay.vacant);
    });

    test('property with problems', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(
        language,
        `properties/${troubledProperty.id}`,
      );
      await capture(phone, 'property-problems', texts.problems.partialCheckout);
      await capture(phone, 'property-long', texts.property.devices);

      await phone.tap(texts.problems.openDevice);
      await capture(phone, 'tv-problems', texts.device.droppedUploads);
    });

    test('TV', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(
        language,
        `properties/${harbourHouse.id}`,
      );
      await phone.tap(/^Loft/);
      await capture(phone, 'tv', texts.guestMode.on);

      await phone.tap(texts.device.rename);
      await capture(phone, 'tv-rename', texts.device.roomLabelHint);
      await phone.tap(texts.actions.close);

      await phone.tap(new RegExp(texts.device.changePin));
      await capture(phone, 'tv-pin', texts.device.pinHint);
      await phone.tap(texts.actions.close);

      await phone.tap(texts.device.unlink);
      await capture(phone, 'tv-unlink', texts.actions.cancel);
    });

    test('guest mode', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(
        language,
        `properties/${harbourHouse.id}`,
      );
      await phone.tap(/^Terrace/);
      await phone.page.getByRole('switch').click();
      await capture(phone, 'tv-guest-mode', texts.clearing.now);
    });

    test('activity', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(language);
      await phone.openTab(texts.tabs.activity);
      await capture(phone, 'activity', waitingRun.propertyName);
    });

    for (const [name, run] of Object.entries({
      partial: partialRun,
      ready: readyRun,
      waiting: waitingRun,
      withdrawn: withdrawnRun,
    })) {
      test(`${name} run`, async ({openSamplePhone}) => {
        const phone = await openSamplePhone(language, `runs/${run.id}`);
        await capture(phone, `run-${name}`, run.devices[0].roomLabel!);
      });
    }

    test('account', async ({openSamplePhone}) => {
      const phone = await openSamplePhone(language);
      await phone.openTab(texts.tabs.account);
      await capture(phone, 'account', 'marta@example.com');

      await phone.tap(new RegExp(`^${texts.account.language}`));
      await capture(phone, 'account-language', 'Deutsch');
      await phone.tap(texts.actions.close);

      await phone.tap(texts.account.delete);
      await capture(phone, 'account-delete', texts.account.deleteTitle);
    });
  });
}
