// Provides the device adapters that the entry point passed to App.
import type { Dependencies } from '../adapters/dependencies';
import { createRequiredContext } from './createRequiredContext';

export const [DependenciesContext, useDependencies] =
  createRequiredContext<Dependencies>('DependenciesContext');
