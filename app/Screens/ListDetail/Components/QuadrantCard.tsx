import { getAccessibilityActionProps } from '@Components/accessibilityActions';
import { AppText } from '@Components/AppText';
import { Checkbox } from '@Components/Checkbox';
import { Touchable } from '@Components/Touchable';
import { MIN_HIT_SIZE, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { Task } from '@Domain/list';
import { getQuadrant, QUADRANTS } from '@Domain/quadrant';
import { getText } from '@Locales/getText';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TaskActions } from '../hooks/useTaskActions';
import { PANE_MAX_FONT_SCALE } from '../quadrantStyles';

interface QuadrantCardProps {
  task: Task;
  isLifted?: boolean;
  actions: TaskActions;
}

export const QuadrantCard = memo(function QuadrantCard({
  task,
  isLifted,
  actions,
}: QuadrantCardProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isLifted ? colors.surfaceRaised : colors.background;
  const accessibilityActionProps = getAccessibilityActionProps(
    QUADRANTS.filter((quadrant) => quadrant !== getQuadrant(task)).map((quadrant) => ({
      name: quadrant,
      label: getText('listDetail.quadrants.moveTo', {
        quadrant: getText(`listDetail.quadrants.${quadrant}.title`),
      }),
      onActivate: () => actions.moveToQuadrant(task.id, quadrant),
    })),
  );

  return (
    <View style={[styles.card, { backgroundColor }]}>
      <Checkbox
        label={task.title}
        isChecked={task.done}
        size={19}
        onChange={(isDone) => actions.toggleTask(task, isDone)}
        style={styles.checkbox}
      />
      <Touchable
        aria-label={task.title}
        onPress={() => actions.openTask(task.id)}
        style={styles.content}
        {...accessibilityActionProps}
      >
        <AppText
          variant="label"
          isSecondary={task.done}
          numberOfLines={3}
          maxFontSizeMultiplier={PANE_MAX_FONT_SCALE}
        >
          {task.title}
        </AppText>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.tile },
  // Above the title, which would otherwise cover part of the hit area.
  checkbox: { marginHorizontal: -4, zIndex: 1 },
  content: {
    flex: 1,
    minHeight: MIN_HIT_SIZE,
    justifyContent: 'center',
    paddingVertical: 9,
    paddingRight: 6,
  },
});
