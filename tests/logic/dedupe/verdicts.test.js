import { planPurge } from '../../../src/dedupe/purgePlan';
import { isUnnamedTrack } from '../../../src/dedupe/standIns';
import { createJudge } from '../../../src/dedupe/verdicts';
import { CRITERIA } from '../../../src/types/search';
import { finish, makeTracks } from '../../support/tracks';

const FOLDER = { status: 'local', rootId: 'folder' };
const APP = { status: 'local', rootId: 'music' };
const COMPUTER = { onComputer: true, libraryId: 'L' };
const CLOUD = { status: 'cloud' };
const LOST = {};

/** The first track is starred. */
const judged = (list, choices) => {
    const group = { members: makeTracks(list), dependsOnCase: false };
    const search = { picks: ['t0'], rules: [], criteria: CRITERIA, keptIds: [], overrides: {}, ...choices };
    return [
        group,
        createJudge(search, { unreachableRootIds: new Set(['card']), queuedIds: new Set(), markedIds: new Set() }),
    ];
};
const fatesOf = (list, choices) => {
    const [group, judge] = judged(list, choices);
    return group.members
        .slice(1)
        .map(judge(group).fateOf)
        .map(({ reason, outcome }) => reason ?? outcome);
};

test.each([
    ['goes', FOLDER, FOLDER],
    ['goes', FOLDER, APP],
    ['goes', COMPUTER, COMPUTER],
    ['goes', COMPUTER, CLOUD],
    ['goes', CLOUD, LOST],
    ['goes', LOST, LOST],
    ['goes', { ...FOLDER, damaged: true }, LOST],
    ['goes', { ...CLOUD, appleMusic: true }, { ...CLOUD, appleMusic: true }],
    ['goes', { ...CLOUD, musicPlaylistIds: ['a', 'b'] }, { ...CLOUD, musicPlaylistIds: ['b'] }],
    ['goes', { ...CLOUD, trackNumber: 1 }, { ...CLOUD, trackNumber: 4, album: 'Hits' }],
    ['goes', { ...CLOUD, trackNumber: 1, album: '' }, { ...CLOUD, trackNumber: 4, album: '' }],
    ['goes', CLOUD, { ...CLOUD, trackNumber: 4, advisory: 'clean' }],
    ['otherPlace', CLOUD, FOLDER],
    ['otherPlace', COMPUTER, FOLDER],
    ['otherPlace', FOLDER, COMPUTER],
    ['otherPlace', COMPUTER, { ...COMPUTER, libraryId: 'M' }],
    ['keeperOnlyInApp', APP, FOLDER],
    ['keeperDamaged', { ...FOLDER, damaged: true }, FOLDER],
    ['keeperRented', { ...COMPUTER, appleMusic: true }, COMPUTER],
    ['inMusicPlaylist', { ...CLOUD, musicPlaylistIds: ['a'] }, { ...CLOUD, musicPlaylistIds: ['a', 'b'] }],
    ['otherTrack', { ...CLOUD, discNumber: 1 }, { ...CLOUD, discNumber: 2, album: 'FIRST' }],
    ['video', { ...CLOUD, video: true }, CLOUD],
    ['otherVersion', { ...CLOUD, advisory: 'clean' }, { ...CLOUD, advisory: 'explicit' }],
    ['unnamed', { ...CLOUD, title: 'Track 1', album: '' }, { ...CLOUD, title: 'Track 1' }],
    ['titleCut', { ...FOLDER, titleMayBeCut: true }, FOLDER],
])('%s: beside the keeper %j, %j', (fate, keeper, other) => {
    expect(fatesOf([keeper, other])).toEqual([fate]);
    expect(fatesOf([keeper, other], { overrides: { t1: 't0' } })).toEqual(['goes']);
    expect(fatesOf([keeper, other], { overrides: { t1: 'another keeper' } })).toEqual([fate]);
    expect(fatesOf([keeper, other], { keptIds: ['t1'] })).toEqual(['keptToo']);
});

test.each([
    ['keeperDamaged', { ...FOLDER, damaged: true }, CLOUD],
    ['keeperLost', LOST, CLOUD],
    ['unreachable', FOLDER, { ...FOLDER, rootId: 'card' }],
    ['keeperUnreachable', { ...FOLDER, rootId: 'card' }, FOLDER],
])('Remove anyway does not waive %s', (reason, keeper, other) => {
    expect(fatesOf([keeper, other], { overrides: { t1: 't0' } })).toEqual([reason]);
});

test('identical bytes waive a doubt, but not the place', () => {
    const same = { digest: '9:a', titleMayBeCut: true };
    expect(
        fatesOf([
            { ...FOLDER, ...same },
            { ...FOLDER, ...same },
            { ...FOLDER, ...same, digest: '9:b' },
        ]),
    ).toEqual(['goes', 'titleCut']);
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
    ['advisory', 'explicit', 'clean', 'otherVersion'],
])('where members disagree on %s and the keeper has none, those that have one stay', (field, a, b, reason) => {
    expect(fatesOf([CLOUD, { ...CLOUD, [field]: a }, { ...CLOUD, [field]: b }, CLOUD])).toEqual([
        reason,
        reason,
        'goes',
    ]);
    expect(fatesOf([CLOUD, { ...CLOUD, [field]: a }, { ...CLOUD, [field]: a }])).toEqual(['goes', 'goes']);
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
    '03 - AudioTrack 03|Audio CD',
    'Track No. 5|',
    'Untitled|Untitled',
    '07|',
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
    expect([isUnnamedTrack({ title, album }), isUnnamedTrack({ title, album: 'Low Tide' })]).toEqual([true, false]);
});

test.each(['Tracks of Salt', '1979', 'Fast Track', 'Untitled Love'])('%s is a real title', (title) => {
    expect(isUnnamedTrack({ title, album: '' })).toBe(false);
});

test.each([
    ['poorerKeepers', 1, { bitRateKbps: 128 }, { bitRateKbps: 320 }],
    ['poorerKeepers', 1, { format: 'aac' }, { format: 'alac' }],
    ['poorerKeepers', 0, { format: 'flac' }, { format: 'alac' }],
    ['differing', 1, {}, { title: 'Ebb' }],
    ['differing', 1, {}, { artist: 'Other' }],
    ['differing', 1, {}, { durationMs: 210_001 }],
    ['differing', 0, {}, { title: 'TIDE', durationMs: 210_000 }],
])('the plan counts %s as %d for %j and %j', (warning, count, keeper, other) => {
    const [group, judge] = judged([
        { ...COMPUTER, ...keeper },
        { ...COMPUTER, ...other },
    ]);
    expect(finish(planPurge([group], judge))).toMatchObject({ [warning]: count, going: { kinds: { computer: 1 } } });
});
