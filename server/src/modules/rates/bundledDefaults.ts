import path from 'node:path';

import { SCHEME_RATES, TAX_SLABS } from '../../../content/rates.js';
import { SERVER_DIRECTORY } from '../../paths.js';

const DEFAULTS_DIRECTORY = path.resolve(
  SERVER_DIRECTORY,
  '../src/features/calculators/defaults',
);

/** The files that the app reads until it has fetched the rates once. */
export const BUNDLED_DEFAULTS = [
  {
    filePath: path.join(DEFAULTS_DIRECTORY, 'tax-slabs.json'),
    records: TAX_SLABS,
  },
  {
    filePath: path.join(DEFAULTS_DIRECTORY, 'scheme-rates.json'),
    records: SCHEME_RATES,
  },
];
