import type {PhonePage} from '../support/PhonePage';

const VIEWPORTS = [
  {width: 320, height: 640},
  {width: 390, height: 844},
];
/** Transitions run in JavaScript, which Playwright can neither finish nor observe. */
const TRANSITION_DURATION_MS = 400;

/** Approximates the system's 130% text size. Icons and tab labels keep their size, as on a phone. */
const LARGE_TEXT_CSS =
  'div[dir=auto]:not([aria-hidden]), h1, input, textarea {zoom: 1.3} [role=tab] div {zoom: 1 !important}';

/** Saves the screen with large text, then in both themes and at both widths. */
export async function capturePhone({page}: PhonePage, name: string) {
  await page.setViewportSize(VIEWPORTS[0]);
  const largeTextStyle = await page.addStyleTag({content: LARGE_TEXT_CSS});
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({
    path: `screenshots/phone/${name}-large-text.png`,
    animations: 'disabled',
  });
  await largeTextStyle.evaluate((element: Element) => element.remove());

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.mouse.move(0, 0);
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({colorScheme});
      await page.evaluate(
        () =>
          new Promise(resolve =>
            requestAnimationFrame(() => requestAnimationFrame(resolve)),
          ),
      );
      await page.screenshot({
        path: `screenshots/phone/${name}-${colorScheme}-${viewport.width}.png`,
        animations: 'disabled',
      });
    }
  }
}
