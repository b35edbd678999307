import { isUnnamedTrack } from '../../../src/dedupe/judging/standIns';
import { verdictOn, waiving } from '../../support/verdicts';

const FOLDER = { status: 'local', rootId: 'folder' };
const APP = { status: 'local', rootId: 'music' };
const COMPUTER = { onComputer: true, libraryId: 'L' };
const CLOUD = { status: 'cloud' };
const LOST = {};

/** The fates of all but the first track, which is starred. */
const fatesOf = (list, choices, queued) => {
    const { members, verdict } = verdictOn(list, { picks: ['t0'], ...choices }, queued);
    return members
        .slice(1)
        .map(verdict.fateOf)
        .map(
            ({ reason, outcome, keeper = members[0] }) =>
                reason ?? (keeper === members[0] ? outcome : `for ${keeper.id}`),
        );
};

test.each([
    ['goes', FOLDER, FOLDER],
    ['goes', FOLDER, APP],
    ['goes', COMPUTER, COMPUTER],
    ['goes', COMPUTER, CLOUD],
    ['goes', CLOUD, LOST],
    ['goes', LOST, LOST],
    ['goes', { ...FOLDER, damaged: true }, LOST],
    ['goes', { ...CLOUD, ownership: 'appleMusic' }, { ...CLOUD, ownership: 'appleMusic' }],
    ['goes', { ...CLOUD, musicPlaylistIds: ['a', 'b'] }, { ...CLOUD, musicPlaylistIds: ['b'] }],
    ['goes', { ...CLOUD, trackNumber: 1 }, { ...CLOUD, trackNumber: 4, album: 'Hits' }],
    ['otherTrack', { ...CLOUD, trackNumber: 1, album: '' }, { ...CLOUD, trackNumber: 4, album: '' }],
    ['goes', CLOUD, { ...CLOUD, trackNumber: 4, advisory: 'clean' }],
    ['goes', CLOUD, { ...CLOUD, discNumber: 1 }],
    ['goes', { ...CLOUD, trackNumber: 'a1', version: 'LIVE' }, { ...CLOUD, trackNumber: 'A1', version: 'Live' }],
    ['goes', { ...FOLDER, damaged: true, mayBeSilence: true }, { ...FOLDER, damaged: true, mayBeSilence: true }],
    ['goes', { ...CLOUD, loved: true }, { ...CLOUD, loved: true, ownership: 'protected' }],
    ['goes', { ...FOLDER, source: 'file', readByFormat: 2 }, FOLDER],
    ['goes', CLOUD, { readByFormat: 2 }],
    ['keeperDamaged', { ...FOLDER, damaged: true, mayBeSilence: true }, { ...FOLDER, damaged: true }],
    ['keeperNotOwned', { ...COMPUTER, ownership: 'protected' }, COMPUTER],
    ['keeperNotOwned', { ...CLOUD, ownership: 'notInLibrary' }, { ...CLOUD, ownership: 'appleMusic' }],
    ['rated', CLOUD, { ...CLOUD, loved: true }],
    ['rated', { ...CLOUD, stars: 1 }, { ...CLOUD, stars: 5 }],
    ['rated', { ...CLOUD, stars: 2 }, { ...CLOUD, loved: true }],
    ['rated', { ...CLOUD, loved: true }, { ...CLOUD, stars: 1 }],
    ['goes', { ...CLOUD, stars: 3 }, { ...CLOUD, stars: 3 }],
    ['rated', CLOUD, { ...CLOUD, loved: null, readByFormat: 3 }],
    ['goes', { ...CLOUD, loved: null, readByFormat: 3 }, { ...CLOUD, readByFormat: 3 }],
    ['awaitsImport', { ...CLOUD, loved: null, readByFormat: 3 }, { ...CLOUD, stars: 1 }],
    ['awaitsImport', { ...CLOUD, stars: 5 }, { ...CLOUD, loved: null, readByFormat: 3 }],
    ['otherIsrc', { ...FOLDER, isrc: 'AAAAA0000001' }, { ...FOLDER, isrc: 'AAAAA0000002' }],
    ['goes', FOLDER, { ...FOLDER, isrc: 'AAAAA0000002' }],
    ['surround', { ...FOLDER, surround: true }, FOLDER],
    ['awaitsImport', { ...CLOUD, readByFormat: 2 }, CLOUD],
    ['awaitsImport', CLOUD, { ...CLOUD, readByFormat: 1 }],
    ['otherVolume', COMPUTER, { ...COMPUTER, aliasCount: 1 }],
    ['otherTrack', CLOUD, { ...CLOUD, discNumber: 2 }],
    ['otherTrack', { ...CLOUD, trackNumber: '1-03' }, { ...CLOUD, trackNumber: '2-03' }],
    ['otherVersion', CLOUD, { ...CLOUD, subtitle: 'Demo' }],
    ['otherVersion', { ...CLOUD, version: 'Live' }, { ...CLOUD, version: 'Demo' }],
    ['speech', { ...FOLDER, speech: true }, FOLDER],
    ['otherPlace', CLOUD, FOLDER],
    ['otherPlace', COMPUTER, FOLDER],
    ['otherPlace', FOLDER, COMPUTER],
    ['otherPlace', COMPUTER, { ...COMPUTER, libraryId: 'M' }],
    ['keeperOnlyInApp', APP, FOLDER],
    ['keeperDamaged', { ...FOLDER, damaged: true }, FOLDER],
    ['keeperNotOwned', { ...COMPUTER, ownership: 'appleMusic' }, COMPUTER],
    ['inMusicPlaylist', { ...CLOUD, musicPlaylistIds: ['a'] }, { ...CLOUD, musicPlaylistIds: ['a', 'b'] }],
    ['otherTrack', { ...CLOUD, discNumber: 1 }, { ...CLOUD, discNumber: 2, album: 'FIRST' }],
    ['video', { ...CLOUD, video: true }, CLOUD],
    ['otherAdvisory', { ...CLOUD, advisory: 'clean' }, { ...CLOUD, advisory: 'explicit' }],
    ['unnamed', { ...CLOUD, title: 'Track 1', album: '' }, { ...CLOUD, title: 'Track 1' }],
    ['textCut', { ...FOLDER, textMayBeCut: true }, FOLDER],
    ['otherAdvisory', { ...CLOUD, advisory: 'clean' }, { ...CLOUD, advisory: 'explicit', album: 'Hits' }],
    ['unnamed', CLOUD, { ...CLOUD, title: 'Track 1' }],
    ['unnamed', { ...CLOUD, title: '07' }, { ...CLOUD, title: '07', album: '' }],
])('%s: beside the keeper %j, %j', (fate, keeper, other) => {
    expect(fatesOf([keeper, other])).toEqual([fate]);
    expect(fatesOf([keeper, other], waiving(fate))).toEqual(['goes']);
    expect(fatesOf([keeper, other], { waivers: { t1: { keeperId: 'another', risks: [fate] } } })).toEqual([fate]);
    expect(fatesOf([keeper, other], { keptIds: ['t1'] })).toEqual(['keptToo']);
});

test.each([
    ['keeperDamaged', { ...FOLDER, damaged: true }, CLOUD],
    ['keeperLost', LOST, CLOUD],
    ['unreachable', FOLDER, { ...FOLDER, rootId: 'card' }],
    ['keeperUnreachable', { ...FOLDER, rootId: 'card' }, FOLDER],
])('Remove anyway does not waive %s', (reason, keeper, other) => {
    expect(fatesOf([keeper, other], waiving(reason))).toEqual([reason]);
});

test('identical bytes waive a doubt, but not the place', () => {
    const same = { digest: '9:a', textMayBeCut: true };
    expect(
        fatesOf([
            { ...FOLDER, ...same },
            { ...FOLDER, ...same },
            { ...FOLDER, ...same, digest: '9:b' },
        ]),
    ).toEqual(['goes', 'textCut']);
    expect(
        fatesOf([
            { ...APP, ...same },
            { ...FOLDER, ...same },
        ]),
    ).toEqual(['keeperOnlyInApp']);
});

test.each([
    ['trackNumber', 1, 4, 'otherTrack'],
    ['discNumber', 1, 2, 'otherTrack'],
    ['advisory', 'explicit', 'clean', 'otherAdvisory'],
])('where members disagree on %s and the keeper has none, those that have one stay', (field, a, b, reason) => {
    expect(fatesOf([CLOUD, { ...CLOUD, [field]: a }, { ...CLOUD, [field]: b }, CLOUD])).toEqual([
        reason,
        reason,
        'goes',
    ]);
    expect(fatesOf([CLOUD, { ...CLOUD, [field]: a }, { ...CLOUD, [field]: a }])).toEqual(['goes', 'goes']);
});

test('an explicit and a clean copy on other albums both stay beside a keeper that is neither', () => {
    const copies = [
        { ...CLOUD, advisory: 'explicit', album: 'Hits' },
        { ...CLOUD, advisory: 'clean', album: 'Radio' },
    ];
    expect(fatesOf([CLOUD, ...copies])).toEqual(['otherAdvisory', 'otherAdvisory']);
    expect(fatesOf([{ ...CLOUD, advisory: 'clean' }, ...copies])).toEqual(['otherAdvisory', 'goes']);
});

test('two tracks of one album both stay when the keeper is from another', () => {
    const track = (album, trackNumber) => ({ ...CLOUD, album, trackNumber });
    expect(fatesOf([track('Hits', 7), track('First', 1), track('First', 4), track('Live', 2)])).toEqual([
        'otherTrack',
        'otherTrack',
        'goes',
    ]);
});

test.each([
    'Track 01|Unknown Album (4/3/2009 9:15:02 PM)',
    'track01|',
    '??? ??|',
    'Caf\ufffd|',
    '03 - AudioTrack 03|Audio CD',
    'Track No. 5|',
    'Untitled|Untitled',
    'Piste 2|Album inconnu',
    'Sans titre|',
    'Titel 04|Unbekanntes Album',
    'Ohne Titel|Audio-CD',
    'Pista 1|Álbum desconocido',
    'Sin título|',
    'Traccia 9|Album sconosciuto',
    'Faixa 10|Álbum desconhecido',
    'トラック ０１|不明なアルバム',
    '名称未設定|オーディオ CD',
])('%s is a stand-in', (names) => {
    const [title, album] = names.split('|');
    expect([isUnnamedTrack({ title, album }), isUnnamedTrack({ title, album: 'Low Tide' })]).toEqual([true, true]);
});

test.each(['Tracks of Salt', '1979', 'Fast Track', 'Untitled Love'])('%s is a real title', (title) => {
    expect(isUnnamedTrack({ title, album: '' })).toBe(false);
});

test.each(['07', '1-03', 'Title', 'Spur'])('%s names nothing, unless its album is named', (title) => {
    expect(['', 'Audio CD', 'Low Tide'].map((album) => isUnnamedTrack({ title, album }))).toEqual([true, true, false]);
});

test('Remove anyway waives only the reason shown, and the next then shows', () => {
    const list = [CLOUD, { ...COMPUTER, loved: true }];
    const fates = [[], ['otherPlace'], ['otherPlace', 'rated']].flatMap((risks) => fatesOf(list, waiving(...risks)));
    expect(fates).toEqual(['otherPlace', 'rated', 'goes']);
});

test.each([
    ['goes', 'Talk.mp3', { filePath: '/b/TALK 2.mp3' }],
    ['goes', 'Talk.mp3', { filePath: '/b/Talk.mp3' }],
    ['goes', 'Talk (1).mp3', { filePath: '/b/Talk.mp3' }],
    ['speech', 'Talk 1.mp3', { filePath: '/b/Talk 2.mp3' }],
    ['speech', 'Talk.mp3', { filePath: '/b/Talk.m4a' }],
    ['speech', 'Talk.mp3', { filePath: '/b/Talk.mp3', sizeBytes: 10 }],
    ['speech', 'Talk.mp3', { filePath: '/b/Talk.mp3', durationMs: 200_001 }],
    ['speech', 'Talk.mp3', { filePath: '/b/Talk.mp3', source: 'file' }],
])('%s: beside the episode %s, %j', (fate, name, other) => {
    const episode = { ...COMPUTER, speech: true, sizeBytes: 9, filePath: `/a/${name}` };
    expect(fatesOf([episode, { ...episode, ...other }])).toEqual([fate]);
});

test('two entries that may be one file go together, or else both stay', () => {
    const [mapped, shared] = ['/M:', '//nas/music'].map((root) => ({
        ...COMPUTER,
        filePath: `${root}/a/b/c.mp3`,
        aliasCount: 1,
    }));
    expect(fatesOf([COMPUTER, mapped, shared])).toEqual(['goes', 'goes']);
    expect(fatesOf([COMPUTER, mapped, shared], { keptIds: ['t2'] })).toEqual(['otherVolume', 'keptToo']);
    expect(fatesOf([COMPUTER, mapped, { ...shared, pathUsedBy: ['M'] }])).toEqual(['otherVolume', 'samePath']);
});

describe('copies that stay are compared with each other', () => {
    test.each([
        ["in Filter's order", [FOLDER, { ...FOLDER, playCount: 1 }, FOLDER], {}, ['for t2', 'otherPlace', 'for t2']],
        [
            'in import order without rules',
            [FOLDER, { ...FOLDER, playCount: 1 }],
            { rules: [] },
            ['otherPlace', 'for t1'],
        ],
        ['in each place', [FOLDER, COMPUTER, FOLDER, COMPUTER], {}, ['otherPlace', 'otherPlace', 'for t1', 'for t2']],
        [
            'but not with a damaged one',
            [1, 2].map(() => ({ ...FOLDER, damaged: true, digest: 'd' })),
            {},
            ['otherPlace', 'otherPlace'],
        ],
        ['nor with one out of reach', [{ ...FOLDER, rootId: 'card' }, FOLDER], {}, ['unreachable', 'otherPlace']],
        ['and one that is kept too stays', [FOLDER, FOLDER], { keptIds: ['t2'] }, ['otherPlace', 'keptToo']],
        ['and a waiver frees only its own copy', [FOLDER, FOLDER], waiving('otherPlace'), ['goes', 'otherPlace']],
        [
            'one that is kept too stands only for its own bytes',
            [{ ...FOLDER, digest: 'a' }, { ...FOLDER, digest: 'a' }, FOLDER],
            { keptIds: ['t1'] },
            ['keptToo', 'for t1', 'otherPlace'],
        ],
    ])('%s', (_, list, choices, fates) => expect(fatesOf([CLOUD, ...list], choices)).toEqual(fates));

    test('but not with a queued one', () => {
        const loved = { ...CLOUD, loved: true };
        expect(fatesOf([CLOUD, loved, loved], {}, ['t1'])).toEqual(['queued', 'rated']);
    });

    test('with the same result whichever is asked about first', () => {
        const list = Array.from({ length: 200 }, (_, index) => ({ ...CLOUD, trackNumber: 1 + ((index * 7) % 50) }));
        const [forwards, backwards] = [verdictOn(list), verdictOn(list)];
        expect([...backwards.members].reverse().map(backwards.verdict.fateOf).reverse()).toEqual(
            forwards.members.map(forwards.verdict.fateOf),
        );
    });

    test('a bounded number of times each in a group of 20,000, where the rest stay', () => {
        const many = (fieldsOf) => [CLOUD, ...Array.from({ length: 20_000 }, (_, index) => fieldsOf(index))];
        const staying = (fates) => fates.filter((fate) => !fate.startsWith('for')).length;
        expect(staying(fatesOf(many((index) => (index % 2 ? FOLDER : COMPUTER))))).toBe(2);

        const { members, verdict } = verdictOn(many((index) => ({ ...FOLDER, trackNumber: index + 1 })));
        let reads = 0;
        for (const track of members) Object.defineProperty(track, 'loved', { get: () => !++reads });
        expect(members.filter((track) => verdict.fateOf(track).outcome === 'goes')).toEqual([]);
        expect(reads).toBeLessThan(40 * members.length);
    });
});
