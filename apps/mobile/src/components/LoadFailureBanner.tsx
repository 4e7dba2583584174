import type { ReactNode } from 'react';
import { Banner } from '../ui/feedback/Banner';

export function LoadFailureBanner(): ReactNode {
  return <Banner tone="alarm" title="Couldn’t read this" message="Nothing was erased. Go back and try again." />;
}
