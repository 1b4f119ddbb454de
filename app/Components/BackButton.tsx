import { getText } from '@Locales/getText';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={getText('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
