import {
  DEFAULT_SCHEME_RATES,
  DEFAULT_TAX_SLABS,
} from '../../../src/features/calculators/model/context';
import { defineFakeRoute, type FakeRoute } from '../fakeRoute';

export function createRateRoutes(): FakeRoute[] {
  return [
    defineFakeRoute('get', '/taxslabs', () => ({
      items: DEFAULT_TAX_SLABS,
      nextPage: null,
    })),
    defineFakeRoute('get', '/schemerates', () => ({
      items: DEFAULT_SCHEME_RATES,
      nextPage: null,
    })),
  ];
}
