import {expect} from '@playwright/test';
import {
  createUnlinkedState,
  VIEW_NOW_MS,
} from '../../dev/fakes/tv/tvViewFactories';
import {HOUR_MS} from '../../src/utils/timeUnits';
import {test} from '../support/TvStatePage';

test('Unlinked Home, Demo and the link code', async ({tv}) => {
  await tv.render(createUnlinkedState());
  await tv.capture('unlinked-home');
  await tv.select('Set up');
  await expect(tv.page.getByLabel('YouTube: Signed out')).toBeVisible();
  await tv.capture('demo');
  await expect(tv.page.getByTestId('link-code')).toBeVisible();
  await tv.capture('setup');
  await tv.page.clock.setFixedTime(VIEW_NOW_MS + HOUR_MS);
  await expect(tv.getText('Code expired')).toBeVisible();
  await tv.capture('setup-code-expired');
  await tv.failCommands();
  await tv.select('New code');
  await tv.capture('setup-unreachable');
});

for (const [language, setUpLabel] of [
  ['de', 'Einrichten'],
  ['es', 'Configurar'],
  ['fr', 'Configurer'],
] as const) {
  test(`setup in ${language}`, async ({tv}) => {
    await tv.render(createUnlinkedState({language}));
    await tv.select(setUpLabel);
    await expect(tv.page.getByTestId('link-code')).toBeVisible();
    await tv.capture(`setup-${language}`);
  });
}

test.describe('setup by e-mail', () => {
  test.beforeEach(async ({tv}) => {
    await tv.render(createUnlinkedState());
    await tv.openSetup();
    await tv.select('Request setup by e-mail');
    await tv.page.keyboard.type('marta@example.com');
  });

  test('sent', async ({tv}) => {
    await tv.capture('setup-mail');
    await tv.select('Send');
    await tv.capture('setup-mail-sent');
  });

  test('failed', async ({tv}) => {
    await tv.failCommands();
    await tv.select('Send');
    await tv.capture('setup-mail-failed');
  });
});
