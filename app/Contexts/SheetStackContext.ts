import { createContext, type Dispatch, type SetStateAction, useEffect, useId } from 'react';
import { useRequiredContext } from './useRequiredContext';

interface SheetStack {
  /** The ids of the open sheets, topmost last. */
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

export const SheetStackContext = createContext<SheetStack | null>(null);

export function useHasOpenSheet(): boolean {
  return useRequiredContext(SheetStackContext, 'SheetStackContext').sheetIds.length > 0;
}

/** Registers the caller as an open sheet while it is mounted, and returns whether another covers it. */
export function useSheetRegistration(): { isCovered: boolean } {
  const { sheetIds, setSheetIds } = useRequiredContext(SheetStackContext, 'SheetStackContext');
  const sheetId = useId();

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [setSheetIds, sheetId]);

  return { isCovered: sheetIds.includes(sheetId) && sheetIds.at(-1) !== sheetId };
}
