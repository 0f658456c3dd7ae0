import { useTranslation } from 'react-i18next';

import type { Player } from '../../domain/diary/player';
import type { ControlSummary } from '../../domain/game/gameListItem';
import { usePlayedControlsQuery } from '../../state/games/diaryQueries';
import { usePlayersQuery } from '../../state/games/playerQueries';
import { getControlSummaryLabel } from '../../ui/games/gameRowLabels';
import { QueryContent } from '../../ui/screen/QueryContent';
import { OptionSheet } from '../../ui/sheets/OptionSheet';
import { Sheet } from '../../ui/sheets/Sheet';

interface FilterSheetProps<Value> {
  onSelect: (value: Value) => void;
  onClose: () => void;
}

interface QueryOptionSheetProps<Value> extends FilterSheetProps<Value> {
  title: string;
  message?: string;
  query: { data: Value[] | undefined; isError: boolean; refetch: () => unknown };
  getLabel: (value: Value) => string;
}

/** Offers the values of `query` with their game counts. It opens once they are loaded. */
function QueryOptionSheet<Value extends { gameCount: number }>({
  query,
  getLabel,
  onSelect,
  ...sheetProps
}: QueryOptionSheetProps<Value>) {
  const { t } = useTranslation();
  const { data: values } = query;
  if (query.isError) {
    return (
      <Sheet {...sheetProps}>
        <QueryContent query={query}>{() => null}</QueryContent>
      </Sheet>
    );
  }
  return (
    values && (
      <OptionSheet
        {...sheetProps}
        options={values.map((value, index) => ({
          value: index,
          label: getLabel(value),
          description: t('chess.gameCount', { count: value.gameCount }),
        }))}
        selectedValue={undefined}
        onSelect={(index) => {
          const value = values[index];
          if (value) onSelect(value);
        }}
      />
    )
  );
}

export function PlayerFilterSheet(props: FilterSheetProps<Player>) {
  const { t } = useTranslation();
  const query = usePlayersQuery();
  return (
    <QueryOptionSheet
      {...props}
      title={t('diary.player')}
      message={query.data?.length === 0 ? t('players.emptyMessage') : undefined}
      query={query}
      getLabel={(player) => player.name}
    />
  );
}

export function ControlFilterSheet(props: FilterSheetProps<ControlSummary>) {
  const { t } = useTranslation();
  const query = usePlayedControlsQuery();
  return (
    <QueryOptionSheet
      {...props}
      title={t('diary.timeControl')}
      query={query}
      getLabel={(control) => getControlSummaryLabel(t, control)}
    />
  );
}
