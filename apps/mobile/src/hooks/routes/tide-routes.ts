/** requestId identifies the TideSourceField that receives the pick. Without it, the pick becomes the present source. */
export type TideRoutes = {
  Tides: undefined;
  TideSourcePicker: { readonly requestId: string } | undefined;
  TideAlmanac: { readonly almanacId?: string; readonly requestId?: string };
  TidalStream: { readonly stationId: string };
  TideGate: { readonly gateId: string } | undefined;
  TideGateList: undefined;
  UnderKeelClearance: undefined;
};
