import { madeUpLibrary, SHAPES } from '../../../bench/madeUpLibrary';
import { createNodeFiles } from '../../../scripts/node/nodeFiles';
import { openEngine } from '../../../src/services/engine';
import { createMemoryStore } from '../../../src/services/storage/memoryStore';
import { DEFAULT_RULES, DEFAULT_SEARCH } from '../../../src/types/search';
import { idsOf } from '../../support/tracks';

const searched = async () => {
    const store = createMemoryStore();
    await store.put('tracks', madeUpLibrary(30_000, SHAPES.typical));
    const engine = await openEngine(store, createNodeFiles('unused'));
    await engine.commands.search(DEFAULT_SEARCH);
    await engine.searching.applyFilter(DEFAULT_RULES, false);
    return { ...engine, groups: (await engine.searching.results()).groups };
};

afterEach(() => jest.restoreAllMocks());

test('a plan that waits for one regrouping gets the result of the next', async () => {
    const { commands, groups } = await searched();
    // Every slice of time is used up at once, so a regrouping is still under way when the next change comes.
    let now = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (now += 20));
    await commands.deleteTracks(idsOf(groups[0].members));
    const plan = commands.planPurge();
    await commands.markIntentional(groups[1]);
    await commands.deleteTracks(idsOf(groups[2].members));
    expect((await plan).shownCount).toBe(groups.length - 3);
});

test('a regrouping that fails leaves no old groups, and fails the plan', async () => {
    const { commands, searching, groups } = await searched();
    jest.spyOn(searching, 'match').mockImplementationOnce(() => {
        throw new Error('Out of memory');
    });
    await commands.deleteTracks(idsOf(groups[0].members));
    await expect(commands.planPurge()).rejects.toThrow('Out of memory');
    expect(searching.state.getState()).toMatchObject({ matches: null, failure: { message: 'Out of memory' } });
    await commands.search(DEFAULT_SEARCH);
    expect((await commands.planPurge()).shownCount).toBe(groups.length - 1);
});
