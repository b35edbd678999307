import { keeperFinder, withPick } from '../../../src/dedupe/keepers';
import { makeTracks } from '../../support/tracks';

const keeperAmong = (list, rules, picks = []) => {
    const parsed = rules.map((rule, index) => {
        const [field, direction] = rule.split(':');
        return { position: index + 1, field, direction };
    });
    const { track, chosenBy } = keeperFinder({ picks, rules: parsed })({ members: makeTracks(list) });
    return `${track?.id ?? 'none'} by ${chosenBy}`;
};

test.each([
    ['playCount', [5, 9, 1]],
    ['dateAdded', ['2015-06-01T00:00:00.000Z', '2021-01-01T00:00:00.000Z', '2009-12-31T00:00:00.000Z']],
    ['bitRateKbps', [256, 1411, 96]],
    ['durationMs', [200_500, 201_000, 200_000]],
    ['sizeBytes', [9e6, 5e9, 8e5]],
])('the highest and the lowest %s', (field, values) => {
    const list = values.map((value) => ({ [field]: value }));
    expect(keeperAmong(list, [`${field}:max`])).toBe('t1 by rule');
    expect(keeperAmong(list, [`${field}:min`])).toBe('t2 by rule');
});

test('later rules break ties, and then import order does', () => {
    const list = [
        { playCount: 1, bitRateKbps: 320 },
        ...[128, 256, 256].map((bitRateKbps) => ({ playCount: 2, bitRateKbps })),
    ];
    expect(keeperAmong(list, ['playCount:max'])).toBe('t1 by rule');
    expect(keeperAmong(list, ['playCount:max', 'bitRateKbps:max', 'sizeBytes:min'])).toBe('t2 by rule');
});

test.each(['bitRateKbps', 'sizeBytes'])('a missing %s ranks last for max and first for min', (field) => {
    expect(keeperAmong([{}, { [field]: 0 }], [`${field}:max`])).toBe('t1 by rule');
    expect(keeperAmong([{ [field]: 0 }, {}], [`${field}:min`])).toBe('t1 by rule');
});

test('dead tracks compete only when all are dead', () => {
    expect(keeperAmong([{ playCount: 9 }, { status: 'cloud' }], ['playCount:max'])).toBe('t1 by rule');
    expect(keeperAmong([{ playCount: 9 }, {}], ['playCount:max'])).toBe('t0 by rule');
});

test('one pick beats the rules, two leave no keeper, and a new pick clears only its rivals', () => {
    const list = [{}, {}, { playCount: 9 }];
    expect(keeperAmong(list, [])).toBe('none by nobody');
    expect(keeperAmong(list, ['playCount:max'], ['t1'])).toBe('t1 by hand');
    expect(keeperAmong(list, ['playCount:max'], ['t0', 't1'])).toBe('none by rivals');
    const members = makeTracks(list);
    expect(withPick(['t0', 'elsewhere', 't1'], { members }, members[2])).toEqual(['elsewhere', 't2']);
});
