import { useStores } from '@Contexts/StoresContext';

/** Returns a function that shows the document picker and then previews the picked file. */
export function useImportFile(): () => void {
  return useStores().receivedFiles.pickFile;
}
