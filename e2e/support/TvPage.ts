import {expect, type Locator, type Page} from '@playwright/test';
import decodeQrCode from 'jsqr';
import {PNG} from 'pngjs';
import type {FakeDeviceState} from '../../dev/fakes/tv/FakeDeviceCleaner';

const MAX_KEY_PRESS_COUNT = 120;

/** A TV of the preview, driven by the remote's keys. */
export class TvPage {
  constructor(readonly page: Page) {}

  getText(text: string | RegExp) {
    return this.page
      .getByText(text, {exact: true})
      .filter({visible: true})
      .first();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true}).last();
  }

  /** Reaches a button, given by name, or any element with the arrow keys alone. */
  async moveFocusTo(target: string | RegExp | Locator) {
    const locator =
      typeof target === 'string' || target instanceof RegExp
        ? this.getButton(target)
        : target;
    const attemptCounts = new Map<string, number>();
    for (let pressCount = 0; pressCount < MAX_KEY_PRESS_COUNT; pressCount++) {
      const route = await locator.evaluate(findRouteFromFocus);
      if (route === null) {
        return;
      }
      // Back at an element that it left before, it tries the next best direction.
      const attemptCount = attemptCounts.get(route.origin) ?? 0;
      attemptCounts.set(route.origin, attemptCount + 1);
      await this.page.keyboard.press(
        route.keys[attemptCount % route.keys.length],
      );
    }
    await expect(locator).toBeFocused();
  }

  async selectControl(target: string | RegExp | Locator) {
    await this.moveFocusTo(target);
    await this.page.keyboard.press('Enter');
  }

  async pressBack() {
    await this.page.keyboard.press('Escape');
  }

  /** For a text that a timer removes: call it before the action, and await it afterwards. The page checks each frame. */
  async expectTransientText(text: string) {
    await this.page.waitForFunction(
      expectedText => document.body.innerText.includes(expectedText),
      text,
    );
  }

  /** Lets the demo play, because it can end before a press reaches "Skip demo". */
  async openSetup() {
    await this.selectControl('Set up');
    await expect(this.page.getByTestId('link-code')).toBeVisible();
  }

  /** Goes from Unlinked Home to the link QR code, and returns its content. */
  async showLinkCode() {
    await this.openSetup();
    return this.scanQrCode();
  }

  async checkOutNow() {
    await this.selectControl('Check out');
    await this.selectControl(/^Check out now/);
    await this.selectControl('Yes, check out');
  }

  /** The admin gesture, until the PIN pad shows. */
  async holdBackAndMenu() {
    const keys = ['Escape', 'm'];
    for (const key of keys) {
      await this.page.keyboard.down(key);
    }
    await expect(this.getText('Enter admin PIN')).toBeVisible();
    for (const key of keys) {
      await this.page.keyboard.up(key);
    }
  }

  async enterPin(pin: string) {
    for (const digit of pin) {
      await this.selectControl(digit);
    }
  }

  /** Decodes the QR code from the screen's pixels. */
  async scanQrCode() {
    const readText = async () => {
      const {data, width, height} = PNG.sync.read(await this.page.screenshot());
      return decodeQrCode(new Uint8ClampedArray(data), width, height)?.data;
    };
    await expect.poll(readText).toBeDefined();
    return (await readText())!;
  }

  async signInGuest() {
    await this.page.evaluate(() => window.tvControls!.signInGuest());
  }

  async listSignIns() {
    return this.page.evaluate(
      () => window.tvControls!.getStatus().signedInLabels,
    );
  }

  async getDeviceState() {
    return this.page.evaluate(() => window.tvControls!.device.store.getState());
  }

  async setDeviceState(changes: Partial<FakeDeviceState>) {
    await this.page.evaluate(
      state => window.tvControls!.device.store.setState(state),
      changes,
    );
  }

  /** Continues the pass of a TV that was opened with `isPaused`. */
  async resumeClearing() {
    await this.setDeviceState({isPaused: false});
  }

  async setConnected(isConnected: boolean) {
    await this.page.evaluate(
      value => window.tvControls!.setConnected(value),
      isConnected,
    );
  }

  async setPoweredOn(isPoweredOn: boolean) {
    const pageLoad = this.page.waitForEvent('load');
    await this.page.evaluate(
      value => window.tvControls!.setPoweredOn(value),
      isPoweredOn,
    );
    await pageLoad;
    await this.page.waitForFunction(() => window.tvControls);
  }
}

/** Runs in the page. Returns the arrow keys from the most to the least direct, or null when `target` has focus. */
function findRouteFromFocus(target: Element) {
  const focused = document.activeElement!;
  if (focused === target) {
    return null;
  }
  const from = focused.getBoundingClientRect();
  const to = target.getBoundingClientRect();
  const gaps = {
    ArrowDown: (to.top - from.bottom) * 10,
    ArrowUp: (from.top - to.bottom) * 10,
    ArrowRight: to.left - from.right,
    ArrowLeft: from.left - to.right,
  };
  const keys = Object.entries(gaps)
    .sort(([, first], [, second]) => second - first)
    .map(([key]) => key);
  return {origin: `${focused.ariaLabel} ${focused.textContent}`, keys};
}
