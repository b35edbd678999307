// Each copy of a song carries a recording id that the app can't see. Whatever the app does or tells its user to do, a
// recording that was whole stays whole, on the device if it was there, unless what remains is a sure match for it.
import fs from 'node:fs';
import path from 'node:path';
import { mismatchOf } from '../../../src/dedupe/purging/sureMatch';
import { DOUBTS } from '../../../src/types/reasons';
import { CRITERIA, DEFAULT_RULES } from '../../../src/types/search';
import { id3v2, join, mp3File, noise, opusFile } from '../../support/audioBytes';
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
    { album: '', track: '1' },
];
/** What sets the second apart. Often it is nothing but its sound. */
const DIFFERENCES = [
    ...[{}, {}, { seconds: 6.1 }, { seconds: 6.1 }, { seconds: 7 }, { seconds: 18 }],
    ...[{ album: 'Live' }, { artist: 'Other' }, { title: 'Ebbs' }],
    ...[{ track: 'B1' }, { disc: 2 }, { advisory: 'explicit' }, { subtitle: 'Demo' }],
];
const RULES = [DEFAULT_RULES, rulesOf('playCount:max'), rulesOf('bitRateKbps:min'), rulesOf('durationMs:max')];

/** `vbr` declares a variable bit rate, and `stars` is 3 or 5. */
const fileOf = ({ vbr, stars, ...copy }) => {
    const bytes = mp3File(copy);
    if (vbr) bytes.write('Xing', bytes.indexOf('Info'));
    return stars ? join(id3v2(4, { POPM: join('a', [0, stars === 5 ? 255 : 128]) }), bytes) : bytes;
};

const isExplained = (a, b) => Math.max(a.kbps, b.kbps) / Math.min(a.kbps, b.kbps) >= (a.vbr && b.vbr ? 1.5 : 1.2);

const haveSameTags = (a, b) =>
    a.title.toLowerCase() === b.title.toLowerCase() &&
    ['artist', 'album'].every((field) => a[field] === b[field]) &&
    Math.abs(a.seconds - b.seconds) <= 0.25;

/** A sure match, from the truth about both copies and without the app's code. An export has no subtitles. */
const standsFor = (other, copy) => {
    const areFiles = !other.inMusic && !copy.inMusic;
    const hasOtherAudio = other.recording !== copy.recording || other.hasHole;
    const subtitleOf = ({ subtitle, inMusic }) => (inMusic ? undefined : subtitle);
    return (
        haveSameTags(other, copy) &&
        ![other, copy].some(({ title, genre }) => /track/i.test(title) || genre) &&
        (other.disc ?? 1) === (copy.disc ?? 1) &&
        subtitleOf(other) === subtitleOf(copy) &&
        ['track', 'advisory'].every((field) => !other[field] || !copy[field] || other[field] === copy[field]) &&
        !(areFiles && hasOtherAudio && !isExplained(other, copy))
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
    /** The tracks that last went by a waived doubt. */
    waivedIds = new Set();
    serial = 0;

    constructor(story) {
        const first = { ...BASE, ...story.pick(SHARED) };
        Object.assign(this, story, {
            vbr: story.chance(3),
            recordings: [first, { ...first, ...story.pick(DIFFERENCES) }],
        });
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
        const [kbps, stars] = [this.pick([32, 48, 48, 56, 64]), this.chance(8) ? this.pick([3, 5]) : 0];
        return { ...tags, title, recording, kbps, vbr: this.vbr, stars, playCount: this.pick([0, 1, 2]) };
    }

    corrected = ({ recording, kbps, vbr, stars, playCount, inCloud }) => ({
        ...this.recordings[recording],
        recording,
        kbps,
        vbr,
        stars,
        playCount,
        inCloud,
    });

    bytesOf(copy) {
        const bytes = fileOf(copy);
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

    /** The whole files in the trash. */
    get trashed() {
        const disk = readDisk(this.library.home, ['trash']);
        return this.library.all('trash').flatMap(({ id, keeperId, track }) => {
            const copy = this.wholeFiles.get(disk.get(`trash/${id}`)?.toString('latin1'));
            return copy && !copy.hasHole ? { id, keeperId, copy, isWaived: this.waivedIds.has(track.id) } : [];
        });
    }

    /** The true stars of a track. Undefined for a file that is broken or gone. */
    starsOf({ cloudId, filePath }) {
        return (this.inMusic.get(cloudId) ?? this.files.find(({ file }) => file.endsWith(`/${filePath}`))?.copy)?.stars;
    }

    withSomeFile(change) {
        const chosen = this.pick(this.files);
        if (chosen) change(chosen);
    }

    /** Imports a newer export: of the whole library, or else of a playlist that holds just these entries. */
    exportMusic(only) {
        const entries = (only ?? [...this.inMusic.keys()]).map((cloudId) => {
            const { title, artist, album, seconds, disc, track, advisory, genre, kbps, stars, playCount, inCloud } =
                this.inMusic.get(cloudId);
            const place = inCloud ? { status: 'cloud' } : { filePath: `/Music/${cloudId}.mp3` };
            const numbers = { durationMs: seconds * 1000, discNumber: disc, trackNumber: track, bitRateKbps: kbps };
            return { cloudId, title, artist, album, advisory, speech: !!genre, stars, playCount, ...numbers, ...place };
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
    /** Equal parts: both recordings at one bit rate. */
    async addBoth(owner) {
        for (const recording of [0, 1])
            owner.library.write(`${++owner.serial}.mp3`, owner.bytesOf({ ...owner.newCopy(recording), kbps: 32 }));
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
    async waiveDoubt({ library, pick }) {
        const [name] = pick(Object.entries(await library.fates()).filter(([, fate]) => DOUBTS.includes(fate))) ?? [];
        if (name) await library.turnRound(name);
    },
    async purge(owner) {
        const { library, chance, meet, waivedIds } = owner;
        const plan = await library.plan();
        for (const fate of new Set(Object.values(await library.fates()))) meet(fate);
        // A user who is warned of an unsure match goes on only where the trash can give it back.
        const going = plan.groups.flatMap((group) => group.going);
        if (going.some((purged) => purged.track.source === 'export' && mismatchOf(purged))) return;
        const betterRated = going.filter(({ track, keeper }) => owner.starsOf(track) > owner.starsOf(keeper));
        const { skipped, failure, purgedIds } = await library.purge({ plan, trash: !chance(3) });
        expect([failure, betterRated.filter(({ track }) => purgedIds.has(track.id))]).toEqual([null, []]);
        for (const { verdict, going: purged } of plan.groups)
            for (const { track } of purged.filter((one) => purgedIds.has(one.track.id)))
                waivedIds[verdict.fateOf(track).despite.length > 0 ? 'add' : 'delete'](track.id);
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
    const [before, trashed] = [owner.wholeCopies, owner.trashed];
    await ACTIONS[name](owner);
    const after = owner.wholeCopies;
    const lost = [...lostBetween(before, after), ...lostBetween(before.filter(isOnDevice), after.filter(isOnDevice))];
    expect({ lost, after }).toEqual({ lost: [], after });
    if (name !== 'emptyTrash' && name !== 'wait31Days') return;

    // A keeper can't stand for two recordings, nor for a copy that went by a waived doubt.
    const hasRival = ({ keeperId, copy }) =>
        !owner.files.some((file) => file.copy.recording === copy.recording) &&
        trashed.some(
            (other) =>
                other.keeperId === keeperId &&
                other.copy.recording !== copy.recording &&
                haveSameTags(other.copy, copy) &&
                !standsFor(other.copy, copy),
        );
    const mustBeHeld = trashed.filter((entry) => entry.isWaived || hasRival(entry));
    expect(mustBeHeld.filter(({ id }) => !owner.library.trashIds().includes(id))).toEqual([]);
    for (const { isWaived } of mustBeHeld) owner.meet(isWaived ? 'waived and held' : 'rival held');
};

const ARRIVALS = [
    ['addFile'],
    ['addFile', 'addFile', 'addBoth'],
    ['addFile', 'chooseFile'],
    ['addInMusic'],
    ['addFile', 'addInMusic'],
];
const MISHAPS = ['damageFile', 'makeSmallHole', 'deleteFile', 'correctTags', 'correctTags', 'deleteInMusic'];
const DELETIONS = ['trashLeftovers', 'emptyTrash', 'wait31Days', 'deleteCloudTracks', 'deleteListedInMusic'];

test('no recording is lost, whatever is damaged, retagged, purged or deleted', async () => {
    const met = await playStories(180, async (story) => {
        const { pick, chance } = story;
        const owner = new Owner(story);
        const arrivals = pick(ARRIVALS);
        const maybe = (oneIn, names) => (chance(oneIn) ? [pick(names)] : []);
        const round = (first) => [
            ...Array.from({ length: first ? 3 : 1 }, () => pick(arrivals)),
            ...(first ? ['search'] : maybe(2, ['search'])),
            ...maybe(2, ['star']),
            ...maybe(2, ['waiveDoubt']),
            ...maybe(2, MISHAPS),
            'purge',
            ...maybe(1, MISHAPS),
            ...maybe(2, [...MISHAPS, 'restoreAll', 'recheck', 'deleteDead']),
            ...DELETIONS.filter(() => chance(2)),
        ];
        for (const name of [...round(true), ...round(), ...round(), ...DELETIONS]) await perform(owner, name);
    });
    const cases = [
        ...['otherTrack', 'otherVersion', 'speech', 'unnamed', 'otherPlace', 'keeperDamaged', 'rated'],
        ...['keeperMissing', 'keeperDamaged', 'fileChanged'].map((reason) => `skipped: ${reason}`),
        ...['otherAudio', 'otherLength', 'keeperDamaged', 'noCopy'].map((reason) => `held: ${reason}`),
        ...['leftover trashed', 'emptied', 'expired', 'waived and held', 'rival held'],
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
        // Identical, retagged, at another bit rate, or in another format.
        const vbr = chance(2);
        const files = copies((title, name) =>
            chance(4)
                ? {
                      name: `${name}.ogg`,
                      bytes: opusFile({ seconds: 6, comments: [`TITLE=${title}`, 'ARTIST=Band', 'ALBUM=First'] }),
                  }
                : {
                      name: `${name}.mp3`,
                      bytes: fileOf({
                          ...BASE,
                          title,
                          vbr,
                          kbps: pick(vbr ? [32, 56] : [32, 40, 56]),
                          genre: pick(['', 'Folk']),
                      }),
                  },
        );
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
