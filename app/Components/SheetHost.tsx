import { SheetStackContext } from '@Contexts/SheetStackContext';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

interface SheetHostProps {
  children: ReactNode;
  /** Drawn above the sheets. */
  overlay: ReactNode;
}

/** Draws open sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children, overlay }: SheetHostProps): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const sheetStack = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds]);
  return (
    <SheetStackContext value={sheetStack}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={sheetIds.length > 0} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
      {overlay}
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
