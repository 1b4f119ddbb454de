import { EmptyState } from '@Components/EmptyState';
import { getText } from '@Locales/getText';
import Check from 'lucide-react-native/icons/check';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function NoOpenTasks({ hasDoneTasks }: { hasDoneTasks: boolean }): ReactElement {
  const stateName = hasDoneTasks ? 'allDone' : 'empty';
  return (
    <View style={styles.container}>
      <EmptyState
        title={getText(`listDetail.${stateName}.title`)}
        description={getText(`listDetail.${stateName}.description`)}
        icon={hasDoneTasks ? PartyPopper : PenLine}
        badgeIcon={hasDoneTasks ? Check : Plus}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: 28 } });
