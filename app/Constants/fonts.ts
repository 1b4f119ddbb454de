import { BricolageGrotesque_400Regular } from '@expo-google-fonts/bricolage-grotesque/400Regular';
import { BricolageGrotesque_500Medium } from '@expo-google-fonts/bricolage-grotesque/500Medium';
import { BricolageGrotesque_600SemiBold } from '@expo-google-fonts/bricolage-grotesque/600SemiBold';
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { FONT_FAMILY } from './typography';

export const FONT_ASSETS = {
  [FONT_FAMILY.regular]: BricolageGrotesque_400Regular,
  [FONT_FAMILY.medium]: BricolageGrotesque_500Medium,
  [FONT_FAMILY.semiBold]: BricolageGrotesque_600SemiBold,
  [FONT_FAMILY.bold]: BricolageGrotesque_700Bold,
};
