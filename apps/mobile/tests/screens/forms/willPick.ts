import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

/** For a test that mocks the document picker: the file that the user will choose. */
export function willPick(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ name, uri: file.uri }] });
}
