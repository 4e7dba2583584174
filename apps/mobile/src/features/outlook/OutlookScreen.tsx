import { formatClockTime, formatUtcOffset, formatWeekday } from '@skipper/geo';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactNode } from 'react';
import { Deferred } from '../../components/Deferred';
import { LocationPrompt } from '../../components/LocationPrompt';
import { useSelectedTideSource } from '../../components/planning/use-selected-tide-source';
import { Screen } from '../../components/screen/Screen';
import { TideSourceField } from '../../components/tides/TideSourceField';
import { useNightIntervals } from '../../hooks/use-night-intervals';
import { useServices } from '../../hooks/use-services';
import { useTimeZone } from '../../hooks/use-time';
import { ServerError } from '../../platform/server-error';
import { Banner } from '../../ui/feedback/Banner';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { AdviceCards, DataGapCard } from './AdviceCards';
import { createOutlookFormatter, listAdvice, listDataGaps } from './outlook-advice';
import { OutlookChart } from './OutlookChart';
import { DepthField, RodeField, StayFields } from './OutlookFields';
import { OutlookFigures } from './OutlookFigures';
import { useOutlook } from './use-outlook';

export function OutlookScreen(): ReactNode {
  const { forecasts, platform } = useServices();
  const timeZone = useTimeZone();
  const tideSource = useSelectedTideSource();
  const state = useOutlook(tideSource.source, { includesWind: true });
  const { outlook, position } = state;
  const { startMs, endMs } = outlook.range;
  const formatter = createOutlookFormatter(useUnits(), startMs, timeZone);
  const nightIntervals = useNightIntervals(position, outlook.range);
  // The order is fixed at mount, so that a field does not move while it has focus.
  const [areInputsFirst] = useState(!outlook.sounding || outlook.rodeM === null || !tideSource.reference);
  const advice = listAdvice(outlook, formatter);
  const allGaps = listDataGaps(outlook, formatter);
  const isFirstWindLoad = state.isWindLoading && outlook.windPoints.length === 0;
  const gaps = allGaps.filter(
    ({ kind }) => !(kind === 'tide' ? tideSource.isLoading : kind === 'wind' && isFirstWindLoad),
  );

  useEffect(() => {
    if (!position) return;
    // After a ServerError the stored forecast applies, and listDataGaps reports one that is stale or absent.
    forecasts.refreshForecast(position).catch((error: unknown) => {
      if (!(error instanceof ServerError)) platform.logger.logError('refreshForecast failed', error);
    });
  }, [forecasts, platform, position]);

  const inputs = (
    <>
      <DepthField state={state} formatter={formatter} />
      <RodeField outlook={outlook} />
      <TideSourceField field={tideSource} />
    </>
  );
  return (
    <Screen
      title="Tonight's outlook"
      subtitle={`Until ${formatWeekday(endMs, timeZone)} ${formatClockTime(endMs, timeZone)} ${formatUtcOffset(endMs, timeZone)}`}
    >
      <AdviceCards advice={advice} />
      {advice.length + allGaps.length === 0 && (
        <Banner
          tone="ok"
          icon={CircleCheck}
          title={`Nothing to change before ${formatter.formatTime(endMs)}`}
          message="Enough rode and water, and no strong wind or big shift forecast."
        />
      )}
      {areInputsFirst && inputs}
      {gaps.length > 0 && <DataGapCard gaps={gaps} position={position} />}
      {!position && <LocationPrompt reason="To find the wind here, the outlook needs your position." />}
      <OutlookChart outlook={outlook} advice={advice} formatter={formatter} nightIntervals={nightIntervals} />
      <Deferred>
        <OutlookFigures outlook={outlook} />
        {!areInputsFirst && inputs}
        <StayFields range={outlook.range} marginM={outlook.marginM} />
        <Caption align="center">Predictions only. Weather changes the tide, and a stream can swing the boat.</Caption>
      </Deferred>
    </Screen>
  );
}
