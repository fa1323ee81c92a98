import {expect} from '@playwright/test';
import {
  createUnlinkedState,
  VIEW_NOW_MS,
} from '../../dev/fakes/tv/tvViewFactories';
import {HOUR_MS} from '../../src/utils/timeUnits';
import {test} from '../support/TvStatePage';

test('Unlinked Home, Demo and the link code', async ({tv}) => {
  await tv.renderState(createUnlinkedState());
  await tv.captureScreen('unlinked-home');
  await tv.selectControl('Set up');
  await expect(tv.page.getByLabel('YouTube: Signed out')).toBeVisible();
  await tv.captureScreen('demo');
  await expect(tv.page.getByTestId('link-code')).toBeVisible();
  await tv.captureScreen('setup');
  await tv.page.clock.setFixedTime(VIEW_NOW_MS + HOUR_MS);
  await expect(tv.getText('Code expired')).toBeVisible();
  await tv.captureScreen('setup-code-expired');
  await tv.failCommands();
  await tv.selectControl('New code');
  await tv.captureScreen('setup-unreachable');
});

for (const [language, setUpLabel] of [
  ['de', 'Einrichten'],
  ['es', 'Configurar'],
  ['fr', 'Configurer'],
] as const) {
  test(`setup in ${language}`, async ({tv}) => {
    await tv.renderState(createUnlinkedState({language}));
    await tv.selectControl(setUpLabel);
    await expect(tv.page.getByTestId('link-code')).toBeVisible();
    await tv.captureScreen(`setup-${language}`);
  });
}

test.describe('setup by e-mail', () => {
  test.beforeEach(async ({tv}) => {
    await tv.renderState(createUnlinkedState());
    await tv.openSetup();
    await tv.selectControl('Request setup by e-mail');
    await tv.page.keyboard.type('marta@example.com');
  });

  test('sent', async ({tv}) => {
    await tv.captureScreen('setup-mail');
    await tv.selectControl('Send');
    await tv.captureScreen('setup-mail-sent');
  });

  test('failed', async ({tv}) => {
    await tv.failCommands();
    await tv.selectControl('Send');
    await tv.captureScreen('setup-mail-failed');
  });
});
