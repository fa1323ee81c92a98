import {buildLinkPreview, LINK_CODE} from '../../test/support/setupFactories';
import {CHECKOUT_TIME, test} from '../support/fixtures';
import {
  createStateCapture,
  LOCALES,
  LONG_NAME,
  matchPrefix,
  restartApp,
  setRefusal,
  setReply,
} from './phone-support';

const PREVIEW_PATH = '/link/preview';
const LINK_PATH = `link/${LINK_CODE}`;

for (const {locale, texts, hostTexts} of LOCALES) {
  const captureState = createStateCapture(locale, 'setup-');

  test.describe(locale, () => {
    test('the scanner', async ({openPhone, host, home: _home}) => {
      const phone = await openPhone({sessionToken: host.sessionToken, locale});
      await phone.tapButton(hostTexts.properties.linkTv);
      await captureState(phone, 'scan', texts.scan.title);

      await phone.scanQrCode('https://example.com/menu');
      await captureState(
        phone,
        'scan-unrecognized',
        texts.scan.unrecognizedCode,
      );

      for (const permission of ['denied', 'unavailable'] as const) {
        await phone.page.reload();
        await phone.getButton(hostTexts.properties.linkTv).waitFor();
        await phone.page.evaluate(
          value => (window.phoneControls!.scanner.permission = value),
          permission,
        );
        await phone.tapButton(hostTexts.properties.linkTv);
        await captureState(
          phone,
          `scan-${permission}`,
          texts.scan[`${permission}Title`],
        );
      }
    });

    test('before the link form', async ({openPhone, host}) => {
      const phone = await openPhone({sessionToken: host.sessionToken, locale});
      await setReply(phone, PREVIEW_PATH, null);
      await restartApp(phone, LINK_PATH);
      await captureState(phone, 'link-loading', texts.link.title);

      await setRefusal(phone, PREVIEW_PATH, 429, 'rateLimited');
      await restartApp(phone, LINK_PATH);
      await captureState(phone, 'link-error', hostTexts.states.errorTitle);

      await setRefusal(phone, PREVIEW_PATH, 410, 'linkCodeExpired');
      await restartApp(phone, LINK_PATH);
      await captureState(phone, 'link-expired', texts.errors.linkCodeExpired);

      await setReply(phone, PREVIEW_PATH, buildLinkPreview());
      await restartApp(phone, LINK_PATH);
      await captureState(
        phone,
        'link-no-connection',
        texts.link.noConnectionTitle,
      );
    });

    test('the link form', async ({openPhone, host, hostaway}) => {
      ['Harbour House', 'Dune Cottage', LONG_NAME].forEach((name, index) =>
        hostaway.addUnit({id: index + 1, name}),
      );
      await host.connectProvider(hostaway);
      const phone = await openPhone({sessionToken: host.sessionToken, locale});
      await setReply(
        phone,
        PREVIEW_PATH,
        buildLinkPreview({clearing: {when: 'atCheckout', at: CHECKOUT_TIME}}),
      );
      await restartApp(phone, LINK_PATH);
      const propertyField = matchPrefix(`${texts.link.property}, `);
      await phone.tapButton(propertyField);
      await captureState(phone, 'link-properties', 'Dune Cottage');

      await phone.page.getByRole('radio', {name: 'Harbour House'}).click();
      await phone.fillField(texts.link.roomLabel, 'Loft');
      await captureState(phone, 'link', texts.link.found);

      await setRefusal(phone, '/link', 410, 'linkCodeExpired');
      await phone.tapButton(texts.link.submit);
      await captureState(
        phone,
        'link-expired-late',
        texts.errors.linkCodeExpired,
      );

      await phone.tapButton(texts.link.scanAgain);
      await captureState(phone, 'link-rescan', texts.scan.title);

      await setReply(
        phone,
        PREVIEW_PATH,
        buildLinkPreview({
          model: 'Sony BRAVIA XR-65A95L 4K Google TV',
          missingRights: ['clearApps'],
          linkedPropertyName: 'Dune Cottage',
          clearing: {when: 'now', at: null},
        }),
      );
      await restartApp(phone, LINK_PATH);
      await phone.chooseOption(propertyField, LONG_NAME);
      await captureState(phone, 'link-warnings', hostTexts.clearing.now);
    });
  });
}
