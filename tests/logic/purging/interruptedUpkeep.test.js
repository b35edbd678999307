// What follows a purge. `testInterruptions` says what a scenario holds, and what is checked.
import fs from 'node:fs';
import path from 'node:path';
import { folderAt } from '../../../scripts/node/nodeFiles';
import { openNodeSql } from '../../../scripts/node/nodeSql';
import { mp3File } from '../../support/audioBytes';
import { TAGS } from '../../support/entries';
import { copyOfSong, libraryOf, testInterruptions } from '../../support/interruptions';
import { tallyOf, TestLibrary } from '../../support/testLibrary';

const [A, B, C] = ['a/01.mp3', 'b/01.mp3', 'c/01.mp3'];
const onComputer = (cloudId, fields) => ({ cloudId, filePath: `/Music/${cloudId}.mp3`, ...fields });
const inCloud = (cloudId, fields) => ({ cloudId, status: 'cloud', ...fields });
const exportOf = (day) => ({ libraryId: 'L', whole: true, date: `2026-03-0${day}T10:00:00Z` });

const purge = async (library) => {
    await library.search();
    await library.purge();
    return library;
};

const addChosenFile = async (library) => {
    library.write('chosen.mp3', copyOfSong(9));
    await library.importChosen('chosen.mp3');
    fs.rmSync(library.at('chosen.mp3'));
    return library;
};

/** B is safe to delete. C is another song, whose keeper has since been deleted, so it is held. */
const withSafeAndHeld = async () => {
    const other = mp3File({ ...TAGS, kbps: 32 });
    const library = await purge(await TestLibrary.with({ '0.mp3': other, [C]: other }));
    await library.commands.deleteTracks(library.idsOf('0.mp3'));
    fs.rmSync(library.at('0.mp3'));
    for (const [index, name] of [A, B].entries()) library.write(name, copyOfSong(index + 2));
    await library.importFolder();
    return purge(library);
};

const editTrash = (library, fields) =>
    library.engine.catalog.commit(() => ({
        put: { trash: library.all('trash').map((entry) => ({ ...entry, ...fields })) },
    }));

/** The fixture's disk, with its Android folder turned into a local one and its trash made new. */
const fromFormat1 = async () => {
    const library = await libraryOf();
    const disk = 'tests/fixtures/format-1/disk';
    fs.cpSync(`${disk}/documents`, library.home, { recursive: true });
    fs.cpSync(`${disk}/storage/Music`, library.at(), { recursive: true });
    library.sql = openNodeSql(path.join(library.home, 'SQLite/library.db'));
    await library.sql.run("UPDATE folders SET data = json_set(data, '$.uri', ?)", [folderAt(library.at()).uri]);
    await library.sql.run("UPDATE trash SET data = json_set(data, '$.trashedAt', ?)", [new Date().toISOString()]);
    return library;
};

testInterruptions({
    'deleting a cloud purge playlist': {
        build: async () => {
            const library = await libraryOf(A);
            await library.importEntries(inCloud('C'), inCloud('D'));
            await library.commands.createPlaylist('Mix', library.idsOf('C', 'D'));
            return purge(library);
        },
        act: async (library) => {
            const playlist = library.all('playlists').find(({ kind }) => kind === 'cloudPurge');
            if (playlist) await library.deletePlaylist(playlist);
        },
        ends: { records: [A], files: [A] },
    },

    'trashing a leftover copy': {
        build: async () => {
            const library = await addChosenFile(await libraryOf());
            await library.commands.deleteTracks([library.all('tracks')[0].id]);
            await library.importChosen((library.write('kept.mp3', copyOfSong(1)), 'kept.mp3'));
            return library;
        },
        act: (library) => tallyOf(library.commands.trashLeftoverCopies()),
        ends: { records: ['app/kept.mp3'], files: ['app/kept.mp3', 'kept.mp3'], trash: ['app/chosen.mp3'] },
    },

    'Restore, to a name that is taken': {
        build: async () => {
            const library = await purge(await libraryOf(A, B));
            library.write(B, copyOfSong(7));
            return library;
        },
        act: (library) => library.restoreAll(),
        ends: { records: [A, 'b/01 (2).mp3'], files: [A, 'b/01 (2).mp3', B] },
    },

    "Restore all, of a folder's file and the app's own copy": {
        build: async () => purge(await addChosenFile(await libraryOf(A, B))),
        act: (library) => library.restoreAll(),
        ends: { records: [A, 'app/chosen.mp3', B], files: [A, 'app/chosen.mp3', B] },
    },

    'Empty trash, with one entry safe to delete and one held': {
        build: withSafeAndHeld,
        act: (library) => library.emptyTrash(),
        ends: { records: [A], files: [A], trash: [C] },
    },

    "the trash's expiry at launch, with one entry safe to delete and one held": {
        build: async () => {
            const library = await withSafeAndHeld();
            await editTrash(library, { trashedAt: '2020-01-01T00:00:00.000Z' });
            return library;
        },
        ends: { records: [A], files: [A], trash: [C] },
    },

    'finishing at launch a move that a kill cut short': {
        build: async () => {
            const library = await purge(await libraryOf(A, B));
            await editTrash(library, { state: 'moving', witnessIds: library.idsOf(A) });
            await library.engine.catalog.commit(() => ({ put: { tracks: [library.all('trash')[0].track] } }));
            return library;
        },
        // A move that can't be committed is undone.
        retry: (library) => library.purge(),
        ends: { records: [A], files: [A], trash: [B] },
    },

    'a newer export, which lacks a keeper and brings back what was purged for it': {
        build: async () => {
            const library = await libraryOf();
            await library.importExport([onComputer('X'), onComputer('Y'), inCloud('C')], exportOf(1));
            return purge(library);
        },
        act: (library) => library.importExport([onComputer('Y'), inCloud('C')], exportOf(2)),
        ends: { records: ['C', 'X', 'Y'], lost: ['X'] },
    },

    'the migration from format 1, at the first write of its launch': {
        build: fromFormat1,
        ends: {
            records: ['Album/01.mp3', 'C1', 'C2', 'D1', 'D2', 'I1', 'I2', 'app/Chosen.mp3'],
            lost: ['D2'],
            files: ['Album/01.mp3', 'app/Chosen.mp3'],
            trash: ['Copies/01 é.mp3'],
            queued: ['C1'],
        },
    },
});
