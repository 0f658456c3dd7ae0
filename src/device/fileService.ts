import type * as DocumentPicker from 'expo-document-picker';
import type * as FileSystem from 'expo-file-system';
import type * as Sharing from 'expo-sharing';

import type { FileFormat, FileService, OutgoingFile, PickedFile } from '../services/files';
import { createTaskQueue } from '../storage/createTaskQueue';
import { buildFileName } from './buildFileName';

const OUTPUT_DIRECTORY_NAME = 'shared-files';

/** For Android. iOS derives the type from the extension. */
const MIME_TYPES: Record<FileFormat, string> = {
  html: 'text/html',
  json: 'application/json',
  pgn: 'application/x-chess-pgn',
};

interface FileLibraries {
  documentPicker: Pick<typeof DocumentPicker, 'getDocumentAsync'>;
  fileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>;
  sharing: Pick<typeof Sharing, 'shareAsync'>;
}

/** Uses a handle, because on iOS an appending `File.write` raises a native exception on a full disk. */
async function writeChunks(file: FileSystem.File, chunks: OutgoingFile['chunks']): Promise<void> {
  const encoder = new TextEncoder();
  const handle = file.open();
  try {
    for await (const chunk of chunks) {
      await handle.writeBytes(encoder.encode(chunk));
    }
  } finally {
    handle.close();
  }
}

export function createFileService(
  { documentPicker, fileSystem, sharing }: FileLibraries,
  platform: string,
): FileService {
  // Android rejects a share while another is open.
  const enqueueTask = createTaskQueue();

  async function shareFile({ baseName, format, chunks }: OutgoingFile): Promise<void> {
    // The receiving app may read a file after the sheet closes, so the next share deletes it.
    const outputDirectory = new fileSystem.Directory(fileSystem.Paths.cache, OUTPUT_DIRECTORY_NAME);
    if (outputDirectory.exists) {
      outputDirectory.delete();
    }
    const file = new fileSystem.File(outputDirectory, buildFileName(baseName, format));
    file.create({ intermediates: true });
    try {
      await writeChunks(file, chunks);
    } catch (error) {
      file.delete();
      throw error;
    }
    await sharing.shareAsync(file.uri, { mimeType: MIME_TYPES[format] });
  }

  async function pickFile(): Promise<PickedFile | null> {
    // Providers disagree on the MIME types of .json and .pgn, so the caller judges the content.
    const result = await documentPicker.getDocumentAsync({
      type: '*/*',
      // Android would copy on the main thread, before the caller can refuse a large file.
      copyToCacheDirectory: platform !== 'android',
    });
    const asset = result.assets?.[0];
    if (asset === undefined) {
      return null;
    }
    const file = new fileSystem.File(asset.uri);
    // Some Android providers omit the size.
    const sizeBytes = asset.size ?? (await file.bytes()).length;
    return { name: asset.name, sizeBytes, readBytes: () => file.bytes() };
  }

  return { shareFile: (file) => enqueueTask(() => shareFile(file)), pickFile };
}
