import {screen} from '@testing-library/react-native';
import {buildProperty} from '../../support/hostFactories';
import {openPropertyDetail} from '../../support/openPropertyDetail';
import {
  enterText,
  pickDateTime,
  pressControl,
} from '../../support/renderPhoneApp';
import {TIME_ZONES} from '../../support/setupFactories';

const UPDATE_ROUTE = 'PATCH /properties/:id';

async function openSettings(property = buildProperty()) {
  const {server} = await openPropertyDetail(property);
  server.setRoute('GET /time-zones', () => ({items: TIME_ZONES}));
  server.setRoute(UPDATE_ROUTE, () => property);
  await pressControl('Property settings');
  return server;
}

it('saves the time zone and both times', async () => {
  const server = await openSettings();
  await pressControl(/^Time zone/);
  await pressControl(/^New York/, 'radio');
  await pickDateTime(/^Check-in time/, '16:00');
  await pickDateTime(/^Checkout time/, '10:00');

  await pressControl('Save');

  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({
    timeZone: 'America/New_York',
    defaultCheckInTime: '16:00',
    defaultCheckoutTime: '10:00',
  });
});

it('finds a time zone whatever its accents and spaces', async () => {
  await openSettings();
  await pressControl(/^Time zone/);

  await enterText('Search', 'são paulo ');

  expect(screen.getByRole('radio')).toHaveAccessibleName(/^Sao Paulo/);
});

it('requires a missing time zone', async () => {
  const server = await openSettings(buildProperty({timeZone: null}));

  await pressControl('Save');

  expect(
    screen.getByText('Choose the property’s time zone.'),
  ).toBeOnTheScreen();
  expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
});

it('renames the property of a feed', async () => {
  const property = buildProperty();
  property.connection.provider = 'ical';
  const server = await openSettings(property);
  await enterText('Property name', ' Alfama Loft ');

  await pressControl('Save');

  expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([
    {body: {name: 'Alfama Loft'}},
  ]);
});

it('explains a change that would end the current stay', async () => {
  const server = await openSettings();
  server.setFault(
    {type: 'refuse', statusCode: 409, code: 'wouldEndCurrentStay'},
    UPDATE_ROUTE,
  );
  await pickDateTime(/^Checkout time/, '08:00');

  await pressControl('Save');

  expect(screen.getByText(/checkout in the past/)).toBeOnTheScreen();
});

it('asks before it discards changes', async () => {
  await openSettings();
  await pickDateTime(/^Checkout time/, '10:00');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
