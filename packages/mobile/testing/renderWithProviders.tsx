// Renders an element in English and the light appearance, with fake device adapters.
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import type { Dependencies } from '../src/adapters/dependencies';
import { AppearanceProvider } from '../src/context/AppearanceContext';
import { DependenciesContext } from '../src/context/DependenciesContext';
import '../src/i18n';
import { createFakeDependencies } from './createFakeDependencies';

export function renderWithProviders(
  element: ReactElement,
  dependencyOverrides: Partial<Dependencies> = {},
) {
  const dependencies = createFakeDependencies(dependencyOverrides);

  function Providers({ children }: { children: ReactNode }) {
    return (
      <DependenciesContext value={dependencies}>
        <AppearanceProvider appearance="light">{children}</AppearanceProvider>
      </DependenciesContext>
    );
  }

  return { dependencies, ...render(element, { wrapper: Providers }) };
}
