// The application root: providers around the navigator.
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Dependencies } from './src/adapters/dependencies';
import { DependenciesContext } from './src/context/DependenciesContext';
import { InviteLinkProvider } from './src/context/InviteLinkContext';
import { PreferencesProvider } from './src/context/PreferencesContext';
import { SessionProvider } from './src/context/SessionContext';
import { RootNavigator } from './src/navigation/RootNavigator';

export function App({
  dependencies,
}: {
  dependencies: Dependencies;
}): ReactNode {
  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <PreferencesProvider>
            <InviteLinkProvider>
              <SessionProvider>
                <RootNavigator />
              </SessionProvider>
            </InviteLinkProvider>
          </PreferencesProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
