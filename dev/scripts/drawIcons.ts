// Renders the app's mark into the pictures under assets/.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from './browser';
import { projectDir } from './paths';

const shield = 'M16 2 4 6.5V15c0 7.2 4.9 12.600 12 15 7.100-2.400 12-7.800 12-15V6.500Z';

interface Picture {
  file: string;
  pixels: number;
  /** How much of the picture's width the mark's square takes. */
  share: number;
  ground?: string;
  /** Android tints this one, reading only its opacity. */
  stencil?: boolean;
}

// Android crops adaptive icons and the splash to a circle, so those leave a wide margin.
const pictures: Picture[] = [
  { file: 'icon.png', pixels: 1024, share: 0.78, ground: '#FFFFFF' },
  { file: 'adaptive-icon.png', pixels: 1024, share: 0.52 },
  { file: 'adaptive-icon-monochrome.png', pixels: 1024, share: 0.52, stencil: true },
  { file: 'splash.png', pixels: 1024, share: 0.8 },
  { file: 'favicon.png', pixels: 96, share: 1 },
];

function target(colour: string): string {
  return `<circle cx="16" cy="15" r="6" fill="none" stroke="${colour}" stroke-width="2"/>
    <circle cx="16" cy="15" r="2.400" fill="${colour}"/>`;
}

function draw({ share, ground = 'none', stencil }: Picture): string {
  const side = 32 / share;
  const corner = (32 - side) / 2;
  const mark = stencil
    ? `<mask id="cut"><path d="${shield}" fill="white"/>${target('black')}</mask>
       <path d="${shield}" mask="url(#cut)"/>`
    : `<path d="${shield}" fill="#EE701B"/>${target('white')}`;
  return `<body style="margin: 0; background: ${ground}">
    <svg display="block" viewBox="${corner} ${corner} ${side} ${side}">${mark}</svg>`;
}

async function drawAll(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  for (const picture of pictures) {
    const page = await browser.newPage({ viewport: { width: picture.pixels, height: picture.pixels } });
    await page.setContent(draw(picture));
    await page.screenshot({ path: path.join(projectDir, 'assets', picture.file), omitBackground: true });
  }
  await browser.close();
}

void drawAll();
