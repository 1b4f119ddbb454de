import { useServices } from '@Contexts/ServicesContext';
import { useStores } from '@Contexts/StoresContext';
import { parseLinkUrl } from '@Domain/notesLink';
import { getText } from '@Locales/getText';
import { useCallback } from 'react';

/** Returns a function that opens a link outside the app, if notes allow its scheme. */
export function useOpenNotesLink(): (url: string) => void {
  const { externalApps } = useServices();
  const { messages } = useStores();
  return useCallback(
    (url) => {
      const allowedUrl = parseLinkUrl(url);
      if (allowedUrl === null) {
        messages.showMessage(getText('notes.link.unsupported'));
        return;
      }
      messages.reportFailure(getText('notes.link.openFailed'), externalApps.openUrl(allowedUrl));
    },
    [externalApps, messages],
  );
}
