import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { WAVEFORM_BAR_COUNT } from '../../services/media/voice-recorder';
import { Drawing } from '../../ui/drawing/Drawing';
import type { Size } from '../../ui/layout/use-size';
import { useTheme } from '../../ui/theme/theme';

const MAXIMUM_LEVEL = 9;
const BAR_WIDTH_SHARE = 0.55;

/** Draws one bar per digit of waveform. The bars before activeFraction take the accent colour. */
export function Waveform({
  waveform,
  activeFraction,
  heightDp,
}: {
  waveform: string;
  activeFraction: number;
  heightDp: number;
}): ReactNode {
  const { colors } = useTheme();
  const levels = [...waveform.padStart(WAVEFORM_BAR_COUNT, '0').slice(0, WAVEFORM_BAR_COUNT)].map(
    (digit) => Number(digit) || 0,
  );
  const activeCount = Math.round(activeFraction * WAVEFORM_BAR_COUNT);

  function renderBars({ widthDp }: Size): ReactNode {
    const stepDp = widthDp / WAVEFORM_BAR_COUNT;
    const strokeProps = { strokeWidth: stepDp * BAR_WIDTH_SHARE, strokeLinecap: 'round' } as const;
    const bars = levels.map((level, index) => {
      const lengthDp = 1 + (level / MAXIMUM_LEVEL) * (heightDp - stepDp - 1);
      return `M${((index + 0.5) * stepDp).toFixed(1)} ${((heightDp - lengthDp) / 2).toFixed(1)}v${lengthDp.toFixed(1)}`;
    });
    return (
      <>
        <Path d={bars.slice(0, activeCount).join('')} stroke={colors.accent} {...strokeProps} />
        <Path d={bars.slice(activeCount).join('')} stroke={colors.outline} {...strokeProps} />
      </>
    );
  }

  return (
    <Drawing label={null} style={{ flexGrow: 1, height: heightDp }}>
      {renderBars}
    </Drawing>
  );
}
