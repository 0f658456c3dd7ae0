import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import * as SQLite from 'expo-sqlite';

import { backupExclusion } from '../../modules/backup-exclusion/backupExclusion';
import { callObserver } from '../../modules/call-observer/callObserver';
import { continuousClock } from '../../modules/continuous-clock/continuousClock';
import type { Services } from '../services/services';
import { createBillingService } from './billing/billingService';
import { createCallService } from './callService';
import { createExpoServices } from './createExpoServices';
import { createDatabaseOpener } from './sqliteDatabase';
import { createTimeSource } from './timeSource';

/** Creates the production services. The entry point adds `AdSlot`, which is a UI component. */
export function createDeviceServices(): Omit<Services, 'AdSlot'> {
  const expoServices = createExpoServices();
  const { logError } = expoServices;
  return {
    ...expoServices,
    billing: createBillingService(Iap, Constants.expoConfig?.android?.package, logError),
    calls: createCallService(callObserver),
    openDatabase: createDatabaseOpener(SQLite, backupExclusion, logError),
    timeSource: createTimeSource({ continuousClock, performance }),
  };
}
