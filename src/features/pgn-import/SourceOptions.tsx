import { useRouter } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Download from 'lucide-react-native/icons/download';
import FileDown from 'lucide-react-native/icons/file-down';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import type { PgnErrorCode } from '../../state/pgn/usePgnImport';
import { Button } from '../../ui/primitives/Button';
import { ListCard } from '../../ui/primitives/Card';
import { ListRow } from '../../ui/primitives/ListRow';
import { Notice } from '../../ui/primitives/Notice';
import { Footnote } from '../../ui/transfer/Footnote';
import { IntroCard } from '../../ui/transfer/IntroCard';
import { getErrorText } from './getErrorText';

interface SourceOptionsProps {
  errorCode: PgnErrorCode | null;
  onChooseFile: () => void;
  onPaste: () => void;
}

export function SourceOptions({ errorCode, onChooseFile, onPaste }: SourceOptionsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <IntroCard title={t('pgn.introTitle')} message={t('pgn.introMessage')}>
        {errorCode !== null && <Notice tone="error" {...getErrorText(t, errorCode)} />}
        <Button label={t('pgn.chooseFile')} icon={FileDown} onPress={onChooseFile} />
      </IntroCard>
      <ListCard>
        <ListRow title={t('pgn.paste')} icon={ClipboardPaste} onPress={onPaste} />
        <ListRow
          title={t('backup.import')}
          icon={Download}
          onPress={() => router.navigate('/backup')}
        />
      </ListCard>
      <Footnote icon={Timer} text={t('pgn.clockNote')} />
    </>
  );
}
