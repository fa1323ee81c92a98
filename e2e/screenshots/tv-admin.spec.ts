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
  await tv.render(createGuestHomeState());
  await tv.performAdminGesture();
  await tv.capture('pin');
  await tv.enterPin('111125');
  await tv.capture('pin-rejected');
});

test('PIN lockout', async ({tv}) => {
  await tv.render(
    createGuestHomeState({
      admin: createAdminView({pinLockedUntilMs: VIEW_NOW_MS + 2 * MINUTE_MS}),
    }),
  );
  await tv.performAdminGesture();
  await tv.capture('pin-locked');
});

test('Admin and its dialogs', async ({tv}) => {
  await tv.render(
    createGuestHomeState({
      lastResult: {
        result: 'ready',
        finishedAtMs: VIEW_NOW_MS - 2 * DAY_MS,
        clearedAppCount: 10,
      },
    }),
  );
  await tv.openAdmin();
  await tv.capture('admin');
  await tv.select(tv.page.getByRole('switch'));
  await tv.capture('admin-guest-mode');
  await tv.pressBack();
  await tv.select('System accounts');
  await tv.capture('admin-accounts');
  await tv.pressBack();
  await tv.select('Release ownership');
  await tv.capture('admin-release');
});

for (const language of ['en', 'de', 'es', 'fr'] as const) {
  test(`Admin with every problem in ${language}`, async ({tv}) => {
    await tv.render(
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
    await tv.capture(`admin-problems-${language}`);
  });
}

test('Admin on a TV that was never linked', async ({tv}) => {
  await tv.render(createUnlinkedState());
  await tv.performAdminGesture();
  await tv.capture('admin-never-linked');
});
