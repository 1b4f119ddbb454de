import { buildTheme, type Theme } from '@Constants/theme';
import type { ThemeId } from '@Domain/themeId';
import { createContext, type ReactElement, type ReactNode, useMemo } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}

interface ThemeOverrideProps {
  themeId: ThemeId;
  children: ReactNode;
}

/** Recolors `children` with `themeId`, in the current light or dark mode. */
export function ThemeOverride({ themeId, children }: ThemeOverrideProps): ReactElement {
  const { mode } = useTheme();
  const theme = useMemo(() => buildTheme(themeId, mode), [themeId, mode]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
