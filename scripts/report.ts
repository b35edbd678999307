import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { importSummary, OUTDATED_EXPORT } from '../src/content/importWording';
import { criteriaWarnings, topicLines } from '../src/content/purgeWording';
import { leftOutLines } from '../src/content/searchWording';
import { ALL_GROUPS } from '../src/dedupe/views/groupView';
import { audioTypeOf } from '../src/formats/fileNames';
import { openEngine, type Engine } from '../src/services/engine';
import { m3uOf } from '../src/services/lists/musicLists';
import { createMemoryStore } from '../src/services/storage/memoryStore';
import { AppError } from '../src/types/errors';
import { Pacer } from '../src/utils/steps';
import { pluralize, messageOf } from '../src/utils/wording';
import { createNodeFiles, folderAt, fileRefAt } from './node/nodeFiles';
import { parseReportOptions, USAGE, type ReportOptions } from './reportOptions';

const describe = (error: unknown): string =>
    error instanceof AppError ? `${error.title}\n${error.message}` : messageOf(error);

const startImport = async ({ commands }: Engine, file: string) => {
    if ((await fs.stat(file)).isDirectory()) return commands.importFolder(folderAt(file));
    if (!audioTypeOf(file)) return commands.importExport({ open: async () => fileRefAt(file) });
    return commands.importFolder(folderAt(path.dirname(file)), [path.basename(file)]);
};

const importPath = async (engine: Engine, given: string): Promise<void> => {
    // npm runs scripts in the project's root, and says in INIT_CWD where it was called from.
    const { failure, tally } = await startImport(engine, path.resolve(process.env.INIT_CWD ?? '', given));
    if (failure) throw new Error(`${given}: ${describe(failure)}`);
    console.error(`${given}: ${importSummary(tally)}`);
    for (const { name, cause } of tally.failures) console.error(`  ${JSON.stringify(name)}: ${cause}`);
    if (tally.newerExport) console.error(`  ${OUTDATED_EXPORT[tally.newerExport]}`);
};

const report = async ({ paths, search, rules, output }: ReportOptions): Promise<string> => {
    // Audio is read in place, so nothing is ever written to the app's own folders.
    const engine = await openEngine(createMemoryStore(), createNodeFiles(os.devNull));
    const { catalog, commands, searching } = engine;
    for (const given of paths) await importPath(engine, given);
    if (output === 'tracks')
        return catalog
            .all('tracks')
            .map((track) => `${JSON.stringify(track)}\n`)
            .join('');

    const { failure } = await commands.search(search);
    await searching.applyFilter(rules, false);
    // Writing a list checks its keepers, which can change the plan.
    const list = await commands.exportDuplicates(output === 'playlist' ? 'text' : output, ALL_GROUPS);
    if (list.failure) throw list.failure;
    const [plan, { matches }] = [await commands.planPurge(), searching.state.getState()];
    if (!plan || !matches) throw failure;
    const notes =
        rules.length > 0
            ? [...criteriaWarnings(search), ...topicLines(plan).map(({ text }) => text)]
            : ['Without --keep, nothing would go.'];
    console.error([pluralize(plan.shownCount, 'group'), ...leftOutLines(matches.leftOut), ...notes].join('\n'));

    if (output === 'playlist') {
        const going = plan.groups
            .flatMap((group) => group.going.map(({ track }) => track))
            .filter(({ onComputer }) => onComputer);
        return new Pacer().run(m3uOf(going.sort((a, b) => a.importOrder - b.importOrder)));
    }
    return list.tally.text;
};

const main = async (): Promise<number> => {
    let options: ReportOptions | undefined;
    try {
        options = parseReportOptions(process.argv.slice(2));
        process.stdout.write(await report(options));
        return 0;
    } catch (error) {
        console.error(options ? describe(error) : `${messageOf(error)}\n${USAGE}`);
        return options ? 1 : 2;
    }
};

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));
void main().then((code) => (process.exitCode = code));
