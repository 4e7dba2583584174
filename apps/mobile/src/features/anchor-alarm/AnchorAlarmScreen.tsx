import { formatClockTime } from '@skipper/geo';
import Anchor from 'lucide-react-native/icons/anchor';
import Check from 'lucide-react-native/icons/check';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useState, type ReactNode } from 'react';
import { MapScreen } from '../../components/screen/MapScreen';
import { useTools } from '../../components/tools/use-tools';
import { joinDetails } from '../../format/details';
import { useAction } from '../../hooks/use-action';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useAppNavigation, useRouteParams } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useStore } from '../../hooks/use-store';
import { useTimeZone } from '../../hooks/use-time';
import { Button } from '../../ui/controls/Button';
import { useConfirmation } from '../../ui/feedback/confirmation';
import type { AnchorPlotData } from '../../ui/map/AnchorPlot';
import { AnchorMap } from './AnchorMap';
import { DistanceSummary } from './DistanceSummary';
import { SharePanel } from './SharePanel';
import { findSwingRadiusM, useAnchorStatus } from './use-anchor-status';
import { useWatchActions } from './use-watch-actions';
import { useWatchForm, type WatchForm } from './use-watch-form';
import { WatchFormPanel } from './WatchFormPanel';
import { WatchPanel } from './WatchPanel';

const SHEET_HEIGHT_DP = 272;
const END_CONFIRMATION = {
  title: 'End the anchor watch?',
  message: 'The alarm stops. The anchorage is saved in your history.',
};
const CLEAR_CONFIRMATION = { title: 'Clear the anchor mark?', message: 'Its position is not kept.' };

function previewForm(plotData: AnchorPlotData, { fields, values }: WatchForm): AnchorPlotData {
  const anchor = fields.anchor.value ?? plotData.anchor;
  return { ...plotData, anchor, radiusM: values.radiusM, swingRadiusM: findSwingRadiusM(values) };
}

export function AnchorAlarmScreen(): ReactNode {
  const { anchor, anchorReadiness, lifecycle, remotePublisher } = useServices();
  const navigation = useAppNavigation();
  const preset = useRouteParams<'AnchorAlarm'>()?.preset;
  const timeZone = useTimeZone();
  const requestConfirmation = useConfirmation();
  const { runAction, isRunning, errorMessage } = useAction();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const { requirePremium } = useTools();
  const shareAction = useAction();
  const [isSharePanelOpen, setIsSharePanelOpen] = useState(false);
  const shownCode = useStore(remotePublisher.store, (state) => (isSharePanelOpen ? state.code : null));
  const status = useAnchorStatus();
  const { watch, isArmed, plotData } = status;
  const form = useWatchForm(watch, preset);
  const actions = useWatchActions(status, form);
  const isEditing = !isArmed || isAdjusting || preset !== undefined;
  useDiscardGuard(isArmed && (preset !== undefined || Object.values(form.fields).some((field) => field.isEdited)));
  useEffect(() => lifecycle.runTask('checkReadiness', anchorReadiness.checkReadiness), [anchorReadiness, lifecycle]);

  function closeForm(): void {
    for (const field of Object.values({ ...form.fields, ...form.offsetFields })) field.resetField();
    navigation.setParams({ preset: undefined });
    setIsAdjusting(false);
  }

  function confirmEnd(): void {
    requestConfirmation({
      ...(isArmed ? END_CONFIRMATION : CLEAR_CONFIRMATION),
      onConfirm() {
        anchor.endWatch();
        closeForm();
      },
    });
  }

  function toggleSharePanel(): void {
    const startSharing = (): void => shareAction.runAction(remotePublisher.startSharing);
    setIsSharePanelOpen(shownCode === null);
    if (remotePublisher.store.getState().code === null) requirePremium(startSharing);
  }

  function renderPanel(): ReactNode {
    if (!watch || isEditing) {
      return <WatchFormPanel status={status} form={form} onApplyOffset={() => runAction(actions.applyOffset)} />;
    }
    if (!shownCode) return <WatchPanel status={status} watch={watch} />;
    return (
      <>
        <DistanceSummary status={status} distanceM={status.distanceM} radiusM={watch.radiusM} size="medium" />
        <SharePanel code={shownCode} runAction={shareAction.runAction} onClose={toggleSharePanel} />
      </>
    );
  }

  function renderFooter(): ReactNode {
    const primaryProps = { variant: 'primary', isFlexible: true } as const;
    if (!watch) {
      const label = isRunning ? 'Waiting for GPS…' : 'Drop anchor here';
      return <Button {...primaryProps} icon={Anchor} label={label} onPress={() => runAction(actions.dropAnchor)} />;
    }
    if (!isEditing) {
      return (
        <>
          <Button icon={SlidersHorizontal} label="Adjust" isFlexible onPress={() => setIsAdjusting(true)} />
          <Button
            icon={RadioTower}
            label="Share remotely"
            text="Share"
            isFlexible
            isDisabled={shareAction.isRunning}
            onPress={toggleSharePanel}
          />
          <Button label="End watch" isFlexible onPress={confirmEnd} />
        </>
      );
    }
    const submitForm = (): void =>
      runAction(() => (isArmed ? actions.saveChanges() : actions.armWatch()).then(closeForm));
    return (
      <>
        <Button label={isArmed ? 'Cancel' : 'Clear'} size="primary" onPress={isArmed ? closeForm : confirmEnd} />
        <Button
          {...primaryProps}
          icon={isArmed ? Check : ShieldCheck}
          label={isArmed ? 'Save' : 'Arm'}
          onPress={submitForm}
        />
      </>
    );
  }

  const armedText = watch?.armedAtMs && `Armed ${formatClockTime(watch.armedAtMs, timeZone)}`;
  return (
    <MapScreen
      title="Anchor Alarm"
      subtitle={joinDetails(watch?.name, armedText)}
      sheetHeightDp={SHEET_HEIGHT_DP}
      contentKey={isEditing ? 'form' : (shownCode ?? 'watch')}
      errorMessage={isEditing ? errorMessage : shareAction.errorMessage}
      footer={renderFooter()}
      map={
        <AnchorMap
          data={plotData && isEditing ? previewForm(plotData, form) : plotData}
          onAnchorMove={isEditing ? form.fields.anchor.setValue : undefined}
        />
      }
    >
      {renderPanel()}
    </MapScreen>
  );
}
