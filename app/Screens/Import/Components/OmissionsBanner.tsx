import { Banner } from '@Components/Banner';
import type { Omission } from '@Domain/import/importedList';
import { getText } from '@Locales/getText';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

export function OmissionsBanner({ counts }: { counts: Map<Omission, number> }): ReactNode {
  if (counts.size === 0) return null;
  const lines = [...counts].map(([omission, count]) =>
    getText(`importing.omissions.${omission}`, { count }),
  );
  return (
    <Banner
      icon={Info}
      title={getText('importing.omissionsTitle')}
      description={lines.join('\n')}
    />
  );
}
