import Ruler from 'lucide-react-native/icons/ruler';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { ScopeCalculatorScreen } from './ScopeCalculatorScreen';

export const scopeCalculatorTool: ToolDescriptor = {
  id: 'scope-calculator',
  title: 'Scope Calculator',
  icon: Ruler,
  route: 'ScopeCalculator',
  screens: { ScopeCalculator: ScopeCalculatorScreen },
  tile: { group: 'Anchor', shortTitle: 'Scope', columnCount: 4 },
};
