// Renders the app's mark into the pictures under assets/.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { lightPalette } from '@/theme/palette';
import { launchOptions } from './browser';
import { projectDir } from './paths';

// The shapes are those of src/components/layout/BrandMark.tsx, on its square of 32.
const shield = 'M16 1.5 28.5 6v9.5c0 7.2-5 12.6-12.5 15C8.5 28.1 3.5 22.7 3.5 15.5V6Z';
const { accent, page: pageColour } = lightPalette;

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
  { file: 'icon.png', pixels: 1024, share: 0.78, ground: pageColour },
  { file: 'adaptive-icon.png', pixels: 1024, share: 0.48 },
  { file: 'adaptive-icon-monochrome.png', pixels: 1024, share: 0.48, stencil: true },
  { file: 'splash.png', pixels: 1024, share: 0.8 },
  { file: 'favicon.png', pixels: 96, share: 1 },
];

function target(colour: string): string {
  return `<circle cx="16" cy="15" r="6.4" fill="none" stroke="${colour}" stroke-width="2"/>
    <circle cx="16" cy="15" r="2.6" fill="${colour}"/>`;
}

function draw({ share, ground = 'none', stencil }: Picture): string {
  const side = 32 / share;
  const corner = (32 - side) / 2;
  const mark = stencil
    ? `<mask id="cut"><path d="${shield}" fill="white"/>${target('black')}</mask>
       <path d="${shield}" mask="url(#cut)"/>`
    : `<path d="${shield}" fill="${accent}"/>${target('white')}`;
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
