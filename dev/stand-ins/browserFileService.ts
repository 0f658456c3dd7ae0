import { buildFileName } from '../../src/device/buildFileName';
import type { FileService, OutgoingFile, PickedFile } from '../../src/services/files';

async function downloadFile({ baseName, format, chunks }: OutgoingFile): Promise<void> {
  const parts: string[] = [];
  for await (const chunk of chunks) {
    parts.push(chunk);
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts));
  link.download = buildFileName(baseName, format);
  link.click();
  URL.revokeObjectURL(link.href);
}

async function chooseFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (file === undefined) {
    return null;
  }
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** A browser has no share sheet for local files, so sharing is a download. */
export const browserFileService: FileService = { shareFile: downloadFile, pickFile: chooseFile };
