import type { ReactNode } from 'react';
import { AD_BANNER_HEIGHT_DP } from '../../src/platform/ads';
import { Column } from '../../src/ui/layout/Stack';
import { Caption } from '../../src/ui/text/Text';
import { useTheme } from '../../src/ui/theme/theme';

export function SampleAdBanner(): ReactNode {
  const style = { width: 320, height: AD_BANNER_HEIGHT_DP, backgroundColor: useTheme().colors.surface };
  return (
    <Column align="center" justify="center" style={style}>
      <Caption>Advertisement · sample banner ad</Caption>
    </Column>
  );
}
