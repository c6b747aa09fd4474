import { setTimeout as holdFor } from 'node:timers/promises';
import type { CDPSession, Locator, Page } from '@playwright/test';

const MOVE_STEPS = 12;
/** Chromium forgets a finger's speed once it has been still for 80 ms. */
const STILL_MS = 100;

interface Position {
  x: number;
  y: number;
}

const sessions = new WeakMap<Page, CDPSession>();

/** Call between pages: an offline page believes it is online if it loads with a session attached, or loses one. */
export async function endTouchSession(page: Page): Promise<void> {
  await sessions.get(page)?.detach();
  sessions.delete(page);
}

/** Resolves once the page has drawn its answer to the last input, which can take it a second frame. */
export async function untilDrawn(page: Page): Promise<void> {
  await page.evaluate('new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)))');
}

async function centreOf(target: Locator): Promise<Position> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not on screen`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a finger on the middle of `target`, with the browser's real touch events. */
export async function touch(target: Locator) {
  const page = target.page();
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  async function send(type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Position[]) {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.evaluate('new Promise(requestAnimationFrame)');
  }

  await target.scrollIntoViewIfNeeded();
  let position = await centreOf(target);
  await send('touchStart', position);

  async function moveBy({ x = 0, y = 0 }: Partial<Position>) {
    for (let step = 0; step < MOVE_STEPS; step++) {
      position = { x: position.x + x / MOVE_STEPS, y: position.y + y / MOVE_STEPS };
      await send('touchMove', position);
    }
  }
  return {
    moveBy,
    async moveTo(destination: Locator, { x = 0, y = 0 }: Partial<Position> = {}) {
      const centre = await centreOf(destination);
      await moveBy({ x: centre.x + x - position.x, y: centre.y + y - position.y });
    },
    /** Stops first. A finger that leaves on the move starts a fling, even where nothing scrolls. */
    async lift() {
      await holdFor(STILL_MS);
      await send('touchEnd');
    },
    /** Leaves on the move. Chromium spends the next tap on stopping the fling, and sends no click for it. */
    flick: () => send('touchEnd'),
  };
}

export async function swipe(target: Locator, distance: Partial<Position>): Promise<void> {
  const finger = await touch(target);
  await finger.moveBy(distance);
  await finger.lift();
}

/** Drops `source` on the middle of `destination`, or `offset` away from it. */
export async function drag(source: Locator, destination: Locator, offset?: Partial<Position>): Promise<void> {
  const finger = await touch(source);
  await finger.moveTo(destination, offset);
  await finger.lift();
}
