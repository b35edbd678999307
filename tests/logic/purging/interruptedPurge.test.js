// Each fate that a purge can give a track. `testInterruptions` says what a scenario holds, and what is checked.
import fs from 'node:fs';
import { mp3File } from '../../support/audioBytes';
import { copyOfSong, libraryOf, testInterruptions } from '../../support/interruptions';
import { SONG_TAGS } from '../../support/songs';
import { hidingLinks } from '../../support/testLibrary';

const [A, B] = ['a/01.mp3', 'b/01.mp3'];
const onComputer = (cloudId) => ({ cloudId, filePath: `/Music/${cloudId}.mp3` });

/** A purge of a library of `files`, as `prepare` leaves it, in which a playlist holds every track. */
const purgeOf = (files, prepare, ends, { trash = true, adapt } = {}) => ({
    build: async () => {
        const library = await libraryOf(...files);
        await prepare?.(library);
        await library.commands.createPlaylist(
            'All',
            library.all('tracks').map(({ id }) => id),
        );
        await library.search();
        return library;
    },
    act: (library) => library.purge({ trash }),
    ends,
    adapt,
});

testInterruptions({
    "trashing a folder's file": purgeOf([A, B], null, { records: [A], files: [A], trash: [B] }),

    "trashing the app's own copy": purgeOf(
        [A],
        async (library) => {
            library.write('chosen.mp3', copyOfSong(1));
            await library.importChosen('chosen.mp3');
            fs.rmSync(library.at('chosen.mp3'));
        },
        { records: [A], files: [A], trash: ['app/chosen.mp3'] },
    ),

    'removing a record with trash off': purgeOf([A, B], null, { records: [A], files: [A, B] }, { trash: false }),

    'removing a computer entry': purgeOf([], (library) => library.importEntries(onComputer('X'), onComputer('Y')), {
        records: ['X'],
        toDelete: ['Y'],
    }),

    'removing a lost track': purgeOf([A, B], (library) => (fs.rmSync(library.at(A)), library.commands.recheck()), {
        records: [B],
        files: [B],
    }),

    'queueing a cloud track': purgeOf([A], (library) => library.importEntries({ cloudId: 'C', status: 'cloud' }), {
        records: ['C', A],
        files: [A],
        queued: ['C'],
    }),

    'a copy that stays, beside a record that goes': purgeOf(
        [],
        async (library) => {
            library.write(A, mp3File({ ...SONG_TAGS, seconds: 2, kbps: 32, track: 1 }));
            library.write(B, mp3File({ ...SONG_TAGS, seconds: 2, kbps: 32, track: 4, recording: 1 }));
            await library.importFolder();
            await library.importEntries({ cloudId: 'LOST' });
        },
        { records: [A, B], files: [A, B] },
    ),

    'undoing the move of a file behind an unseen link': purgeOf(
        [A, B],
        (library) => library.link('b', 'a'),
        { records: [A], files: [A, 'b'] },
        { adapt: hidingLinks },
    ),

    'a file that the keeper shares': purgeOf([A, B], (library) => library.link(A, B), { records: [A], files: [A, B] }),
});
