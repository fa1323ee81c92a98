import type {MailContent} from '../mail/mail-template';
import type {AlertDto} from './alert.dto';

const listFormat = new Intl.ListFormat('en');

function getScreenPath({runId, propertyId, connectionId}: AlertDto): string {
  if (runId) {
    return `runs/${runId}`;
  }
  return propertyId
    ? `properties/${propertyId}`
    : `connections/${connectionId}`;
}

function describeAlert({type, propertyName, connectionName}: AlertDto): {
  subject: string;
  explanation: string;
  actionLabel: string;
} {
  switch (type) {
    case 'partialCheckout':
      return {
        subject: `Some apps may still be signed in at ${propertyName}`,
        explanation:
          'Afterstay could not sign out of everything at checkout. It tries again before the next stay. You can also try again now, or sign out on the TV by hand.',
        actionLabel: 'See which apps',
      };
    case 'deviceSilent':
      return {
        subject: `A TV has not signed out yet at ${propertyName}`,
        explanation:
          'We have not heard from it since checkout, so it is probably unplugged or offline. It signs the last guest out as soon as it is switched on.',
        actionLabel: 'See the checkout',
      };
    case 'setupIncomplete':
      return {
        subject: `Setup incomplete on a TV at ${propertyName}`,
        explanation:
          'The TV does not let Afterstay sign guests out. Until its setup is finished, it asks them to sign out by hand.',
        actionLabel: 'See the TV',
      };
    case 'connectionFailing':
      return {
        subject: `Afterstay cannot read the bookings of ${connectionName}`,
        explanation:
          'Your TVs keep the stays that they already know, but new bookings, extensions and cancellations are not reaching them.',
        actionLabel: 'Check the connection',
      };
  }
}

export function createAlertContent(
  alert: AlertDto,
  publicUrl: string,
): MailContent {
  const {subject, explanation, actionLabel} = describeAlert(alert);
  const roomParagraphs =
    alert.roomLabels.length > 0
      ? [`Where: ${listFormat.format(alert.roomLabels)}`]
      : [];
  return {
    subject,
    heading: subject,
    paragraphs: [...roomParagraphs, explanation],
    action: {
      label: actionLabel,
      url: `${publicUrl}/open/${getScreenPath(alert)}`,
    },
    footnote:
      'Open this link on the phone that has the Afterstay app. We e-mail you once for each problem.',
  };
}
