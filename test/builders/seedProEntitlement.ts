import { ENTITLEMENT_STORAGE_KEY } from '../../src/state/entitlement/entitlementStore';
import type { FakeServices } from '../fakes/createFakeServices';
import { LIFETIME_PURCHASE } from '../fakes/fakeBilling';

/** Makes `services` those of a user who bought the lifetime product before this launch. */
export async function seedProEntitlement(services: FakeServices): Promise<void> {
  const entitlement = {
    pro: true,
    kind: 'lifetime',
    expiresAt: null,
    lastCheckedAt: '2027-01-01T00:00:00.000Z',
  };
  await services.billing.setPurchases([LIFETIME_PURCHASE]);
  await services.keyValueStore.setItem(ENTITLEMENT_STORAGE_KEY, JSON.stringify(entitlement));
}
