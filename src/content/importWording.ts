import { copies } from '../utils/wording';

/** By what became of the newer export. */
export const OUTDATED_EXPORT = {
    imported:
        'A newer export of this library has already been imported, so nothing was added or changed. Export the library again for a fresh one.',
    unfinished:
        'The import of a newer export of this library is unfinished, so nothing was added or changed. Import that one again, or a fresh one.',
};

export const returnedMessage = (count: number): string =>
    `The export still holds ${copies(count)} from "To delete in Music", so ${count === 1 ? 'it is' : 'they are'} off that list and back in Library. Purge again for a new list.`;
