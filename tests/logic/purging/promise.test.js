// Each copy of a song carries a recording id that the app can't see. Whatever the app does or tells its user to do, a
// recording that was whole stays whole, on the device if it was there, unless what remains is a sure match for it.
import fs from 'node:fs';
import path from 'node:path';
import { isSureMatch } from '../../../src/dedupe/purging/sureMatch';
import { CRITERIA, DEFAULT_RULES } from '../../../src/types/search';
import { mp3File, noise } from '../../support/audioBytes';
import { readDisk } from '../../support/savedLibrary';
import { playStories, seldomMet } from '../../support/stories';
import { rulesOf, tallyOf } from '../../support/testLibrary';

const BASE = { title: 'Tide', artist: 'Band', album: 'First', seconds: 6 };
/** What two recordings can have in common. */
const SHARED = [
    {},
    {},
    {},
    { title: 'Track 01' },
    { genre: 'Podcast' },
    { subtitle: 'Live' },
    { track: 'A1' },
    { advisory: 'clean' },
];
/** What sets the second apart. Often it is nothing but its sound. */
const DIFFERENCES = [
    ...[{}, {}, { seconds: 6.1 }, { seconds: 7 }, { seconds: 18 }],
    ...[{ album: 'Live' }, { artist: 'Other' }, { title: 'Ebbs' }],
    ...[{ track: 'B1' }, { disc: 2 }, { advisory: 'explicit' }, { subtitle: 'Demo' }],
];
const RULES = [DEFAULT_RULES, rulesOf('playCount:max'), rulesOf('bitRateKbps:min'), rulesOf('durationMs:max')];

/** A sure match, from the truth about both copies and without the app's code. An export has no subtitles. */
const standsFor = (other, copy) => {
    const areFiles = !other.inMusic && !copy.inMusic;
    const hasOtherAudio = other.recording !== copy.recording || other.hasHole;
    const subtitleOf = ({ subtitle, inMusic }) => (inMusic ? undefined : subtitle);
    return (
        other.title.toLowerCase() === copy.title.toLowerCase() &&
        ['artist', 'album'].every((field) => other[field] === copy[field]) &&
        Math.abs(other.seconds - copy.seconds) <= 0.25 &&
        ![other, copy].some(({ title, genre }) => /track/i.test(title) || genre) &&
        (other.disc ?? 1) === (copy.disc ?? 1) &&
        subtitleOf(other) === subtitleOf(copy) &&
        ['track', 'advisory'].every((field) => !other[field] || !copy[field] || other[field] === copy[field]) &&
        !(areFiles && other.kbps === copy.kbps && other.seconds === copy.seconds && hasOtherAudio)
    );
};

const isOnDevice = ({ inMusic }) => !inMusic;

/** The whole copies whose recording has none left, and for which nothing that is left can stand. */
const lostBetween = (before, after) =>
    before.filter(
        (copy) =>
            !copy.hasHole &&
            !after.some((other) => (other.recording === copy.recording && !other.hasHole) || standsFor(other, copy)),
    );

/** The owner's files and their library in Music, with the truth about every copy. */
class Owner {
    /** Each file's tags and recording, by its bytes, if it is whole or its hole is too small to be called damage. */
    wholeFiles = new Map();
    inMusic = new Map();
    serial = 0;

    constructor(story) {
        const first = { ...BASE, ...story.pick(SHARED) };
        Object.assign(this, story, { recordings: [first, { ...first, ...story.pick(DIFFERENCES) }] });
    }

    get wholeCopies() {
        const files = [...readDisk(this.library.home).values()];
        return [
            ...files.flatMap((bytes) => this.wholeFiles.get(bytes.toString('latin1')) ?? []),
            ...Array.from(this.inMusic.values(), (copy) => ({ ...copy, inMusic: true })),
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
        const fill = this.pick([null, 0, 0xff, noise(bytes.length)]);
        return fill === null
            ? bytes.subarray(0, start)
            : Buffer.from(bytes).fill(fill, start, this.pick([4 * start, bytes.length]));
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
            const { title, artist, album, seconds, disc, track, advisory, genre, kbps, playCount, inCloud } =
                this.inMusic.get(cloudId);
            const place = inCloud ? { status: 'cloud' } : { filePath: `/Music/${cloudId}.mp3` };
            const numbers = { durationMs: seconds * 1000, discNumber: disc, trackNumber: track, bitRateKbps: kbps };
            return { cloudId, title, artist, album, advisory, speech: !!genre, playCount, ...numbers, ...place };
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
    makeSmallHole: (owner) =>
        owner.withSomeFile(({ file, bytes, copy }) => {
            const holed = Buffer.from(bytes).fill(noise(500), 9000, 9500);
            owner.wholeFiles.set(holed.toString('latin1'), { ...copy, hasHole: true });
            fs.writeFileSync(file, holed);
        }),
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
        library.search(
            {
                criteria: pick([
                    CRITERIA,
                    CRITERIA,
                    ['title'],
                    ['artist'],
                    ['duration'],
                    ['title', 'artist', 'duration'],
                ]),
                caseSensitive: chance(5),
            },
            pick(RULES),
        ),
    async star({ library, pick }) {
        const group = pick((await library.engine.searching.results()).groups);
        if (group) await library.commands.togglePick(group, pick(group.members));
    },
    async purge({ library, chance, meet }) {
        const plan = await library.plan();
        for (const fate of new Set(Object.values(await library.fates()))) meet(fate);
        // A user who is warned of an unsure match goes on only where the trash can give it back.
        const going = plan.groups.flatMap((group) => group.going);
        if (going.some(({ track, keeper }) => track.source === 'export' && !isSureMatch(track, keeper))) return;
        const { skipped, failure } = await library.purge({ plan, trash: !chance(3) });
        expect(failure).toBeNull();
        for (const reason of skipped) meet(`skipped: ${reason}`);
    },
    async emptyTrash({ library, meet }) {
        const { deleted, held } = await library.emptyTrash();
        if (deleted > 0) meet('emptied');
        for (const reason of Object.values(held)) meet(`held: ${reason}`);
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
    const lost = [...lostBetween(before, after), ...lostBetween(before.filter(isOnDevice), after.filter(isOnDevice))];
    expect({ lost, after }).toEqual({ lost: [], after });
};

const ARRIVALS = [['addFile'], ['addFile', 'chooseFile'], ['addInMusic'], ['addFile', 'addInMusic']];
const MISHAPS = ['damageFile', 'makeSmallHole', 'deleteFile', 'correctTags', 'correctTags', 'deleteInMusic'];
const DELETIONS = ['trashLeftovers', 'emptyTrash', 'wait31Days', 'deleteCloudTracks', 'deleteListedInMusic'];

test('no recording is lost, whatever is damaged, retagged, purged or deleted', async () => {
    const met = await playStories(110, async (story) => {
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
        ...['otherTrack', 'otherVersion', 'speech', 'unnamed', 'otherPlace', 'keeperDamaged'],
        ...['keeperMissing', 'keeperDamaged', 'fileChanged'].map((reason) => `skipped: ${reason}`),
        ...['otherAudio', 'otherLength', 'keeperDamaged', 'noCopy'].map((reason) => `held: ${reason}`),
        ...['leftover trashed', 'emptied', 'expired'],
        ...['deleted in the cloud', 'deleted in Music'],
    ];
    expect(seldomMet(met, 2, cases)).toEqual([]);
});

test('plain copies end as one for each place, and their space is freed', async () => {
    const met = await playStories(40, async ({ library, pick, chance, meet }) => {
        const copies = (make) =>
            ['Tide', 'Ebbs'].flatMap((title) =>
                Array.from({ length: pick([0, 1, 2, 3]) }, (_, index) => ({
                    song: title,
                    ...make(chance(3) ? title.toUpperCase() : title, `${title} ${index}`),
                })),
            );
        const files = copies((title, name) => ({
            name: `${name}.mp3`,
            bytes: mp3File({ ...BASE, title, kbps: pick([32, 48]) }),
        }));
        for (const { name, bytes } of files) library.write(name, bytes);
        if (files.length > 0) await library.importFolder();
        const places = { device: files };
        for (const libraryId of ['L', 'M']) {
            places[libraryId] = copies((title, name) => ({
                ...{ ...BASE, title, durationMs: 6000, bitRateKbps: pick([32, 256]), playCount: pick([0, 5]) },
                ...{ cloudId: libraryId + name, filePath: `/${libraryId}/${name}.mp3` },
            }));
            await library.importExport(places[libraryId], { libraryId });
        }
        await library.search({}, pick(RULES));
        const { trashed } = await library.purge();
        await (chance(2) ? library.emptyTrash() : library.launchAfter(31));

        const expected = Object.entries(places).flatMap(([place, list]) =>
            list.map(({ song }) => `${place} ${song.toUpperCase()}`),
        );
        const left = library
            .all('tracks')
            .map(({ libraryId, title }) => `${libraryId ?? 'device'} ${title.toUpperCase()}`);
        expect(left.sort()).toEqual([...new Set(expected)].sort());
        expect(readDisk(library.home).size).toBe(new Set(files.map(({ song }) => song)).size);
        if (trashed > 0) meet('freed');
    });
    expect(seldomMet(met, 10, ['freed'])).toEqual([]);
});
