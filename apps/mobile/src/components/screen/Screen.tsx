import type { ReactNode } from 'react';
import { Header, type HeaderProps } from './Header';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';

/** A screen with the header, MOB button, alarm banners and status chips. */
export function Screen({ title, subtitle, headerAction, ...bodyProps }: HeaderProps & ScreenBodyProps): ReactNode {
  return (
    <ScreenFrame header={<Header title={title} subtitle={subtitle} headerAction={headerAction} />}>
      <ScreenBody {...bodyProps} />
    </ScreenFrame>
  );
}
