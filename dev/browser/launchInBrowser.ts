import { createDeviceLifecycle } from '@Services/Lifecycle/deviceLifecycle';
import { createDeviceLocalization } from '@Services/Localization/deviceLocalization';
import { createElement } from 'react';
import { createFakeServices, type FakeServices } from '../createFakeServices';
import type { FakeNode } from '../fakeFileTree';
import { createFakeStorage } from '../fakeStorage';
import { IframeEditorView } from '../IframeEditorView';
import { createLauncher, type Launcher } from '../launcher';
import { restoreFakeBilling } from '../restoreFakeBilling';
import { adaptBrowserGestures } from './adaptBrowserGestures';
import { adaptBrowserPage } from './adaptBrowserPage';
import { applyFontScale } from './applyFontScale';
import { createBrowserFileExchange } from './browserFileExchange';
import { IndexedDbMap } from './IndexedDbMap';

declare global {
  interface Window {
    /** For browser tests, screenshots and benchmarks. */
    launcher: Launcher;
  }
}

/** Starts on fakes whose data persists, so that a page reload is a relaunch. */
export function launchInBrowser(): Launcher {
  adaptBrowserPage();
  adaptBrowserGestures();
  const fontScale = Number(new URLSearchParams(location.search).get('fontScale'));
  if (fontScale > 1) applyFontScale(fontScale);
  const fileNodes = new IndexedDbMap<FakeNode>();

  function createPersistentFakes(): FakeServices {
    return {
      ...createFakeServices(),
      billing: restoreFakeBilling(localStorage),
      fileExchange: createBrowserFileExchange(),
      keyValueStore: localStorage,
      localization: createDeviceLocalization(),
      storage: createFakeStorage(fileNodes),
      // The wrapper defers loading the editor's package until notes are opened.
      NotesEditorView: (props) => createElement(IframeEditorView, props),
    };
  }

  const launcher = createLauncher(() => {
    localStorage.clear();
    fileNodes.clear();
    return createPersistentFakes();
  });

  const fakes = createPersistentFakes();
  launcher.launchApp(fakes, fakes);
  createDeviceLifecycle().subscribeToPhase((phase) =>
    launcher.getFakes().lifecycle.setPhase(phase),
  );
  window.launcher = launcher;
  return launcher;
}
