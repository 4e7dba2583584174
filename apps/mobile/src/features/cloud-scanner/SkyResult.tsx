import type { SkyAssessment, SkyType } from '@skipper/clouds';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import { useState, type ReactNode } from 'react';
import { createQuantity } from '../../format/unit-formatter';
import { useServices } from '../../hooks/use-services';
import { Button } from '../../ui/controls/Button';
import { Touchable } from '../../ui/controls/Touchable';
import { Banner } from '../../ui/feedback/Banner';
import { Card } from '../../ui/layout/Card';
import { Section } from '../../ui/layout/Section';
import { Column, Row } from '../../ui/layout/Stack';
import { Icon } from '../../ui/text/Icon';
import { Readout } from '../../ui/text/Readout';
import { Caption, Text } from '../../ui/text/Text';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { useTheme } from '../../ui/theme/theme';
import { SPACING_DP, STROKE_WIDTH_DP } from '../../ui/theme/tokens';
import { describeLead, describeStormChance, formatProbability, SKY_TYPE_DESCRIPTIONS } from './sky-descriptions';

const ALL_SKY_TYPES = Object.keys(SKY_TYPE_DESCRIPTIONS) as SkyType[];

function SkyTypeOption({
  skyType,
  probability,
  isChosen,
}: {
  skyType: SkyType;
  probability?: number;
  isChosen: boolean;
}): ReactNode {
  const { cloudScanner } = useServices();
  const { colors } = useTheme();
  const { name, appearance, meaning } = SKY_TYPE_DESCRIPTIONS[skyType];
  const probabilityText = probability === undefined ? null : formatProbability(probability);
  const style = {
    gap: SPACING_DP.xs,
    padding: SPACING_DP.md,
    borderWidth: STROKE_WIDTH_DP.series,
    borderColor: isChosen ? colors.accent : colors.surface,
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      label={[name, probabilityText, `${appearance} ${meaning}`].filter(Boolean).join(', ')}
      background="surface"
      style={style}
      onPress={() => cloudScanner.chooseType(skyType)}
    >
      <Row>
        {isChosen && <Icon icon={Check} color="accent" />}
        <Text weight="bold" style={{ flex: 1 }}>
          {name}
        </Text>
        <Text weight="bold" color="accent">
          {probabilityText}
        </Text>
      </Row>
      <Caption color="text">{appearance}</Caption>
      <Caption>{meaning}</Caption>
    </Touchable>
  );
}

export function SkyResult({
  assessment,
  chosenType,
  isSaved,
}: {
  assessment: SkyAssessment;
  chosenType: SkyType | null;
  isSaved: boolean;
}): ReactNode {
  const [showsAllTypes, setShowsAllTypes] = useState(false);
  const { name, meaning, probability } = describeLead(assessment, chosenType);
  const stormChance = describeStormChance(assessment, chosenType);
  const { candidates, lead } = assessment;
  const otherTypes = ALL_SKY_TYPES.filter((skyType) => !candidates.some(({ label }) => label === skyType));
  const caption = chosenType
    ? 'Your choice'
    : { type: 'Likely cloud type', family: 'Likely family, type unsure', uncertain: 'Cloud type' }[lead];
  return (
    <>
      <Card isInstrument>
        <Row canWrap align="flex-start" justify="space-between">
          <Column gap="none" style={{ flexShrink: 1 }}>
            <Caption>{caption}</Caption>
            <FontScaleLimit maximum={1.4}>
              <Text role="heading" aria-level={2} size="title" weight="bold">
                {name}
              </Text>
            </FontScaleLimit>
          </Column>
          {probability !== undefined && (
            <Readout
              label="Confidence"
              size="small"
              color="accent"
              quantity={createQuantity(formatProbability(probability))}
            />
          )}
        </Row>
        <Text>{meaning}</Text>
      </Card>
      {stormChance ? (
        <Banner
          tone="warning"
          icon={CloudLightning}
          title={stormChance}
          message="It brings squalls and lightning. Look for a tall cloud with a dark base."
        />
      ) : null}
      <Caption>The scanner gets the type right about half the time. One photo is no forecast.</Caption>
      {!isSaved && (
        <Section title="Pick the best match">
          <Column role="radiogroup" aria-label="Cloud type">
            {candidates.map((candidate) => (
              <SkyTypeOption
                key={candidate.label}
                skyType={candidate.label}
                probability={candidate.probability}
                isChosen={candidate.label === chosenType}
              />
            ))}
            {showsAllTypes &&
              otherTypes.map((skyType) => (
                <SkyTypeOption key={skyType} skyType={skyType} isChosen={skyType === chosenType} />
              ))}
          </Column>
          {!showsAllTypes && <Button icon={ChevronDown} label="Other types" onPress={() => setShowsAllTypes(true)} />}
        </Section>
      )}
    </>
  );
}
