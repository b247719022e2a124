import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support';
import { runTour, TOUR_TIMEOUT_MS, TOURS } from './tour';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page) {
  // The legacy mode scans in the page itself. The default opens a second page for every scan.
  const scanner = new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_AA_TAGS);
  const { violations } = await scanner.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [tourName, tour] of Object.entries(TOURS)) {
  test(`the ${tourName} screens have no WCAG AA violation`, async ({
    phone,
    secondPhone,
    google,
  }) => {
    test.setTimeout(TOUR_TIMEOUT_MS);
    await runTour(tour, { phone, secondPhone, google }, async ({ name }) => {
      expect.soft(await listViolations(phone.page), name).toEqual([]);
    });
  });
}
