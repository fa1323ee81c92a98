import {createId} from '../../test/support/hostFactories';
import {buildGuestScreen} from '../../test/support/setupFactories';
import {test} from '../support/fixtures';
import {
  createStateCapture,
  LOCALES,
  matchPrefix,
  restartApp,
  setReply,
} from './phone-support';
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

for (const {locale, texts, hostTexts} of LOCALES) {
  const captureState = createStateCapture(locale, 'setup-');

  test.describe(locale, () => {
    test('property settings', async ({openPhone, host, home}) => {
      const phone = await openPhone({
        sessionToken: host.sessionToken,
        locale,
        link: `afterstay://properties/${home.propertyId}`,
      });
      await phone.tapButton(hostTexts.property.settings);
      await captureState(phone, 'settings', texts.timeZone.label);

      await phone.tapButton(matchPrefix(texts.timeZone.label));
      await captureState(phone, 'time-zones', texts.timeZone.phoneZone);

      await phone.tapButton(hostTexts.actions.close);
      await phone.setConnected(false);
      await captureState(phone, 'settings-offline', texts.form.offline);
    });

    test('the guest screen', async ({openPhone, host, home}) => {
      const path = `properties/${home.propertyId}`;
      const phone = await openPhone({
        sessionToken: host.sessionToken,
        locale,
        link: `afterstay://${path}`,
      });
      await phone.tapButton(matchPrefix(hostTexts.property.guestScreen));
      await captureState(phone, 'guest-screen-empty', texts.photo.add);
      await captureState(
        phone,
        'guest-screen-no-apps',
        texts.apps.emptyMessage,
      );

      await setReply(phone, `/${path}/guest-screen`, filledGuestScreen);
      await restartApp(phone, path);
      await phone.tapButton(matchPrefix(hostTexts.property.guestScreen));
      await captureState(phone, 'guest-screen', texts.photo.replace);
      await captureState(
        phone,
        'guest-screen-note',
        texts.guestScreen.noteHint,
      );
      await captureState(phone, 'guest-screen-apps', texts.apps.notCleared);
    });

    test('a manual stay', async ({openPhone, host, home}) => {
      const phone = await openPhone({
        sessionToken: host.sessionToken,
        locale,
        link: `afterstay://properties/${home.propertyId}`,
      });
      const arrivalField = matchPrefix(texts.stay.arrivalDate);
      await phone.tapButton(matchPrefix(hostTexts.property.addStay));
      await captureState(phone, 'stay', texts.stay.guestNameHint);

      await phone.fillField(texts.stay.guestName, 'Mateo');
      await phone.pickDateTime(arrivalField, '2027-01-16');
      await phone.tapButton(hostTexts.actions.save);
      await captureState(phone, 'stay-overlap', texts.errors.stayOverlaps);

      await phone.pickDateTime(arrivalField, '2027-01-27');
      await phone.tapButton(hostTexts.actions.save);
      await phone.tapButton(/^Mateo/);
      await captureState(phone, 'stay-edit', texts.stay.cancel);

      await phone.tapButton(texts.stay.cancel);
      await captureState(phone, 'stay-cancel', texts.stay.keep);
    });
  });
}
