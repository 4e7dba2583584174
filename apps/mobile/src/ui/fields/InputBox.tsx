import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTypingReport } from '../layout/KeyboardLayout';
import { Row } from '../layout/Stack';
import { createTextStyle, Text, type Typography } from '../text/Text';
import { useTheme } from '../theme/theme';
import { CORNER_RADIUS_DP, SPACING_DP, STROKE_WIDTH_DP, TOUCH_TARGET_DP } from '../theme/tokens';

export interface InputBoxProps extends Omit<TextInputProps, 'style' | 'onBlur'> {
  readonly label: string;
  readonly unit?: string;
  readonly typography?: Typography;
  readonly isInvalid?: boolean;
  /** Shares a Row's width with its neighbours. */
  readonly isFlexible?: boolean;
  readonly onBlur?: () => void;
}

export function InputBox({
  label,
  unit,
  typography,
  isInvalid,
  isFlexible,
  onBlur,
  ...props
}: InputBoxProps): ReactNode {
  const theme = useTheme();
  const { colors } = theme;
  const [isFocused, setIsFocused] = useState(false);
  useTypingReport(isFocused);
  const borderWidth = isFocused || isInvalid ? STROKE_WIDTH_DP.series : STROKE_WIDTH_DP.threshold;
  const validBorderColor = isFocused ? colors.accent : colors.outline;
  const boxStyle = {
    paddingRight: SPACING_DP.md - borderWidth,
    borderRadius: CORNER_RADIUS_DP.control,
    borderWidth,
    borderColor: isInvalid ? colors.alarm : validBorderColor,
    backgroundColor: colors.background,
  };
  const inputStyle = {
    ...createTextStyle(theme, typography ?? {}),
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_DP.minimum * (props.multiline ? 2.5 : 1),
    // The input overlaps the border, so that its touch target has the height of the box.
    marginVertical: -borderWidth,
    paddingLeft: SPACING_DP.md - borderWidth,
    paddingRight: 0,
    paddingVertical: SPACING_DP.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  } as const;
  return (
    <Row gap="xs" isFlexible={isFlexible} style={boxStyle}>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        disableFullscreenUI
        keyboardAppearance={theme.name === 'day' ? 'light' : 'dark'}
        placeholderTextColor={colors.outline}
        selectionColor={colors.outline}
        cursorColor={colors.accent}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
        style={inputStyle}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
      />
      {unit ? (
        <Text size="caption" weight="strong" style={{ flexShrink: 0 }}>
          {unit}
        </Text>
      ) : null}
    </Row>
  );
}
