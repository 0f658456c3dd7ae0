import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../ui/primitives/Button';
import { ButtonRow } from '../../ui/primitives/ButtonRow';
import { SPACING } from '../../ui/theme/tokens';

interface ResultActionsProps {
  canReview: boolean;
  onRematch: () => void;
  onReview: () => void;
  onTakeBack: () => void;
}

export function ResultActions({ canReview, onRematch, onReview, onTakeBack }: ResultActionsProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  // In landscape, a second line would cover the match score.
  const isSingleLine = width > height;
  const takeBackButton = (
    <Button
      label={t('result.takeBack')}
      variant="mutedLink"
      onPress={onTakeBack}
      style={isSingleLine && styles.inlineLink}
    />
  );
  return (
    <View>
      <ButtonRow>
        <Button label={t('result.rematch')} variant="secondary" icon={Repeat} onPress={onRematch} />
        <Button label={t('result.review')} isDisabled={!canReview} onPress={onReview} />
        {isSingleLine && takeBackButton}
      </ButtonRow>
      {!isSingleLine && takeBackButton}
    </View>
  );
}

const styles = StyleSheet.create({
  inlineLink: { marginVertical: SPACING.xs },
});
