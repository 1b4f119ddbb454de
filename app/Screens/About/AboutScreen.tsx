import { AppIcon } from '@Components/AppIcon';
import { AppText } from '@Components/AppText';
import { BackButton } from '@Components/BackButton';
import { Row } from '@Components/Row';
import { RowGroup } from '@Components/RowGroup';
import { ScreenHeader } from '@Components/ScreenHeader';
import { ScreenLayout } from '@Components/ScreenLayout';
import { ScreenScrollView } from '@Components/ScreenScrollView';
import { getText } from '@Locales/getText';
import Archive from 'lucide-react-native/icons/archive';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lock from 'lucide-react-native/icons/lock';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import appJson from '../../../app.json';

const TOPICS = [
  { name: 'account', icon: UserRoundX },
  { name: 'collection', icon: EyeOff },
  { name: 'files', icon: FolderOpen },
  { name: 'lock', icon: Lock },
  { name: 'backup', icon: Archive },
] as const;

export function AboutScreen(): ReactElement {
  return (
    <ScreenLayout>
      <ScreenHeader title={getText('settings.about.title')} leading={<BackButton />} />
      <ScreenScrollView>
        <View style={styles.identity}>
          <AppIcon size={72} />
          <AppText variant="display" style={styles.name}>
            {getText('common.appName')}
          </AppText>
          <AppText variant="caption" isSecondary>
            {getText('settings.about.version', { version: appJson.expo.version })}
          </AppText>
        </View>
        <RowGroup>
          {TOPICS.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              label={getText(`settings.about.${name}.title`)}
              description={getText(`settings.about.${name}.description`)}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" isSecondary isCentered style={styles.credits}>
          {getText('settings.about.credits')}
        </AppText>
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: 16 },
  name: { marginTop: 12 },
  credits: { padding: 16 },
});
