// The application root: providers around the navigator.
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Dependencies } from './src/adapters/dependencies';
import { DependenciesContext } from './src/context/DependenciesContext';
import { PreferencesProvider } from './src/context/PreferencesContext';

export function App({
  dependencies,
}: {
  dependencies: Dependencies;
}): ReactNode {
  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <PreferencesProvider>{null}</PreferencesProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
