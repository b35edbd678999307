// Keep too, Remove anyway and the stars, and the finer points of the fates that they act on.
import { togglePick } from '../../../src/dedupe/keepers';
import { createJudge, isDup, toggleFate } from '../../../src/dedupe/verdicts';
import { CRITERIA } from '../../../src/types/search';
import { makeTracks } from '../../support/tracks';

const COMPUTER = { onComputer: true, libraryId: 'L' };
const APP = { status: 'local', rootId: 'music' };
const CLOUD = { status: 'cloud' };
const RULES = [{ position: 1, field: 'playCount', direction: 'max' }];

/** The first track wins the tie, and so is the keeper. */
const verdictOn = (list, choices, queued = []) => {
    const members = makeTracks(list);
    const search = { picks: [], rules: RULES, criteria: CRITERIA, keptIds: [], overrides: {}, ...choices };
    const circumstances = { unreachableRootIds: new Set(), queuedIds: new Set(queued), markedIds: new Set(['other']) };
    return { members, search, verdict: createJudge(search, circumstances)({ members }) };
};

test.each([
    ['goes', [CLOUD, CLOUD], {}, [], { keptIds: ['x', 't1'] }],
    ['is queued', [CLOUD, CLOUD], {}, ['t1'], { keptIds: ['x', 't1'] }],
    ['is kept too', [CLOUD, CLOUD], { keptIds: ['x', 't1'] }, [], {}],
    ['stays for a reason', [CLOUD, APP], {}, [], { overrides: { y: 'z', t1: 't0' } }],
    ['is removed anyway', [CLOUD, APP], { overrides: { y: 'z', t1: 't0' } }, [], {}],
    ['stays for a lost keeper', [{}, CLOUD], { picks: ['t0'] }, [], {}],
])('turning round a track that %s changes its own choice and no other', (_, list, choices, queued, changed) => {
    const others = { keptIds: ['x'], overrides: { y: 'z' } };
    const { members, search, verdict } = verdictOn(list, { ...others, ...choices }, queued);
    expect(toggleFate(search, verdict, members[1])).toEqual({ ...others, ...changed });
});

test('a star moves within its group, is released by a second tap, and leaves other groups alone', () => {
    const members = makeTracks([CLOUD, CLOUD]);
    expect(members.map((track) => togglePick(['x', 't0'], { members }, track))).toEqual([['x'], ['x', 't1']]);
});

const sharing = (fields, ...samePathIds) => ({ ...COMPUTER, ...fields, samePathIds });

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
        [COMPUTER, sharing({}, 'x')],
        { keptIds: ['t1'] },
        { reason: 'keptToo', canOverride: true },
    ],
    [
        'it is in doubt, and shares a path',
        [COMPUTER, sharing({ video: true }, 'x')],
        {},
        { reason: 'samePath', canOverride: false },
    ],
    ['its keeper is lost, and it shares a path', [{}, sharing({}, 'x')], { picks: ['t0'] }, { reason: 'keeperLost' }],
    [
        'one of two that share its path stays',
        [COMPUTER, sharing({}, 't2', 'x'), sharing({}, 't1', 'x')],
        {},
        { reason: 'samePath' },
    ],
    ['it is lost, and once shared a path', [COMPUTER, { samePathIds: ['x'] }], {}, { outcome: 'goes' }],
])("the second track's fate when %s", (_, list, choices, fate) => {
    const { members, verdict } = verdictOn(list, choices);
    expect(verdict.fateOf(members[1])).toMatchObject(fate);
    expect(isDup(verdict.fateOf(members[1]))).toBe(fate.outcome === 'goes');
});
