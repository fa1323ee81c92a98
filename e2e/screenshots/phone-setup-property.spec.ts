import {createId} from '../../test/support/hostFactories';
import {buildGuestScreen} from '../../test/support/setupFactories';
import {test} from '../support/fixtures';
import {
  LOCALES,
  matchPrefix,
  restartApp,
  setReply,
} from './phone-setup-support';
import {SUNSET_PHOTO_URI} from './tvPhotos';

const filledGuestScreen = buildGuestScreen({
  photo: {id: createId(10), thumbnailDataUri: SUNSET_PHOTO_URI},
  wifi: {ssid: 'Harbour House Guests', password: 'sardines-1755'},
  hostNote:
    'Welcome! Beach towels are in the hall. The bakery on the corner opens at 7.',
  hiddenPackageNames: ['Hulu'],
  apps: ['Netflix', 'YouTube', 'Hulu', 'Live TV'].map(label => ({
    packageName: label,
    label,
    isCleared: label !== 'Live TV',
  })),
});

for (const {locale, texts, hostTexts, capture} of LOCALES) {
  test.describe(locale, () => {
    test('property settings', async ({openPhone, host, home}) => {
      const phone = await openPhone({
        sessionToken: host.sessionToken,
        locale,
        link: `afterstay://properties/${home.propertyId}`,
      });
      await phone.tap(hostTexts.property.settings);
      await capture(phone, 'settings', texts.timeZone.label);

      await phone.tap(matchPrefix(texts.timeZone.label));
      await capture(phone, 'time-zones', texts.timeZone.phoneZone);

      await phone.tap(hostTexts.actions.close);
      await phone.setConnected(false);
      await capture(phone, 'settings-offline', texts.form.offline);
    });

    test('the guest screen', async ({openPhone, host, home}) => {
      const path = `properties/${home.propertyId}`;
      const phone = await openPhone({
        sessionToken: host.sessionToken,
        locale,
        link: `afterstay://${path}`,
      });
      await phone.tap(matchPrefix(hostTexts.property.guestScreen));
      await capture(phone, 'guest-screen-empty', texts.photo.add);
      await capture(phone, 'guest-screen-no-apps', texts.apps.emptyMessage);

      await setReply(phone, `/${path}/guest-screen`, filledGuestScreen);
      await restartApp(phone, path);
      await phone.tap(matchPrefix(hostTexts.property.guestScreen));
      await capture(phone, 'guest-screen', texts.photo.replace);
      await capture(phone, 'guest-screen-note', texts.guestScreen.noteHint);
      await capture(phone, 'guest-screen-apps', texts.apps.notCleared);
    });

    test('a manual stay', async ({openPhone, host, home}) => {
      const phone = await openPhone({
        sessionToken: host.sessionToken,
        locale,
        link: `afterstay://properties/${home.propertyId}`,
      });
      const arrivalField = matchPrefix(texts.stay.arrivalDate);
      await phone.tap(matchPrefix(hostTexts.property.addStay));
      await capture(phone, 'stay', texts.stay.guestNameHint);

      await phone.fill(texts.stay.guestName, 'Mateo');
      await phone.pickDateTime(arrivalField, '2027-01-16');
      await phone.tap(hostTexts.actions.save);
      await capture(phone, 'stay-overlap', texts.errors.stayOverlaps);

      await phone.pickDateTime(arrivalField, '2027-01-27');
      await phone.tap(hostTexts.actions.save);
      await phone.tap(/^Mateo/);
      await capture(phone, 'stay-edit', texts.stay.cancel);

      await phone.tap(texts.stay.cancel);
      await capture(phone, 'stay-cancel', texts.stay.keep);
    });
  });
}
