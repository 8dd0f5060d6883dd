// Writes the app icons and the splash image to assets/images. Usage: npx tsx scripts/icons/main.ts
import { launchChromium } from '../chromium';
import { createMarkSvg, IMAGE_SIZE, type MarkStyle } from './mark';

const BRAND_COLORS = { staffColor: '#ff6600', noteColor: '#ffffff' };

/** Android crops an adaptive icon to a circle of about 61% of the image. */
const ANDROID_SCALE = 0.66;

const IMAGES: Record<string, MarkStyle> = {
  icon: { ...BRAND_COLORS, scale: 1, backgroundColor: '#0a0a0a' },
  'adaptive-icon': { ...BRAND_COLORS, scale: ANDROID_SCALE },
  'monochrome-icon': { staffColor: '#ffffff', noteColor: '#ffffff', scale: ANDROID_SCALE },
  'splash-icon': { ...BRAND_COLORS, scale: 1 },
};

async function writeImages(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, style] of Object.entries(IMAGES)) {
    await page.setContent(`<body style="margin: 0; overflow: hidden">${createMarkSvg(style)}</body>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: !style.backgroundColor });
  }
  await browser.close();
}

void writeImages();
