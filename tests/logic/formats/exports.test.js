import { EXPORT_START, exportXml } from '../../../bench/exportXml';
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

test('the text export keeps tags as text, on one line each', () => {
    const members = makeTracks([{ title: '=1+1', artist: 'a\tb\r\nc', durationMs: 3_600_999 }, {}]);
    expect(finish(groupsText([members], () => ({ members, keeper: members[0] })))).toBe(
        "Group 1\tKEEP\t'=1+1\ta b c\tFirst\t60:00\tdead\nGroup 1\tDUP\tTide\tBand\tFirst\t3:20\tdead\n",
    );
});
