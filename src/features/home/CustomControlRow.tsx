import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TimeControl } from '../../domain/time-control/timeControl';
import { useFormatters } from '../../i18n/useFormatters';
import { IconButton } from '../../ui/primitives/IconButton';
import { ListRow } from '../../ui/primitives/ListRow';
import { MenuSheet } from '../../ui/sheets/MenuSheet';
import { SPACING } from '../../ui/theme/tokens';
import { describeControl } from './describeControl';

interface CustomControlRowProps {
  control: TimeControl;
  onSelect: () => void;
  onDelete: () => void;
}

export function CustomControlRow({ control, onSelect, onDelete }: CustomControlRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const description = describeControl(t, useFormatters(), control);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = () => setIsMenuOpen(true);
  const openEditor = () =>
    router.navigate({ pathname: '/time-control', params: { controlId: control.id } });
  return (
    <View style={styles.row}>
      <ListRow
        title={control.name}
        titleVariant="bodyStrong"
        subtitle={description}
        accessory={null}
        onPress={onSelect}
        onLongPress={openMenu}
        style={styles.main}
      />
      <IconButton
        icon={Ellipsis}
        variant="plain"
        label={t('home.controlOptions', { name: control.name })}
        onPress={openMenu}
      />
      {isMenuOpen && (
        <MenuSheet
          title={control.name}
          message={description}
          items={[
            { label: t('common.edit'), icon: Pencil, onSelect: openEditor },
            { label: t('common.delete'), icon: Trash2, isDestructive: true, onSelect: onDelete },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The menu button extends into the card's padding, so that its icon aligns with the chevrons.
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.md },
  main: { flex: 1, paddingHorizontal: SPACING.md },
});
