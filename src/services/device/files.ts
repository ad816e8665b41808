import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";

import type { FileService, OutgoingFile } from "../types";

const OUTGOING_DIRECTORY_NAME = "outgoing";
// expo-document-picker copies each picked file into this subdirectory of the cache.
const PICKED_DIRECTORY_NAME = "DocumentPicker";

const UNIFORM_TYPE_IDENTIFIERS = { "image/png": "public.png", "application/json": "public.json" };

function writeCacheFile({ name, mimeType, content }: OutgoingFile): string {
  const file = new File(Paths.cache, OUTGOING_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content, { encoding: mimeType === "image/png" ? "base64" : "utf8" });
  return file.uri;
}

function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}

export const files: FileService = {
  async shareFile(file) {
    await shareAsync(writeCacheFile(file), { mimeType: file.mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[file.mimeType] });
  },

  async saveToPhotos(file) {
    const isWriteOnly = true;
    const permission = await requestPermissionsAsync(isWriteOnly, []);
    if (!permission.granted) return "denied";
    await Asset.create(writeCacheFile(file));
    return "saved";
  },

  async pickFile() {
    // Chat apps rename attachments and change their MIME type, so every type is accepted.
    const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },

  async clearCache() {
    deleteCacheDirectory(OUTGOING_DIRECTORY_NAME);
    deleteCacheDirectory(PICKED_DIRECTORY_NAME);
  },
};
