import { AgendaCard } from '@Components/AgendaCard';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

export function TodayCard(): ReactElement {
  const navigation = useNavigation();
  return <AgendaCard onPress={() => navigation.navigate('Today')} />;
}
