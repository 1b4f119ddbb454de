import { Chip } from '@Components/Chip';
import { Touchable } from '@Components/Touchable';
import { MIN_HIT_SIZE } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useOpenNotesLink } from '@Hooks/useOpenNotesLink';
import { getText } from '@Locales/getText';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Opens the link at the cursor. A tap on a link in the editor only moves the cursor. */
export function OpenLinkButton({ url }: { url: string }): ReactElement {
  const theme = useTheme();
  const openLink = useOpenNotesLink();
  return (
    <Touchable
      role="link"
      aria-label={getText('notes.link.open', { url })}
      onPress={() => openLink(url)}
      style={styles.hitArea}
    >
      <Chip size="large" icon={ExternalLink} label={url} hue={theme.hues[theme.id]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hitArea: {
    maxWidth: '100%',
    minHeight: MIN_HIT_SIZE,
    alignSelf: 'center',
    justifyContent: 'flex-end',
  },
});
