import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { test } from '../support';
import { runTour, TOURS } from '../tour';
import { clearDirectory, getTourDirectory } from './output-files';
import {
  ALL_VARIANTS,
  applyVariant,
  COMMON_VARIANTS,
  LIGHT_VARIANT,
  takeStableScreenshot,
} from './variants';

for (const [tourName, tour] of Object.entries(TOURS)) {
  test(tourName, async ({ phone, secondPhone, google }) => {
    for (const { name } of ALL_VARIANTS) await clearDirectory(getTourDirectory(name, tourName));
    let stateCount = 0;
    await runTour(tour, { phone, secondPhone, google }, async ({ name, isMain, reveal }) => {
      stateCount += 1;
      const fileName = `${String(stateCount).padStart(2, '0')}-${name}.png`;
      for (const variant of isMain ? ALL_VARIANTS : COMMON_VARIANTS) {
        await applyVariant(phone, variant);
        await reveal();
        const filePath = path.join(getTourDirectory(variant.name, tourName), fileName);
        await writeFile(filePath, await takeStableScreenshot(phone.page));
      }
      await applyVariant(phone, LIGHT_VARIANT);
    });
  });
}
