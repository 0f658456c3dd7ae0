import * as z from 'zod';

const entitlementSchema = z.object({
  pro: z.boolean(),
  kind: z.enum(['none', 'monthly', 'yearly', 'lifetime']),
  expiresAt: z.iso.datetime().nullable(),
  lastCheckedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

const FREE_ENTITLEMENT: Entitlement = {
  pro: false,
  kind: 'none',
  expiresAt: null,
  lastCheckedAt: '1970-01-01T00:00:00.000Z',
};

export function parseEntitlement(storedValue: unknown): Entitlement {
  return entitlementSchema.catch(FREE_ENTITLEMENT).parse(storedValue);
}
