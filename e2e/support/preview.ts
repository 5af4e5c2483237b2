import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { SimulatorSettings } from '../../dev/preview/simulator/settings';
import type { Language } from '../../src/domain/language';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { en } from '../../src/i18n/locales/en';
import { ja } from '../../src/i18n/locales/ja';
import type { TabParamList } from '../../src/navigation/types';
import { encodeRecord } from '../../src/store/persistence/recordFormat';
import { RECORDS } from '../../src/store/persistence/records';

/** Drives the app and the simulator panel as a user does. */
export class Preview {
  readonly phone: Locator;
  readonly panel: Locator;
  readonly text: typeof ja;

  constructor(
    readonly page: Page,
    private readonly language: Language,
  ) {
    this.phone = page.getByTestId('phone');
    this.panel = page.getByRole('complementary', { name: 'Simulator' });
    this.text = { en, ja }[language];
  }

  /** Opens a fresh install. The simulated user stands still unless `settings` says otherwise. */
  async launchApp(settings: Partial<SimulatorSettings> = {}) {
    await this.storeIfAbsent(
      'simulator/settings',
      JSON.stringify({
        language: this.language,
        shouldAutoWalk: false,
        ...settings,
      }),
    );
    await this.page.goto('/');
  }

  async launchToHome(settings: Partial<SimulatorSettings> = {}) {
    await this.storeIfAbsent(
      RECORDS.settings.key,
      encodeRecord(RECORDS.settings, {
        ...DEFAULT_SETTINGS,
        onboardingDone: true,
      }),
    );
    await this.launchApp({ locationAccess: 'granted', ...settings });
  }

  private async storeIfAbsent(key: string, value: string) {
    await this.page.addInitScript(
      entry => {
        localStorage[entry.key] ??= entry.value;
      },
      { key, value },
    );
  }

  getButton(name: string | RegExp) {
    return this.phone.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.phone.getByText(text).filter({ visible: true }).last();
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async pressPanelButton(name: string) {
    await this.panel.getByRole('button', { name, exact: true }).click();
  }

  async setPanelSwitch(name: string, isOn: boolean) {
    await this.panel.getByRole('switch', { name }).setChecked(isOn);
  }

  async setServiceFailure(mode: 'None' | 'Error' | 'Timeout') {
    await Promise.all([
      this.page.waitForResponse('**/dev/google/failure'),
      this.panel
        .getByRole('radiogroup', { name: 'Service failure' })
        .getByText(mode)
        .click(),
    ]);
  }

  async setLocationAccess(access: SimulatorSettings['locationAccess']) {
    await this.panel.getByLabel('Location access').selectOption(access);
  }

  async openTab(tab: keyof TabParamList) {
    await this.phone.getByRole('tab', { name: this.text.screens[tab] }).click();
  }

  async goBack() {
    await this.phone.getByLabel(/back/i).filter({ visible: true }).click();
  }

  async startWalk() {
    await this.pressButton(this.text.home.decide);
    await expect(this.getButton(this.text.navigate.giveUp)).toBeVisible();
  }

  async jumpToArrival() {
    await this.pressPanelButton('Jump to arrival');
    await expect(this.getButton(this.text.reveal.done)).toBeVisible();
  }

  async loadSampleVisits() {
    await Promise.all([
      this.page.waitForEvent('load'),
      this.pressPanelButton('Load sample visits'),
    ]);
  }

  getHistoryRows() {
    return this.phone.getByRole('button', { name: ' · ' });
  }

  async swipeLeft(row: Locator) {
    await row.hover({ position: { x: 280, y: 30 } });
    const { x, y } = (await row.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + 80, y + 30, { steps: 10 });
    await this.page.mouse.up();
  }

  /** Starts on Sign In and returns the emailed code. */
  async requestCode(email: string): Promise<string> {
    await this.phone.getByLabel(this.text.signIn.emailLabel).fill(email);
    await this.pressButton(this.text.signIn.sendCode);
    await expect(this.panel.getByText(email)).toBeVisible();
    return this.panel.getByLabel('Emailed code').innerText();
  }

  async enterCode(code: string) {
    await this.phone.getByLabel(this.text.signIn.codeLabel).fill(code);
  }

  /** Starts on Home and ends on the store's purchase sheet. */
  async signIn(email = createEmail()) {
    await this.pressButton(this.text.home.getPremium);
    await this.pressButton(this.text.premium.signIn);
    await this.enterCode(await this.requestCode(email));
  }

  async buySubscription() {
    await this.pressButton('Subscribe');
    await expect(this.getText(this.text.premium.activeTitle)).toBeVisible();
  }
}

export function createEmail(): string {
  return `user-${randomUUID().slice(0, 6)}@example.com`;
}
