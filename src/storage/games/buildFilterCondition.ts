import { type DiaryFilter, SIDE_RESULTS } from '../../domain/diary/diaryFilter';
import { getSearchWords } from '../../domain/diary/searchText';
import { WILDCARD } from './writeDiaryEntries';

/**
 * Returns the condition on `diary_entries` that selects `filter`. It constrains every key column
 * before `sort_ms`, listing all results when the filter has none: only then can SQLite stop reading
 * each range after one page. A game that matches a search through several terms has several rows.
 */
export function buildFilterCondition(filter: DiaryFilter) {
  const searchWords = getSearchWords(filter.searchText);
  const hasSearch = searchWords.length > 0;
  const wordConditions = searchWords.map(() => 'instr(term, ?)').join(' AND ');
  const terms = hasSearch ? `SELECT term FROM search_terms WHERE ${wordConditions}` : '?';
  const sideResults = filter.sideResult === null ? SIDE_RESULTS : [filter.sideResult];
  return {
    sql: `term IN (${terms}) AND player_key = ? AND control_key = ?
      AND side_result IN (${sideResults.map(() => '?').join(', ')})`,
    parameters: [
      ...(hasSearch ? searchWords : [WILDCARD]),
      filter.playerKey ?? WILDCARD,
      filter.controlNotation ?? WILDCARD,
      ...sideResults,
    ],
  };
}
