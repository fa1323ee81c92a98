import {act, screen} from '@testing-library/react-native';
import {
  CODE_EXPIRED,
  createLinkingPhone,
  LINK_ROUTE,
  PREVIEW_ROUTE,
} from '../../support/createLinkingPhone';
import {
  buildPage,
  buildProperty,
  createId,
  PROPERTY_ID,
} from '../../support/hostFactories';
import {
  advanceTime,
  enterText,
  openUrl,
  pressControl,
  renderPhoneApp,
} from '../../support/renderPhoneApp';
import {buildConnection, LINK_CODE} from '../../support/setupFactories';

const duneCottage = buildProperty({id: createId(10), name: 'Dune Cottage'});
const twoProperties = [buildProperty(), duneCottage];

async function openLinkTv(phone = createLinkingPhone()) {
  await renderPhoneApp(phone);
  await openUrl(phone, `afterstay://link/${LINK_CODE}`);
  // The properties load after the TV, and the clearing notice after them.
  await advanceTime(100);
  await advanceTime(100);
  return phone;
}

describe('Link', () => {
  it('sends the code, property, label and PIN', async () => {
    const {server} = await openLinkTv(
      createLinkingPhone({properties: twoProperties}),
    );
    await pressControl(/^Property, /);
    await pressControl(/^Dune Cottage/, 'radio');
    await enterText('Room label (optional)', ' Loft ');
    await enterText('Admin PIN', '4827');

    await pressControl('Link');

    expect(server.getRequests(LINK_ROUTE)).toMatchObject([
      {
        body: {
          code: LINK_CODE,
          propertyId: duneCottage.id,
          roomLabel: 'Loft',
          adminPin: '4827',
        },
      },
    ]);
  });

  it('needs no input when there is one property', async () => {
    const {server} = await openLinkTv();

    await pressControl('Link');

    expect(server.getRequests(LINK_ROUTE)).toMatchObject([
      {
        body: {
          propertyId: PROPERTY_ID,
          roomLabel: null,
          adminPin: expect.stringMatching(/^\d{4}$/),
        },
      },
    ]);
  });

  it('opens the property', async () => {
    await openLinkTv();

    await pressControl('Link');

    expect(await screen.findByText('Staying now')).toBeOnTheScreen();
  });

  it('asks for a property', async () => {
    const {server} = await openLinkTv(
      createLinkingPhone({properties: twoProperties}),
    );

    await pressControl('Link');

    expect(screen.getByText(/^Choose the property/)).toBeOnTheScreen();
    expect(server.getRequests(LINK_ROUTE)).toEqual([]);
  });

  it('refuses a label over 40 characters', async () => {
    const {server} = await openLinkTv();
    await enterText('Room label (optional)', 'x'.repeat(41));

    await pressControl('Link');

    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
    expect(server.getRequests(LINK_ROUTE)).toEqual([]);
  });
});

describe('the property', () => {
  it('is searched on the server', async () => {
    await openLinkTv(createLinkingPhone({properties: twoProperties}));
    await pressControl(/^Property, /);

    await enterText('Search', 'Dune');
    await advanceTime(1000);
    await advanceTime(100);

    expect(screen.getByRole('radio')).toHaveAccessibleName(/^Dune Cottage/);
  });

  it('is listed page by page', async () => {
    const phone = createLinkingPhone();
    phone.server.setRoute('GET /properties', ({query}) =>
      query.cursor
        ? buildPage([duneCottage])
        : buildPage([buildProperty()], 'next'),
    );
    await openLinkTv(phone);

    await pressControl(/^Property, /);

    expect(
      await screen.findByRole('radio', {name: /^Dune Cottage/}),
    ).toBeOnTheScreen();
  });

  it('changes with the booking system', async () => {
    const hotel = buildConnection({id: createId(11), name: 'Hotel Marin'});
    const room = buildProperty({
      id: createId(12),
      name: '204',
      connectionId: hotel.id,
    });
    await openLinkTv(
      createLinkingPhone({
        connections: [buildConnection(), hotel],
        properties: [...twoProperties, room],
      }),
    );
    await pressControl(/^Property, /);
    await pressControl(/^Dune Cottage/, 'radio');

    await pressControl('Booking system, Hostaway');
    await pressControl(/^Hotel Marin/, 'radio');

    expect(
      await screen.findByRole('button', {name: 'Property, 204'}),
    ).toBeOnTheScreen();
  });

  it('is preselected when the host starts from it', async () => {
    await renderPhoneApp(createLinkingPhone({properties: twoProperties}));
    await pressControl(/^Dune Cottage/);

    await pressControl(/^Link a TV/);
    await enterText('Code on the TV', LINK_CODE);
    await pressControl('Continue');

    expect(
      await screen.findByRole('button', {name: 'Property, Dune Cottage'}),
    ).toBeOnTheScreen();
  });
});

it('lists the booking systems of every page', async () => {
  const phone = createLinkingPhone();
  phone.server.setRoute('GET /connections', ({query}) =>
    query.cursor
      ? buildPage([buildConnection({id: createId(11), name: 'Hotel Marin'})])
      : buildPage([buildConnection()], 'next'),
  );
  await openLinkTv(phone);

  await pressControl(/^Booking system/);

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

describe('notices', () => {
  it('says when the present sign-ins are cleared', async () => {
    await openLinkTv(
      createLinkingPhone({
        preview: {
          clearing: {when: 'atCheckout', at: '2027-01-10T11:00:00.000Z'},
        },
      }),
    );

    expect(
      await screen.findByText(
        /stays until the current guest checks out\.\sToday 11:00$/,
      ),
    ).toBeOnTheScreen();
  });

  it('warns of missing rights', async () => {
    await openLinkTv(
      createLinkingPhone({preview: {missingRights: ['clearApps']}}),
    );

    expect(screen.getByText(/^Setup incomplete/)).toBeOnTheScreen();
  });

  it('names the property that the TV is linked to', async () => {
    await openLinkTv(
      createLinkingPhone({preview: {linkedPropertyName: 'Pine Cabin'}}),
    );

    expect(screen.getByText(/linked to Pine Cabin/)).toBeOnTheScreen();
  });

  it('leads a host without a connection to a new one', async () => {
    await openLinkTv(createLinkingPhone({connections: []}));

    await pressControl('Connect a booking system');

    expect(
      screen.getByRole('header', {name: 'New connection'}),
    ).toBeOnTheScreen();
  });
});

describe('a code that cannot be used', () => {
  it.each([
    [CODE_EXPIRED, 'Code expired, refresh on TV'],
    [{statusCode: 404, code: 'linkCodeUnknown'}, 'No TV has this code'],
    [
      {statusCode: 400, code: 'invalidInput', fields: {code: 'invalid'}},
      'No TV has this code',
    ],
    [
      {statusCode: 409, code: 'deviceLinkedElsewhere'},
      'This TV belongs to another account',
    ],
  ])('explains %j', async (refusal, expectedTitle) => {
    const phone = createLinkingPhone();
    phone.server.setFault({...refusal, type: 'refuse'}, PREVIEW_ROUTE);

    await openLinkTv(phone);

    expect(screen.getByRole('header', {name: expectedTitle})).toBeOnTheScreen();
  });

  it('reports a code that expired after the preview', async () => {
    const {server} = await openLinkTv();
    server.setFault(CODE_EXPIRED, LINK_ROUTE);

    await pressControl('Link');

    expect(screen.getByText('Code expired, refresh on TV')).toBeOnTheScreen();
  });

  it('keeps the form for the next code', async () => {
    const {server, qrScanner} = await openLinkTv();
    await enterText('Room label (optional)', 'Loft');
    server.setFault(CODE_EXPIRED, LINK_ROUTE);
    await pressControl('Link');
    server.setFault(null, LINK_ROUTE);

    await pressControl('Scan again');
    await screen.findByTestId('camera');
    act(() => qrScanner.scanText('https://afterstay.test/link/ACDE3467'));
    await screen.findByText('Code ACDE 3467');
    await advanceTime(100);
    await pressControl('Link');

    expect(server.getRequests(LINK_ROUTE)[1].body).toMatchObject({
      code: 'ACDE3467',
      roomLabel: 'Loft',
    });
  });
});
