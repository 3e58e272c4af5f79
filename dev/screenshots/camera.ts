import type { Page, ViewportSize } from 'playwright-core';

const QUIET_MS = 350;
const LONGEST_WAIT_MS = 2500;
const TALLEST = 3600;

/** Waits until the page stops changing, or, as some animations never end, for long enough. */
export async function settle(page: Page): Promise<void> {
  await page.evaluate(
    async ({ quietMs, longestMs }) => {
      await document.fonts.ready;
      await new Promise((resolve) => {
        let timer = setTimeout(resolve, quietMs);
        setTimeout(resolve, longestMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quietMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
      });
    },
    { quietMs: QUIET_MS, longestMs: LONGEST_WAIT_MS },
  );
}

/** How much is scrolled out of sight in the middle of the window. */
function hiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    for (; element; element = element.parentElement) {
      const scrolls =
        /auto|scroll/.test(getComputedStyle(element).overflowY) || !element.parentElement;
      const hidden = element.scrollHeight - element.clientHeight;
      if (scrolls && hidden > 0) return hidden;
    }
    return 0;
  });
}

/** With `whole`, the window first grows until nothing needs scrolling. */
export async function photograph(
  page: Page,
  size: ViewportSize,
  whole: boolean,
  path: string,
): Promise<void> {
  await page.setViewportSize(size);
  await settle(page);
  const hidden = whole ? await hiddenHeight(page) : 0;
  if (hidden > 0) {
    await page.setViewportSize({ ...size, height: Math.min(size.height + hidden, TALLEST) });
    await settle(page);
  }
  await page.screenshot({ path });
}
