import type { Locator, Page } from '@playwright/test';
import { loaded, setClocks } from '../../test/browser/support/actions';
import { button } from '../../test/browser/support/controls';
import { scrollOn } from '../../test/browser/support/gestures';
import type { StandIn } from '../stand-in/standIn';
import type { Device } from './devices';
import { scaleText } from './textScale';

/** 9:41 in Los Angeles. The sample figures follow the date, so every tour sees the same ones. */
const START = '2027-03-10T17:41:00Z';
const MOST_SCROLLS = 100;
/** The browser's list reports that it has stopped after 100 ms, and FlashList forgets its speed 100 ms later. */
const FRAMES_AFTER_FLING = 15;

export const SCHEMES = ['light', 'dark'] as const;
export type Scheme = (typeof SCHEMES)[number];

export interface Walker {
  page: Page;
  standIn: StandIn;
  /** Taps each in turn, scrolling a list until it holds the target. A string names a button. */
  tap(...targets: (string | Locator)[]): Promise<void>;
  /** Scrolls until the target is in the middle of the screen. */
  scrollTo(target: Locator): Promise<void>;
  /** A screen or state to look at, once `sign` shows that it has been reached. */
  stop(name: string, sign: Locator): Promise<void>;
}

/** A path through the app, from a new install. */
export type Walk = (walker: Walker) => Promise<void>;

interface Outing {
  page: Page;
  standIn: StandIn;
  device: Device;
  schemes: readonly Scheme[];
  /** Called at each stop, once in each scheme. */
  look(stop: string, scheme: Scheme): Promise<unknown>;
}

/** Waits for the page to stop changing. What pulses never stops, so the wait also ends by itself. */
function settle(page: Page, frames = 5): Promise<void> {
  return page.evaluate(async (enough) => {
    let quietFrames = 0;
    const observer = new MutationObserver(() => (quietFrames = 0));
    observer.observe(document, { attributes: true, characterData: true, childList: true, subtree: true });
    for (let frame = 0; frame < 60 && quietFrames++ < enough; frame++)
      await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, frames);
}

/** A list mounts only the rows near the screen. At its end, the search starts again from the top. */
async function find(page: Page, target: Locator): Promise<Locator> {
  await settle(page);
  if ((await target.count()) === 0) await loaded(page);
  for (let scrolls = 0; scrolls < MOST_SCROLLS && (await target.count()) === 0; scrolls++) {
    await scrollOn(page, 0.5);
    await settle(page);
    // A list that takes a jump for a fling mounts rows far ahead, and soon hands their cells to other rows.
    if ((await target.count()) > 0) await settle(page, FRAMES_AFTER_FLING);
  }
  return target.first();
}

export async function takeWalk(walk: Walk, { page, standIn, device, schemes, look }: Outing): Promise<void> {
  const { width, height, homeBar, textScale } = device;
  await page.setViewportSize({ width, height });
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { bottom: homeBar } });
  if (textScale) await scaleText(page, textScale);
  await setClocks(page, standIn, START);

  await walk({
    page,
    standIn,
    async tap(...targets) {
      for (const target of targets) {
        const found = await find(page, typeof target === 'string' ? button(page, target) : target);
        await found.click();
      }
    },
    async scrollTo(target) {
      const found = await find(page, target);
      await found.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    },
    async stop(name, sign) {
      // The screen that the last tap is leaving may have the same sign.
      await settle(page);
      await sign.first().waitFor();
      for (const colorScheme of schemes) {
        await page.emulateMedia({ colorScheme });
        await settle(page);
        await look(name, colorScheme);
      }
    },
  });
}
