import { createFileService } from './fileService';

const REPORT = { baseName: 'Ana / Ben', format: 'html', chunks: ['<p>', '½-½', '</p>'] };
const REPORT_URI = 'file:///cache/shared-files/Ana-Ben.html';
const PICKED_URI = 'file:///cache/DocumentPicker/5f1c.pgn';

/** Creates the part of expo-file-system that the service uses, on a map from URI to text. */
function createFakeFileSystem(textByUri) {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    listUris() {
      return [...textByUri.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      this.listUris().forEach((uri) => textByUri.delete(uri));
    }
  }
  class File extends Entry {
    create() {
      if (this.exists) throw new Error(`${this.uri} already exists`);
      textByUri.set(this.uri, '');
    }
    open() {
      const buffers = [];
      return {
        writeBytes: async (bytes) => void buffers.push(bytes),
        close: () => textByUri.set(this.uri, Buffer.concat(buffers).toString('utf8')),
      };
    }
    async bytes() {
      return Buffer.from(textByUri.get(this.uri));
    }
  }
  return { File, Directory: Entry, Paths: { cache: new Entry('file:///cache') } };
}

function createFixture(platform = 'ios') {
  const textByUri = new Map();
  const shareAsync = jest.fn(async () => {});
  const getDocumentAsync = jest.fn(async () => ({ canceled: true, assets: null }));
  const service = createFileService(
    {
      documentPicker: { getDocumentAsync },
      fileSystem: createFakeFileSystem(textByUri),
      sharing: { shareAsync },
    },
    platform,
  );

  function selectDocument(text) {
    textByUri.set(PICKED_URI, text);
    const asset = { name: 'club.pgn', uri: PICKED_URI, mimeType: 'text/plain', lastModified: 0 };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  }

  return { service, textByUri, shareAsync, getDocumentAsync, selectDocument };
}

async function* generateFailingChunks() {
  yield '{';
  throw new Error('database is locked');
}

describe('shareFile', () => {
  it('writes the chunks in order as UTF-8', async () => {
    const { service, textByUri } = createFixture();

    await service.shareFile(REPORT);

    expect(textByUri.get(REPORT_URI)).toBe('<p>½-½</p>');
  });

  it('opens the share sheet with the MIME type of the format', async () => {
    const { service, shareAsync } = createFixture();

    await service.shareFile(REPORT);

    expect(shareAsync).toHaveBeenCalledWith(REPORT_URI, { mimeType: 'text/html' });
  });

  it('deletes the file of the previous share', async () => {
    const { service, textByUri } = createFixture();
    await service.shareFile({ ...REPORT, baseName: 'Previous' });

    await service.shareFile(REPORT);

    expect([...textByUri.keys()]).toEqual([REPORT_URI]);
  });

  it('does not start a share while the previous sheet is open', async () => {
    const { service, shareAsync } = createFixture();
    shareAsync.mockReturnValue(new Promise(() => {}));

    service.shareFile(REPORT);
    service.shareFile(REPORT);
    await new Promise(setImmediate);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it('rejects when a chunk cannot be produced', async () => {
    const { service } = createFixture();

    const result = service.shareFile({ ...REPORT, chunks: generateFailingChunks() });

    await expect(result).rejects.toThrow('database is locked');
  });

  it('deletes a partly written file', async () => {
    const { service, textByUri } = createFixture();

    await Promise.allSettled([service.shareFile({ ...REPORT, chunks: generateFailingChunks() })]);

    expect(textByUri.size).toBe(0);
  });

  it('shares again after a failure', async () => {
    const { service, shareAsync } = createFixture();
    shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));

    await Promise.allSettled([service.shareFile(REPORT), service.shareFile(REPORT)]);

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });
});

describe('pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    expect(await createFixture().service.pickFile()).toBeNull();
  });

  it.each([
    { platform: 'ios', copyToCacheDirectory: true },
    { platform: 'android', copyToCacheDirectory: false },
  ])(
    'sets copyToCacheDirectory to $copyToCacheDirectory on $platform',
    async ({ platform, copyToCacheDirectory }) => {
      const { service, getDocumentAsync } = createFixture(platform);

      await service.pickFile();

      expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory });
    },
  );

  it("reports the provider's size without reading the file", async () => {
    const { service, getDocumentAsync } = createFixture('android');
    const asset = { name: 'video.mp4', uri: 'content://media/document/7', size: 2_000_000_000 };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await service.pickFile()).toMatchObject({ sizeBytes: 2_000_000_000 });
  });

  it('reports the size when the provider omits it', async () => {
    const { service, selectDocument } = createFixture();
    selectDocument('½-½');

    expect(await service.pickFile()).toMatchObject({ name: 'club.pgn', sizeBytes: 5 });
  });

  it('reads the bytes of the picked file', async () => {
    const { service, selectDocument } = createFixture();
    selectDocument('e4');

    const file = await service.pickFile();

    expect([...(await file.readBytes())]).toEqual([0x65, 0x34]);
  });
});
