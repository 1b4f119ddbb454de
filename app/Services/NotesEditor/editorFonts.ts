import { BricolageGrotesque_400Regular } from '@expo-google-fonts/bricolage-grotesque/400Regular';
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Asset } from 'expo-asset';
import { EDITOR_FONT_FAMILY } from './editorCss';

const FONT_FACES = [
  { weight: 400, moduleId: BricolageGrotesque_400Regular },
  { weight: 700, moduleId: BricolageGrotesque_700Bold },
];

/** A WebView cannot use the app's loaded fonts, so its page gets the font assets as data URLs. */
export async function loadEditorFontCss(
  readBase64: (uri: string) => Promise<string>,
): Promise<string> {
  const rules = FONT_FACES.map(async ({ weight, moduleId }) => {
    const asset = await Asset.fromModule(moduleId).downloadAsync();
    const base64 = await readBase64(asset.localUri ?? asset.uri);
    return `@font-face {
      font-family: ${EDITOR_FONT_FAMILY};
      font-weight: ${weight};
      src: url(data:font/ttf;base64,${base64});
    }`;
  });
  return (await Promise.all(rules)).join('\n');
}
