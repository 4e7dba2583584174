import type { ComponentType } from 'react';
import type { RouteAccepting, RouteName } from '../../hooks/routes/route-params';
import type { ExternalFile } from '../../platform/file-store';
import type { Alarm } from '../../services/alarms/alarm-state';
import type { IconComponent } from '../../ui/text/Icon';

export const TOOL_GROUPS = ['Anchor', 'Logbook', 'Weather & Tides', 'Navigation & Safety'] as const;

export interface TileProps {
  readonly tool: ToolDescriptor;
}

export interface ToolDescriptor {
  /** Names the tool in `skipper://ID` links and in notification ids. */
  readonly id: string;
  readonly title: string;
  readonly icon: IconComponent;
  readonly route: RouteAccepting<undefined>;
  readonly screens: Partial<Record<RouteName, ComponentType>>;
  /** A free user gets the Premium screen first. For a single action, use requirePremium. */
  readonly isPremium?: boolean;
  /** A tool with no tile is not listed on Home. */
  readonly tile?: {
    readonly group: (typeof TOOL_GROUPS)[number];
    readonly shortTitle?: string;
    /** How many such tiles fill a row on an ordinary phone. */
    readonly columnCount: 1 | 2 | 3 | 4;
    /** Renders ToolTile with live values. */
    readonly LiveTile?: ComponentType<TileProps>;
  };
  /** Shown under the header of the other tools' screens. Renders nothing while the tool is idle. */
  readonly StatusChip?: ComponentType<{ readonly onPress: () => void }>;
  /** Replaces the body text on the screen of this tool's ringing alarms. */
  readonly AlarmDetail?: ComponentType<{ readonly alarm: Alarm }>;
  readonly SettingsSection?: ComponentType;
  /** Receives a file from "Open with", given its first bytes. */
  readonly fileHandler?: {
    readonly route: RouteAccepting<{ readonly file: ExternalFile }>;
    acceptsFile(headerBytes: Uint8Array): boolean;
  };
}
