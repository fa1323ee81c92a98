import {expect, test} from './support/fixtures';

test.use({hasSeed: true});

test('one click in the preview shows a guest’s checkout on both TVs', async ({
  server,
  openPage,
}) => {
  const page = await openPage({viewport: {width: 1440, height: 900}});
  await page.goto(`/?server=${server.url}`);
  const tvFrames = ['Living room', 'Bedroom'].map(title =>
    page.getByTitle(title).contentFrame(),
  );
  for (const frame of tvFrames) {
    await expect(frame.getByText('Welcome, Ana')).toBeVisible();
  }

  await page.getByRole('button', {name: 'Skip to checkout'}).click();

  for (const frame of tvFrames) {
    await expect(frame.getByText('Room ready')).toBeVisible();
  }
  await expect(page.getByText('Signed in: nothing')).toHaveCount(2);
});
