import type { Settings } from '../../domain/settings/settings';
import type { GameRecord } from '../../domain/game/gameRecord';
import type { Database } from '../../services/database';
import type { Services } from '../../services/services';

/** What the subscribers of the live game store need from the rest of the app. */
export interface LiveGameContext {
  services: Pick<
    Services,
    | 'appState'
    | 'audio'
    | 'calls'
    | 'createId'
    | 'haptics'
    | 'keepAwake'
    | 'locale'
    | 'logError'
    | 'speech'
    | 'timeSource'
  >;
  database: Database;
  getSettings: () => Settings;
  isPro: () => boolean;
  onRecordsSaved: (records: readonly GameRecord[]) => void;
}
