import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../controls/Button';
import { Column, Row } from '../layout/Stack';
import { Text } from '../text/Text';
import { useTheme } from '../theme/theme';

interface ProgressBarProps {
  readonly label: string;
  /** 0 to 1. */
  readonly fraction: number;
  readonly onCancel?: () => void;
}

const BAR_STYLE = { height: 8, borderRadius: 4 };

export function ProgressBar({ label, fraction, onCancel }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.floor(fraction * 100);
  return (
    <Row gap="md">
      <Column accessible role="progressbar" aria-label={label} aria-valuenow={percent} isFlexible>
        <Text weight="strong">{`${label}, ${percent}%`}</Text>
        <View style={[BAR_STYLE, { backgroundColor: colors.divider }]}>
          <View style={[BAR_STYLE, { width: `${percent}%`, backgroundColor: colors.accent }]} />
        </View>
      </Column>
      {onCancel && <Button label="Cancel" onPress={onCancel} />}
    </Row>
  );
}
