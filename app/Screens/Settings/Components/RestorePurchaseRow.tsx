import { Row } from '@Components/Row';
import { Spinner } from '@Components/Spinner';
import { SCREEN_MARGIN } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { getText } from '@Locales/getText';
import type { BillingFailure, RestoreOutcome } from '@Stores/proStore';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

function describeOutcome(outcome: Exclude<RestoreOutcome, 'cancelled'> | BillingFailure): string {
  if (outcome === 'restored') return getText('pro.unlockedTitle');
  return `${getText(`pro.notices.${outcome}.title`)}\n${getText(`pro.notices.${outcome}.description`)}`;
}

export function RestorePurchaseRow(): ReactElement {
  const { pro, messages } = useStores();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchase(): Promise<void> {
    setIsRestoring(true);
    const outcome = await pro.restorePurchase();
    setIsRestoring(false);
    if (outcome === 'cancelled') return;
    const canRetry = outcome === 'timeout' || outcome === 'unreachable';
    const retryAction = { label: getText('pro.tryAgain'), onPress: () => void restorePurchase() };
    messages.showMessage(describeOutcome(outcome), canRetry ? retryAction : undefined);
  }

  return (
    <Row
      icon={RotateCcw}
      label={getText('pro.restore')}
      disabled={isRestoring}
      trailing={isRestoring && <Spinner style={styles.spinner} />}
      onPress={() => void restorePurchase()}
    />
  );
}

const styles = StyleSheet.create({ spinner: { marginHorizontal: SCREEN_MARGIN } });
