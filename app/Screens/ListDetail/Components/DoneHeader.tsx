import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { MIN_HIT_SIZE, SCREEN_MARGIN } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { getText } from '@Locales/getText';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface DoneHeaderProps {
  doneCount: number;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function DoneHeader({ doneCount, isExpanded, onChange }: DoneHeaderProps): ReactElement {
  const { colors } = useTheme();
  const Chevron = isExpanded ? ChevronDown : ChevronRight;
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => onChange(!isExpanded)} style={styles.row}>
      <Chevron size={18} color={colors.textSecondary} />
      <AppText weight="medium" isSecondary isTabular>
        {getText('listDetail.doneSection', { count: doneCount })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_HIT_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN + 4,
  },
});
