import { Row } from '@Components/Row';
import { RowGroup } from '@Components/RowGroup';
import { ScreenHeader } from '@Components/ScreenHeader';
import { ScreenLayout } from '@Components/ScreenLayout';
import { ScreenScrollView } from '@Components/ScreenScrollView';
import { SectionHeader } from '@Components/SectionHeader';
import { useStores } from '@Contexts/StoresContext';
import { getText } from '@Locales/getText';
import type { TabScreenProps } from '@Routes/routeParams';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ArchiveRow } from './Components/ArchiveRow';
import { ProCard } from './Components/ProCard';
import { ReminderHelpRows } from './Components/ReminderHelpRows';
import { RestorePurchaseRow } from './Components/RestorePurchaseRow';
import { StorageLocationRow } from './Components/StorageLocationRow';
import { ThemeSettings } from './Components/ThemeSettings';
import { WidgetListRow } from './Components/WidgetListRow';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { archive } = useStores();
  return (
    <ScreenLayout>
      <ScreenHeader title={getText('common.tabs.Settings')} />
      <ScreenScrollView>
        <ProCard />
        <ReminderHelpRows />
        <View>
          <SectionHeader title={getText('settings.theme')} />
          <ThemeSettings />
        </View>
        <View>
          <SectionHeader title={getText('settings.filesAndWidgets')} />
          <RowGroup>
            <StorageLocationRow />
            <WidgetListRow />
            <ArchiveRow operation="export" icon={Share} onStart={() => void archive.exportData()} />
            <ArchiveRow
              operation="restore"
              icon={ArchiveRestore}
              onStart={() => void archive.restoreData()}
            />
            <Row
              icon={Trash}
              label={getText('settings.recentlyDeleted')}
              hasChevron
              onPress={() => navigation.navigate('RecentlyDeleted')}
            />
          </RowGroup>
        </View>
        <RowGroup>
          <RestorePurchaseRow />
          <Row
            icon={ShieldCheck}
            label={getText('settings.about.title')}
            hasChevron
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
