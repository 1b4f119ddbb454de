import { FONT_FAMILY } from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import { splitByMatches } from '@Domain/searchText';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

interface HighlightedTextProps {
  text: string;
  terms: string[];
}

/** The children of an AppText, with each match highlighted. */
export function HighlightedText({ text, terms }: HighlightedTextProps): ReactNode {
  const { colors } = useTheme();
  const matchStyle = {
    fontFamily: FONT_FAMILY.bold,
    color: colors.accent,
    backgroundColor: colors.accentTint,
  };
  return splitByMatches(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={matchStyle}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}
