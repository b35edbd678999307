import fs from 'node:fs';
import { createNodeFiles, folderAt, placeOfPath } from '../../../scripts/node/nodeFiles';
import { openNodeSql } from '../../../scripts/node/nodeSql';
import { openEngine } from '../../../src/services/engine';
import { importFolder } from '../../../src/services/importing/importAudio';
import { importLibraryExport } from '../../../src/services/importing/importExport';
import { emptyTally } from '../../../src/services/importing/intake';
import { openSqliteStore } from '../../../src/services/storage/sqliteStore';

const SAMPLES = '../shared/samples';
const sampleTest = fs.existsSync(SAMPLES) ? test : test.skip;
const expectedIn = (folder) => Object.entries(JSON.parse(fs.readFileSync(`${SAMPLES}/${folder}/expected.json`)));
const freshEngine = async () => openEngine(await openSqliteStore(openNodeSql(':memory:')), createNodeFiles('unused'));

sampleTest('the sample exports give their counts and searches', async () => {
    for (const [name, { added, skipped, dead, searches }] of expectedIn('exports')) {
        const [engine, tally] = [await freshEngine(), emptyTally()];
        await engine.operations.run('import', (job) =>
            importLibraryExport(engine, job, placeOfPath(`${SAMPLES}/exports/${name}`), tally),
        );
        expect(tally).toEqual({ added, skipped, dead, failed: 0 });
        for (const { groups, members, ...options } of searches) {
            await engine.searching.run({ ...options, skipIntentional: true });
            const found = (await engine.searching.findings()).groups;
            expect([found.length, found.flatMap((group) => group.members).length]).toEqual([groups, members]);
        }
    }
});

sampleTest('the sample audio files give their tags', async () => {
    const engine = await freshEngine();
    await engine.operations.run('import', (job) =>
        importFolder(engine, job, folderAt(`${SAMPLES}/audio`), emptyTally()),
    );
    for (const [name, { durationMs, bitRateKbps, ...text }] of expectedIn('audio')) {
        const track = engine.catalog.all('tracks').find(({ filePath }) => filePath === name);
        for (const [field, value] of Object.entries(text)) expect(track[field]).toBe(value ?? '');
        if (durationMs)
            expect(Math.abs(track.durationMs - durationMs)).toBeLessThanOrEqual(Math.max(160, durationMs / 50));
        if (bitRateKbps)
            expect(Math.abs(track.bitRateKbps - bitRateKbps)).toBeLessThanOrEqual(Math.max(3, bitRateKbps / 10));
    }
});
