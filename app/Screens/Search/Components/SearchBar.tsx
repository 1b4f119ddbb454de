import { BackButton } from '@Components/BackButton';
import { IconButton } from '@Components/IconButton';
import { MIN_HIT_SIZE, RADIUS, SCREEN_MARGIN } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useTextInputProps } from '@Hooks/useTextInputProps';
import { getText } from '@Locales/getText';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

interface SearchBarProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchBar({ query, onChange }: SearchBarProps): ReactElement {
  const { colors } = useTheme();
  const themeProps = useTextInputProps('body', 'medium');
  return (
    <View style={styles.bar}>
      <BackButton />
      <View style={[styles.field, { backgroundColor: colors.surface }]}>
        <Search size={18} color={colors.textSecondary} />
        <TextInput
          {...themeProps}
          role="searchbox"
          aria-label={getText('search.label')}
          placeholder={getText('search.placeholder')}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={onChange}
          style={[themeProps.style, styles.input]}
        />
        {query !== '' && (
          <IconButton
            icon={X}
            variant="plain"
            label={getText('search.clear')}
            onPress={() => onChange('')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingLeft: 13,
    paddingRight: SCREEN_MARGIN,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADIUS.pill,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_HIT_SIZE, paddingLeft: 8 },
});
