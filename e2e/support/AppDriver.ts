import { expect, type Locator, type Page } from '@playwright/test';
import { createLocalStorageItems } from './storedData';

/** Drives the dev entry as a rider would, and sets conditions through the dev controls. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly displaySettings: object,
  ) {}

  /** Opens the app on Nearby, with stop data and `storedData` already on the device. */
  async launch({ settings = {}, ...storedData } = {}) {
    const items = createLocalStorageItems({
      ...storedData,
      settings: { ...this.displaySettings, ...settings },
    });
    await this.page.addInitScript((entries) => {
      if (localStorage.length === 0) Object.assign(localStorage, entries);
    }, items);
    await this.page.goto('/');
    await this.page.getByRole('heading').first().waitFor();
  }

  async useDevControls(operate: () => Promise<unknown>) {
    await this.press('Dev controls');
    await operate();
    await this.press('Dev controls');
  }

  async setConditions(conditions: Record<string, string>) {
    await this.useDevControls(async () => {
      for (const [name, option] of Object.entries(conditions)) {
        await this.page.getByTestId(`${name}-${option}`).click();
      }
    });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).first();
  }

  async press(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async search(query: string) {
    await this.page.getByRole('searchbox').fill(query);
  }

  async submitStopCode(stopCode: string) {
    await this.search(stopCode);
    await this.page.keyboard.press('Enter');
  }

  async pickPlace(field: 'From' | 'To', query: string, result: RegExp) {
    await this.press(new RegExp(`^${field}: `));
    await this.search(query);
    await this.press(result);
  }

  async expectText(text: string | RegExp) {
    await expect(
      this.getAppContent().getByText(text).filter({ visible: true }).first(),
    ).toBeVisible();
  }

  async expectLabel(label: string | RegExp) {
    await expect(this.page.getByLabel(label).filter({ visible: true }).first()).toBeVisible();
  }

  async expectSpoken(text: string | RegExp) {
    await this.useDevControls(() => expect(this.page.getByRole('log')).toContainText(text));
  }

  /** The app and its dialogs, without the dev controls. */
  private getAppContent(): Locator {
    return this.page.getByTestId('app').or(this.page.locator('[aria-modal]'));
  }
}
