import { CreateSheet } from '@Components/CreateSheet';
import { Touchable } from '@Components/Touchable';
import { CREATE_BUTTON_SIZE, RADIUS } from '@Constants/layout';
import { applyOpacity } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { getText } from '@Locales/getText';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

export function CreateButton(): ReactElement {
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const boxShadow = `0 0 16px ${applyOpacity(colors.primary, 0.65)}`;
  return (
    <>
      <Touchable
        aria-label={getText('common.create')}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, { backgroundColor: colors.primary, boxShadow }]}
      >
        <Plus size={26} color={colors.onPrimary} />
      </Touchable>
      {isSheetOpen && <CreateSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: CREATE_BUTTON_SIZE,
    height: CREATE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
