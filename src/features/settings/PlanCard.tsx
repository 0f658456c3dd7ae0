import { useRouter } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import type { ProductId } from '../../domain/entitlement/purchase';
import { usePlan } from '../../state/entitlement/useEntitlement';
import { useServices } from '../../state/useAppRuntime';
import { ListCard } from '../../ui/primitives/Card';
import { Icon } from '../../ui/primitives/Icon';
import { ListRow } from '../../ui/primitives/ListRow';
import { useShowToast } from '../../ui/screen/toastContext';

/** Shows the current plan and, for a subscriber, links to the store's subscription page. */
export function PlanCard() {
  const { t } = useTranslation();
  const { billing, network, logError } = useServices();
  const router = useRouter();
  const showToast = useShowToast();
  const plan = usePlan();

  function openSubscriptionPage(productId: ProductId) {
    if (!network.isOnline()) {
      showToast({ message: t('common.offline') });
      return;
    }
    billing.openSubscriptionPage(productId).catch((error: unknown) => {
      logError(error);
      showToast({ message: t('paywall.unavailableTitle') });
    });
  }

  return (
    <ListCard>
      <ListRow
        icon={Crown}
        title={t('paywall.yourPlan')}
        value={t(`paywall.currentPlan.${plan}`)}
        onPress={() => router.navigate('/paywall')}
      />
      {(plan === 'monthly' || plan === 'yearly') && (
        <ListRow
          role="link"
          icon={CreditCard}
          title={t('paywall.manageSubscription')}
          accessory={<Icon icon={ExternalLink} size={18} color="textMuted" isDirectional />}
          onPress={() => openSubscriptionPage(`pro_${plan}`)}
        />
      )}
    </ListCard>
  );
}
