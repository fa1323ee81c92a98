import ICAL from 'ical.js';
import {BookingSourceError} from '../booking-source.error';

// Some exporters omit `VALUE=DATE` on all-day events.
ICAL.design.strict = false;

export interface Feed {
  productId: string;
  timeZones: ICAL.Component[];
  /** Null stands for an event with a syntax error. */
  events: (ICAL.Component | null)[];
}

export function parseFeed(body: string): Feed {
  const text = body.trim();
  if (text.startsWith('<')) {
    throw new BookingSourceError('feedIsWebPage');
  }
  // Without its last line, the feed is truncated and its later events would seem removed.
  if (!/^BEGIN:VCALENDAR/i.test(text) || !/END:VCALENDAR$/i.test(text)) {
    throw new BookingSourceError('responseMalformed');
  }
  return {
    productId: /^PRODID.*/im.exec(text)?.[0] ?? '',
    timeZones: parseComponents(text, 'VTIMEZONE').filter(
      component => component !== null,
    ),
    events: parseComponents(text, 'VEVENT'),
  };
}

/** Parses each component separately, because ical.js rejects a document for one bad line. */
function parseComponents(
  text: string,
  name: string,
): (ICAL.Component | null)[] {
  const endLine = new RegExp(`^END:${name}`, 'im');
  return text
    .split(new RegExp(`^BEGIN:${name}[ \\t]*$`, 'im'))
    .slice(1)
    .map(section => {
      const endIndex = section.search(endLine);
      return endIndex < 0
        ? null
        : parseComponent(
            `BEGIN:${name}${section.slice(0, endIndex)}END:${name}`,
          );
    });
}

function parseComponent(text: string): ICAL.Component | null {
  try {
    return ICAL.Component.fromString(text);
  } catch {
    return null;
  }
}
