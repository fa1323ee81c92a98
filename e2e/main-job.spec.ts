import {ANA_BOOKING, CHECKOUT_TIME, expect, test} from './support/fixtures';
import type {PhonePage} from './support/PhonePage';
import {HOST_EMAIL} from './support/TestHost';
import type {TestServer} from './support/TestServer';
import type {TvPage} from './support/TvPage';

async function signInByMail(phone: PhonePage, server: TestServer) {
  await phone.fillField('E-mail', HOST_EMAIL);
  await phone.tapButton('Send sign-in link');
  await phone.openWebLink((await server.waitForMail(HOST_EMAIL)).links[0]);
}

async function connectFeed(phone: PhonePage, feedUrl: string) {
  await phone.tapButton('Connect a booking system');
  await phone.tapButton('Airbnb, Vrbo or iCal');
  await phone.fillField('Calendar link', feedUrl);
  await phone.fillField('Property name', 'Harbour House');
  await phone.chooseOption(/^Time zone/, /^Lisbon/);
  await phone.tapButton('Save');
  await expect(phone.getText('Harbour House is connected')).toBeVisible();
}

async function linkTv(phone: PhonePage, tv: TvPage, roomLabel: string) {
  await phone.openWebLink(await tv.showLinkCode());
  await phone.fillField('Room label (optional)', roomLabel);
  await phone.tapButton('Link');
  await expect(tv.getText('Welcome, Ana')).toBeVisible();
}

test('a calendar feed signs a guest out of two TVs', async ({
  server,
  feed,
  openPhone,
  openTv,
}) => {
  feed.addBooking(ANA_BOOKING);
  const phone = await openPhone();
  const tvs = [await openTv({isPaused: true}), await openTv({isPaused: true})];
  await signInByMail(phone, server);
  await connectFeed(phone, feed.credential.feedUrl);
  await linkTv(phone, tvs[0], 'Loft');
  await linkTv(phone, tvs[1], 'Bedroom');
  await Promise.all(tvs.map(tv => tv.signInGuest()));

  await server.setClock(CHECKOUT_TIME);

  await Promise.all(
    tvs.map(tv => expect(tv.getText('Signing you out')).toBeVisible()),
  );
  await Promise.all(tvs.map(tv => tv.resumeClearing()));
  await Promise.all(
    tvs.map(tv => expect(tv.getText('Room ready')).toBeVisible()),
  );
  expect(await Promise.all(tvs.map(tv => tv.listSignIns()))).toEqual([[], []]);
  await expect(phone.getButton(/^Loft.*Signed out today 11:00/i)).toBeVisible();
  await expect(
    phone.getButton(/^Bedroom.*Signed out today 11:00/i),
  ).toBeVisible();
});
