import { copies, formatCount, pluralize } from '../utils/wording';

export const IMPORT_WORDING = {
    title: 'Add to the library',
    audio: 'Import audio files',
    libraryExport: 'Import library export',
    folder: { label: 'A folder', detail: 'Used in place, with its subfolders. A purge cleans your real files.' },
    chosenFiles: { label: 'Chosen files', detail: 'Copied into the app. Your originals are never touched.' },
    outdated: 'This export is out of date',
    returned: 'Not yet deleted in Music',
};

/** By what became of the newer export. */
export const OUTDATED_EXPORT = {
    imported:
        'A newer export of this library has already been imported, so nothing was added or changed. Export the library again for a fresh one.',
    unfinished:
        'The import of a newer export of this library is unfinished, so nothing was added or changed. Import that one again, or a fresh one.',
};

export const returnedMessage = (count: number): string =>
    `The export still holds ${copies(count)} from "To delete in Music", so ${count === 1 ? 'it is' : 'they are'} off that list. Purge again for a new one.`;

type ImportCounts = Record<'added' | 'skipped' | 'foundAgain' | 'lost' | 'gone' | 'returned' | 'stillInCloud', number>;

/** The spec's three counts, and then each other one that is not 0. */
export const importSummary = (tally: ImportCounts & { failures: readonly unknown[] }): string => {
    const { added, skipped, failures, foundAgain, lost, gone, returned, stillInCloud } = tally;
    const listed = [
        gone && `${formatCount(gone)} gone`,
        returned && `${formatCount(returned)} came back`,
        stillInCloud && `${formatCount(stillInCloud)} still in the cloud`,
    ].filter(Boolean);
    return [
        `${formatCount(added)} added, ${formatCount(skipped)} skipped, ${formatCount(failures.length)} failed`,
        foundAgain && `${pluralize(foundAgain, 'dead track')} found again`,
        listed.length && `Copies to delete: ${listed.join(', ')}`,
        lost && `${pluralize(lost, 'track is', 'tracks are')} no longer in the export`,
    ]
        .filter(Boolean)
        .join('. ');
};
