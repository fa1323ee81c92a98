import {
  createAdminView,
  createGuestHomeState,
  createRoomReadyState,
  createUnlinkedState,
  VIEW_NOW_MS,
} from '../../dev/fakes/tv/tvViewFactories';
import {DAY_MS, MINUTE_MS} from '../../src/utils/timeUnits';
import {test} from '../support/TvStatePage';

test('PIN pad', async ({tv}) => {
  await tv.renderState(createGuestHomeState());
  await tv.performAdminGesture();
  await tv.captureScreen('pin');
  await tv.enterPin('111125');
  await tv.captureScreen('pin-rejected');
});

test('PIN lockout', async ({tv}) => {
  await tv.renderState(
    createGuestHomeState({
      admin: createAdminView({pinLockedUntilMs: VIEW_NOW_MS + 2 * MINUTE_MS}),
    }),
  );
  await tv.performAdminGesture();
  await tv.captureScreen('pin-locked');
});

test('Admin and its dialogs', async ({tv}) => {
  await tv.renderState(
    createGuestHomeState({
      lastResult: {
        result: 'ready',
        finishedAtMs: VIEW_NOW_MS - 2 * DAY_MS,
        clearedAppCount: 10,
      },
    }),
  );
  await tv.openAdmin();
  await tv.captureScreen('admin');
  await tv.selectControl(tv.page.getByRole('switch'));
  await tv.captureScreen('admin-guest-mode');
  await tv.pressBack();
  await tv.selectControl('System accounts');
  await tv.captureScreen('admin-accounts');
  await tv.pressBack();
  await tv.selectControl('Release ownership');
  await tv.captureScreen('admin-release');
});

for (const language of ['en', 'de', 'es', 'fr'] as const) {
  test(`Admin with every problem in ${language}`, async ({tv}) => {
    await tv.renderState(
      createRoomReadyState({
        language,
        lastResult: {
          result: 'partial',
          finishedAtMs: VIEW_NOW_MS,
          clearedAppCount: 10,
        },
        admin: createAdminView({
          deviceState: 'error',
          serverStatus: 'unreachable',
          missingRights: ['removeAccounts'],
          pendingUploadCount: 2,
        }),
      }),
    );
    await tv.openAdmin();
    await tv.captureScreen(`admin-problems-${language}`);
  });
}

test('Admin on a TV that was never linked', async ({tv}) => {
  await tv.renderState(createUnlinkedState());
  await tv.performAdminGesture();
  await tv.captureScreen('admin-never-linked');
});
