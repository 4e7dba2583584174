import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, View } from 'react-native';
import { useSize } from './use-size';
import { useWindowLayout } from './WindowLayout';

/** Holds the header, one field and the footer, and in a narrow window also the status chips and a compact result. */
const MINIMUM_FULL_HEIGHT_DP = { narrow: 440, wide: 260 } as const;

const SetIsTypingContext = createContext<((isTyping: boolean) => void) | null>(null);
const IsSpaceLimitedContext = createContext(false);

/** Keeps children above the keyboard. */
export function KeyboardLayout({ children }: { children: ReactNode }): ReactNode {
  const minimumHeightDp = MINIMUM_FULL_HEIGHT_DP[useWindowLayout().isWide ? 'wide' : 'narrow'];
  const [isTyping, setIsTyping] = useState(false);
  const [size, handleLayout] = useSize();
  const isSpaceLimited = isTyping && size !== null && size.heightDp < minimumHeightDp;
  // Android's Back closes the keyboard without a blur, which in a split screen would leave the footer hidden.
  useEffect(() => {
    if (!isSpaceLimited) return undefined;
    const subscription = Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isSpaceLimited]);
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View style={{ flex: 1 }} onLayout={handleLayout}>
        <SetIsTypingContext value={setIsTyping}>
          <IsSpaceLimitedContext value={isSpaceLimited}>{children}</IsSpaceLimitedContext>
        </SetIsTypingContext>
      </View>
    </KeyboardAvoidingView>
  );
}

export function useTypingReport(isFocused: boolean): void {
  const setIsTyping = useContext(SetIsTypingContext);
  useEffect(() => {
    if (!isFocused) return undefined;
    setIsTyping?.(true);
    return () => setIsTyping?.(false);
  }, [isFocused, setIsTyping]);
}

/** Hides children while a field outside them has focus and the keyboard leaves too little height for both. */
export function HiddenForKeyboard({
  isEnabled = true,
  children,
}: {
  isEnabled?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={useContext(IsSpaceLimitedContext) && isEnabled && { display: 'none' }}>
      <SetIsTypingContext value={null}>{children}</SetIsTypingContext>
    </View>
  );
}
