import { expect, type Browser, type Page } from '@playwright/test';
import type { Login } from './HeadlessAccount';
import type { PreviewStackUrls } from './previewStack';
import { startTcpProxy, type TcpProxy } from './tcpProxy';

export const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
};

/** Makes `navigator.onLine` follow localStorage, so that airplane mode survives a restart. */
const NETWORK_SCRIPT = `Object.defineProperty(navigator, 'onLine', { get: () => !localStorage.getItem('airplaneMode') })`;

/** The preview in a browser context of its own: one device, with touch input and its own storage. */
export class PreviewDevice {
  /** The uncaught exceptions of the page. */
  readonly pageErrors: Error[] = [];

  private constructor(
    readonly page: Page,
    private readonly proxy: TcpProxy,
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  static async open(
    browser: Pick<Browser, 'newContext'>,
    urls: PreviewStackUrls,
    viewport = VIEWPORTS.phone,
  ): Promise<PreviewDevice> {
    const proxy = await startTcpProxy(urls.serverUrl);
    const deviceScaleFactor = process.env.SCREENSHOT_DIRECTORY ? 2 : 1;
    const context = await browser.newContext({
      viewport,
      deviceScaleFactor,
      hasTouch: true,
      locale: 'en-GB',
      reducedMotion: 'reduce',
    });
    await context.addInitScript(NETWORK_SCRIPT);
    const device = new PreviewDevice(await context.newPage(), proxy);
    await device.page.goto(
      `${urls.previewUrl}/?${new URLSearchParams({ serverUrl: proxy.url, printServiceUrl: urls.printServiceUrl })}`,
    );
    return device;
  }

  async signIn({ email, password }: Login): Promise<void> {
    await this.fillField('E-mail', email);
    await this.fillField('Password', password);
    await this.tapButton('Sign in');
    await this.page.getByRole('heading', { name: 'Productions', exact: true }).waitFor();
  }

  async signUp({ displayName, email, password }: Login): Promise<void> {
    await this.tapButton('Create account');
    await this.fillField('Your name', displayName);
    await this.fillField('E-mail', email);
    await this.fillField('Password', password);
    await this.tapButton('Create account');
  }

  /** From the Productions list. */
  async createProduction(title: string): Promise<void> {
    await this.tapButton('New production');
    await this.fillField('Title', title);
    await this.tapButton('Create production');
  }

  fillField(label: string, text: string): Promise<void> {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Taps the button whose accessible name is `name`. */
  async tapButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).tap();
  }

  /** Answers the system dialog. */
  async answerDialog(buttonLabel: string): Promise<void> {
    await this.page.getByRole('alertdialog').getByRole('button', { name: buttonLabel, exact: true }).tap();
  }

  openTab(name: 'Productions' | 'Account'): Promise<void> {
    return this.page.getByRole('tab', { name }).tap();
  }

  /** From the Productions list. */
  async openProduction(title: string): Promise<void> {
    await this.page.getByRole('button', { name: title }).tap();
    await this.page.getByRole('button', { name: 'Calling script' }).waitFor();
  }

  /** From Production home: "Script", "Charts", "Calling script" and so on. */
  async openSection(title: string): Promise<void> {
    await this.tapButton(new RegExp(`^${title}`));
  }

  goBack(): Promise<void> {
    return this.tapButton('Back');
  }

  /** On Production home. */
  async waitUntilSynced(): Promise<void> {
    await expect(this.page.getByTestId('sync-banner')).toHaveText(/Synced.*Ready offline/);
  }

  /** Answers the file picker that `openPicker` opens, with a path or with content. */
  async pickFile(
    openPicker: () => Promise<void>,
    file: string | { name: string; mimeType: string; buffer: Buffer },
  ): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(file);
  }

  /** Returns the file that `openShareSheet` sends to the share sheet. */
  async receiveSharedFile(openShareSheet: () => Promise<void>): Promise<{ fileName: string; path: string }> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 170_000 }),
      openShareSheet(),
    ]);
    return { fileName: download.suggestedFilename(), path: await download.path() };
  }

  /** Cuts or restores the connection to the server. The app itself and the printer stay reachable. */
  async setAirplaneMode(isEnabled: boolean): Promise<void> {
    this.proxy.setIsConnected(!isEnabled);
    await this.page.evaluate((isOffline) => {
      localStorage.setItem('airplaneMode', isOffline ? '1' : '');
      window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
    }, isEnabled);
  }

  /** Restarts the app, which opens on the Productions list. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  async close(): Promise<void> {
    await this.page.context().close();
    await this.proxy.stop();
  }
}
