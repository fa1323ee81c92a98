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
    heading: 'Four steps, and your TV signs guests out at checkout',
    paragraphs: [
      'You need your phone, the TV and its remote. If the TV says "Setup incomplete", it first needs its one-time permission to sign guests out.',
    ],
    steps: [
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
