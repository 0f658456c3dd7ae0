import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileDown from 'lucide-react-native/icons/file-down';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PgnErrorCode } from '../../state/pgn/usePgnImport';
import { AppText } from '../../ui/primitives/AppText';
import { Button } from '../../ui/primitives/Button';
import { Card, ListCard } from '../../ui/primitives/Card';
import { Icon } from '../../ui/primitives/Icon';
import { ListRow } from '../../ui/primitives/ListRow';
import { Notice } from '../../ui/primitives/Notice';
import { SPACING } from '../../ui/theme/tokens';
import { getErrorText } from './getErrorText';

interface SourceOptionsProps {
  errorCode: PgnErrorCode | null;
  onChooseFile: () => void;
  onPaste: () => void;
}

export function SourceOptions({ errorCode, onChooseFile, onPaste }: SourceOptionsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            {t('pgn.introTitle')}
          </AppText>
          <AppText variant="label" color="textMuted">
            {t('pgn.introMessage')}
          </AppText>
        </View>
        {errorCode !== null && <Notice tone="error" {...getErrorText(t, errorCode)} />}
        <Button label={t('pgn.chooseFile')} icon={FileDown} onPress={onChooseFile} />
      </Card>
      <ListCard>
        <ListRow title={t('pgn.paste')} icon={ClipboardPaste} onPress={onPaste} />
      </ListCard>
      <View style={styles.note}>
        <Icon icon={Timer} color="textMuted" />
        <AppText variant="caption" color="textMuted" style={styles.noteText}>
          {t('pgn.clockNote')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  note: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  noteText: { flex: 1 },
});
