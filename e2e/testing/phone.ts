import type { Point, Session } from '@cargo-ride/contract';
import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
  Page,
} from '@playwright/test';
import { phoneOptions } from './chromium';

type Tokens = Omit<Session, 'user'>;

export interface PhoneOptions extends BrowserContextOptions {
  /** Left out, the app is freshly installed. */
  account?: Tokens;
  /** Left out, location permission is denied. */
  at?: Point & { accuracyM?: number };
  /** The phone's text size setting, such as 1.3. */
  textScale?: number;
}

/** Fills the browser's stand-in for the keychain, on a tab's first load only. */
const plantSession = (
  context: BrowserContext,
  { sessionToken, refreshToken }: Tokens,
) =>
  context.addInitScript(credentials => {
    if (location.protocol !== 'http:' || sessionStorage.length > 0) return;
    sessionStorage.setItem('credentials-version', '1');
    sessionStorage.setItem('session', credentials);
  }, JSON.stringify({ sessionToken, refreshToken }));

/** As on a phone, icons and tab labels keep their size. */
const enlargeText = (context: BrowserContext, scale: number) =>
  context.addInitScript(percent => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`
      #phone, input, textarea { text-size-adjust: ${percent}% !important }
      [role='tablist'], [style*='Ionicons'] { text-size-adjust: 100% }
    `);
    document.adoptedStyleSheets.push(sheet);
  }, scale * 100);

export async function newPhone(
  browser: Browser,
  { account, at, textScale, permissions = [], ...options }: PhoneOptions,
) {
  const context = await browser.newContext({
    ...phoneOptions,
    // Chromium scales text only where it emulates a phone.
    isMobile: textScale !== undefined,
    ...options,
    permissions: at ? [...permissions, 'geolocation'] : permissions,
    geolocation: at && {
      latitude: at.lat,
      longitude: at.lng,
      accuracy: at.accuracyM ?? 10,
    },
  });
  if (account) await plantSession(context, account);
  if (textScale) await enlargeText(context, textScale);
  return context;
}

/** Reports uncaught errors, errors that the app logs, and requests to other hosts. */
export function watchForFaults(
  context: BrowserContext,
  serverUrl: string,
  report: (fault: string) => void,
) {
  context.on('weberror', event => report(String(event.error().stack)));
  context.on('console', message => {
    // Chromium logs each refusal and lost connection, which tests cause on purpose.
    const isNetworkNote =
      /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (message.type() === 'error' && !isNetworkNote) report(message.text());
  });
  context.on('request', request => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(serverUrl))
      report(`Outside request: ${url}`);
  });
}

/** All that the app keeps on the phone, as text to search. */
export const storedOn = (page: Page) =>
  page.evaluate(() => JSON.stringify([sessionStorage, localStorage]));
