export interface AnchorPreset {
  readonly rodeM: number;
  readonly depthM: number;
  readonly bowHeightM: number;
}

export type CoreRoutes = {
  SafetyNotice: undefined;
  FirstVessel: undefined;
  Home: undefined;
  OpenFile: { readonly fileUri: string };
  Settings: undefined;
  Vessels: undefined;
  VesselForm: { readonly vesselId: string } | undefined;
  AnchorAlarm: { readonly preset?: AnchorPreset } | undefined;
  ScopeCalculator: undefined;
  AnchorageHistory: undefined;
  Anchorage: { readonly watchId: string };
  Mob: undefined;
  RemoteAnchor: undefined;
  Premium: { readonly isGate: boolean } | undefined;
  SignIn: undefined;
  Guide: undefined;
  GuidePage: { readonly pageId: string };
  Licenses: undefined;
  Instruments: undefined;
};
