import {
  applyExpiry,
  buildEntitlement,
  buildOfflineEntitlement,
  parseEntitlement,
} from './entitlement';

const NOW = '2027-01-09T12:00:00.000Z';
const NOW_MS = Date.parse(NOW);

function buildPurchase(productId, overrides = {}) {
  return { productId, purchaseState: 'purchased', expiryTime: null, ...overrides };
}

function buildProEntitlement(kind, expiresAt = null) {
  return { pro: true, kind, expiresAt, lastCheckedAt: NOW };
}

describe('buildEntitlement', () => {
  it('records the plan, its expiry and the time of the check', () => {
    const expiresAt = '2027-02-01T00:00:00.000Z';
    const purchase = buildPurchase('pro_monthly', { expiryTime: Date.parse(expiresAt) });

    expect(buildEntitlement([purchase], NOW_MS)).toEqual(buildProEntitlement('monthly', expiresAt));
  });

  it('prefers lifetime to a subscription', () => {
    const purchases = [buildPurchase('pro_yearly'), buildPurchase('pro_lifetime')];

    expect(buildEntitlement(purchases, NOW_MS).kind).toBe('lifetime');
  });

  it.each([{ purchaseState: 'pending' }, { expiryTime: NOW_MS }])(
    'grants nothing for a purchase with %j',
    (overrides) => {
      expect(buildEntitlement([buildPurchase('pro_yearly', overrides)], NOW_MS).pro).toBe(false);
    },
  );
});

describe('applyExpiry', () => {
  describe.each([
    ['monthly', '2027-01-20T00:00:00.000Z', '2027-01-20T00:00:00.000Z'],
    ['monthly', null, '2027-02-16T12:00:00.000Z'],
    ['yearly', null, '2028-01-16T12:00:00.000Z'],
  ])('for kind %s with expiresAt %s', (kind, expiresAt, expectedExpiry) => {
    const entitlement = buildProEntitlement(kind, expiresAt);

    it(`keeps Pro until ${expectedExpiry}`, () => {
      expect(applyExpiry(entitlement, Date.parse(expectedExpiry) - 1).pro).toBe(true);
    });

    it(`removes Pro at ${expectedExpiry}`, () => {
      expect(applyExpiry(entitlement, Date.parse(expectedExpiry)).pro).toBe(false);
    });
  });

  it('never expires lifetime', () => {
    expect(applyExpiry(buildProEntitlement('lifetime'), Date.parse('2099-01-01')).pro).toBe(true);
  });
});

describe('buildOfflineEntitlement', () => {
  const renewal = buildPurchase('pro_monthly', { expiryTime: Date.parse('2027-02-10T00:00:00Z') });

  it('accepts a renewal that has its own expiry', () => {
    const cachedEntitlement = buildProEntitlement('monthly', '2027-01-10T00:00:00.000Z');

    const entitlement = buildOfflineEntitlement(cachedEntitlement, [renewal], NOW_MS);

    expect(entitlement.expiresAt).toBe('2027-02-10T00:00:00.000Z');
  });

  it('does not replace lifetime with a subscription', () => {
    const entitlement = buildOfflineEntitlement(buildProEntitlement('lifetime'), [renewal], NOW_MS);

    expect(entitlement.kind).toBe('lifetime');
  });
});

it.each([null, 'pro', { pro: true }])('parses the invalid stored value %j as free', (value) => {
  expect(parseEntitlement(value).pro).toBe(false);
});
