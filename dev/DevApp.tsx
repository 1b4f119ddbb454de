import { createElement, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { App } from '../App';
import type { Launcher } from './launcher';
import { MenuPanel } from './menu/MenuPanel';
import { getMenuItem } from './menu/menuSections';

/** The app, with a tab on its left edge that toggles the developer menu. */
export function DevApp({ launcher }: { launcher: Launcher }): ReactNode {
  const { instance, previewLabel } = useStore(launcher);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function toggleMenu(): void {
    launcher.showPreview(null);
    setIsMenuOpen(!isMenuOpen);
  }

  if (instance === null) return null;
  return (
    <View style={styles.root}>
      <App key={instance.id} services={instance.services} />
      {previewLabel !== null && (
        <View style={StyleSheet.absoluteFill}>
          {createElement(getMenuItem('previews', previewLabel), { fakes: instance.fakes })}
        </View>
      )}
      {isMenuOpen && <MenuPanel launcher={launcher} onClose={() => setIsMenuOpen(false)} />}
      <Pressable role="button" aria-label="Developer menu" onPress={toggleMenu} style={styles.tab}>
        <Text style={styles.tabLabel}>{'D\nE\nV'}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  tab: {
    position: 'absolute',
    top: '70%',
    width: 15,
    paddingVertical: 10,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: '#000000B3',
  },
  tabLabel: { color: '#FFFFFF', fontSize: 9, fontWeight: 'bold', textAlign: 'center' },
});
