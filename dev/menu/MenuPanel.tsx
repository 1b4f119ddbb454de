import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { Row } from '@Components/Row';
import { RowGroup } from '@Components/RowGroup';
import { SectionHeader } from '@Components/SectionHeader';
import { buildTheme } from '@Constants/theme';
import { ThemeContext } from '@Contexts/ThemeContext';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { Fragment, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Launcher } from '../launcher';
import { MENU_SECTIONS } from './menuSections';

const MENU_THEME = buildTheme('blue', 'dark');

interface MenuPanelProps {
  launcher: Launcher;
  onClose: () => void;
}

export function MenuPanel({ launcher, onClose }: MenuPanelProps): ReactElement {
  const itemKinds = [
    { kind: 'scenarios', icon: Database, runItem: launcher.launchScenario },
    { kind: 'actions', icon: Zap, runItem: launcher.runAction },
    { kind: 'previews', icon: Eye, runItem: launcher.showPreview },
  ] as const;

  return (
    <ThemeContext value={MENU_THEME}>
      <ScrollView
        style={[StyleSheet.absoluteFill, styles.panel]}
        contentContainerStyle={styles.content}
      >
        <SectionHeader
          title="Developer menu"
          trailing={<IconButton icon={X} label="Close the developer menu" onPress={onClose} />}
        />
        <AppText variant="caption" color={MENU_THEME.colors.textSecondary}>
          An item with a database icon replaces all data and relaunches the app. A bolt changes a
          stand-in while the app runs, and an eye previews the widgets.
        </AppText>
        {MENU_SECTIONS.map((section) => (
          <Fragment key={section.title}>
            <SectionHeader title={section.title} />
            <RowGroup>
              {itemKinds.map(({ kind, icon, runItem }) =>
                Object.keys(section[kind] ?? {}).map((label) => (
                  <Row
                    key={label}
                    icon={icon}
                    label={label}
                    onPress={() => {
                      onClose();
                      runItem(label);
                    }}
                  />
                )),
              )}
            </RowGroup>
          </Fragment>
        ))}
      </ScrollView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: MENU_THEME.colors.background },
  content: { gap: 4, paddingHorizontal: 24, paddingVertical: 56 },
});
