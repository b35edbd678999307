import { AppError } from '../types/errors';
import type { Collection, Folder, Operation, OperationName } from '../types/records';

/** What an operation is called, and how to finish one that a kill cut short. */
export const OPERATION_WORDING: Record<OperationName, { name: string; toFinish: string }> = {
    import: { name: 'Import', toFinish: 'Import the same files again to add the rest.' },
    search: { name: 'Search', toFinish: 'Run it again from Get duplicates.' },
    purge: { name: 'Purge', toFinish: 'Tap Purge in Duplicates to finish it.' },
    deadCheck: { name: 'Check', toFinish: 'Tap Recheck in Dead Tracks to finish it.' },
    export: { name: 'Export', toFinish: 'Export the list again.' },
    deleteTracks: { name: 'Delete', toFinish: 'Select the remaining tracks and delete them again.' },
    deleteDead: { name: 'Delete all', toFinish: 'Tap Delete all in Dead Tracks to finish it.' },
    deleteCloudPlaylist: { name: 'Delete playlist', toFinish: 'If it is still in Playlists, delete it again.' },
    trashLeftovers: { name: 'Leftover copies', toFinish: 'Tap Leftover copies in Settings to finish it.' },
    emptyTrash: { name: 'Empty trash', toFinish: 'Open Settings > Trash to finish it.' },
    restoreAll: { name: 'Restore', toFinish: 'Open Settings > Trash to finish it.' },
};

const ENDINGS: Partial<Record<Operation['state'], string>> = {
    done: 'finished',
    cancelled: 'cancelled',
    failed: 'stopped',
};

export const endingOf = ({ id, state }: Operation): string => `${OPERATION_WORDING[id].name} ${ENDINGS[state]}`;

export const passedOverLines = (unreachable: readonly Folder[]): string[] =>
    unreachable.map(({ name }) => `"${name}" can't be read, so its tracks were passed over.`);

const DAMAGED_RECORDS: Record<Collection, string> = {
    searches: 'the last search and its picks',
    views: 'the narrowing of Duplicates, which now shows all groups',
    operations: 'the note of the last operation',
    tracks: 'a track, which an import brings back',
    playlists: 'a playlist',
    intentionalSets: 'an intentional set',
    folders: 'a picked folder, whose tracks are lost until it is imported again',
    trash: 'a trash entry, whose file is still in the trash',
    removals: 'some places in playlists',
    musicDeletions: 'an entry of the list to delete in Music',
    musicLibraries: 'the date and playlist names of the last export',
    importFailures: 'a note of a failed import',
    unfinishedWork: 'a note of unfinished work',
};

export const START_AFRESH = 'Start afresh';

export const launchFailure = (cause: string, inBrowser: boolean): AppError =>
    new AppError(
        "The library couldn't be opened",
        `${inBrowser ? 'If the app is open in another tab, close that tab and reload this one. ' : ''}Nothing was changed. (${cause})`,
    );

export const DAMAGED_RECORDS_TITLE = 'Some stored data was damaged';

export const damagedRecordsMessage = (collections: Iterable<Collection>): string =>
    `Dropped: ${Array.from(collections, (name) => DAMAGED_RECORDS[name]).join('; ')}. The rest of the library is as it was.`;
