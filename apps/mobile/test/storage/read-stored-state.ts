/** Returns, as JSON values, what the services have loaded from the database. */
export async function readStoredState({ services }) {
  const { anchorOptions, gribSettings, instruments, preferences, stay, tideSources, voyages, watchAlarm } = services;
  const getStates = (stores) =>
    Object.fromEntries(Object.entries(stores).map(([name, store]) => [name, store.getState?.()]));
  const state = {
    ...getStates(services),
    anchorOptions: getStates(anchorOptions),
    gribSettings: getStates(gribSettings),
    instruments: getStates({ gateway: instruments.gateway, transducerDepthM: instruments.transducerDepthM }),
    preferences: getStates(preferences),
    stay: getStates(stay),
    tideSources: getStates(tideSources),
    voyages: getStates(voyages),
    isPremium: services.account.store.getState().isPremium,
    anchorWatch: services.anchor.store.getState().watch,
    anchorages: await services.anchorages.queryAnchorages().loadResult(),
    isLoggingPressure: services.barometer.isLogging.getState(),
    pressureReadings: services.barometer.store.getState().history,
    drafts: await services.entryEditor.queryDrafts().loadResult(),
    entries: await services.logbook.queryEntries({ voyageId: null, searchText: '', limit: 100 }).loadResult(),
    foundEntries: await services.logbook
      .queryEntries({ voyageId: null, searchText: 'dolphin', limit: 100 })
      .loadResult(),
    forecasts: services.forecasts.store.getState().map((forecast) => ({ ...forecast, first: forecast.getSeries()[0] })),
    gribFiles: await services.grib.files.loadResult(),
    mobEvent: services.mob.store.getState(),
    passage: services.passageMonitor.store.getState().passage,
    passageProgress: services.passageMonitor.store.getState().progress,
    recordings: await services.recordings.queryRecordings().loadResult(),
    sharedCode: services.remotePublisher.store.getState().code,
    remembersReceivers: services.remotePublisher.remembersReceivers.getState(),
    pairing: services.remoteReceiver.pairing.getState(),
    tideAlmanacs: await services.tideAlmanacs.almanacsQuery.loadResult(),
    tideGates: (await services.tideGates.gatesQuery.loadResult()).map(({ source, ...gate }) => gate),
    vessels: services.vessels.store.getState().vessels,
    voyageOutline: await voyages.queryOutline(voyages.store.getState().id).loadResult(),
    watchDeadlineMs: watchAlarm.store.getState().timeMs,
    watchIntervalMin: watchAlarm.intervalMin.getState(),
  };
  return JSON.parse(JSON.stringify(state));
}
