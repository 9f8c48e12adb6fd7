// Start-up of a phone build, shared by the release and debug entries.
import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../../app.json';
import type { Dependencies } from '../dependencies';
import { nativeDependencies } from '../nativeDependencies';
import { registerLocationService } from './locationService';
import { registerPressHandlers } from './notificationPresses';

export function registerApp(
  Root: ComponentType<{ dependencies: Dependencies }>,
): void {
  // Android runs these as headless tasks, without mounting a component.
  registerLocationService();
  registerPressHandlers();

  AppRegistry.registerComponent(appName, () => () => (
    <Root dependencies={nativeDependencies} />
  ));
}
