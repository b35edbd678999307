// Each copy of a song carries a recording id that the app can't see. Whatever the app does or tells its user to do, a
// recording that was whole is still whole somewhere, unless tags can't tell it from one that is.
import fs from 'node:fs';
import path from 'node:path';
import { CRITERIA, DEFAULT_RULES } from '../../../src/types/search';
import { mp3File } from '../../support/audioBytes';
import { readDisk } from '../../support/savedLibrary';
import { playStories, seldomMet } from '../../support/stories';
import { rulesOf, tallyOf } from '../../support/testLibrary';

const BASE = { title: 'Tide', artist: 'Band', album: 'First', seconds: 6 };
const UNNAMED = { title: 'Track 01', album: '' };
/** The true tags of two recordings that a search can take for one. */
const LOOKALIKES = [
    [{ track: 1 }, { track: 4 }],
    [{ disc: 1 }, { disc: 2 }],
    [{ advisory: 'explicit' }, { advisory: 'clean' }],
    [UNNAMED, UNNAMED],
    [{}, { seconds: 18 }],
    [{}, { seconds: 21, title: 'TIDE' }],
    [{}, { artist: 'Other' }],
    [{}, { title: 'Ebbs' }],
];
const RULES = [DEFAULT_RULES, rulesOf('playCount:max'), rulesOf('bitRateKbps:min'), rulesOf('durationMs:max')];

const canTellApart = (a, b) =>
    [a, b].some(({ album }) => album === UNNAMED.album) ||
    a.title.toLowerCase() !== b.title.toLowerCase() ||
    a.artist !== b.artist ||
    a.seconds !== b.seconds ||
    ['disc', 'track', 'advisory'].some((field) => a[field] && b[field] && a[field] !== b[field]);

/** The owner's files and their library in Music, with the truth about every copy. */
class Owner {
    /** Each whole file's tags and recording, by its bytes. */
    wholeFiles = new Map();
    inMusic = new Map();
    serial = 0;

    constructor(story) {
        Object.assign(this, story, { recordings: story.pick(LOOKALIKES).map((tags) => ({ ...BASE, ...tags })) });
    }

    get wholeCopies() {
        const files = [...readDisk(this.library.home).values()];
        return [
            ...files.flatMap((bytes) => this.wholeFiles.get(bytes.toString('latin1')) ?? []),
            ...this.inMusic.values(),
        ];
    }

    /** Most copies are of the first recording, so the second is often down to its last. Some have the wrong tags. */
    newCopy(recording = this.chance(3) ? 1 : 0) {
        const tags = this.chance(2)
            ? { ...this.recordings[0], seconds: this.recordings[recording].seconds }
            : this.recordings[recording];
        const title = this.chance(5) ? tags.title.toUpperCase() : tags.title;
        return { ...tags, title, recording, kbps: this.pick([32, 48]), playCount: this.pick([0, 1, 2]) };
    }

    corrected = ({ recording, kbps, playCount, inCloud }) => ({
        ...this.recordings[recording],
        recording,
        kbps,
        playCount,
        inCloud,
    });

    bytesOf(copy) {
        const bytes = mp3File(copy);
        this.wholeFiles.set(bytes.toString('latin1'), copy);
        return bytes;
    }

    broken(bytes) {
        const start = Math.floor(bytes.length * 0.15);
        return this.chance(2) ? bytes.subarray(0, start) : Buffer.from(bytes).fill(0, start);
    }

    /** The whole files outside the trash. */
    get files() {
        return [...readDisk(this.library.home, ['songs', 'music'])]
            .map(([name, bytes]) => ({
                file: path.join(this.library.home, name),
                bytes,
                copy: this.wholeFiles.get(bytes.toString('latin1')),
            }))
            .filter(({ copy }) => copy);
    }

    withSomeFile(change) {
        const chosen = this.pick(this.files);
        if (chosen) change(chosen);
    }

    /** Imports a newer export: of the whole library, or else of a playlist that holds just these entries. */
    exportMusic(only) {
        const entries = (only ?? [...this.inMusic.keys()]).map((cloudId) => {
            const { title, artist, album, seconds, disc, track, advisory, kbps, playCount, inCloud } =
                this.inMusic.get(cloudId);
            const place = inCloud ? { status: 'cloud' } : { filePath: `/Music/${cloudId}.mp3` };
            const numbers = { durationMs: seconds * 1000, discNumber: disc, trackNumber: track, bitRateKbps: kbps };
            return { cloudId, title, artist, album, advisory, playCount, ...numbers, ...place };
        });
        const date = new Date(Date.UTC(2026, 0, ++this.serial)).toISOString();
        return this.library.importExport(entries, { libraryId: 'L', whole: !only, date });
    }
}

/** What happens outside the app. It may well destroy a last copy. */
const EVENTS = {
    async addFile(owner) {
        const bytes = owner.bytesOf(owner.newCopy());
        owner.library.write(`${++owner.serial}.mp3`, owner.chance(5) ? owner.broken(bytes) : bytes);
        await owner.library.importFolder();
    },
    async chooseFile(owner) {
        owner.library.write('chosen.mp3', owner.bytesOf(owner.newCopy()));
        await owner.library.importChosen('chosen.mp3');
        fs.rmSync(owner.library.at('chosen.mp3'));
    },
    addInMusic(owner) {
        const id = `M${++owner.serial}`;
        owner.inMusic.set(id, { ...owner.newCopy(), inCloud: owner.chance(2) });
        return owner.exportMusic(owner.chance(3) ? undefined : [id]);
    },
    damageFile: (owner) => owner.withSomeFile(({ file, bytes }) => fs.writeFileSync(file, owner.broken(bytes))),
    deleteFile: (owner) => owner.withSomeFile(({ file }) => fs.rmSync(file)),
    async correctTags(owner) {
        for (const { file, copy } of owner.files)
            if (copy.recording === 1) fs.writeFileSync(file, owner.bytesOf(owner.corrected(copy)));
        const ids = [...owner.inMusic.keys()].filter((id) => owner.inMusic.get(id).recording === 1);
        for (const id of ids) owner.inMusic.set(id, owner.corrected(owner.inMusic.get(id)));
        if (ids.length > 0) await owner.exportMusic(owner.chance(3) ? undefined : ids);
    },
    async deleteInMusic(owner) {
        if (owner.inMusic.delete(owner.pick([...owner.inMusic.keys()]))) await owner.exportMusic();
    },
};

/** What the user does in the app, or at its word. None of it may cost a recording. */
const ACTIONS = {
    search: ({ library, pick, chance }) =>
        library.search({ criteria: chance(2) ? ['title'] : CRITERIA, caseSensitive: chance(5) }, pick(RULES)),
    async star({ library, pick }) {
        const group = pick((await library.engine.searching.results()).groups);
        if (group) await library.commands.togglePick(group, pick(group.members));
    },
    async purge({ library, chance, meet }) {
        const plan = await library.plan();
        // A user who is warned that tracks differ goes on only where the trash can give them back.
        if (plan.differing > 0 && (plan.going.kinds.cloud || plan.going.kinds.computer)) return;
        const { skipped, failure, trashed } = await library.purge({ plan, trash: !chance(3) });
        expect(failure).toBeNull();
        for (const reason of skipped) meet(`skipped: ${reason}`);
        for (const reason of Object.keys(plan.staying)) meet(`stays: ${reason}`);
        if (plan.differing > 0 && trashed > 0) meet('trashed despite a warning');
    },
    async emptyTrash({ library, meet }) {
        const { deleted, held } = await library.emptyTrash();
        if (deleted > 0) meet('emptied');
        if (held.length > 0) meet('held');
    },
    async wait31Days({ library, meet }) {
        const { length } = library.all('trash');
        await library.launchAfter(31);
        if (library.all('trash').length < length) meet('expired');
    },
    async deleteCloudTracks({ library, inMusic, pick, meet }) {
        const playlist = pick(library.all('playlists'));
        if (!playlist) return;
        const { text } = await tallyOf(library.commands.exportPlaylist('details', playlist.id));
        for (const [, id] of text.matchAll(/^\d+,DUP,.*,(\w+)$/gm))
            if (inMusic.delete(id)) meet('deleted in the cloud');
        await library.deletePlaylist(playlist);
    },
    async deleteListedInMusic({ library, inMusic, meet }) {
        const idsIn = async (kind) => (await library.musicPaths(kind, 'L')).map((file) => path.parse(file).name);
        if (!(await idsIn('keepers')).every((id) => inMusic.has(id))) return;
        for (const id of await idsIn('toDelete')) if (inMusic.delete(id)) meet('deleted in Music');
    },
    async trashLeftovers({ library, meet }) {
        if ((await tallyOf(library.commands.trashLeftoverCopies())).trashed > 0) meet('leftover trashed');
    },
    restoreAll: ({ library }) => library.restoreAll(),
    recheck: ({ library }) => tallyOf(library.commands.recheck()),
    deleteDead: ({ library }) =>
        tallyOf(
            library.commands.deleteDeadTracks(
                library
                    .all('tracks')
                    .filter(({ onComputer }) => !onComputer)
                    .map(({ id }) => id),
            ),
        ),
};

const perform = async (owner, name) => {
    owner.note(name);
    if (EVENTS[name]) return EVENTS[name](owner);
    const before = owner.wholeCopies;
    await ACTIONS[name](owner);
    const after = owner.wholeCopies;
    const gone = before.filter(({ recording }) => !after.some((copy) => copy.recording === recording));
    expect({ lost: gone.filter((copy) => after.every((other) => canTellApart(copy, other))), after }).toEqual({
        lost: [],
        after,
    });
};

const ARRIVALS = [['addFile'], ['addFile', 'chooseFile'], ['addInMusic'], ['addFile', 'addInMusic']];
const MISHAPS = ['damageFile', 'deleteFile', 'correctTags', 'correctTags', 'deleteInMusic'];
const DELETIONS = ['trashLeftovers', 'emptyTrash', 'wait31Days', 'deleteCloudTracks', 'deleteListedInMusic'];

test('no recording is lost, whatever is damaged, retagged, purged or deleted', async () => {
    const met = await playStories(70, async (story) => {
        const { pick, chance } = story;
        const owner = new Owner(story);
        const arrivals = pick(ARRIVALS);
        const maybe = (oneIn, names) => (chance(oneIn) ? [pick(names)] : []);
        const round = (first) => [
            ...Array.from({ length: first ? 3 : 1 }, () => pick(arrivals)),
            ...(first ? ['search'] : maybe(2, ['search'])),
            ...maybe(2, ['star']),
            ...maybe(2, MISHAPS),
            'purge',
            ...maybe(1, MISHAPS),
            ...maybe(2, [...MISHAPS, 'restoreAll', 'recheck', 'deleteDead']),
            ...DELETIONS.filter(() => chance(2)),
        ];
        for (const name of [...round(true), ...round(), ...round(), ...DELETIONS]) await perform(owner, name);
    });
    const cases = [
        ...['otherTrack', 'otherVersion', 'unnamed', 'otherPlace', 'keeperDamaged'].map((reason) => `stays: ${reason}`),
        ...['keeperMissing', 'keeperDamaged', 'fileChanged'].map((reason) => `skipped: ${reason}`),
        ...['trashed despite a warning', 'leftover trashed', 'emptied', 'expired', 'held'],
        ...['deleted in the cloud', 'deleted in Music'],
    ];
    expect(seldomMet(met, 2, cases)).toEqual([]);
});
