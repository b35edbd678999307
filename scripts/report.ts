import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { audioTypeOf } from '../src/formats/fileNames';
import { duplicateListText, openEngine, type Engine } from '../src/services/engine';
import { importFolder } from '../src/services/importing/importAudio';
import { importLibraryExport } from '../src/services/importing/importExport';
import { emptyTally } from '../src/services/importing/intake';
import { createMemoryStore } from '../src/services/storage/memoryStore';
import { leftOutLines } from '../src/content/searchWording';
import { counted, messageOf } from '../src/utils/wording';
import { createNodeFiles, folderAt, placeOfPath } from './node/nodeFiles';
import { parseReportOptions, USAGE, type ReportOptions } from './reportOptions';

const importPath = async (engine: Engine, given: string): Promise<void> => {
    // npm runs scripts in the project's root, and says in INIT_CWD where it was called from.
    const file = path.resolve(process.env.INIT_CWD ?? '', given);
    const tally = emptyTally();
    const { error } = await engine.operations.run('import', async (job) => {
        if ((await fs.stat(file)).isDirectory()) return importFolder(engine, job, folderAt(file), tally);
        if (!audioTypeOf(file)) return importLibraryExport(engine, job, placeOfPath(file), tally);
        return importFolder(engine, job, folderAt(path.dirname(file)), tally, [path.basename(file)]);
    });
    if (error) throw new Error(`${given}: ${error}`);
    console.error(`${given}: ${tally.added} added, ${tally.skipped} skipped, ${tally.failed} failed`);
};

const report = async ({ paths, search, rules, listTracks }: ReportOptions): Promise<void> => {
    // Audio is read in place, so nothing is ever written to the app's own folders.
    const engine = await openEngine(createMemoryStore(), createNodeFiles(os.devNull));
    for (const given of paths) await importPath(engine, given);
    if (listTracks) {
        process.stdout.write(
            engine.catalog
                .all('tracks')
                .map((track) => `${JSON.stringify(track)}\n`)
                .join(''),
        );
        return;
    }
    await engine.searching.run(search);
    await engine.searching.applyFilter(rules, false);
    await engine.operations.run(
        'export',
        async (job) => void process.stdout.write(await duplicateListText(engine, job)),
    );
    const { search: stored, matches } = engine.searching.state.getState();
    if (!stored || !matches) throw new Error('The search failed.');
    console.error([counted(stored.groupCount, 'group'), ...leftOutLines(matches.leftOut)].join('\n'));
};

const main = async (): Promise<number> => {
    let options: ReportOptions | undefined;
    try {
        options = parseReportOptions(process.argv.slice(2));
        await report(options);
        return 0;
    } catch (error) {
        console.error(options ? messageOf(error) : `${messageOf(error)}\n${USAGE}`);
        return options ? 1 : 2;
    }
};

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));
void main().then((code) => (process.exitCode = code));
