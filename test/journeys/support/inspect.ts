import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SIZES = {
  small: { width: 320, height: 568 },
  large: { width: 430, height: 932 },
};
const SETTLE_MS = 700;

/** Checks the screen with axe by day and night. With `SCREENSHOTS` set to a folder, also pictures it small and large. */
export async function inspect(page: Page, name: string) {
  const usual = page.viewportSize()!;
  for (const [theme, colorScheme] of [
    ['night', 'dark'],
    ['day', 'light'],
  ] as const) {
    await page.emulateMedia({ colorScheme });
    if (process.env.SCREENSHOTS) {
      for (const [size, viewport] of Object.entries({ ...SIZES, usual })) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({
          path: `${process.env.SCREENSHOTS}/${name}-${theme}-${size}.png`,
        });
      }
    }
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .include('main')
      .analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html.slice(0, 300)}`),
      );
    expect.soft(serious, `${name} by ${theme}`).toEqual([]);
  }
}
