import { createJudge } from '../../../src/dedupe/judging/verdicts';
import { findMatches } from '../../../src/dedupe/matching/findMatches';
import { planPurge } from '../../../src/dedupe/purging/purgePlan';
import { DEFAULT_SEARCH } from '../../../src/types/search';
import { makeTracks, finish, idsOf } from '../../support/tracks';

const local = (fields) => ({ status: 'local', source: 'file', rootId: 'folder', ...fields });
const cloud = (fields) => ({ status: 'cloud', ...fields });
const lost = (fields) => ({ status: 'dead', ...fields });
const waiving = (...risks) => ({ waivers: { t1: { keeperId: 't0', risks } } });

/** The ids counted under each topic, when the first track is the keeper. */
const countedFor = (list, { marked = [], ...choices } = {}) => {
    const tracks = makeTracks(list);
    const search = {
        ...DEFAULT_SEARCH,
        criteria: ['title', 'artist'],
        picks: ['t0'],
        rules: [],
        keptIds: [],
        waivers: {},
        unskippedSetIds: ['set'],
        ...choices,
    };
    const library = {
        tracks,
        playlists: [],
        musicDeletions: [],
        intentionalSets: [{ id: 'set', trackIds: marked }],
        unreachableRootIds: new Set(),
    };
    const judge = createJudge(search, library);
    const { groups } = finish(findMatches(tracks, search, new Set())).ignoringCase;
    const { counted } = finish(planPurge({ search, groups, judge, library }));
    return Object.fromEntries(Object.entries(counted).map(([topic, all]) => [topic, idsOf(all)]));
};

const MP3 = local({ format: 'mp3', bitRateKbps: 32 });
const WAV = local({ format: 'wav', bitRateKbps: 1411, damaged: true });

test.each([
    ['a plain copy', [local(), local()], {}, {}],
    [
        'a lower bit rate, once for its keeper',
        [MP3, local({ bitRateKbps: 320 }), local({ bitRateKbps: 64 })],
        {},
        { poorerKeeper: ['t0'] },
    ],
    [
        'a lossy keeper of a lossless copy',
        [local({ format: 'aac' }), local({ format: 'flac' })],
        {},
        { poorerKeeper: ['t0'] },
    ],
    ['a keeper of unknown quality', [local(), local({ format: 'flac', bitRateKbps: 900 })], {}, {}],
    ['a better copy that is damaged', [MP3, WAV], {}, {}],
    [
        'a wav that may only be silent',
        [MP3, { ...WAV, mayBeSilence: true }],
        {},
        { poorerKeeper: ['t0'], unsure: ['t1'] },
    ],
    ['a lost copy, which has nothing to lose', [MP3, lost({ bitRateKbps: 320, album: 'Live' })], {}, {}],
    [
        'a poorer second keeper',
        [cloud(), MP3, local({ bitRateKbps: 320 })],
        {},
        { otherPlace: ['t1'], poorerKeeper: ['t1'] },
    ],
    ['a song left only in the cloud', [cloud(), local()], waiving('otherPlace'), { cloudOnly: ['t0'] }],
    ['a song that was only in the cloud before', [cloud(), cloud()], {}, {}],
    [
        'a song of which another file remains',
        [cloud(), local(), local()],
        { ...waiving('otherPlace'), keptIds: ['t2'] },
        { keptToo: ['t2'] },
    ],
    [
        'another album apart from other unsure copies',
        [local(), local({ album: 'Live', durationMs: 1 }), local({ durationMs: 201_000 })],
        {},
        { fromOtherAlbum: ['t1'], unsure: ['t2'] },
    ],
    [
        'a waived doubt that only a third member raises',
        [local(), local({ advisory: 'explicit' }), local({ advisory: 'clean' })],
        waiving('otherAdvisory'),
        { unsure: ['t1'], otherAdvisory: ['t2'] },
    ],
    ['a copy marked intentional', [local(), local(), local()], { marked: ['t0', 't1'] }, { intentional: ['t1'] }],
    [
        'a better spelling, only in the fields compared',
        [local({ title: 'TIDE' }), local(), local({ title: 'TIDE', album: 'first' }), local({ title: 'TIDE ' })],
        {},
        { betterSpelled: ['t1'] },
    ],
    ['a worse spelling', [local(), local({ title: 'TIDE' })], {}, {}],
    [
        'a better spelling on a poorer or damaged copy',
        [local({ title: 'TIDE', bitRateKbps: 320 }), MP3, local({ damaged: true })],
        {},
        {},
    ],
    ['a group with no keeper, once', [local(), local(), local()], { picks: [] }, { noKeeper: ['t0'] }],
])('the plan counts rightly: %s', (_, tracks, choices, expected) => {
    expect(countedFor(tracks, choices)).toEqual(expected);
});
