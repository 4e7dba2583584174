import type { ExternalFile } from '../../platform/file-store';

export type NavigationRoutes = {
  BearingDistance: undefined;
  Passages: undefined;
  Passage: { readonly passageId: string };
  /** Without waypointId, adds a waypoint at the end. */
  Waypoint: { readonly passageId: string; readonly waypointId?: string };
  GpxImport: { readonly file: ExternalFile };
  DepartureWindow: { readonly passageId: string };
  Outlook: undefined;
  SunMoon: undefined;
  WatchAlarm: undefined;
};
