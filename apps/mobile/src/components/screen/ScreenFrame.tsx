import { createContext, useContext, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardLayout } from '../../ui/layout/KeyboardLayout';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { SafeArea } from './SafeArea';
import { SafetyBanners } from './SafetyBanners';

/** false while a screen that has just opened shows only its header, MOB button and alarm banners. */
export const BodyMountContext = createContext(true);

function FrameBody({ children }: { children: ReactNode }): ReactNode {
  return useContext(BodyMountContext) && children;
}

interface ScreenFrameProps {
  readonly header: ReactNode;
  /** For the screen that a ringing alarm must not cover. */
  readonly showsRingingAlarms?: boolean;
  readonly children: ReactNode;
}

export function ScreenFrame({ header, showsRingingAlarms, children }: ScreenFrameProps): ReactNode {
  return (
    <SafeArea>
      <KeyboardLayout>
        {header}
        <FontScaleLimit maximum={1.3}>
          <ScrollView keyboardShouldPersistTaps="always" style={{ flexGrow: 0, flexShrink: 0, maxHeight: '30%' }}>
            <SafetyBanners showsRingingAlarms={showsRingingAlarms} />
          </ScrollView>
        </FontScaleLimit>
        <FrameBody>{children}</FrameBody>
      </KeyboardLayout>
    </SafeArea>
  );
}
