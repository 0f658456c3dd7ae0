import { usePgnImport } from '../../state/pgn/usePgnImport';
import { ReportView } from './ReportView';
import { SourceView } from './SourceView';

export function PgnImportScreen() {
  const pgnImport = usePgnImport();
  const { state, resetImport } = pgnImport;
  return state.status === 'done' ? (
    <ReportView report={state.report} onImportMore={resetImport} />
  ) : (
    <SourceView {...pgnImport} />
  );
}
