import { MIN_HIT_SIZE, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useIsLargeText } from '@Hooks/useIsLargeText';
import { getText } from '@Locales/getText';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { ProBadge } from './ProBadge';
import { Touchable } from './Touchable';

const MAX_LARGE_SEGMENTS_PER_LINE = 3;

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Shown in place of `label`, which screen readers still read. */
  icon?: LucideIcon;
  hasProBadge?: boolean;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  onSelect,
  disabled,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const isGrid = useIsLargeText() && segments.length > MAX_LARGE_SEGMENTS_PER_LINE;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      <View style={[styles.track, { backgroundColor: colors.surface }]} />
      {segments.map((segment) => (
        <SegmentButton
          key={segment.value}
          segment={segment}
          isSelected={segment.value === selectedValue}
          isHalfWidth={isGrid}
          disabled={disabled}
          onPress={() => onSelect(segment.value)}
        />
      ))}
    </View>
  );
}

interface SegmentButtonProps {
  segment: Segment<string>;
  isSelected: boolean;
  isHalfWidth: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function SegmentButton({
  segment,
  isSelected,
  isHalfWidth,
  disabled,
  onPress,
}: SegmentButtonProps): ReactElement {
  const { colors } = useTheme();
  const { label, icon: Icon, hasProBadge } = segment;
  const color = isSelected ? colors.text : colors.textSecondary;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={hasProBadge ? getText('common.proHint') : undefined}
      disabled={disabled}
      onPress={onPress}
      style={[styles.hitArea, isHalfWidth && styles.halfWidth]}
    >
      <View style={[styles.segment, isSelected && { backgroundColor: colors.surfaceRaised }]}>
        {Icon ? (
          <Icon size={20} color={color} />
        ) : (
          <AppText variant="label" color={color}>
            {label}
          </AppText>
        )}
        {hasProBadge && <ProBadge style={Icon && styles.cornerBadge} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Segments wrap onto a second line when large text does not fit one.
  group: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 3 },
  track: { position: 'absolute', top: 3, right: 0, bottom: 3, left: 0, borderRadius: RADIUS.sheet },
  hitArea: { flexGrow: 1, minHeight: MIN_HIT_SIZE, paddingVertical: 6 },
  halfWidth: { minWidth: '50%' },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
  },
  cornerBadge: { position: 'absolute', top: -6, right: -4 },
});
