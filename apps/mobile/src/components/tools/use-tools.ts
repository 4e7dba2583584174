import { createContext, useContext } from 'react';
import type { ToolDescriptor } from './tool-descriptor';

export interface Tools {
  readonly tools: readonly ToolDescriptor[];
  /** Also works above the navigator. Ignores an unknown id. */
  openTool(toolId: string): void;
  /** The Premium gate: runs action now for a Premium user, and otherwise after a purchase on the Premium screen. */
  requirePremium(action: () => void): void;
  /** For the Premium screen: closes it and runs the action that opened it. */
  resumeGatedAction(): void;
}

export const ToolsContext = createContext<Tools | null>(null);

export function useTools(): Tools {
  const tools = useContext(ToolsContext);
  if (!tools) throw new Error('useTools requires a ToolsContext provider');
  return tools;
}
