import type { LucideIcon } from 'lucide-react-native';

import { AppText } from '../../ui/primitives/AppText';
import { Icon } from '../../ui/primitives/Icon';
import { Touchable } from '../../ui/primitives/Touchable';
import { useTheme } from '../../ui/theme/theme';
import { Tile, TileRow } from './TileRow';

interface ActionRowProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ActionRow({ icon, title, hint, isDisabled, onPress }: ActionRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={title} accessibilityHint={hint} disabled={isDisabled} onPress={onPress}>
      <TileRow
        tile={
          <Tile color={colors.accentContainer}>
            <Icon icon={icon} size={22} color="accent" />
          </Tile>
        }
        subtitle={hint}
      >
        <AppText variant="bodyStrong" color="accent">
          {title}
        </AppText>
      </TileRow>
    </Touchable>
  );
}
