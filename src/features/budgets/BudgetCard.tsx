import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BudgetHistory } from '../../domain/coaching/budget';
import type { SideControl } from '../../domain/time-control/timeControl';
import { describeBudget, describeReserve } from '../../reports/coachingDescriptions';
import { useTextContext } from '../../ui/charts/useGameText';
import { AppText } from '../../ui/primitives/AppText';
import { Card } from '../../ui/primitives/Card';
import { IconButton } from '../../ui/primitives/IconButton';
import { MenuSheet } from '../../ui/sheets/MenuSheet';
import { SPACING } from '../../ui/theme/tokens';
import { BudgetHistoryStrip } from './BudgetHistoryStrip';

interface BudgetCardProps {
  history: BudgetHistory;
  playerKey: string | null;
  exampleControl: SideControl;
  onEdit: () => void;
  onDelete: () => void;
}

export function BudgetCard({
  history,
  playerKey,
  exampleControl,
  onEdit,
  onDelete,
}: BudgetCardProps) {
  const context = useTextContext();
  const { t } = context;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = describeBudget(context, history.budget);
  return (
    <View>
      <Card>
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <View style={styles.menuButton}>
              <IconButton
                icon={Ellipsis}
                variant="plain"
                label={t('budgets.options', { budget: title })}
                onPress={() => setIsMenuOpen(true)}
              />
            </View>
          </View>
          <AppText variant="caption" color="textMuted">
            {describeReserve(t, history.budget, exampleControl)}
          </AppText>
        </View>
        <BudgetHistoryStrip history={history} playerKey={playerKey} title={title} />
      </Card>
      {isMenuOpen && (
        <MenuSheet
          title={title}
          items={[
            { label: t('common.edit'), icon: Pencil, onSelect: onEdit },
            { label: t('common.delete'), icon: Trash, isDestructive: true, onSelect: onDelete },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  title: { flex: 1 },
  menuButton: { margin: -SPACING.sm },
});
