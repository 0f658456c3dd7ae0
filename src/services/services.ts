import type { AdSlot } from './adSlot';
import type { AnalysisService } from './analysis';
import type { BillingService } from './billing';
import type { Database } from './database';
import type {
  AppStateService,
  CallService,
  KeepAwakeService,
  NetworkService,
} from './deviceStatus';
import type { AudioService, HapticsService, SpeechService } from './feedback';
import type { FileService } from './files';
import type { KeyValueStore } from './keyValueStore';
import type { LocaleService } from './locale';
import type { TimeSource } from './timeSource';

/** Everything the app needs from the device. An entry point or a test passes it to the app. */
export interface Services {
  AdSlot: AdSlot;
  analysis: AnalysisService;
  appState: AppStateService;
  audio: AudioService;
  billing: BillingService;
  calls: CallService;
  files: FileService;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  keyValueStore: KeyValueStore;
  locale: LocaleService;
  network: NetworkService;
  speech: SpeechService;
  timeSource: TimeSource;
  appVersion: string;
  /** Returns a globally unique identifier. */
  createId: () => string;
  /** Opens the connection. The caller runs the migrations. */
  openDatabase: () => Promise<Database>;
  openUrl: (url: string) => Promise<void>;
  hideSplashScreen: () => void;
  /** Logs an error that the app recovers from. The log stays on the device. */
  logError: (error: unknown) => void;
}
