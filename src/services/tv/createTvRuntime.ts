import type {TvDependencies} from '../../native/tv/TvDependencies';
import {TvStateStore} from '../../stores/TvStateStore';
import {createTvStatusStore} from '../../stores/TvStatusStore';
import {AdminCommands} from './AdminCommands';
import {GuestCommands} from './GuestCommands';
import {HttpTvApi} from './server/HttpTvApi';
import type {TvApiFactory} from './server/TvApi';
import type {TvContext} from './TvContext';
import type {TvRuntime} from './TvRuntime';
import {TvServices} from './TvServices';

/** A runtime starts once. After `stop`, create another. */
export function createTvRuntime(
  dependencies: TvDependencies,
  createApi: TvApiFactory = onRefused => new HttpTvApi(dependencies, onRefused),
): TvRuntime {
  const stateStore = new TvStateStore(dependencies);
  const context: TvContext = {
    ...dependencies,
    stateStore,
    statusStore: createTvStatusStore(),
  };
  const services = new TvServices(context, createApi);
  const {api, adminPin, systemAccounts, reconciler} = services;
  const guest = new GuestCommands(context, reconciler);
  const admin = new AdminCommands(context, reconciler);

  return {
    store: services.viewStore,
    start: () => services.start(),
    stop: () => services.stop(),
    getNowMs: () => stateStore.readClock().nowMs,

    launchApp: packageName => guest.launchApp(packageName),
    checkOutNow: () => guest.checkOutNow(),
    scheduleCheckout: checkoutAtMs => guest.scheduleCheckout(checkoutAtMs),
    startWatching: kind => guest.startWatching(kind),
    setGuestLanguage: guestLanguage => stateStore.updateRecord({guestLanguage}),

    createLinkCode: async () => {
      const {code, url, expiresAt} = await api.createLinkCode();
      return {code, url, expiresAtMs: Date.parse(expiresAt)};
    },
    requestSetupMail: email => api.requestSetupMail(email.trim()),

    verifyPin: pin => adminPin.verifyPin(pin),
    previewGuestMode: () => admin.previewGuestMode(),
    setGuestMode: isEnabled => admin.setGuestMode(isEnabled),
    listSystemAccounts: () => systemAccounts.listSystemAccounts(),
    setAccountKept: (account, isKept) =>
      systemAccounts.setAccountKept(account, isKept),
    openSystemSettings: () => dependencies.appLauncher.openSystemSettings(),
    releaseOwnership: () => admin.releaseOwnership(),
  };
}
