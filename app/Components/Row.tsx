import { useTheme } from '@Contexts/ThemeContext';
import { getText } from '@Locales/getText';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { ProBadge } from './ProBadge';
import { RowDivider } from './RowGroup';
import { Touchable } from './Touchable';

export interface RowProps {
  icon?: LucideIcon;
  label: string;
  /** A second line under the label. */
  description?: string;
  /** Shown at the end, and appended to the accessible name: "Due, Today 14:00". */
  value?: string;
  valueColor?: string;
  onPress?: () => void;
  /** Marks a row that opens a screen or a picker. */
  hasChevron?: boolean;
  hasProBadge?: boolean;
  isDestructive?: boolean;
  /** Makes the row a radio button, with a check mark when true. */
  isSelected?: boolean;
  disabled?: boolean;
  /** A separate control after the row, such as a plain IconButton. */
  trailing?: ReactNode;
}

/** One row of a RowGroup. */
export function Row(props: RowProps): ReactElement {
  const { icon, label, description, value, onPress, hasProBadge, isSelected, disabled, trailing } =
    props;
  const mainStyle = [styles.main, !trailing && styles.mainWithoutTrailing];
  return (
    <View>
      <RowDivider inset={icon ? undefined : ROW_PADDING} />
      <View style={styles.row}>
        {onPress ? (
          <Touchable
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-label={value ? `${label}, ${value}` : label}
            aria-checked={isSelected}
            accessibilityHint={hasProBadge ? getText('common.proHint') : description}
            disabled={disabled}
            onPress={() => onPress()}
            style={mainStyle}
          >
            <RowContent {...props} />
          </Touchable>
        ) : (
          <View accessible style={mainStyle}>
            <RowContent {...props} />
          </View>
        )}
        {trailing}
      </View>
    </View>
  );
}

function RowContent({
  icon: Icon,
  label,
  description,
  value,
  valueColor,
  hasChevron,
  hasProBadge,
  isDestructive,
  isSelected,
}: RowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {Icon && <Icon size={20} color={isDestructive ? colors.danger : colors.accent} />}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <AppText
            weight="medium"
            color={isDestructive ? colors.danger : undefined}
            style={styles.text}
          >
            {label}
          </AppText>
          {value !== undefined && (
            <AppText
              variant="label"
              isSecondary
              color={valueColor}
              numberOfLines={2}
              style={styles.text}
            >
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" isSecondary>
            {description}
          </AppText>
        )}
      </View>
      {hasProBadge && <ProBadge />}
      {isSelected && <Check size={20} color={colors.accent} />}
      {hasChevron && !hasProBadge && <ChevronRight size={18} color={colors.textSecondary} />}
    </>
  );
}

const ROW_PADDING = 14;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 47,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: ROW_PADDING,
    paddingVertical: 10,
  },
  mainWithoutTrailing: { paddingRight: ROW_PADDING - 1 },
  texts: { flex: 1 },
  // The value wraps under the label when both do not fit one line.
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: { flexShrink: 1 },
});
