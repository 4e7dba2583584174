import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../controls/Button';
import { Column, Row } from '../layout/Stack';
import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';
import { TONE_COLORS, useTheme, type Tone } from '../theme/theme';
import { CORNER_RADIUS_DP, SPACING_DP, STROKE_WIDTH_DP } from '../theme/tokens';

interface BannerProps {
  readonly title: string;
  readonly message?: string;
  readonly tone?: Tone;
  readonly icon?: IconComponent;
  readonly accessory?: ReactNode;
  readonly action?: ButtonProps;
}

/** An inline notice: what happened, what still works, and at most one action. */
export function Banner({ title, message, tone = 'neutral', icon, accessory, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const isAlert = tone === 'warning' || tone === 'alarm';
  const style = {
    padding: SPACING_DP.md,
    borderRadius: CORNER_RADIUS_DP.card,
    borderWidth: STROKE_WIDTH_DP.threshold,
    borderColor: colors[isAlert ? foreground : background],
    backgroundColor: colors[background],
  };
  return (
    <Column style={style}>
      <Row gap="md">
        <Icon icon={icon ?? (isAlert ? TriangleAlert : Info)} color={foreground} />
        <Column accessible role={isAlert ? 'alert' : undefined} gap="none" isFlexible>
          <Text weight="bold" color={foreground}>
            {title}
          </Text>
          {message ? (
            <Text size="caption" color={foreground}>
              {message}
            </Text>
          ) : null}
        </Column>
        {accessory}
      </Row>
      {action && <Button variant="outlined" {...action} />}
    </Column>
  );
}

/** Shows the errorMessage of an action, or nothing. */
export function ErrorBanner({ message }: { message: string | null }): ReactNode {
  return message ? <Banner tone="alarm" title={message} /> : null;
}
