import {screen} from '@testing-library/react-native';
import {createPhone} from '../../support/createPhone';
import {buildPage} from '../../support/hostFactories';
import {
  advanceTime,
  pressControl,
  renderPhoneApp,
} from '../../support/renderPhoneApp';
import {buildConnection} from '../../support/setupFactories';

async function openConnections(connections) {
  const phone = createPhone();
  phone.server.setRoute('GET /connections', () => buildPage(connections));
  await renderPhoneApp(phone);
  await pressControl(/Connections/);
  await advanceTime(100);
}

it('offers to connect a booking system when there is none', async () => {
  await openConnections([]);

  expect(screen.getByText('Let your bookings do the work')).toBeOnTheScreen();
});

it('shows the status and the last sync', async () => {
  await openConnections([
    buildConnection({lastSyncAt: '2027-01-10T09:36:00.000Z'}),
  ]);

  expect(
    screen.getByRole('button', {
      name: /^Hostaway, Connected, .*Synced 5 min ago$/,
    }),
  ).toBeOnTheScreen();
});

it('names the cause of a failure', async () => {
  await openConnections([
    buildConnection({status: 'failing', failure: 'providerUnreachable'}),
  ]);

  expect(
    screen.getByText('The booking system isn’t answering'),
  ).toBeOnTheScreen();
});
