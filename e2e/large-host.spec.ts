import {expect, test} from './support/fixtures';

const PROPERTY_COUNT = 2_000;
/** More than two pages. */
const SCROLLED_ROW_COUNT = 120;
const MAX_MOUNTED_ROW_COUNT = 40;

test('a list of 2,000 properties mounts only the rows in view', async ({
  apaleo,
  host,
  openPhone,
}) => {
  for (let id = 1001; id <= 1000 + PROPERTY_COUNT; id++) {
    apaleo.addUnit({id});
  }
  await host.connectProvider(apaleo);
  const phone = await openPhone({sessionToken: host.sessionToken});
  const rows = phone.page.getByRole('button', {name: /Room \d+/});
  await rows.first().hover();
  const seenRowTexts = new Set<string>();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 600);
    (await rows.allTextContents()).forEach(text => seenRowTexts.add(text));
    expect(seenRowTexts.size).toBeGreaterThan(SCROLLED_ROW_COUNT);
  }).toPass({intervals: [100]});

  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
