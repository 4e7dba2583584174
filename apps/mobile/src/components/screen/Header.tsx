import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, type ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/use-navigation';
import { IconButton } from '../../ui/controls/Button';
import { Column, Row } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { Caption, Text } from '../../ui/text/Text';
import { FontScaleLimit } from '../../ui/theme/FontScaleLimit';
import { SPACING_DP } from '../../ui/theme/tokens';
import { MobButton } from './MobButton';

export interface HeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  /** At most one IconButton, shown beside MOB. */
  readonly headerAction?: ReactNode;
}

/** The top row of every screen and overlay, which keeps MOB in the same position on all of them. */
export function HeaderRow({
  hasMobButton = true,
  children,
}: {
  hasMobButton?: boolean;
  children?: ReactNode;
}): ReactNode {
  const { marginDp } = useWindowLayout();
  return (
    <FontScaleLimit maximum={1.15}>
      <Row gap="xs" align="flex-start" style={{ paddingRight: marginDp, paddingVertical: SPACING_DP.sm }}>
        <Row gap="none" isFlexible style={{ alignSelf: 'stretch' }}>
          {children}
        </Row>
        {hasMobButton && <MobButton />}
      </Row>
    </FontScaleLimit>
  );
}

export const Header = memo(function Header({ title, subtitle, headerAction }: HeaderProps): ReactNode {
  const navigation = useAppNavigation();
  const { marginDp } = useWindowLayout();
  const canGoBack = navigation.canGoBack();
  return (
    <HeaderRow>
      {canGoBack && <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />}
      <Column gap="none" isFlexible style={!canGoBack && { paddingLeft: marginDp }}>
        <Text role="heading" size="heading" weight="bold">
          {title}
        </Text>
        {subtitle ? <Caption numberOfLines={2}>{subtitle}</Caption> : null}
      </Column>
      {headerAction}
    </HeaderRow>
  );
});
