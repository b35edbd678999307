import fs from 'node:fs';
import path from 'node:path';
import { exportXml } from '../../bench/exportXml';
import { createNodeFiles, folderAt, placeOfPath } from '../../scripts/node/nodeFiles';
import { openNodeSql } from '../../scripts/node/nodeSql';
import { openEngine, runLaunchChecks, runPurge } from '../../src/services/engine';
import { importChosenFiles, importFolder } from '../../src/services/importing/importAudio';
import { importLibraryExport } from '../../src/services/importing/importExport';
import { emptyTally } from '../../src/services/importing/intake';
import { deleteCloudPlaylist } from '../../src/services/purging/cloudQueue';
import { preparePurge } from '../../src/services/purging/purgeOutline';
import { openSqliteStore } from '../../src/services/storage/sqliteStore';
import { DEFAULT_SEARCH } from '../../src/types/search';
import { scratchFolder } from './scratch';
import { filesUnder, SONG, SONG_TAGS } from './songs';
import { makeTracks } from './tracks';

/** The app below its screens, on real files and real SQLite. The owner's music is in the folder `songs`. */
export class TestLibrary {
    home = scratchFolder();
    /** It outlives each launch, as a database file would. */
    sql = openNodeSql(':memory:');

    static async with(names) {
        const library = await new TestLibrary().launch();
        for (const name of names) library.write(name);
        if (names.length > 0) await library.importFolder();
        return library;
    }

    /** `wrap` can put something between the app and its SQLite connection or its files. */
    async launch(wrap = (adapter) => adapter) {
        await this.engine?.searching.findings();
        this.engine = await openEngine(await openSqliteStore(wrap(this.sql)), wrap(createNodeFiles(this.home)));
        await runLaunchChecks(this.engine);
        return this;
    }

    at = (name = '') => path.join(this.home, 'songs', name);
    all = (collection) => this.engine.catalog.all(collection);
    track = (name) => this.all('tracks').find(({ filePath, cloudId }) => name === (cloudId ?? filePath));

    write(name, content = SONG) {
        fs.mkdirSync(path.dirname(this.at(name)), { recursive: true });
        fs.writeFileSync(this.at(name), content);
    }

    /** Every record by cloud id or path, every file in `songs` with a mark if it isn't `SONG`, and the trash's size. */
    get remains() {
        return {
            records: this.all('tracks').map(({ cloudId, filePath }) => cloudId ?? filePath),
            files: filesUnder(this.at()).map((name) =>
                fs.readFileSync(this.at(name)).equals(SONG) ? name : `${name}*`,
            ),
            trash: filesUnder(path.join(this.home, 'trash')).length,
        };
    }

    async run(kind, work) {
        let result;
        const { error } = await this.engine.operations.run(kind, async (job) => (result = await work(job)));
        if (error) throw new Error(error);
        return result;
    }

    async importWith(importer, source) {
        const tally = emptyTally();
        await this.run('import', (job) => importer(this.engine, job, source, tally));
        return tally;
    }

    importFolder = (name) => this.importWith(importFolder, folderAt(this.at(name)));

    importChosen = (...names) =>
        this.importWith(
            importChosenFiles,
            names.map((name) => ({ name: path.basename(name), place: placeOfPath(this.at(name)) })),
        );

    /** Export entries for the same song as `SONG`. */
    importEntries(...list) {
        const file = path.join(this.home, 'Library.xml');
        fs.writeFileSync(file, exportXml(makeTracks(list.map((fields) => ({ ...SONG_TAGS, ...fields })))));
        return this.importWith(importLibraryExport, placeOfPath(file));
    }

    /** Searches, and keeps the most played, or else the first. */
    async search(options) {
        await this.engine.searching.run({ ...DEFAULT_SEARCH, ...options });
        await this.engine.searching.applyFilter([{ position: 1, field: 'playCount', direction: 'max' }], false);
        return this.engine.searching.findings();
    }

    async star(name) {
        const { groups } = await this.engine.searching.findings();
        const track = this.track(name);
        await this.engine.searching.pick(
            groups.find(({ members }) => members.includes(track)),
            track,
        );
    }

    plan = async (trash = true) => preparePurge(this.engine, await this.engine.searching.findings(), trash);
    purge = async (plan) => (await runPurge(this.engine, plan ?? (await this.plan())))[1];

    deletePlaylist = ({ id }) =>
        this.run('purge', async (job) =>
            deleteCloudPlaylist(this.engine, job, id, await this.engine.searching.findings()),
        );
}
