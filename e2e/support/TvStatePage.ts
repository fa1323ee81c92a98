import {test as baseTest, expect} from '@playwright/test';
import {FAKE_ADMIN_PIN} from '../../dev/fakes/tv/FakeTvRuntime';
import {VIEW_NOW_MS} from '../../dev/fakes/tv/tvViewFactories';
import type {TvViewState} from '../../src/stores/TvViewState';
import {TvPage} from './TvPage';

/** The TV's screens in any view state, without a server. The date is fixed at `VIEW_NOW_MS`. */
export class TvStatePage extends TvPage {
  async renderState(state: TvViewState, hasBanners = true) {
    await this.page.clock.setFixedTime(VIEW_NOW_MS);
    await this.page.goto('/tv-states.html');
    await this.page.waitForFunction(() => window.renderTvState);
    await this.page.evaluate(
      options => window.renderTvState(options.state, options.hasBanners),
      {state, hasBanners},
    );
    await expect(this.getFocusedControl()).toBeVisible();
  }

  getFocusedControl() {
    return this.page.locator(
      ':is(button, input, [role=radio], [role=switch]):focus',
    );
  }

  async failCommands() {
    await this.page.evaluate(() => (window.fakeTvRuntime.isFailing = true));
  }

  async performAdminGesture() {
    await this.moveFocusTo('Afterstay');
    await this.page.keyboard.down('Enter');
    await expect(this.getButton('Afterstay')).toBeHidden();
    await this.page.keyboard.up('Enter');
  }

  async openAdmin() {
    await this.performAdminGesture();
    await this.enterPin(FAKE_ADMIN_PIN);
    await expect(this.page.getByTestId('link-code')).toBeVisible();
  }

  async captureScreen(name: string) {
    await expect(this.getFocusedControl()).toBeInViewport();
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.evaluate(waitUntilBoundsAreStable);
    await this.page.screenshot({path: `screenshots/tv/${name}.png`});
  }
}

/** Runs in the page. Resolves when the focus animation and any scrolling have ended. */
async function waitUntilBoundsAreStable() {
  const requiredFrameCount = 15;
  let previousBounds = '';
  for (let stableFrameCount = 0; stableFrameCount < requiredFrameCount;) {
    await new Promise(requestAnimationFrame);
    const control = document.activeElement!;
    const bounds = JSON.stringify(
      (control.firstElementChild ?? control).getBoundingClientRect(),
    );
    stableFrameCount = bounds === previousBounds ? stableFrameCount + 1 : 0;
    previousBounds = bounds;
  }
}

/** A test fails if the page logs an error or a warning. */
export const test = baseTest.extend<{tv: TvStatePage}>({
  viewport: {width: 960, height: 540},
  deviceScaleFactor: 1.5,
  tv: async ({page}, provide) => {
    const consoleProblems: string[] = [];
    page.on('pageerror', error => consoleProblems.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        consoleProblems.push(message.text());
      }
    });
    await provide(new TvStatePage(page));
    expect(consoleProblems).toEqual([]);
  },
});
