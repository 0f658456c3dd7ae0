import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { type Side, SIDES } from '../../../domain/game/side';
import { CATEGORIES, type Category } from '../../../domain/time-control/category';
import { describeOpenings } from '../../../reports/insights/scoreDescriptions';
import { useOpeningsQuery } from '../../../state/coaching/insightsQueries';
import { useTextContext } from '../../../ui/charts/useGameText';
import { PickerChip } from '../../../ui/coaching/PickerChip';
import { Button } from '../../../ui/primitives/Button';
import { Chip } from '../../../ui/primitives/Chip';
import { MessageView } from '../../../ui/screen/MessageView';
import { QueryContent } from '../../../ui/screen/QueryContent';
import { ChipRow } from '../ChipRow';
import { EmptyTab } from '../EmptyTab';
import { TabScrollView } from '../TabScrollView';
import { OpeningRow } from './OpeningRow';
import { ScoreList } from './ScoreList';

export function OpeningsTab({ playerKey }: { playerKey: string }) {
  const context = useTextContext();
  const { t } = context;
  const [chosenSide, setChosenSide] = useState<Side | null>(null);
  const [category, setCategory] = useState<Category | null>(null);
  const [isExpandedByFamily, setIsExpandedByFamily] = useState<Record<string, boolean>>({});
  const query = useOpeningsQuery(playerKey, category);
  const hasPlayedOnlyBlack = query.data?.white.length === 0 && query.data.black.length > 0;
  const side = chosenSide ?? (hasPlayedOnlyBlack ? 'black' : 'white');

  function toggleFamily(family: string) {
    setIsExpandedByFamily({ ...isExpandedByFamily, [family]: !isExpandedByFamily[family] });
  }

  const controls = (
    <ChipRow>
      {SIDES.map((value) => (
        <Chip
          key={value}
          label={t(`insights.asSide.${value}`)}
          isSelected={value === side}
          onPress={() => setChosenSide(value)}
        />
      ))}
      <PickerChip
        title={t('diary.timeControl')}
        options={[
          { value: null, label: t('insights.allCategories') },
          ...CATEGORIES.map((value) => ({ value, label: t(`chess.category.${value}`) })),
        ]}
        selectedValue={category}
        onSelect={setCategory}
      />
    </ChipRow>
  );

  return (
    <QueryContent query={query}>
      {(openings) =>
        openings[side].length === 0 ? (
          <TabScrollView>
            {controls}
            {category === null ? (
              <EmptyTab tab="openings" />
            ) : (
              <MessageView icon={SearchX} title={t('diary.noMatchTitle')}>
                <Button
                  label={t('diary.clearFilters')}
                  variant="secondary"
                  onPress={() => setCategory(null)}
                />
              </MessageView>
            )}
          </TabScrollView>
        ) : (
          <ScoreList
            controls={controls}
            headline={describeOpenings(context, openings[side])}
            items={openings[side]}
            getKey={(record) => record.family}
            renderRow={(record) => (
              <OpeningRow
                record={record}
                filter={{ playerKey, side, category }}
                isExpanded={isExpandedByFamily[record.family] ?? false}
                onToggle={() => toggleFamily(record.family)}
              />
            )}
          />
        )
      }
    </QueryContent>
  );
}
