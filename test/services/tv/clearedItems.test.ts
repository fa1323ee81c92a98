import {createFakeApp, FAKE_APPS} from '../../../dev/fakes/tv/fakeApps';
import {SETUP_ACCOUNT} from '../../../dev/fakes/tv/FakeDeviceCleaner';
import {createActivation, createStay} from './support/scheduleFactories';
import {startCheckout} from './support/startCheckout';
import {
  GUEST_ACCOUNT,
  NETFLIX,
  setUpFakeTime,
  startLinkedTv,
} from './support/TestTv';

setUpFakeTime();

describe('what a pass clears (rule 14)', () => {
  const SECOND_ACCOUNT = {type: 'com.google', name: 'office@example.com'};

  it.each([
    [
      'clears an installed app',
      createFakeApp('com.example.browser', 'Browser'),
      true,
    ],
    [
      'clears an app without a launcher entry',
      {...createFakeApp('com.example.vpn', 'VPN'), isLaunchable: false},
      true,
    ],
    [
      'clears a preinstalled app of the catalog',
      createFakeApp('com.amazon.avod', 'Prime', true),
      true,
    ],
    [
      'skips another preinstalled app',
      createFakeApp('com.vendor.gallery', 'Gallery', true),
      false,
    ],
    [
      'skips the store',
      createFakeApp('com.android.vending', 'Play Store'),
      false,
    ],
    ['skips Afterstay', createFakeApp('app.afterstay.tv', 'Afterstay'), false],
  ])('%s', async (_, app, isCleared) => {
    const tv = await startCheckout({
      packages: [...FAKE_APPS, app],
      signedInPackageNames: [app.packageName],
    });

    expect(tv.signIns).toEqual(isCleared ? [] : [app.packageName]);
  });

  it('clears a streaming app that is also a TV input', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    tv.device.listEssentialPackageNames = async () => [NETFLIX];

    await tv.advanceToHour(2);

    expect(tv.signIns).toEqual([]);
  });

  it('removes an account from before the link that the host has not confirmed', async () => {
    const tv = await startCheckout({accounts: [SETUP_ACCOUNT, SECOND_ACCOUNT]});

    expect(tv.accounts).toEqual([SETUP_ACCOUNT]);
  });

  it('keeps an account that the host has confirmed, after a restart too', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)], {
      accounts: [SETUP_ACCOUNT, SECOND_ACCOUNT],
    });
    await tv.runtime.setAccountKept(SECOND_ACCOUNT, true);

    await tv.restart();
    await tv.advanceToHour(2);

    expect(tv.accounts).toEqual([SETUP_ACCOUNT, SECOND_ACCOUNT]);
  });

  it('still knows the setup account after Android has hidden it during a pass', async () => {
    const tv = await startLinkedTv(
      [createStay('Ana', -5, 2), createStay('Mateo', 6, 30)],
      {accounts: [SETUP_ACCOUNT, SECOND_ACCOUNT]},
    );
    const listAccounts = jest
      .spyOn(tv.device, 'listAccounts')
      .mockResolvedValue([]);
    await tv.advanceToHour(7);
    listAccounts.mockRestore();

    await tv.advanceToHour(30);

    expect(tv.accounts).toEqual([SETUP_ACCOUNT]);
  });

  it('never removes the setup account', async () => {
    const tv = await startLinkedTv([createStay('Ana', -5, 2)]);
    await tv.runtime.setAccountKept(SETUP_ACCOUNT, false);

    await tv.advanceToHour(2);

    expect(tv.accounts).toEqual([SETUP_ACCOUNT]);
  });

  it("does not treat a guest's account as the setup account of a TV that had none", async () => {
    const tv = await startCheckout({accounts: []});

    expect(tv.accounts).toEqual([]);
  });

  it('offers only the accounts of the first link for confirmation', async () => {
    const tv = await startLinkedTv([], {
      accounts: [SETUP_ACCOUNT, SECOND_ACCOUNT],
    });
    tv.device.addAccount(GUEST_ACCOUNT);

    await tv.updateSchedule({activation: createActivation()});

    expect(await tv.runtime.listSystemAccounts()).toEqual([
      {...SETUP_ACCOUNT, isSetupAccount: true, isKept: true},
      {...SECOND_ACCOUNT, isSetupAccount: false, isKept: false},
    ]);
  });
});
