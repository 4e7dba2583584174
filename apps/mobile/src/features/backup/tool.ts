import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { BackupScreen, BackupSettings } from './BackupScreen';

export const backupTool: ToolDescriptor = {
  id: 'backup',
  title: 'Backup and restore',
  icon: ArchiveRestore,
  route: 'Backup',
  screens: { Backup: BackupScreen },
  SettingsSection: BackupSettings,
};
