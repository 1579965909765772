import fs from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {NativeModules} from 'react-native';

import {CachesDirectoryPath, read} from './standIns/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./standIns/fileSystem'),
);

const shareSheet = jest.fn();
const picker = {pick: jest.fn(), keepLocalCopy: jest.fn()};
NativeModules.RNShare = {getConstants: () => ({}), open: shareSheet};
NativeModules.RNDocumentPicker = picker;

const {createFile} = require('services/native/files/createFile');
const {pickFile} = require('services/native/files/pickFile');

const backup = {name: 'a.json', mimeType: 'application/json', encoding: 'utf8'};

const leftovers = () =>
  fs
    .readdirSync(CachesDirectoryPath, {recursive: true})
    .filter(path => path !== 'transfers');

async function share(description, ...pieces) {
  const file = await createFile(description);
  for (const piece of pieces) {
    await file.append(piece);
  }
  await file.share();
  return fileURLToPath(shareSheet.mock.lastCall[0].urls[0]);
}

function offer(text, size: number | null = Buffer.byteLength(text)) {
  picker.pick.mockResolvedValue([{uri: 'content://documents/7', size}]);
  picker.keepLocalCopy.mockImplementation(async ({files: [{fileName}]}) => {
    if (text === '') {
      return [{status: 'error', copyError: 'No data was copied'}];
    }
    const path = join(fs.mkdtempSync(`${CachesDirectoryPath}/`), fileName);
    fs.writeFileSync(path, text);
    return [{status: 'success', localUri: pathToFileURL(path).href}];
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  shareSheet.mockResolvedValue({success: true});
  fs.mkdirSync(CachesDirectoryPath, {recursive: true});
});
afterEach(() => fs.rmSync(CachesDirectoryPath, {recursive: true}));

describe('an outgoing file', () => {
  test('holds its pieces in order and outlives the share sheet', async () => {
    const path = await share(backup, '["Zoë",', '"佐藤"]');
    expect(fs.readFileSync(path, 'utf8')).toBe('["Zoë","佐藤"]');
    expect(shareSheet.mock.lastCall[0].type).toBe('application/json');
  });

  test('is binary when its pieces are base64', async () => {
    const path = await share({...backup, encoding: 'base64'}, 'iVBORw==');
    expect([...fs.readFileSync(path)]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  });

  test.each([
    ['Łódź #1 100%.csv', 'Łódź #1 100%.csv'],
    ['../U16/U18: who?.csv', '..-U16-U18- who-.csv'],
  ])('named %s arrives as %s', async (name, expected) => {
    const path = await share({...backup, name}, 'x');
    expect(basename(path)).toBe(expected);
    expect(fs.readFileSync(path, 'utf8')).toBe('x');
  });

  test('is no error when the share sheet is closed', async () => {
    shareSheet.mockResolvedValue({success: false});
    const file = await createFile(backup);
    await expect(file.share()).resolves.toBeUndefined();
  });

  test('leaves nothing once discarded, even twice', async () => {
    const file = await createFile(backup);
    await file.append('half');
    await file.discard();
    await file.discard();
    expect(leftovers()).toEqual([]);
  });

  test('clears away an old file, but not a recent one of the same name', async () => {
    const old = await share(backup, 'old');
    const recent = await share(backup, 'recent');
    const longAgo = new Date('2020-01-01');
    fs.utimesSync(dirname(old), longAgo, longAgo);
    await share(backup, 'new');
    expect(fs.existsSync(old)).toBe(false);
    expect(fs.readFileSync(recent, 'utf8')).toBe('recent');
  });
});

describe('a picked file', () => {
  test('is null when the picker is cancelled', async () => {
    picker.pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
    expect(await pickFile()).toBeNull();
  });

  test('rejects when the picker fails', async () => {
    picker.pick.mockRejectedValue({code: 'NULL_PRESENTER'});
    await expect(pickFile()).rejects.toEqual({code: 'NULL_PRESENTER'});
  });

  test('has a size before it is copied', async () => {
    offer('a film', 4e9);
    expect((await pickFile()).bytes).toBe(4e9);
    expect(picker.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('is measured, unread, when its provider gives no size', async () => {
    offer('Zoë', null);
    const file = await pickFile();
    expect(file.bytes).toBe(4);
    expect(read).not.toHaveBeenCalled();
    expect(await file.readText()).toBe('Zoë');
    expect(leftovers()).toEqual([]);
  });

  test('reads as no text when it is empty', async () => {
    offer('');
    expect(await (await pickFile()).readText()).toBe('');
  });

  test.each([0, 1, 2, 3])(
    'keeps four-byte characters whole across pieces, at offset %i',
    async offset => {
      const text = 'x'.repeat(offset) + '🏐'.repeat(2 ** 18);
      offer(text);
      const file = await pickFile();
      expect((await file.readText()) === text).toBe(true);
      expect(read.mock.calls.length).toBeGreaterThan(1);
      expect(leftovers()).toEqual([]);
    },
  );

  test('rejects when it cannot be copied', async () => {
    offer('{}');
    picker.keepLocalCopy.mockResolvedValue([
      {status: 'error', copyError: 'Disk full'},
    ]);
    await expect((await pickFile()).readText()).rejects.toThrow('Disk full');
  });

  test('leaves no copy when it cannot be read', async () => {
    offer('{}');
    read.mockRejectedValueOnce(new Error('EIO'));
    await expect((await pickFile()).readText()).rejects.toThrow('EIO');
    expect(leftovers()).toEqual([]);
  });
});
