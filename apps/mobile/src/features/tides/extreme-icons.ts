import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';

export const EXTREME_ICONS = { high: ArrowUpToLine, low: ArrowDownToLine } as const;
