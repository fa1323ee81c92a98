import {listCheckoutDays} from '../../../src/screens/tv/checkout/checkoutTimes';
import {formatTime} from '../../../src/utils/timeFormat';

function listTimesByDay(now: string, departureAt: string, timeZone = 'UTC') {
  const format = {timeZone, language: 'en', clockFormat: '24h'} as const;
  return listCheckoutDays(Date.parse(now), Date.parse(departureAt), format).map(
    day => day.timesMs.map(timeMs => formatTime(timeMs, format)),
  );
}

it('starts at the first quarter hour that is at least 15 minutes away', () => {
  expect(listTimesByDay('2027-01-10T10:01Z', '2027-01-10T11:00Z')).toEqual([
    ['10:30', '10:45', '11:00'],
  ]);
});

it('ends with a departure that is not on a quarter hour', () => {
  expect(listTimesByDay('2027-01-10T10:30Z', '2027-01-10T11:10Z')).toEqual([
    ['10:45', '11:00', '11:10'],
  ]);
});

it('lists only the departure when no quarter hour is before it', () => {
  expect(listTimesByDay('2027-01-10T10:50Z', '2027-01-10T11:10Z')).toEqual([
    ['11:10'],
  ]);
});

it('is empty when less than 15 minutes remain', () => {
  expect(listTimesByDay('2027-01-10T10:46Z', '2027-01-10T11:00Z')).toEqual([]);
});

it("splits the days at the property's midnight", () => {
  expect(
    listTimesByDay('2027-01-10T17:30Z', '2027-01-10T18:30Z', 'Asia/Kathmandu'),
  ).toEqual([
    ['23:30', '23:45'],
    ['00:00', '00:15'],
  ]);
});

it('omits the hour that daylight saving time skips', () => {
  expect(
    listTimesByDay('2027-03-28T00:30Z', '2027-03-28T01:00Z', 'Europe/Berlin'),
  ).toEqual([['01:45', '03:00']]);
});

it('lists every day of a two-week stay', () => {
  expect(listTimesByDay('2027-01-10T15:00Z', '2027-01-24T11:00Z')).toHaveLength(
    15,
  );
});
