import { AppText } from '@Components/AppText';
import { getIndentWidth } from '@Components/TileCard';
import { Touchable } from '@Components/Touchable';
import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { getBaseName } from '@Domain/path';
import { getText } from '@Locales/getText';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { OpenSheetProps } from './ListsSheet';

interface EmptyDirectoryCardProps extends OpenSheetProps {
  path: string;
  depth: number;
}

export function EmptyDirectoryCard({
  path,
  depth,
  onOpenSheet,
}: EmptyDirectoryCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={getText('lists.row.addListTo', { name: getBaseName(path) })}
      onPress={() => onOpenSheet({ kind: 'newList', directoryPath: path })}
      style={[styles.card, { marginLeft: getIndentWidth(depth), borderColor: colors.border }]}
    >
      <Plus size={18} color={colors.accent} />
      <AppText variant="label" color={colors.accent}>
        {getText('lists.row.emptyDirectory')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
  },
});
