import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';

import type { OpeningFamilyRecord } from '../../../domain/coaching/scoreRecord';
import type { SideFilter } from '../../../domain/coaching/sideFilter';
import { describeOpening } from '../../../reports/insights/scoreDescriptions';
import { BoardThumbnail } from '../../../ui/board/BoardThumbnail';
import { useTextContext } from '../../../ui/charts/useGameText';
import { AppText } from '../../../ui/primitives/AppText';
import { Icon } from '../../../ui/primitives/Icon';
import { Touchable } from '../../../ui/primitives/Touchable';
import { useTheme } from '../../../ui/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { ScoreRow } from './ScoreRow';

const THUMBNAIL_SIZE = 72;

interface OpeningRowProps {
  record: OpeningFamilyRecord;
  /** The games among which `record` was counted. */
  filter: SideFilter;
  isExpanded: boolean;
  onToggle: () => void;
}

export function OpeningRow({ record, filter, isExpanded, onToggle }: OpeningRowProps) {
  const context = useTextContext();
  const { colors } = useTheme();
  const hasNamedVariation = record.variations.some(({ variation }) => variation !== '');
  const toggleLabel = context.t('insights.variations', { count: record.variations.length });
  const isFlipped = filter.side === 'black';
  return (
    <View>
      <ScoreRow
        line={describeOpening(context, record, filter)}
        leading={
          <BoardThumbnail fen={record.positionKey} isFlipped={isFlipped} size={THUMBNAIL_SIZE} />
        }
        style={hasNamedVariation && styles.rowAboveToggle}
      />
      {hasNamedVariation && (
        <Touchable
          aria-label={context.formatters.joinDetails([toggleLabel, record.family])}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={styles.toggle}
        >
          <AppText variant="captionStrong" color="accent">
            {toggleLabel}
          </AppText>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="accent" />
        </Touchable>
      )}
      {hasNamedVariation && isExpanded && (
        <View style={[styles.variations, { borderColor: colors.border }]}>
          {record.variations.map((variationRecord) => (
            <ScoreRow
              key={variationRecord.variation}
              line={describeOpening(context, variationRecord, filter)}
              titleVariant="labelMedium"
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rowAboveToggle: { paddingBottom: 0 },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  variations: {
    marginBottom: SPACING.lg,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
