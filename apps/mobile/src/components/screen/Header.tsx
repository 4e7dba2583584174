import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, type ReactNode } from 'react';
import { preventUnitBreaks } from '../../format/details';
import { useAppNavigation } from '../../hooks/use-navigation';
import { IconButton } from '../../ui/controls/Button';
import { HiddenForKeyboard } from '../../ui/layout/KeyboardLayout';
import { Column, Row } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { Caption, Text } from '../../ui/text/Text';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { SPACING_DP, TOUCH_TARGET_DP } from '../../ui/theme/tokens';
import { MobButton } from './MobButton';
import { StatusChips } from './StatusChips';

const MINIMUM_LARGE_TITLE_WIDTH_DP = 360;

export interface HeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  /** At most one IconButton, shown beside MOB. */
  readonly headerAction?: ReactNode;
}

interface HeaderRowProps {
  readonly hasMobButton?: boolean;
  /** Under the row, or inside it in a wide window. */
  readonly hasStatusChips?: boolean;
  readonly actions?: ReactNode;
  readonly children?: ReactNode;
}

/** The top row of every screen and overlay, which keeps MOB in the same position on all of them. */
export function HeaderRow({ hasMobButton = true, hasStatusChips, actions, children }: HeaderRowProps): ReactNode {
  const { marginDp, isWide } = useWindowLayout();
  const hasInlineChips = hasStatusChips && isWide;
  return (
    <FontScaleLimit maximum={1.15}>
      <Row gap="none" align="flex-start" style={{ paddingRight: marginDp, paddingVertical: SPACING_DP.sm }}>
        <Row gap="none" style={[{ alignSelf: 'stretch' }, hasInlineChips ? { maxWidth: '50%' } : { flex: 1 }]}>
          {children}
        </Row>
        {hasInlineChips && (
          <Column isFlexible>
            <StatusChips />
          </Column>
        )}
        <Row gap="none" style={{ minHeight: TOUCH_TARGET_DP.minimum, marginRight: hasMobButton ? SPACING_DP.xs : 0 }}>
          {actions}
        </Row>
        {hasMobButton && <MobButton />}
      </Row>
      {hasStatusChips && !isWide && (
        <HiddenForKeyboard>
          <StatusChips />
        </HiddenForKeyboard>
      )}
    </FontScaleLimit>
  );
}

export const Header = memo(function Header(props: HeaderProps & Pick<HeaderRowProps, 'hasStatusChips'>): ReactNode {
  const { title, subtitle, headerAction, hasStatusChips = true } = props;
  const navigation = useAppNavigation();
  const { marginDp, widthDp } = useWindowLayout();
  const canGoBack = navigation.canGoBack();
  return (
    <HeaderRow hasStatusChips={hasStatusChips} actions={headerAction}>
      {canGoBack && <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />}
      <Column gap="none" style={{ flexShrink: 1, paddingLeft: canGoBack ? 0 : marginDp }}>
        <Text role="heading" size={widthDp < MINIMUM_LARGE_TITLE_WIDTH_DP ? 'body' : 'heading'} weight="bold">
          {title}
        </Text>
        {subtitle ? <Caption numberOfLines={2}>{preventUnitBreaks(subtitle)}</Caption> : null}
      </Column>
    </HeaderRow>
  );
});
