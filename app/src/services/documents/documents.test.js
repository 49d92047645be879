// The phone's side, against stand-ins for the picker, the file system and other apps.
import { CERTIFICATE_LIMITS, readCertificate } from '@aptcal/core';
import { getDocumentAsync } from 'expo-document-picker';
import { openURL } from 'expo-linking';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { RANK, toPdf } from '../../../../core/testing/certificates';
import { openGovernmentApp } from './governmentApp';
import { pickPdf, sweepPickedCopies } from './picker';

const mockDisk = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Child {
    constructor(...parts) {
      this.uri = parts.join('/');
      this.name = parts.at(-1);
      this.size = mockDisk.get(this.uri)?.length;
    }
    paths = () => [...mockDisk.keys()].filter((path) => path.startsWith(this.uri));
    get exists() {
      return this.paths().length > 0;
    }
    bytes = async () => mockDisk.get(this.uri);
    delete = () => this.paths().forEach((path) => mockDisk.delete(path));
    list = () => this.paths().map((path) => new Child(this.uri, path.split('/')[2]));
  }
  const Paths = { cache: 'app/cache', document: { parentDirectory: 'app' } };
  return { File: Child, Directory: Child, Paths };
});

afterEach(() => {
  mockDisk.clear();
  jest.restoreAllMocks();
});

describe.each([
  ['ios', 'app/tmp/kr.aptcal.app-Inbox/a.pdf', false],
  ['android', 'app/cache/DocumentPicker/a.pdf', true],
])('on %s', (os, uri, copyToCacheDirectory) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
    mockDisk.set(uri, [1, 2, 3]).set('app/tmp/other', []).set('app/cache/other', []);
    getDocumentAsync.mockResolvedValue({ assets: [{ uri, size: null }] });
  });
  const OTHERS = ['app/tmp/other', 'app/cache/other'];

  test.each([
    [3, [1, 2, 3]],
    [2, null],
  ])('the copy is deleted, with a limit of %i bytes', async (limit, bytes) => {
    expect(await pickPdf(limit)).toEqual({ bytes });
    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: 'application/pdf',
      copyToCacheDirectory,
    });
    expect([...mockDisk.keys()]).toEqual(OTHERS);
  });

  test('a copy that was left behind is swept', async () => {
    await sweepPickedCopies();
    expect([...mockDisk.keys()]).toEqual(OTHERS);
  });
});

test('without 정부24 installed, its store page opens', async () => {
  openURL.mockRejectedValueOnce(new Error('No app')).mockResolvedValueOnce(true);
  await openGovernmentApp();
  expect(openURL.mock.calls.flat()).toEqual([
    'minwon24apk://',
    expect.stringContaining('apps.apple.com'),
  ]);
});

describe("pdf.js under Expo's polyfills", () => {
  const extract = (bytes, limits) =>
    require('./pdfPages').extractPages(bytes, { ...CERTIFICATE_LIMITS, ...limits });

  test('reads a Korean font that is not embedded, and leaves the globals as they were', async () => {
    const globals = () => [JSON.parse, JSON.stringify];
    const before = globals();
    const { pages } = await extract(toPdf(RANK));
    expect(readCertificate(pages, '2027-01-06').values.depositCount).toBe(83);
    expect(globals()).toEqual(before);
  });

  test("asks of structuredClone only what Expo's can do on a phone", async () => {
    require('./pdfPages');
    const clone = jest.spyOn(globalThis, 'structuredClone');
    const bytes = toPdf(RANK);
    const { pages } = await extract(bytes);
    expect(readCertificate(pages, '2027-01-06').values.depositCount).toBe(83);
    expect(clone).toHaveBeenCalled();
    // It throws on null options, and takes seconds to copy a large file.
    expect(clone.mock.calls.filter((call) => call.length > 1)).toEqual([]);
    const copiesFile = ([message]) => message.data?.data?.length === bytes.length;
    expect(clone.mock.calls.filter(copiesFile)).toEqual([]);
  });

  test('stops at its limits', async () => {
    expect(await extract(toPdf(RANK), { pieces: 3 })).toEqual({ failure: 'tooLong' });
    expect(await extract(toPdf(Array(20).fill(RANK[0])), { ms: 0 })).toEqual({
      failure: 'tooSlow',
    });
  });

  test('fuzz: a file with changed bytes is read or refused, and never hangs', async () => {
    const original = toPdf(RANK);
    const change = fc.tuple(fc.nat(original.length - 1), fc.nat(255));
    await fc.assert(
      fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 30 }), async (changes) => {
        const bytes = original.slice();
        for (const [index, byte] of changes) bytes[index] = byte;
        const { pages, failure } = await extract(bytes);
        const outcome = failure ? { failure } : readCertificate(pages, '2027-01-06');
        expect(outcome.kind ?? outcome.failure).toMatch(
          /^(rank|damaged|picture|otherDocument|noFields)$/,
        );
      }),
      { seed: 13, numRuns: 100 },
    );
  });
});
