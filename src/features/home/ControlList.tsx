import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TimeControl } from '../../domain/time-control/timeControl';
import { useCustomControlsQuery } from '../../state/timeControlQueries';
import { AppText } from '../../ui/primitives/AppText';
import { Button } from '../../ui/primitives/Button';
import { ListCard } from '../../ui/primitives/Card';
import { ListRow } from '../../ui/primitives/ListRow';
import { CustomControlRow } from './CustomControlRow';
import { TournamentPresetsSheet } from './TournamentPresetsSheet';
import { useDeleteControl } from './useDeleteControl';

export function ControlList({ onSelect }: { onSelect: (control: TimeControl) => void }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: controls, isError, refetch } = useCustomControlsQuery();
  const deleteControl = useDeleteControl();
  const [arePresetsOpen, setArePresetsOpen] = useState(false);
  const openEditor = () => router.navigate('/time-control');
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          {t('home.yourControls')}
        </AppText>
        <Button
          variant="link"
          icon={Plus}
          label={t('home.new')}
          accessibilityLabel={t('editor.newTitle')}
          onPress={openEditor}
        />
      </View>
      <ListCard>
        {isError && (
          <ListRow
            title={t('common.retry')}
            subtitle={t('common.loadFailedTitle')}
            color="error"
            onPress={() => void refetch()}
          />
        )}
        {controls?.length === 0 && (
          <ListRow
            title={t('home.createControl')}
            titleVariant="bodyStrong"
            subtitle={t('home.noControls')}
            onPress={openEditor}
          />
        )}
        {controls?.map((control) => (
          <CustomControlRow
            key={control.id}
            control={control}
            onSelect={() => onSelect(control)}
            onDelete={() => deleteControl(control)}
          />
        ))}
        <ListRow
          title={t('home.tournamentPresets')}
          titleVariant="bodyStrong"
          color="accent"
          onPress={() => setArePresetsOpen(true)}
        />
      </ListCard>
      {arePresetsOpen && (
        <TournamentPresetsSheet onSelect={onSelect} onClose={() => setArePresetsOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
