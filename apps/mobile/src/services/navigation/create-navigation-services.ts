import type { BaseServices } from '../create-base-services';
import { createStayService, type StayService } from '../planning/stay-service';
import { createWatchAlarmMonitor, type WatchAlarmMonitor } from '../watch-alarm/watch-alarm-monitor';
import { createPassageMonitor, type PassageMonitor } from './passage-monitor';
import { createPassageRepository, type PassageRepository } from './passage-repository';

export interface NavigationServices {
  readonly passageMonitor: PassageMonitor;
  readonly passages: PassageRepository;
  readonly stay: StayService;
  readonly watchAlarm: WatchAlarmMonitor;
}

export function createNavigationServices(base: BaseServices): NavigationServices {
  return {
    passageMonitor: createPassageMonitor(base),
    passages: createPassageRepository(base),
    stay: createStayService(base),
    watchAlarm: createWatchAlarmMonitor(base),
  };
}
