import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HeaderRow } from '../../components/screen/Header';
import { SafeArea } from '../../components/screen/SafeArea';
import { useContentStyle } from '../../components/screen/ScreenBody';
import { Button } from '../../ui/controls/Button';
import type { Confirmation } from '../../ui/feedback/confirmation';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { useBackButtonCapture } from '../../ui/feedback/use-back-button';
import { Card } from '../../ui/layout/Card';
import { Row } from '../../ui/layout/Stack';
import { Text } from '../../ui/text/Text';
import { useTheme } from '../../ui/theme/theme';
import { SPACING_DP, STROKE_WIDTH_DP, TOUCH_TARGET_DP } from '../../ui/theme/tokens';

/** Sits above the footer's buttons, so that a second stray tap in the same spot confirms nothing. */
export function ConfirmationDialog(props: Confirmation & { onClose: () => void }): ReactNode {
  const { title, message, onConfirm, onClose } = props;
  const { colors } = useTheme();
  const contentStyle = useContentStyle();
  useBackButtonCapture(onClose);
  useAnnouncement(title);

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <SafeArea style={[StyleSheet.absoluteFill, { backgroundColor: 'transparent' }]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surfacePressed, opacity: 0.9 }]} />
      <HeaderRow />
      <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
        <Card
          role="alertdialog"
          aria-label={title}
          style={[styles.card, { backgroundColor: colors.background, borderColor: colors.outline }]}
        >
          <Text size="title" weight="bold">
            {title}
          </Text>
          <Text>{message}</Text>
          <Row canWrap>
            <Button label="Cancel" size="primary" isFlexible onPress={onClose} />
            <Button label="Confirm" variant="primary" isFlexible onPress={handleConfirm} />
          </Row>
        </Card>
      </ScrollView>
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: TOUCH_TARGET_DP.emergency },
  card: { gap: SPACING_DP.lg, borderWidth: STROKE_WIDTH_DP.grid },
});
