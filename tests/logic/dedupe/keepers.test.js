import { createRanking, togglePick } from '../../../src/dedupe/judging/keepers';
import { makeTracks } from '../../support/tracks';

const keeperAmong = (list, rules, picks = [], queued = []) => {
    const parsed = rules.map((rule, index) => {
        const [field, direction] = rule.split(':');
        return { position: index + 1, field, direction };
    });
    const members = makeTracks(list);
    const { track, chosenBy } = createRanking(
        { picks, rules: parsed, criteria: ['title', 'artist'] },
        new Set(queued),
        members,
    ).chooseKeeper(members);
    return `${track?.id ?? 'none'} by ${chosenBy.field ?? chosenBy}`;
};

test.each([
    ['playCount', [5, 9, 1]],
    ['dateAdded', ['2015-06-01T00:00:00.000Z', '2021-01-01T00:00:00.000Z', '2009-12-31T00:00:00.000Z']],
    ['bitRateKbps', [256, 1411, 96]],
    ['durationMs', [200_500, 201_000, 200_000]],
    ['sizeBytes', [9e6, 5e9, 8e5]],
])('the highest and the lowest %s', (field, values) => {
    const list = values.map((value) => ({ [field]: value }));
    expect(keeperAmong(list, [`${field}:max`])).toBe(`t1 by ${field}`);
    expect(keeperAmong(list, [`${field}:min`])).toBe(`t2 by ${field}`);
});

test('later rules break ties, and then import order does', () => {
    const list = [
        { playCount: 1, bitRateKbps: 320 },
        ...[128, 256, 256].map((bitRateKbps) => ({ playCount: 2, bitRateKbps })),
    ];
    expect(keeperAmong(list, ['playCount:max'])).toBe('t1 by tie');
    expect(keeperAmong(list, ['playCount:max', 'bitRateKbps:max', 'sizeBytes:min'])).toBe('t2 by tie');
    expect(keeperAmong(list.slice(0, 3), ['playCount:max', 'bitRateKbps:max'])).toBe('t2 by bitRateKbps');
});

test.each(['bitRateKbps', 'sizeBytes'])('a missing %s ranks last for max and first for min', (field) => {
    expect(keeperAmong([{}, { [field]: 0 }], [`${field}:max`])).toBe(`t1 by ${field}`);
    expect(keeperAmong([{ [field]: 0 }, {}], [`${field}:min`])).toBe(`t1 by ${field}`);
});

test('a computer entry competes with the rest, a damaged file only if nothing is whole, a lost track last and a queued one never', () => {
    const [lost, damaged] = [{ playCount: 9 }, { status: 'local', damaged: true, playCount: 8 }];
    const [cloud, computer] = [{ status: 'cloud' }, { onComputer: true, playCount: 1 }];
    expect(keeperAmong([lost, damaged, cloud, computer], ['playCount:max'])).toBe('t3 by playCount');
    expect(keeperAmong([lost, damaged, cloud], ['playCount:max'], [], ['t2'])).toBe('t1 by default');
    expect(keeperAmong([{}, lost], ['playCount:max'])).toBe('t1 by playCount');
    expect(keeperAmong([cloud, cloud], ['playCount:max'], [], ['t0', 't1'])).toBe('none by allQueued');
});

test('Own file first prefers a file, then an owned cloud track, to an Apple Music item that is downloaded', () => {
    const list = [{ onComputer: true, ownership: 'appleMusic' }, { status: 'cloud' }, { onComputer: true }];
    expect(keeperAmong(list, ['ownership:max'])).toBe('t2 by ownership');
    expect(keeperAmong(list.slice(0, 2), ['ownership:max'])).toBe('t1 by ownership');
});

test('one pick beats the rules, two leave no keeper, and a new pick clears only its rivals', () => {
    const list = [{}, {}, { playCount: 9 }];
    expect(keeperAmong(list, [])).toBe('none by nobody');
    expect(keeperAmong(list, ['playCount:max'], ['t1'])).toBe('t1 by hand');
    expect(keeperAmong(list, ['playCount:max'], ['t0', 't1'])).toBe('none by rivals');
    const members = makeTracks(list);
    expect(togglePick(['t0', 'elsewhere', 't1'], { members }, members[2])).toEqual(['elsewhere', 't2']);
    expect(togglePick(['t0', 't1'], { members }, members[1])).toEqual(['t1']);
    expect(togglePick(['t1'], { members }, members[1])).toEqual([]);
});

test.each([
    ['ownership', [{ ownership: 'notInLibrary' }, { ownership: 'appleMusic' }, { ownership: 'protected' }, {}]],
    [
        'use',
        [
            {},
            { playCount: 9 },
            { stars: 1 },
            { stars: 5 },
            { loved: true },
            { loved: true, stars: 1 },
            { musicPlaylistIds: ['a'] },
            { musicPlaylistIds: ['a', 'b'] },
        ],
    ],
])('by %s each of %j beats those before it', (field, list) => {
    for (let last = 1; last < list.length; last++)
        expect(keeperAmong(list.slice(0, last + 1), [`${field}:max`])).toBe(`t${last} by ${field}`);
});
