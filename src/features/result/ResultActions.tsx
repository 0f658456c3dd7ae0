import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../ui/primitives/Button';
import { ButtonRow } from '../../ui/primitives/ButtonRow';

interface ResultActionsProps {
  canReview: boolean;
  onRematch: () => void;
  onReview: () => void;
  onTakeBack: () => void;
}

export function ResultActions({ canReview, onRematch, onReview, onTakeBack }: ResultActionsProps) {
  const { t } = useTranslation();
  return (
    <View>
      <ButtonRow>
        <Button label={t('result.rematch')} variant="secondary" icon={Repeat} onPress={onRematch} />
        <Button label={t('result.review')} isDisabled={!canReview} onPress={onReview} />
      </ButtonRow>
      <Button label={t('result.takeBack')} variant="mutedLink" onPress={onTakeBack} />
    </View>
  );
}
