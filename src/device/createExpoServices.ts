import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Audio from 'expo-audio';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as Localization from 'expo-localization';
import * as Network from 'expo-network';
import * as Sharing from 'expo-sharing';
import * as Speech from 'expo-speech';
import * as SplashScreen from 'expo-splash-screen';
import * as WebBrowser from 'expo-web-browser';
import { AppState, Platform } from 'react-native';

import type { Services } from '../services/services';
import { createAppStateService } from './appStateService';
import { createAudioService } from './audioService';
import { createFileService } from './fileService';
import { createHapticsService } from './hapticsService';
import { createKeepAwakeService } from './keepAwakeService';
import { createLichessService, LICHESS_IMPORT_URL } from './lichessService';
import { createLocaleService } from './localeService';
import { createNetworkService } from './networkService';
import { SOUND_SOURCES } from './soundSources';
import { createSpeechService } from './speechService';
import { retainSplashScreen } from './splashScreen';
import { createUrlOpener } from './urlOpener';

type ExpoServices = Omit<Services, 'AdSlot' | 'billing' | 'calls' | 'openDatabase' | 'timeSource'>;

/** Creates the services that need only the Expo SDK: neither expo-iap nor a local module. */
export function createExpoServices(): ExpoServices {
  const appVersion = Constants.expoConfig?.version ?? 'unknown';
  const logError = (error: unknown) => console.error(error);
  return {
    analysis: createLichessService({ fetch, importUrl: LICHESS_IMPORT_URL, appVersion }),
    appState: createAppStateService(AppState),
    audio: createAudioService(Audio, SOUND_SOURCES, logError),
    files: createFileService(
      { documentPicker: DocumentPicker, fileSystem: FileSystem, sharing: Sharing },
      Platform.OS,
    ),
    haptics: createHapticsService(Haptics),
    keepAwake: createKeepAwakeService(KeepAwake),
    keyValueStore: AsyncStorage,
    locale: createLocaleService(Localization),
    network: createNetworkService(Network, Platform.OS, logError),
    speech: createSpeechService(Speech, logError),
    appVersion,
    createId: randomUUID,
    openUrl: createUrlOpener(WebBrowser),
    hideSplashScreen: retainSplashScreen(SplashScreen, logError),
    logError,
  };
}
