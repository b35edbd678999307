import * as fc from 'fast-check';
import { plainSearch } from '../../../bench/plainSearch';
import { createNodeFiles } from '../../../scripts/node/nodeFiles';
import { openNodeSql } from '../../../scripts/node/nodeSql';
import { openEngine } from '../../../src/services/engine';
import { openSqliteStore } from '../../../src/services/storage/sqliteStore';
import { libraries, searchOptions, SEED } from '../../support/arbitraries';
import { idsOf } from '../../support/tracks';

const seen = async ({ searching }) => {
    const { groups, judge } = await searching.results();
    return groups.map((group) => ({ ids: idsOf(group.members), keeper: judge(group).keeper.track?.id }));
};

test('switches at any point equal a fresh search, and switching back or relaunching keeps the keepers', () =>
    fc.assert(
        fc.asyncProperty(
            libraries,
            searchOptions,
            fc.array(fc.tuple(fc.nat(30), fc.boolean())),
            async (tracks, options, switches) => {
                const store = await openSqliteStore(openNodeSql(':memory:'));
                await store.put('tracks', tracks);
                const engine = await openEngine(store, createNodeFiles('unused'));
                const { searching } = engine;
                const pending = [engine.commands.search(options)];
                for (const [ticks, setting] of switches) {
                    for (let tick = 0; tick < ticks; tick++) await null;
                    pending.push(searching.setCaseSensitive(setting));
                }
                await Promise.all(pending);
                const caseSensitive = switches.at(-1)?.[1] ?? options.caseSensitive;
                expect((await seen(engine)).map(({ ids }) => ids)).toEqual(
                    plainSearch(tracks, { ...options, caseSensitive }).map(idsOf),
                );

                await searching.applyFilter([{ position: 1, field: 'playCount', direction: 'max' }], false);
                for (const group of (await searching.results()).groups.slice(0, 2))
                    await searching.togglePick(group, group.members[1]);
                const before = await seen(engine);
                await searching.setCaseSensitive(!caseSensitive);
                await searching.setCaseSensitive(caseSensitive);
                expect(await seen(engine)).toEqual(before);
                expect(await seen(await openEngine(store, engine.files))).toEqual(before);
                await store.close();
            },
        ),
        { seed: SEED, numRuns: 200 },
    ));
