import fs from 'node:fs';
import path from 'node:path';
import { exportXml } from '../../bench/exportXml';
import { chosenFileAt, createNodeFiles, folderAt, fileRefAt } from '../../scripts/node/nodeFiles';
import { openNodeSql } from '../../scripts/node/nodeSql';
import { waivableRisk } from '../../src/dedupe/judging/fates';
import { planWaiver } from '../../src/dedupe/judging/waivers';
import { ALL_GROUPS } from '../../src/dedupe/views/groupView';
import { openEngine } from '../../src/services/engine';
import { openSqliteStore } from '../../src/services/storage/sqliteStore';
import { DEFAULT_SEARCH } from '../../src/types/search';
import { runAtOnce } from '../../src/utils/steps';
import { scratchFolder } from './scratch';
import { filesUnder, SONG, SONG_TAGS } from './songs';
import { makeTracks } from './tracks';

const DAY_MS = 24 * 60 * 60 * 1000;

export const nameOf = ({ cloudId, filePath }) => cloudId ?? filePath;

/** What an operation did. Its failure is thrown. */
export const tallyOf = async (operation) => {
    const { failure, tally } = await operation;
    if (failure) throw failure;
    return tally;
};

/** For `launch`: files as on a phone, which can't see that two paths are one file. */
export const hidingLinks = (adapter) =>
    adapter.identify ? { ...adapter, identify: async ({ root, path: inRoot }) => `${root}/${inRoot}` } : adapter;

/** Filter rules from words such as `playCount:max`. */
export const rulesOf = (...words) =>
    words.map((word, index) => ({ position: index + 1, field: word.split(':')[0], direction: word.split(':')[1] }));

/** The app below its screens, on real files and real SQLite. The owner's music is in the folder `songs`. */
export class TestLibrary {
    home = scratchFolder();
    /** It outlives each launch, as a database file would. */
    sql = openNodeSql(':memory:');

    /** Imports files given as a list of names, each of which holds `SONG`, or as an object of names and contents. */
    static async with(files) {
        const library = await new TestLibrary().launch();
        const entries = Array.isArray(files) ? files.map((name) => [name]) : Object.entries(files);
        for (const [name, content] of entries) library.write(name, content);
        if (entries.length > 0) await library.importFolder();
        return library;
    }

    /** Opens the library without its launch checks. `wrap` can put something between the app and SQLite or the files. */
    async open(wrap = (adapter) => adapter) {
        await this.engine?.searching.regrouped();
        this.engine = await openEngine(await openSqliteStore(wrap(this.sql)), wrap(createNodeFiles(this.home)));
    }

    async launch(wrap) {
        await this.open(wrap);
        await this.commands.runLaunchChecks();
        return this;
    }

    async launchAfter(days) {
        const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + days * DAY_MS);
        await this.launch().finally(() => clock.mockRestore());
    }

    get commands() {
        return this.engine.commands;
    }

    at = (name = '') => path.join(this.home, 'songs', name);
    all = (collection) => this.engine.catalog.all(collection);
    track = (name) => this.all('tracks').find((track) => name === nameOf(track));
    idsOf = (...names) => names.map((name) => this.track(name).id);

    write(name, content = SONG) {
        fs.mkdirSync(path.dirname(this.at(name)), { recursive: true });
        fs.writeFileSync(this.at(name), content);
        (this.firstWritten ??= new Map()).set(name, this.firstWritten.get(name) ?? Buffer.from(content));
    }

    /** Replaces a file or a folder by a link to another. */
    link(name, target) {
        fs.rmSync(this.at(name), { recursive: true });
        fs.symlinkSync(this.at(target), this.at(name));
    }

    /** Every record by cloud id or path, every file in `songs` (with `*` if its bytes have changed), and the trash's size. */
    get remains() {
        const isUnchanged = (name) => fs.readFileSync(this.at(name)).equals(this.firstWritten?.get(name) ?? SONG);
        return {
            records: this.all('tracks').map(nameOf),
            files: filesUnder(this.at()).map((name) => (isUnchanged(name) ? name : `${name}*`)),
            trash: filesUnder(path.join(this.home, 'trash')).length,
        };
    }

    importFolder = (name) => tallyOf(this.commands.importFolder(folderAt(this.at(name))));

    importChosen = (...names) =>
        tallyOf(this.commands.importChosenFiles(names.map((name) => chosenFileAt(this.at(name)))));

    /** Export entries for the same song as `SONG`. `options` are those of `exportXml`. */
    importExport(list, options) {
        const file = path.join(this.home, 'Library.xml');
        fs.writeFileSync(file, exportXml(makeTracks(list.map((fields) => ({ ...SONG_TAGS, ...fields }))), options));
        return tallyOf(this.commands.importExport({ open: async () => fileRefAt(file) }));
    }

    importEntries = (...list) => this.importExport(list);

    /** Searches and applies Filter, which by default keeps the most played, or else the first. */
    async search(options, rules = rulesOf('playCount:max')) {
        await this.commands.search({ ...DEFAULT_SEARCH, ...options });
        await this.engine.searching.applyFilter(rules, false);
        return this.engine.searching.results();
    }

    async inGroup(name, command) {
        const { groups } = await this.engine.searching.results();
        const track = this.track(name);
        await command(
            groups.find(({ members }) => members.includes(track)),
            track,
        );
    }

    star = (name) => this.inGroup(name, this.commands.togglePick);
    /** "Keep too" or "Remove anyway". */
    turnRound = (name) =>
        this.inGroup(name, async (group, track) => {
            const results = await this.engine.searching.results();
            const risk = waivableRisk(results.judge(group).fateOf(track));
            if (!risk) return this.commands.toggleKept(group, track);
            await this.engine.searching.addWaivers(runAtOnce(planWaiver(results, risk, track)).waivers);
        });

    /** What each grouped track's row says, by name: `keeper`, `goes`, `queued` or the reason why it stays. */
    async fates() {
        const { groups, judge } = await this.engine.searching.results();
        const fatesIn = (group) =>
            group.members.map((track) => {
                const { reason, outcome } = judge(group).fateOf(track);
                return [nameOf(track), reason ?? outcome];
            });
        return Object.fromEntries(groups.flatMap(fatesIn));
    }

    plan = (view) => this.commands.planPurge(view);

    /** The summary, with its counts made plain: `removed` and `queued` are numbers, and `skipped` lists the reasons. */
    async purge({ plan, trash = true } = {}) {
        const { tally, state, failure } = await this.commands.purge(plan ?? (await this.plan()), trash);
        const queued = tally.removed.kinds.cloud ?? 0;
        const skipped = tally.skipped.map(({ reason }) => reason);
        return { ...tally, state, failure, removed: tally.purgedIds.size - queued, queued, skipped };
    }

    trashIds = () => this.all('trash').map(({ id }) => id);
    restoreAll = () => tallyOf(this.commands.restore(this.trashIds()));

    /** `held` gives the reason for each file that is held, by its old path. */
    async emptyTrash() {
        const tally = await tallyOf(this.commands.deleteTrashEntries(this.trashIds()));
        return {
            ...tally,
            held: Object.fromEntries(tally.held.map(({ track, heldFor }) => [track.filePath, heldFor])),
        };
    }

    deletePlaylist = ({ id }) => tallyOf(this.commands.deleteCloudPlaylist(id));

    /** The second column of the text export. */
    async marks(view = ALL_GROUPS) {
        const { text } = await tallyOf(this.commands.exportDuplicates('text', view));
        return text
            .split('\n')
            .slice(0, -1)
            .map((line) => line.split('\t')[1]);
    }

    /** The paths in one of the two playlists for Music. */
    async musicPaths(kind, libraryId = '') {
        const { text } = await tallyOf(this.commands.exportMusicPlaylist(libraryId, kind));
        return text.split('\n').filter((line) => line && !line.startsWith('#'));
    }
}
