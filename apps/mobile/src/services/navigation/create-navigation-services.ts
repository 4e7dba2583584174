import type { CoreServices } from '../create-core-services';
import { createWatchAlarmMonitor, type WatchAlarmMonitor } from '../watch-alarm/watch-alarm-monitor';
import { createPassageMonitor, type PassageMonitor } from './passage-monitor';
import { createPassageRepository, type PassageRepository } from './passage-repository';

export interface NavigationServices {
  readonly passageMonitor: PassageMonitor;
  readonly passages: PassageRepository;
  readonly watchAlarm: WatchAlarmMonitor;
}

export function createNavigationServices(core: CoreServices): NavigationServices {
  return {
    passageMonitor: createPassageMonitor(core),
    passages: createPassageRepository(core),
    watchAlarm: createWatchAlarmMonitor(core),
  };
}
