// CI cannot compile the iOS widgets, so these tests compare their source with the TypeScript side.
import { buildTheme, type Theme } from '@Constants/theme';
import { THEME_IDS } from '@Domain/themeId';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createWidgetSnapshot } from '../../tests/support/widgetFixtures';
import { getWidgetContent } from '../../tests/support/widgetStates';

function readSwiftFile(fileName: string) {
  return readFileSync(path.join(__dirname, '../../targets/widgets', fileName), 'utf8');
}

describe('Snapshot.swift', () => {
  const snapshot = createWidgetSnapshot();

  function getFieldNames(structName: string) {
    const [struct] = readSwiftFile('Snapshot.swift').match(`struct ${structName}\\b[^}]*`);
    return [...struct.matchAll(/let (\w+):/g)].map(([, fieldName]) => fieldName);
  }

  it.each([
    ['WidgetSnapshot', snapshot],
    ['TimelineItem', snapshot.tasks[0]],
    ['WidgetState', { ...snapshot.tasks[0].state, ...snapshot.tasks.at(-1).state }],
    ['WidgetMessage', snapshot.tasks.at(-1).state.message],
    ['TasksContent', getWidgetContent(snapshot.tasks)],
    ['TaskRow', getWidgetContent(snapshot.tasks).rows[0]],
    ['CountdownsContent', getWidgetContent(snapshot.countdowns)],
    ['CountdownRow', getWidgetContent(snapshot.countdowns).rows[0]],
    ['HabitsContent', getWidgetContent(snapshot.habits)],
    ['HabitRow', getWidgetContent(snapshot.habits).rows[0]],
  ])('declares the published fields of %s', (structName, publishedValue) => {
    expect(getFieldNames(structName).sort()).toEqual(Object.keys(publishedValue).sort());
  });
});

describe('Theme.swift', () => {
  const source = readSwiftFile('Theme.swift').replaceAll('0x', '#');
  const lightTheme = buildTheme('blue', 'light');
  const darkTheme = buildTheme('blue', 'dark');

  function formatColor(selectColor: (theme: Theme) => string) {
    return `Color(light: ${selectColor(lightTheme)}, dark: ${selectColor(darkTheme)})`;
  }

  it.each(['background', 'text', 'textSecondary'])('has the %s color of the app', (name) => {
    expect(source).toContain(`let ${name} = ${formatColor(({ colors }) => colors[name])}`);
  });

  it.each(THEME_IDS)('has the %s tint of the app', (themeId) => {
    expect(source).toContain(
      `.${themeId}: return ${formatColor(({ hues }) => hues[themeId].foreground)}`,
    );
  });

  it.each(THEME_IDS)('has the %s gradient of the app', (themeId) => {
    const { fill, gradientEnd } = lightTheme.hues[themeId];

    expect(source).toContain(`.${themeId}: return (${fill}, ${gradientEnd})`);
  });
});
