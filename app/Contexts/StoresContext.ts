import type { Stores } from '@Stores/createStores';
import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}
