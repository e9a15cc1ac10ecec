import { expect, type Locator, type Page } from '@playwright/test';
import type { Conditions } from '../../../dev/phone/conditions';

/** The app in Chromium, worked as a driver works it. */
export class PhonePage {
  constructor(readonly page: Page) {}

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  tab(name: string) {
    return this.page.getByRole('tab', { name });
  }

  heading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  field(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Text on the screen in front. Screens and tabs behind it stay in the page. */
  text(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden=true] *):visible'));
  }

  async launch(conditions: Partial<Conditions> = {}) {
    await this.page.addInitScript(
      json => (localStorage['stand-in/conditions'] ??= json),
      JSON.stringify(conditions),
    );
    await this.page.goto('/phone');
  }

  async submitSignIn({ email, password }: { email: string; password: string }) {
    if (this.page.url() === 'about:blank') await this.launch();
    await this.field('Email').fill(email);
    await this.field('Password').fill(password);
    await this.button('Sign in').click();
  }

  /** Returns once the first sync has arrived. */
  async signIn(user: { email: string; password: string }) {
    await this.submitSignIn(user);
    await expect(this.tab('Past')).toBeVisible();
    await expect(
      this.page.getByRole('progressbar', { name: 'Loading' }),
    ).toHaveCount(0);
  }

  async signOut() {
    await this.button('Profile').click();
    await this.button('Sign out').click();
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: 'Sign out' })
      .click();
    await expect(this.heading('Sign in')).toBeVisible();
  }

  async openTrip(tab: 'Offered' | 'Upcoming' | 'Past', surname = 'Osei') {
    await this.tab(tab).click();
    await this.page.getByRole('button', { name: surname }).first().click();
    await expect(this.heading(/^Trip( \d+)?$/)).toBeVisible();
  }

  async openLog() {
    await this.openTrip('Upcoming');
    await this.button(/^Trip Log/).click();
  }

  notification(title: string) {
    return this.page
      .getByRole('region', { name: 'Notification tray' })
      .getByRole('button', { name: title });
  }

  /** Two taps on one spot, 200 ms apart by the page's clock, which must be installed. */
  async doubleTap(target: Locator, between?: () => Promise<void>) {
    await target.click({ trial: true });
    const { x, y } = (await target.boundingBox())!;
    await this.page.clock.pauseAt(
      await this.page.evaluate(() => Date.now() + 10_000),
    );
    await this.page.mouse.click(x + 20, y + 20);
    await between?.();
    await this.page.clock.runFor(200);
    await this.page.mouse.click(x + 20, y + 20);
    await this.page.clock.resume();
  }

  /** What the system's periodic background task does. */
  catchUp() {
    return this.page.evaluate(() => window.landau.runtime.catchUp());
  }

  /** Also ends the poll that was open, as time in the background would. */
  async leaveApp() {
    await this.set({ inFront: false });
    await this.catchUp();
  }

  async sign() {
    const pad = this.page.getByRole('group', { name: 'Signature pad' });
    await pad.hover({ position: { x: 40, y: 110 } });
    const { x, y } = (await pad.boundingBox())!;
    await this.page.mouse.down();
    for (let step = 1; step <= 24; step++) {
      await this.page.mouse.move(
        x + 40 + step * 8 + 14 * Math.cos(step),
        y + 100 - 34 * Math.sin(step),
      );
    }
    await this.page.mouse.up();
  }

  set(conditions: Partial<Conditions>) {
    return this.page.evaluate(
      changes => window.landau.phone.set(changes),
      conditions,
    );
  }

  changeInSettings(conditions: Partial<Conditions>) {
    return this.page.evaluate(
      changes => window.landau.phone.changeInSettings(changes),
      conditions,
    );
  }

  /** What the stand-in phone has seen the app do. */
  state() {
    return this.page.evaluate(() => {
      const { gps, opened, copied, awake, tray } = window.landau.phone;
      return {
        tracking: gps.tracking.get(),
        opened: opened.get(),
        copied: copied.get(),
        awake: awake.get(),
        tray: tray.shown.get().map(({ title }) => title),
      };
    });
  }
}
