import type {MailContent} from './mail-template';

export function createSignInContent(
  url: string,
  lifetimeMinutes: number,
): MailContent {
  return {
    subject: 'Sign in to Afterstay',
    heading: 'Your sign-in link',
    paragraphs: [
      `Open this link on the phone that has the Afterstay app. It works once, for ${lifetimeMinutes} minutes.`,
    ],
    action: {label: 'Sign in', url},
    footnote: 'If you did not ask to sign in, you can ignore this e-mail.',
  };
}

export function createSetupContent(url: string): MailContent {
  return {
    subject: 'Set up Afterstay on your TV',
    heading: 'Five steps, and your TV signs guests out at checkout',
    paragraphs: [
      'You need your phone, the TV and its remote, and once a computer with Google’s adb tool. Some TVs, Fire TV among them, refuse step 1 and can only remind guests to sign out.',
    ],
    steps: [
      'Allow Afterstay to sign guests out. While the TV has no account on it (a TV in use needs a factory reset first), switch on its debugging option, connect with adb and run: adb shell dpm set-device-owner app.afterstay.tv/app.afterstay.owner.AdminReceiver',
      'Open the Afterstay app on your phone and sign in with your e-mail address.',
      'Connect your booking system, or the calendar link of your Airbnb or Vrbo listing.',
      'On the TV, choose Set up. A QR code appears after the short demo.',
      'Scan the code with your phone, pick the property and tap Link.',
    ],
    action: {label: 'Open Afterstay', url},
    footnote:
      'Someone entered this address on a TV that runs Afterstay. If it was not you, you can ignore this e-mail.',
  };
}
