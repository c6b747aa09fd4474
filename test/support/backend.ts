import { readFileSync } from 'node:fs';
import type { Backend } from '../../dev/backend/addresses';

const file = process.env.WAYHUDDLE_TEST_BACKEND;
if (!file)
  throw new Error('These tests need a backend. Run them with "npm run test:server" or "npm run test:e2e".');

/** Other tests may be using it too, so never clear it: use new ids and e-mail addresses. */
export const backend = JSON.parse(readFileSync(file, 'utf8')) as Backend;
