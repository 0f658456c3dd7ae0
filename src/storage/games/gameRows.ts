import type { ClockEvent } from '../../domain/clock/clockEvent';
import {
  type Game,
  type GameResult,
  getStartEpochMs,
  type ImportedTags,
  type Termination,
} from '../../domain/game/game';
import type { GameListItem } from '../../domain/game/gameListItem';
import type { BoardSummary, GameRecord } from '../../domain/game/gameRecord';
import type { TimeControl } from '../../domain/time-control/timeControl';
import { buildGameListItem } from './buildGameListItem';

export interface GameRow {
  id: string;
  started_at: string | null;
  ended_at: string | null;
  white_name: string;
  black_name: string;
  control_json: string | null;
  result: GameResult;
  termination: Termination;
  imported_tags_json: string | null;
  started_at_ms: number | null;
  board_json: string | null;
  list_item_json: string;
}

export interface GameContentRow {
  game_id: string;
  note: string;
  san_moves: string;
  events_json: string;
}

function serializeNullable(value: object | null): string | null {
  return value === null ? null : JSON.stringify(value);
}

function parseNullable(json: string | null): unknown {
  return json === null ? null : JSON.parse(json);
}

export function buildGameRow({ game, board }: GameRecord): GameRow {
  return {
    id: game.id,
    started_at: game.startedAt,
    ended_at: game.endedAt,
    white_name: game.whiteName,
    black_name: game.blackName,
    control_json: serializeNullable(game.controlSnapshot),
    result: game.result,
    termination: game.termination,
    imported_tags_json: serializeNullable(game.importedTags),
    started_at_ms: game.startedAt === null ? null : getStartEpochMs(game.startedAt),
    board_json: serializeNullable(board),
    list_item_json: JSON.stringify(buildGameListItem({ game, board })),
  };
}

export function buildGameContentRow(game: Game): GameContentRow {
  return {
    game_id: game.id,
    note: game.note,
    san_moves: game.sanMoves.join(' '),
    events_json: JSON.stringify(game.events),
  };
}

export function parseGameRecord(row: GameRow & GameContentRow): GameRecord {
  return {
    game: {
      id: row.id,
      startedAt: row.started_at,
      endedAt: row.ended_at,
      whiteName: row.white_name,
      blackName: row.black_name,
      controlSnapshot: parseNullable(row.control_json) as TimeControl | null,
      result: row.result,
      termination: row.termination,
      sanMoves: row.san_moves === '' ? [] : row.san_moves.split(' '),
      events: JSON.parse(row.events_json) as ClockEvent[],
      note: row.note,
      importedTags: parseNullable(row.imported_tags_json) as ImportedTags | null,
    },
    board: parseNullable(row.board_json) as BoardSummary | null,
  };
}

export function parseGameListItem(row: Pick<GameRow, 'list_item_json'>): GameListItem {
  return JSON.parse(row.list_item_json) as GameListItem;
}
