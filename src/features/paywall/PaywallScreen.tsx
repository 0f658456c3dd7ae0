import { useIsPro } from '../../state/entitlement/useEntitlement';
import { ThemeProvider } from '../../ui/theme/theme';
import { OffersView } from './OffersView';
import { SuccessView } from './SuccessView';
import { useRequestedFace } from './useRequestedFace';

export function PaywallScreen() {
  const isPro = useIsPro();
  const face = useRequestedFace();
  return (
    <ThemeProvider scheme="dark">
      {isPro ? <SuccessView faceId={face?.id} /> : <OffersView faceId={face?.id} />}
    </ThemeProvider>
  );
}
