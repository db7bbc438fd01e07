import { createRequire } from 'node:module';
import { expect, type Locator } from '@playwright/test';
import { createInstance } from 'i18next';
import type { AppDriver } from '../../support/AppDriver';
import { inspectScreen } from './inspectScreen';

// The mobile package is CommonJS, as Metro's configuration files require.
const require = createRequire(import.meta.url);
const TRANSLATIONS = {
  fr: require('../../../packages/mobile/src/i18n/fr').fr,
  en: require('../../../packages/mobile/src/i18n/en').en,
};

type Language = keyof typeof TRANSLATIONS;

/** Drives the app by translation keys, and inspects the screens that it reaches. */
export class ScreenTour {
  readonly faults: string[] = [];
  private readonly i18n = createInstance();

  constructor(
    private readonly app: AppDriver,
    private readonly language: Language
  ) {
    void this.i18n.init({
      lng: language,
      resources: { [language]: { translation: TRANSLATIONS[language] } },
    });
  }

  /** Returns the text of `key`, or its longest fixed part if it has placeholders. */
  getLabel(key: string): string {
    if (!this.i18n.exists(key))
      throw new Error(`Unknown translation key: ${key}`);
    const parts = this.i18n.t(key).split(/\{\{\w+\}\}/);
    return parts.sort((left, right) => right.length - left.length)[0].trim();
  }

  /** Finds the first control whose name starts with the label of `key`. */
  getControl(role: Parameters<Locator['getByRole']>[0], key: string) {
    const pattern = this.getLabel(key)
      .replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')
      .replace(/\s/g, '\\s');
    return this.app.page
      .getByRole(role, { name: new RegExp(`^${pattern}`) })
      .first();
  }

  async pressButton(key: string) {
    await this.getControl('button', key).click();
  }

  async selectRadio(key: string) {
    await this.getControl('radio', key).click();
  }

  async fillField(key: string, text: string) {
    await this.getControl('textbox', key).fill(text);
  }

  async openTab(name: string) {
    await this.getControl('tab', `tabs.${name}`).click();
  }

  async goBack() {
    await this.pressButton('common.back');
  }

  /** Waits for `marker`, a locator or the key of a text, then inspects the screen. */
  async inspect(name: string, marker: string | Locator) {
    const locator =
      typeof marker === 'string'
        ? this.app.getText(this.getLabel(marker))
        : marker;
    await expect(locator.first()).toBeVisible();
    this.faults.push(
      ...(await inspectScreen(
        this.app.page,
        `${name}.${this.language}`,
        TRANSLATIONS[this.language]
      ))
    );
  }

  /** Opens a screen with the button `key`, inspects it and comes back. */
  async visitScreen(key: string, name: string, marker: string | Locator) {
    await this.pressButton(key);
    await this.inspect(name, marker);
    await this.goBack();
  }

  /**
   * Inspects a screen while its requests to `urlPattern` are pending, then
   * failed, then offline. It ends online, where the screen reloads by itself.
   */
  async inspectRequestStates(
    name: string,
    urlPattern: RegExp,
    openScreen: () => Promise<unknown>
  ) {
    const { page } = this.app;
    let releaseRequests: () => void;
    const release = new Promise<void>(resolve => (releaseRequests = resolve));
    await page.route(urlPattern, async route => {
      await release;
      const error = {
        code: 'service_unavailable',
        message: 'Simulated outage.',
      };
      await route.fulfill({ status: 503, json: { error } });
    });

    await openScreen();
    await this.inspect(`${name}-loading`, page.getByRole('progressbar'));
    releaseRequests();
    await expect(this.getControl('button', 'common.retry')).toBeVisible();
    // On a slow machine, the held requests time out during the inspection.
    if (await this.app.getText(this.getLabel('common.networkError')).count()) {
      await this.pressButton('common.retry');
    }
    await this.inspect(`${name}-error`, 'errors.service_unavailable');

    await page.unroute(urlPattern);
    await page.route(urlPattern, route => route.abort());
    await this.pressButton('common.retry');
    await this.app.setOffline(true);
    await this.inspect(`${name}-offline`, 'common.offlineTitle');
    await page.unroute(urlPattern);
    await this.app.setOffline(false);
  }
}
