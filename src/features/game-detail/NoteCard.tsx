import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/primitives/AppText';
import { Card, ListCard } from '../../ui/primitives/Card';
import { IconButton } from '../../ui/primitives/IconButton';
import { ListRow } from '../../ui/primitives/ListRow';
import { SPACING } from '../../ui/theme/tokens';

export function NoteCard({ note, onEdit }: { note: string; onEdit: () => void }) {
  const { t } = useTranslation();
  if (note === '') {
    return (
      <ListCard>
        <ListRow title={t('gameDetail.addNote')} icon={NotebookPen} onPress={onEdit} />
      </ListCard>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="bodyStrong">
          {t('gameDetail.note')}
        </AppText>
        <IconButton
          icon={Pencil}
          label={t('gameDetail.editNote')}
          variant="plain"
          onPress={onEdit}
        />
      </View>
      <AppText selectable style={styles.note}>
        {note}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // A note need not be in the app's language.
  note: { writingDirection: 'auto' },
});
