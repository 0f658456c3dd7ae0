import { useTranslation } from 'react-i18next';

import type { GameRecord } from '../../../domain/game/gameRecord';
import { useCustomControlsQuery } from '../../../state/timeControlQueries';
import { MenuSheet } from '../../../ui/sheets/MenuSheet';
import { ControlPickerSheet } from '../../../ui/time-control/ControlPickerSheet';
import { AnalysisSheet } from './AnalysisSheet';
import { EditGameSheet } from './EditGameSheet';
import { NoteSheet } from './NoteSheet';
import type { SheetName } from './sheetName';
import { useApplyControl } from './useApplyControl';
import { useMenuItems } from './useMenuItems';

interface GameSheetsProps {
  record: GameRecord;
  sheetName: SheetName | null;
  onChangeSheet: (sheetName: SheetName | null) => void;
  onEditMoves: () => void;
}

/** Renders the open sheet of Game Detail, and holds the actions that outlive a sheet. */
export function GameSheets({ record, sheetName, onChangeSheet, onEditMoves }: GameSheetsProps) {
  const { t } = useTranslation();
  const menuItems = useMenuItems(record.game, onChangeSheet, onEditMoves);
  const { data: customControls = [] } = useCustomControlsQuery();
  const applyControl = useApplyControl(record);
  const closeSheet = () => onChangeSheet(null);

  switch (sheetName) {
    case null:
      return null;
    case 'menu':
      return <MenuSheet title={t('gameDetail.menuTitle')} items={menuItems} onClose={closeSheet} />;
    case 'edit':
      return <EditGameSheet record={record} onClose={closeSheet} />;
    case 'note':
      return <NoteSheet record={record} onClose={closeSheet} />;
    case 'control':
      return (
        <ControlPickerSheet
          customControls={customControls}
          onSelect={applyControl}
          onClose={closeSheet}
        />
      );
    case 'analysis':
      return <AnalysisSheet game={record.game} onClose={closeSheet} />;
  }
}
