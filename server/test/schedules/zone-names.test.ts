import {expect, it} from 'vitest';
import {createRental} from '../support/rental';
import {useTestServer} from '../support/test-server';

const server = useTestServer();

it.each([
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Europe/Lisbon', 'Europe/Lisbon'],
])('sends a TV the zone %s as %s', async (timeZone, expected) => {
  const {tv} = await createRental(server, {timeZone});

  const {property} = await tv.getSchedule();

  expect(property.timeZone).toBe(expected);
});
