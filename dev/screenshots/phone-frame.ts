import type { Page } from 'playwright-core';

const INSETS = { top: 47, bottom: 34 };

const STATUS_AND_HOME_BARS = `
  html::before, html::after { position: fixed; z-index: 99999; pointer-events: none; color: black }
  html::before { content: '9:41'; top: 16px; left: 32px; font: 16px Figtree_600SemiBold }
  html::after {
    content: ''; bottom: 8px; left: 33%; right: 33%; height: 5px;
    border-radius: 3px; background: currentColor;
  }
  @media (prefers-color-scheme: dark) { html::before, html::after { color: white } }`;

// A phone draws no focus rings, and react-native-web ignores the thumb colour of a switch that is on.
const WITHOUT_BROWSER_HABITS = `
  :focus-visible { outline: none }
  div:has(+ input[role='switch']) { background: white !important }`;

/** Gives a page a phone's safe areas and draws their bars, so that anything under them shows. */
export async function frameAsPhone(page: Page): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
  await page.addInitScript((css) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(css);
    document.adoptedStyleSheets.push(sheet);
  }, STATUS_AND_HOME_BARS + WITHOUT_BROWSER_HABITS);
}
