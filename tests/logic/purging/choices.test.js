// Keep too, Remove anyway and the stars, and the finer points of the fates that they act on.
import { isDup } from '../../../src/dedupe/judging/fates';
import { togglePick } from '../../../src/dedupe/judging/keepers';
import { toggleKept } from '../../../src/dedupe/judging/verdicts';
import { planWaiver } from '../../../src/dedupe/judging/waivers';
import { runAtOnce } from '../../../src/utils/steps';
import { makeTracks } from '../../support/tracks';
import { verdictOn, waiving } from '../../support/verdicts';

const COMPUTER = { onComputer: true, libraryId: 'L' };
const APP = { status: 'local', rootId: 'music' };
const CLOUD = { status: 'cloud' };

test.each([
    ['goes', [CLOUD, CLOUD], {}, [], ['x', 't1']],
    ['is queued', [CLOUD, CLOUD], {}, ['t1'], ['x', 't1']],
    ['is kept too', [CLOUD, CLOUD], { keptIds: ['x', 't1'] }, [], ['x']],
    ['stays for a reason', [CLOUD, APP], {}, [], ['x']],
    ['is removed anyway', [CLOUD, APP], waiving('otherPlace'), [], ['x', 't1']],
    ['stays for a lost keeper', [{}, CLOUD], { picks: ['t0'] }, [], ['x']],
])('Keep too on a track that %s changes at most its own choice', (_, list, choices, queued, keptIds) => {
    const { members, search, verdict } = verdictOn(list, { keptIds: ['x'], ...choices }, queued);
    expect(toggleKept(search.keptIds, verdict, members[1])).toEqual(keptIds);
});

test.each([
    ['no waiver', {}, ['otherPlace']],
    ['one for this keeper', waiving('rated').waivers, ['rated', 'otherPlace']],
    ['one for another keeper', { t1: { keeperId: 'z', risks: ['rated'] } }, ['otherPlace']],
])('Remove anyway on a track with %s adds only the reason shown, and only for that track', (_, waivers, risks) => {
    const { members, search, verdict } = verdictOn([CLOUD, APP, COMPUTER], { waivers });
    const results = { search, groups: [{ members }], judge: () => verdict };
    expect(runAtOnce(planWaiver(results, 'otherPlace', members[1])).waivers).toEqual({ t1: { keeperId: 't0', risks } });
});

test('Remove all anyway takes only the rows that show its reason, and counts the copies that go with them', () => {
    const { members, search, verdict } = verdictOn([CLOUD, APP, APP, { ...CLOUD, loved: true }, CLOUD]);
    const results = { search, groups: [{ members }], judge: () => verdict };
    const waiver = { keeperId: 't0', risks: ['otherPlace'] };
    expect(runAtOnce(planWaiver(results, 'otherPlace'))).toEqual({
        waivers: { t1: waiver, t2: waiver },
        count: 1,
        followers: 1,
    });
});

test('Remove all anyway frees no copy that it did not count', () => {
    const alias = (volume) => ({
        ...COMPUTER,
        loved: true,
        aliasCount: 1,
        sizeBytes: 9,
        filePath: `/Volumes/${volume}/a/b/c.mp3`,
    });
    const goingAfterWaiver = (list) => {
        const { members, search, verdict, library } = verdictOn(list);
        const { waivers, count, followers } = runAtOnce(
            planWaiver({ search, groups: [{ members }], judge: () => verdict, library }, 'rated'),
        );
        const after = verdictOn(list, { waivers });
        return {
            counted: count + followers,
            going: after.members.filter((track) => isDup(after.verdict.fateOf(track))).length,
        };
    };
    expect(goingAfterWaiver([COMPUTER, alias('A'), alias('B')])).toEqual({ counted: 1, going: 0 });
    expect(goingAfterWaiver([COMPUTER, alias('A'), { ...alias('B'), loved: false }])).toEqual({ counted: 2, going: 2 });
});

test('a star moves within its group, is released by a second tap, and leaves other groups alone', () => {
    const members = makeTracks([CLOUD, CLOUD]);
    expect(members.map((track) => togglePick(['x', 't0'], { members }, track))).toEqual([['x'], ['x', 't1']]);
});

const sharing = (fields, samePathCount = 1) => ({ ...COMPUTER, ...fields, samePathCount });

test.each([
    ["both are the app's copies", [APP, APP], {}, { outcome: 'goes' }],
    [
        'it is clean like the keeper, and a third is explicit',
        [
            { ...CLOUD, advisory: 'clean' },
            { ...CLOUD, advisory: 'clean' },
            { ...CLOUD, advisory: 'explicit' },
        ],
        {},
        { outcome: 'goes' },
    ],
    [
        'the keeper is unnamed',
        [
            { ...CLOUD, title: 'Track 1', album: '' },
            { ...CLOUD, album: '' },
        ],
        {},
        { reason: 'unnamed' },
    ],
    ['the keeper is lost', [{}, CLOUD], { picks: ['t0'] }, { reason: 'keeperLost', canOverride: false }],
    [
        'it is kept too, and shares a path',
        [COMPUTER, sharing({})],
        { keptIds: ['t1'] },
        { reason: 'keptToo', canOverride: true },
    ],
    [
        'it is in doubt, and shares a path',
        [COMPUTER, sharing({ video: true })],
        {},
        { reason: 'samePath', canOverride: false },
    ],
    ['its keeper is lost, and it shares a path', [{}, sharing({})], { picks: ['t0'] }, { reason: 'keeperLost' }],
    ['one of two that share its path stays', [COMPUTER, sharing({}, 2), sharing({}, 2)], {}, { reason: 'samePath' }],
    ['it is lost, and once shared a path', [COMPUTER, { samePathCount: 1 }], {}, { outcome: 'goes' }],
])("the second track's fate when %s", (_, list, choices, fate) => {
    const { members, verdict } = verdictOn(list, choices);
    expect(verdict.fateOf(members[1])).toMatchObject(fate);
    expect(isDup(verdict.fateOf(members[1]))).toBe(fate.outcome === 'goes');
});
