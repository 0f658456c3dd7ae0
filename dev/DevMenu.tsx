import Database from 'lucide-react-native/icons/database';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Store from 'lucide-react-native/icons/store';
import Crown from 'lucide-react-native/icons/crown';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsPro } from '../src/state/entitlement/useEntitlement';
import { useIsOnline } from '../src/state/useIsOnline';
import { DividedList } from '../src/ui/primitives/Card';
import { Icon } from '../src/ui/primitives/Icon';
import { ListRow } from '../src/ui/primitives/ListRow';
import { SwitchRow } from '../src/ui/primitives/SwitchRow';
import { Touchable } from '../src/ui/primitives/Touchable';
import { Sheet } from '../src/ui/sheets/Sheet';
import { useTheme } from '../src/ui/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '../src/ui/theme/tokens';
import type { DevControls } from './devControls';

/** A tab in the bottom corner of every screen, and the menu that it opens. */
export function DevMenu({ controls }: { controls: DevControls }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isPro = useIsPro();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const [isStoreFailing, setIsStoreFailing] = useState(false);
  const closeMenu = () => setIsOpen(false);
  const sampleDataMutation = useMutation({
    mutationFn: controls.loadSampleData,
    onSuccess: closeMenu,
  });

  if (!isOpen) {
    return (
      <Touchable
        testID="dev-menu-button"
        aria-label="Dev menu"
        hitSlop={SPACING.sm}
        onPress={() => setIsOpen(true)}
        style={[
          styles.button,
          { bottom: insets.bottom + SPACING.sm, backgroundColor: colors.surfaceMuted },
        ]}
      >
        <Icon icon={Wrench} size={12} color="textMuted" />
      </Touchable>
    );
  }
  return (
    <Sheet title="Dev menu" onClose={closeMenu}>
      <DividedList>
        <ListRow
          title="Load a year of sample games"
          icon={Database}
          accessory={sampleDataMutation.isPending ? <ActivityIndicator /> : null}
          onPress={() => sampleDataMutation.mutate()}
        />
        <SwitchRow
          title="Pro"
          icon={Crown}
          isOn={isPro}
          onChange={(isOn) => void controls.setPro(isOn)}
        />
        <SwitchRow
          title="Offline"
          icon={WifiOff}
          isOn={!isOnline}
          onChange={(isOn) => controls.setOnline(!isOn)}
        />
        <SwitchRow
          title="Store failure"
          icon={Store}
          isOn={isStoreFailing}
          onChange={(isOn) => {
            setIsStoreFailing(isOn);
            controls.setStoreFailing(isOn);
          }}
        />
        <ListRow
          title="Simulate an incoming call"
          icon={PhoneIncoming}
          accessory={null}
          onPress={() => {
            closeMenu();
            controls.startCall();
          }}
        />
      </DividedList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    left: 0,
    width: SCREEN_MARGIN,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
});
