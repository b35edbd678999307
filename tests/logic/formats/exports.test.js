import { safeFileName } from '../../../src/formats/fileNames';
import { DETAILS_HEADER, detailsLine, groupLine } from '../../../src/formats/textExport';
import { makeTrack } from '../../support/tracks';

const track = makeTrack({
    artist: 'a\tb\r\nc',
    album: '"+1", 2',
    durationMs: 3_600_999,
    format: 'aac',
    sizeBytes: 5e9,
    cloudId: 'AB',
});
const listed = { track, title: '=1+1', group: 1, isDup: true };

test('the text export keeps tags as text, on one line each', () => {
    expect(groupLine(listed)).toBe(`Group 1\tDUP\t'=1+1\ta b c\t'"+1", 2\t60:00\tdead\n`);
});

test('the detailed list is a CSV whose text is guarded in the same way', () => {
    expect((DETAILS_HEADER + detailsLine({ ...listed, reason: 'Goes', location: '@a;b.m4a' })).split('\n')).toEqual([
        'group,mark,reason,title,artist,album,duration,status,format,bitRateKbps,sizeBytes,playCount,dateAdded,location,persistentId',
        `1,DUP,Goes,'=1+1,a b c,"'""+1"", 2",60:00,dead,aac,,5000000000,0,2020-01-01T00:00:00.000Z,"'@a;b.m4a",AB`,
        '',
    ]);
});

test('a name too long for a disk loses its middle', () => {
    const safe = safeFileName(`${'é'.repeat(150)} take 2.mp3`);
    expect([Buffer.byteLength(safe.normalize('NFD')) <= 255, /^é+…é+ take 2\.mp3$/.test(safe)]).toEqual([true, true]);
});
