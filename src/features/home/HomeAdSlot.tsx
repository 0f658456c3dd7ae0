import { useRouter } from 'expo-router';

import { useIsPro } from '../../state/entitlement/useEntitlement';
import { useServices } from '../../state/useAppRuntime';
import { useIsOnline } from '../../state/useIsOnline';

/** The free tier's banner. It renders nothing for a Pro user or offline. */
export function HomeAdSlot() {
  const { AdSlot } = useServices();
  const router = useRouter();
  const isPro = useIsPro();
  const isOnline = useIsOnline();
  return isPro || !isOnline ? null : <AdSlot onUpgrade={() => router.navigate('/paywall')} />;
}
