import type {Page} from '@playwright/test';
import {toAppUrl} from '../../dev/toAppUrl';

/** The phone of the preview, driven by taps. */
export class PhonePage {
  constructor(readonly page: Page) {}

  getText(text: string | RegExp) {
    return this.page
      .getByText(text, {exact: true})
      .filter({visible: true})
      .last();
  }

  /** The topmost button of that name. */
  getButton(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true}).last();
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', {name}).click();
  }

  /** Opens a property from the Properties tab. */
  async openProperty(name: string) {
    await this.tapButton(new RegExp(`^${name}`));
  }

  async fillField(label: string | RegExp, text: string) {
    await this.page.getByLabel(label, {exact: true}).last().fill(text);
  }

  /** Opens a select field and picks one of its options. */
  async chooseOption(fieldName: RegExp, optionName: string | RegExp) {
    await this.tapButton(fieldName);
    await this.page.getByRole('radio', {name: optionName}).click();
  }

  /** Opens a date or time field and enters `YYYY-MM-DD` or `HH:mm`. */
  async pickDateTime(fieldName: string | RegExp, value: string) {
    await this.tapButton(fieldName);
    await this.fillField('Picker value', value);
    await this.tapButton('Confirm picker');
  }

  /** Opens a link of the server, as the mail app or the system camera does. */
  async openWebLink(url: string) {
    await this.page.evaluate(
      appUrl => window.phoneControls!.openUrl(appUrl),
      toAppUrl(url),
    );
  }

  /** Makes the app's own scanner report a QR code with `text`. */
  async scanQrCode(text: string) {
    await this.page.getByTestId('camera').waitFor();
    await this.page.evaluate(
      value => window.phoneControls!.scanner.scanText(value),
      text,
    );
  }

  /** Waits for a notification and presses it, also after its banner has closed. */
  async pressNotification(titlePrefix: string) {
    const notification = await this.page.waitForFunction(
      prefix =>
        window.phoneControls!.notifier.notifications.find(({title}) =>
          title.startsWith(prefix),
        ),
      titlePrefix,
    );
    await notification.evaluate(value =>
      window.phoneControls!.notifier.pressNotification(value!),
    );
  }

  async setConnected(isConnected: boolean) {
    await this.page.evaluate(
      value => window.phoneControls!.setConnected(value),
      isConnected,
    );
  }
}
