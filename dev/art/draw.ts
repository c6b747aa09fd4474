// Draws the app's icons and splash from its mark: npx tsx dev/art/draw.ts
import { chromium } from '@playwright/test';
import { palettes } from '../../app/theme/palette';
import { inRepository } from '../paths';
import { chromiumPath } from '../process/tools';

const { bannerTop, bannerBottom, onDark } = palettes.light;

const pictures = [
  { file: 'icon.png', pixels: 1024, zoom: 1, corner: 0 },
  // Android shows only the middle two thirds of this one.
  { file: 'adaptive-icon.png', pixels: 1024, zoom: 0.62, corner: 0 },
  // Round, as Android masks it.
  { file: 'splash.png', pixels: 1024, zoom: 0.9, corner: 50 },
  { file: 'favicon.png', pixels: 64, zoom: 1.2, corner: 22 },
];

/** The route line, folded to fit a square: solid from the start to today's dot, and dotted to the end. */
function drawing(zoom: number, corner: number): string {
  return `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0; border-radius: ${corner}%;
      background: linear-gradient(${bannerTop}, ${bannerBottom})">
    <g transform="scale(${zoom})" fill="none" stroke="${onDark}" stroke-width="4.4" stroke-linecap="round">
      <circle cx="-25" cy="25" r="3" fill="${onDark}" />
      <path d="M-25 25 H17 a12.5 12.5 0 0 0 0 -25 H0" />
      <circle r="7" stroke="none" fill="${onDark}" />
      <circle r="12" stroke-width="1.4" stroke-opacity="0.55" />
      <path d="M-18 0 a12.5 12.5 0 0 1 0 -25 H15" stroke-opacity="0.7" stroke-dasharray="0 7.854" />
      <circle cx="25" cy="-25" r="4.4" stroke-width="2.8" stroke-opacity="0.7" />
    </g>
  </svg>`;
}

async function drawAll(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: chromiumPath(),
    args: ['--disable-background-networking', '--host-resolver-rules=MAP * ~NOTFOUND'],
  });
  try {
    for (const { file, pixels, zoom, corner } of pictures) {
      const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
      await page.setContent(drawing(zoom, corner));
      await page.screenshot({
        path: inRepository('app/assets', file),
        omitBackground: corner > 0,
      });
    }
  } finally {
    await browser.close();
  }
}

void drawAll();
