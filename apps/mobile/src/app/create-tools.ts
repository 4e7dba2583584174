import { CommonActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { Tools } from '../components/tools/use-tools';
import type { RouteParams } from '../hooks/routes/route-params';
import type { AccountService } from '../services/account/account-service';
import { TOOLS } from './tool-registry';

export function createTools(dependencies: {
  account: AccountService;
  navigationRef: NavigationContainerRefWithCurrent<RouteParams>;
  closeDialog: () => void;
}): Tools {
  const { account, navigationRef, closeDialog } = dependencies;
  let gatedAction: (() => void) | undefined;

  function requirePremium(action: () => void): void {
    if (account.store.getState().isPremium) return action();
    gatedAction = action;
    navigationRef.navigate('Premium', { isGate: true });
  }

  return {
    tools: TOOLS,
    requirePremium,
    resumeGatedAction() {
      navigationRef.goBack();
      gatedAction?.();
      gatedAction = undefined;
    },
    openTool(toolId) {
      const tool = TOOLS.find(({ id }) => id === toolId);
      if (!tool) return;
      const openScreen = (): void => navigationRef.dispatch(CommonActions.navigate(tool.route));
      Keyboard.dismiss();
      closeDialog();
      if (tool.isPremium) requirePremium(openScreen);
      else openScreen();
    },
  };
}
