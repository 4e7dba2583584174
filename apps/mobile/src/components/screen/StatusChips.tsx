import { useRoute } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { createContext, memo, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/controls/Button';
import { Chip, type ChipProps } from '../../ui/controls/Chip';
import { Touchable } from '../../ui/controls/Touchable';
import { Row } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { TOUCH_TARGET_DP } from '../../ui/theme/tokens';
import { FaultBoundary } from '../FaultBoundary';
import type { ToolDescriptor } from '../tools/tool-descriptor';
import { useTools } from '../tools/use-tools';

const LINE_HEIGHT_DP = TOUCH_TARGET_DP.minimum;

interface RunningMonitor {
  readonly toolId: string;
  readonly isDegraded: boolean;
}

/** Registers the enclosing tool's monitor, and returns the function that unregisters it. */
const RegisterMonitorContext = createContext<((isDegraded: boolean) => () => void) | null>(null);

interface StatusChipButtonProps extends ChipProps {
  /** text, unless set. */
  readonly label?: string;
  readonly onPress: () => void;
}

export function StatusChipButton({ label, onPress, ...props }: StatusChipButtonProps): ReactNode {
  const registerMonitor = useContext(RegisterMonitorContext);
  const isDegraded = props.tone === 'warning' || props.tone === 'alarm';
  useEffect(() => registerMonitor?.(isDegraded), [isDegraded, registerMonitor]);
  return (
    <Touchable label={label ?? props.text} onPress={onPress} style={{ justifyContent: 'center', maxWidth: '100%' }}>
      <Chip {...props} />
    </Touchable>
  );
}

interface ToolChipProps {
  readonly tool: ToolDescriptor;
  readonly setMonitors: (update: (monitors: readonly RunningMonitor[]) => readonly RunningMonitor[]) => void;
}

const ToolChip = memo(function ToolChip({ tool: { id: toolId, StatusChip }, setMonitors }: ToolChipProps): ReactNode {
  const { openTool } = useTools();
  const registerMonitor = useCallback(
    (isDegraded: boolean) => {
      setMonitors((monitors) => [...monitors, { toolId, isDegraded }]);
      return (): void => setMonitors((monitors) => monitors.filter((monitor) => monitor.toolId !== toolId));
    },
    [toolId, setMonitors],
  );
  return (
    <RegisterMonitorContext value={registerMonitor}>
      <FaultBoundary>{StatusChip && <StatusChip onPress={() => openTool(toolId)} />}</FaultBoundary>
    </RegisterMonitorContext>
  );
});

/** One line of whole chips, degraded monitors first. A button shows those that do not fit. */
export const StatusChips = memo(function StatusChips(): ReactNode {
  const { tools } = useTools();
  const { marginDp } = useWindowLayout();
  const routeName = useRoute().name;
  const [monitors, setMonitors] = useState<readonly RunningMonitor[]>([]);
  const [isOverflowing, setIsOverflowing] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const isDegraded = ({ id }: ToolDescriptor): boolean =>
    monitors.some((monitor) => monitor.toolId === id && monitor.isDegraded);
  const chipTools = tools
    .filter(({ screens, StatusChip }) => StatusChip && !(routeName in screens))
    .sort((first, second) => Number(isDegraded(second)) - Number(isDegraded(first)));
  return (
    <Row gap="none" align="flex-start" style={{ marginLeft: marginDp }}>
      <View style={{ flex: 1, overflow: 'hidden', maxHeight: isExpanded ? undefined : LINE_HEIGHT_DP }}>
        <Row
          canWrap
          gap="xs"
          style={{ rowGap: 0 }}
          onLayout={({ nativeEvent }) => setIsOverflowing(nativeEvent.layout.height > 1.5 * LINE_HEIGHT_DP)}
        >
          {chipTools.map((tool) => (
            <ToolChip key={tool.id} tool={tool} setMonitors={setMonitors} />
          ))}
        </Row>
      </View>
      {isOverflowing && (
        <Button
          variant="plain"
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={`${isExpanded ? 'Collapse' : 'Expand'} ${monitors.length} monitors`}
          text={String(monitors.length)}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Row>
  );
});
