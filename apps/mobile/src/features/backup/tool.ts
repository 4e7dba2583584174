import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ToolDescriptor } from '../../components/tools/tool-descriptor';
import { hasBackupSignature } from '../../services/backup/zip-reader';
import { BackupScreen, BackupSettings } from './BackupScreen';

export const backupTool: ToolDescriptor = {
  id: 'backup',
  title: 'Backup and restore',
  icon: ArchiveRestore,
  route: 'Backup',
  screens: { Backup: BackupScreen },
  SettingsSection: BackupSettings,
  fileHandler: { route: 'Backup', acceptsFile: hasBackupSignature },
};
