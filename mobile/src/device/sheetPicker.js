import { getDocumentAsync } from 'expo-document-picker';

/**
 * Lets the user choose a file: `{uri, name, size, type}`, or null if they backed out. No type is ruled
 * out, because Android labels a CSV from WhatsApp or Drive in many ways.
 */
export async function pickSheet() {
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  if (canceled) return null;
  const [{ uri, name, size, mimeType }] = assets;
  return { uri, name, size, type: mimeType };
}
