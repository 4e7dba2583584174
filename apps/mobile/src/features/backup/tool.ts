export const backupTool: ToolDescriptor = {
  id: 'backup',
  title: 'Backup and restore',
  icon: ArchiveRestore,
  route: 'Backup',
  screens: { Backup: BackupScreen },
  SettingsSection: BackupSettings,
};
