import { expect, type Page } from '@playwright/test';

/** Operates the browser preview as a user does, through accessible roles and names. */
export class PreviewDriver {
  constructor(readonly page: Page) {}

  async openPath(path = '/') {
    await this.page.goto(path);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  pressButton(name) {
    return this.getControl('button', name).first().click();
  }

  selectOption(name) {
    return this.getControl('radio', name).click();
  }

  toggleSwitch(name) {
    return this.getControl('switch', name).click();
  }

  openTab(name) {
    return this.getControl('tab', name).click();
  }

  fillField(label, text) {
    return this.getControl('textbox', label).fill(text);
  }

  expectText(text) {
    return expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async pickPaths(buttonName, paths) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles(paths);
    await expect(this.getControl('button', buttonName)).not.toHaveAttribute('aria-busy', 'true');
  }

  /** Starts on Staging. `setOptions` runs on Create ZIP. */
  async startBuild(name, setOptions = async () => {}) {
    await this.pressButton('Create ZIP');
    await this.fillField('Archive name', name);
    await setOptions();
    await this.pressButton('Build');
  }

  /** Starts and ends on a tab. */
  async buyPlan(productName) {
    await this.openTab('Settings');
    await this.pressButton('See plans');
    await this.selectOption(new RegExp(`^${productName}`));
    await this.pressButton(/^(Buy|Subscribe) /);
    await this.openTab('Staging');
  }

  async setPassword(password) {
    await this.pressButton('Password, Off');
    await this.fillField('Password', password);
    await this.fillField('Confirm password', password);
    await this.pressButton('Set password');
  }

  async pressAndDownload(buttonName) {
    const download = this.page.waitForEvent('download');
    await this.pressButton(buttonName);
    return download;
  }

  simulateConditions(conditions) {
    return this.page.evaluate((values) => {
      Object.assign(globalThis.previewControls.simulation, values);
    }, conditions);
  }

  setStoreMode(mode) {
    return this.page.evaluate((value) => {
      globalThis.previewControls.store.mode = value;
    }, mode);
  }

  endWeeklyPlan() {
    return this.page.evaluate(() => globalThis.previewControls.store.setPlanExpiry(Date.now()));
  }
}
