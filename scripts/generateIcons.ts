import path from 'node:path';
import { launchBrowser } from '../dev/browser/launchBrowser';
import { ICON_FILES } from './icons/iconFiles';
import { MOBILE_DIRECTORY } from './paths';

async function generateIcons(): Promise<void> {
  const browser = await launchBrowser();
  const page = await browser.newPage();
  for (const { relativePath, pixelSize, svg } of ICON_FILES) {
    await page.setViewportSize({ width: pixelSize, height: pixelSize });
    await page.setContent(`<body style="margin: 0; display: grid">${svg}`);
    await page.screenshot({
      path: path.join(MOBILE_DIRECTORY, relativePath),
      omitBackground: true,
    });
  }
  await browser.close();
  console.log(`Wrote ${ICON_FILES.length} images.`);
}

generateIcons();
