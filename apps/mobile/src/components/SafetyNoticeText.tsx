import type { ReactNode } from 'react';
import { Text } from '../ui/text/Text';

export function SafetyNoticeText(): ReactNode {
  return (
    <>
      <Text>This app is an aid. It is not certified navigation, emergency or lifesaving equipment.</Text>
      <Text>
        A phone can lose its position, its signal or its charge. Keep a proper watch, and rely on your seamanship,
        official charts, warnings and forecasts, and your safety gear.
      </Text>
    </>
  );
}
