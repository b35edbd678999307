import { EXPORT_END, EXPORT_START, exportXml } from '../../../bench/exportXml';
import { readLibraryExport } from '../../../src/formats/libraryExport/readLibraryExport';
import { groupsText } from '../../../src/formats/textExport';
import { finish, makeTracks } from '../../support/tracks';

const XML = exportXml(makeTracks([{ title: 'Salt & Été', filePath: '/Music/a+b c.mp3' }]));
const read = (content) => {
    const bytes = new Uint8Array(Buffer.from(content));
    const source = { size: bytes.length, read: async (at, length) => bytes.subarray(at, at + length) };
    return readLibraryExport(source, async () => undefined);
};

test.each([
    XML,
    `\uFEFF${XML.replace(/\n/g, '\r\n')}`,
    XML.replace('file:///', 'file://localhost/').replace('00Z', '00'),
])('an export reads the same however it was saved (%#)', async (xml) => {
    expect((await read(xml)).entries).toMatchObject([
        { title: 'Salt & Été', location: '/Music/a+b c.mp3', dateAdded: '2020-01-01T00:00:00.000Z' },
    ]);
});

test.each([
    ['is empty', ''],
    ['is not XML', 'Name\tArtist\n'],
    ['cut off', XML.slice(0, -20)],
    ['not UTF-8', Buffer.from(`\uFEFF${XML}`, 'utf16le')],
    ['damaged', XML.replace('</string>', '')],
    ['no tracks section', '<plist><dict/></plist>'],
    ['32 levels', EXPORT_START + '<array>'.repeat(40)],
    ['more than 1 MB', XML.replace('Salt', 'x'.repeat(2 ** 20))],
])('a refusal names its cause: %s', (cause, content) => expect(read(content)).rejects.toThrow(cause));

test('a file over 1 GB is refused before any of it is read', async () => {
    const source = { size: 2 ** 30 + 1, read: jest.fn() };
    await expect(readLibraryExport(source, async () => undefined)).rejects.toThrow('more than 1 GB');
    expect(source.read).not.toHaveBeenCalled();
});

test('500,000 tracks are read, and one more is refused without reading on', async () => {
    const entries = (count) => EXPORT_START + '<dict/>'.repeat(count);
    expect((await read(entries(500_000) + EXPORT_END)).failed).toBe(500_000);
    await expect(read(`${entries(500_001)}</damaged>`)).rejects.toThrow('more than 500,000 tracks');
});

test('declared entities stay as they are written', async () => {
    const declared = '<!DOCTYPE plist [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;"><!ENTITY c SYSTEM "notes.txt">]>';
    const xml = XML.replace(/<!DOCTYPE.*/, declared).replace('Salt', '&b;&c;&lt;&#x1F3B5;<![CDATA[<&amp;]]>');
    expect((await read(xml)).entries[0].title).toBe('&b;&c;<🎵<&amp; & Été');
});

test('missing values get their defaults, an unreadable number fails its entry, and playlists add nothing', async () => {
    const playlists = '<key>Playlists</key><array><dict><key>Name</key><string>Mix</string></dict></array>';
    const { entries, failed } = await read(
        `${EXPORT_START}<key>1</key><dict><key>Track Type</key><string>URL</string></dict>` +
            `<key>2</key><dict><key>Play Count</key><integer>many</integer></dict></dict>${playlists}</dict></plist>`,
    );
    expect(entries).toMatchObject([{ title: '', inCloud: true, playCount: 0, durationMs: 0, dateAdded: null }]);
    expect(failed).toBe(1);
});

test('the text export keeps tags as text, on one line each', () => {
    const members = makeTracks([{ title: '=1+1', artist: 'a\tb\r\nc', durationMs: 3_600_999 }, {}]);
    expect(finish(groupsText([members], () => ({ members, keeper: members[0] })))).toBe(
        "Group 1\tKEEP\t'=1+1\ta b c\tFirst\t60:00\tdead\nGroup 1\tDUP\tTide\tBand\tFirst\t3:20\tdead\n",
    );
});
