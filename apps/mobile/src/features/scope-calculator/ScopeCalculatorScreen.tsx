import { computeLowWater, computeRodeM, DEFAULT_BOW_HEIGHT_M, DEFAULT_SCOPE_RATIO } from '@skipper/anchor';
import { InputError, roundNumber } from '@skipper/geo';
import Anchor from 'lucide-react-native/icons/anchor';
import type { ReactNode } from 'react';
import { createBoatFormat } from '../../components/fields/boat-formats';
import { formatRode } from '../../components/planning/planning-text';
import { useSelectedTideSource } from '../../components/planning/use-selected-tide-source';
import { useSounding } from '../../components/planning/use-sounding';
import { Screen } from '../../components/screen/Screen';
import { formatClearance, formatShortfall } from '../../components/tides/tide-text';
import { TideSourceField } from '../../components/tides/TideSourceField';
import { useAction } from '../../hooks/use-action';
import { useActiveVessel } from '../../hooks/use-active-vessel';
import { useAppNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useSounderDepth } from '../../hooks/use-sounder-depth';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { createLengthFormat, SCOPE_RATIO_FORMAT } from '../../ui/fields/number-formats';
import { NumberField } from '../../ui/fields/NumberField';
import { getCompleteValues, useField } from '../../ui/fields/use-field';
import { Card } from '../../ui/layout/Card';
import { Row } from '../../ui/layout/Stack';
import { Readout, ReadoutRow } from '../../ui/text/Readout';
import { Caption } from '../../ui/text/Text';
import { useUnits } from '../../ui/units';
import { ScopeDiagram } from './ScopeDiagram';
import { TideOffer } from './TideOffer';

const FIELD_NAMES = { depthM: 'depth', tideRiseM: 'tide rise', bowHeightM: 'bow height', scopeRatio: 'scope ratio' };

export function ScopeCalculatorScreen(): ReactNode {
  const { stay } = useServices();
  const navigation = useAppNavigation();
  const units = useUnits();
  const vessel = useActiveVessel();
  const sounder = useSounderDepth();
  const { runAction, errorMessage } = useAction();
  const tideSource = useSelectedTideSource();
  const tideFormat = createLengthFormat(units, { maximumM: 20, step: 'medium' });
  const tideFallField = useField(tideFormat);
  const fields = {
    depthM: useField(createBoatFormat(units, 'depth'), { defaultValue: sounder?.depthM }),
    tideRiseM: useField(tideFormat, { defaultValue: 0 }),
    bowHeightM: useField(createBoatFormat(units, 'bowHeight'), {
      defaultValue: vessel?.bowHeightM ?? DEFAULT_BOW_HEIGHT_M,
    }),
    scopeRatio: useField(SCOPE_RATIO_FORMAT, { defaultValue: vessel?.defaultScope ?? DEFAULT_SCOPE_RATIO }),
  };
  const { values, missingName } = getCompleteValues(fields);
  const missingText = missingName && `Enter the ${FIELD_NAMES[missingName]}.`;
  const result = values && { ...values, rodeM: computeRodeM(values), boatLengthM: vessel?.lengthM ?? 0 };
  const carriedRodeM = vessel?.rodeLengthM ?? Infinity;
  const shortfallM = result ? roundNumber(Math.max(0, result.rodeM - carriedRodeM), 3) : 0;
  const sounding = useSounding(fields.depthM.value);
  const lowWater =
    result && computeLowWater({ ...result, tideFallM: tideFallField.value ?? 0, draftM: vessel?.draftM ?? null });
  const groundingDepthM = Math.max(0, -(lowWater?.clearanceM ?? 0));

  async function openAlarm(): Promise<void> {
    if (!result) throw new InputError(missingText ?? '');
    const { depthM, bowHeightM } = result;
    const rodeM = Math.min(result.rodeM, carriedRodeM);
    stay.updateStay({ sounding });
    navigation.navigate('AnchorAlarm', { preset: { rodeM, depthM, bowHeightM } });
  }

  function renderSummary({ isCompact }: { isCompact: boolean }): ReactNode {
    const heights = [values?.depthM, values?.tideRiseM, values?.bowHeightM].map(
      (value) => units.formatLength(value).value,
    );
    const swingRadius = units.formatLength(lowWater?.swingRadiusM);
    return (
      <>
        <Card isInstrument style={{ gap: 0 }}>
          <Row justify="space-between" align="flex-end">
            <Readout
              label="Rode needed"
              size={isCompact ? 'medium' : 'large'}
              widthShare={0.64}
              quantity={formatRode(units, result?.rodeM)}
            />
            <Readout
              label="Swing radius"
              size="small"
              color="accent"
              align="right"
              widthShare={0.34}
              quantity={swingRadius}
            />
          </Row>
          <Caption>
            {result
              ? `${result.scopeRatio} × (${heights.join(' + ')}) = ${units.formatLength(result.rodeM, { rounding: 'up' }).text}`
              : missingText}
          </Caption>
          {!isCompact && shortfallM === 0 && groundingDepthM === 0 && (
            <ScopeDiagram depthM={fields.depthM.value} tideRiseM={fields.tideRiseM.value} />
          )}
        </Card>
        {groundingDepthM > 0 && (
          <Banner
            tone="alarm"
            title={`Aground by ${formatShortfall(units, groundingDepthM)}${tideFallField.value ? ' at low water' : ''}`}
          />
        )}
        {shortfallM > 0 && (
          <Banner
            tone="warning"
            title={`${formatRode(units, shortfallM).text} more than you carry`}
            message={`${vessel?.name} has ${units.formatRange(carriedRodeM).text}. Find shallower water, or accept less scope.`}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title="Scope Calculator"
      subtitle={
        vessel?.lengthM ? `${vessel.name} · ${units.formatDimension(vessel.lengthM)} · ${vessel.rodeType}` : undefined
      }
      renderSummary={renderSummary}
      errorMessage={result ? null : errorMessage}
      footer={
        <Button variant="primary" icon={Anchor} label="Use in alarm" isFlexible onPress={() => runAction(openAlarm)} />
      }
    >
      <NumberField
        label="Depth"
        hint={sounder && !fields.depthM.isEdited ? sounder.hint : 'From waterline'}
        field={fields.depthM}
      />
      <NumberField label="Tide rise" hint="Still to come" field={fields.tideRiseM} />
      {tideSource.source && (
        <TideOffer
          source={tideSource.source}
          measuredAtMs={sounding?.measuredAtMs}
          onAccept={({ riseM, fallM }) => {
            fields.tideRiseM.setValue(riseM);
            tideFallField.setValue(fallM);
          }}
        />
      )}
      <NumberField
        label="Bow height"
        hint={vessel?.bowHeightM && !fields.bowHeightM.isEdited ? `From ${vessel.name}` : 'Water to roller'}
        field={fields.bowHeightM}
      />
      <NumberField
        label="Scope ratio"
        hint={vessel?.defaultScope && !fields.scopeRatio.isEdited ? `From ${vessel.name}` : 'Rode to height'}
        field={fields.scopeRatio}
      />
      <NumberField label="Tide fall" hint="Below the level now" field={tideFallField} />
      {lowWater && tideFallField.value !== null && (
        <Card>
          <ReadoutRow
            readouts={[
              { label: 'Most depth', quantity: units.formatLength(result.depthM + result.tideRiseM) },
              { label: 'Least depth', quantity: formatClearance(units, Math.max(0, lowWater.depthM)) },
              { label: 'Under keel', quantity: formatClearance(units, lowWater.clearanceM ?? undefined) },
            ]}
          />
        </Card>
      )}
      <TideSourceField field={tideSource} />
      {vessel?.draftM ? (
        <Caption>{`If your sounder reads below the keel, add the draft of ${units.formatDimension(vessel.draftM)}.`}</Caption>
      ) : null}
      {!vessel?.lengthM && <Caption>The swing radius leaves out your boat’s length, which is not set.</Caption>}
    </Screen>
  );
}
