import { expect, type Page } from '@playwright/test';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { formatNetworkCookie } from '../../dev/networkCookie';

type Name = string | RegExp;

interface SentMail {
  to: string;
  subject: string;
  text: string;
}

/** The actions that browser tests share. Labels are French. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Starts the app, or restarts it with only what it has stored. */
  async launch() {
    await this.page.goto('/');
    await this.page.getByRole('tablist').waitFor();
  }

  /** Starts the app with a stored session for `email`. */
  async launchSignedIn(email: string) {
    const response = await this.page.request.post('/api/auth/login', {
      data: { email, password: DEMO_PASSWORD },
      failOnStatusCode: true,
    });
    const { user, ...tokens } = (await response.json()) as {
      user: { id: string };
    };
    const session = {
      state: { user: { id: user.id, email }, tokens },
      version: 0,
    };
    await this.page.goto('/api/health');
    await this.page.evaluate(
      json => localStorage.setItem('keychain:session', json),
      JSON.stringify(session)
    );
    await this.launch();
  }

  /** Finds text on the screen in front. Covered screens stay in the DOM. */
  getText(text: Name) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  getButton(name: Name) {
    return this.page.getByRole('button', { name });
  }

  async pressButton(name: Name) {
    await this.getButton(name).click();
  }

  /** Presses a button of a stand-in system dialog. */
  async pressDialogButton(name: Name) {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .click();
  }

  async openTab(name: Name) {
    await this.page.getByRole('tab', { name }).click();
  }

  async fillField(name: Name, text: string) {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  async submitSignInForm(email: string, password = DEMO_PASSWORD) {
    await this.fillField('Adresse e-mail', email);
    await this.fillField('Mot de passe', password);
    await this.pressButton('Se connecter');
  }

  /** Cuts off the API only, so that `launch` still works while offline. */
  async setOffline(isOffline: boolean, delayMs = 0) {
    await this.page.evaluate(cookie => {
      document.cookie = cookie;
      new BroadcastChannel('preview:network').postMessage(null);
    }, formatNetworkCookie({ isOffline, delayMs }));
  }

  async setPosition(
    position: { lat: number; lng: number } | 'denied' | 'unavailable'
  ) {
    await this.page.evaluate(
      json => localStorage.setItem('preview:position', json),
      JSON.stringify(position)
    );
  }

  /** Calls a control endpoint of the development stack. */
  async postControl<Body>(path: string, data = {}): Promise<Body> {
    const response = await this.page.request.post(`/dev${path}`, {
      data,
      failOnStatusCode: true,
    });
    return (await response.json()) as Body;
  }

  /** Imports a subscriber with one tag and no charges, for this test alone. */
  createSubscriber(): Promise<{
    id: string;
    email: string;
    customerRef: string;
    tagNumber: string;
  }> {
    return this.postControl('/subscribers');
  }

  /** Returns the newest mail to `recipient` whose subject or text matches. */
  async waitForMail(recipient: string, pattern = /./) {
    let mail: SentMail | undefined;
    await expect(async () => {
      const response = await this.page.request.get('/dev/mail');
      const messages = (await response.json()) as SentMail[];
      mail = messages.find(
        ({ to, subject, text }) =>
          to === recipient && pattern.test(`${subject}\n${text}`)
      );
      expect(mail).toBeDefined();
    }).toPass({ timeout: 30_000 });
    return mail;
  }
}
