const parameters = new URLSearchParams(location.search);

export const pageSettings = {
  serverUrl: parameters.get('server') ?? 'http://localhost:3000',
  /** Separates the storage of the devices that share this origin. */
  deviceName: parameters.get('device') ?? location.pathname,
  /** The deep link that starts the phone app. */
  initialUrl: parameters.get('link'),
};
