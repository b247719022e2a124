import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

// Usage: npm run capture-screenshots -- [TOUR_NAME_PATTERN...] [--readme]
const { values, positionals: namePatterns } = parseArgs({
  options: { readme: { type: 'boolean' } },
  allowPositionals: true,
});

const { status } = spawnSync(
  'playwright',
  [
    'test',
    '--config=playwright.screenshots.config.ts',
    `--project=${values.readme ? 'readme' : 'screens'}`,
    ...(namePatterns.length > 0 ? [`--grep=${namePatterns.join('|')}`] : []),
  ],
  { stdio: 'inherit' },
);
process.exitCode = status ?? 1;
