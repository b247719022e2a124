import type { Browser } from '@playwright/test';

export function toDataUrl(png: Buffer): string {
  return `data:image/png;base64,${png.toString('base64')}`;
}

/** Writes a PNG of `html`'s body, which must set its own width, to `outputPath`. */
export async function renderHtml(
  browser: Browser,
  html: string,
  outputPath: string,
): Promise<void> {
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  await page.setContent(html);
  await page.locator('body').screenshot({ path: outputPath });
  await page.close();
}
