import { useRoute } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Row } from '../../ui/layout/Stack';
import { useWindowLayout } from '../../ui/layout/WindowLayout';
import { FaultBoundary } from '../FaultBoundary';
import { useTools } from '../tools/use-tools';

export const StatusChips = memo(function StatusChips(): ReactNode {
  const { tools, openTool } = useTools();
  const { marginDp } = useWindowLayout();
  const routeName = useRoute().name;
  return (
    <Row canWrap style={{ paddingHorizontal: marginDp, rowGap: 0 }}>
      {tools.map(
        ({ id, screens, StatusChip }) =>
          StatusChip &&
          !(routeName in screens) && (
            <FaultBoundary key={id}>
              <StatusChip onPress={() => openTool(id)} />
            </FaultBoundary>
          ),
      )}
    </Row>
  );
});
