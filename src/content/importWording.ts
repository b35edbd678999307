export const OUTDATED_EXPORT =
    'A newer export of this library has already been imported, so nothing was added or changed. Export the library again for a fresh one.';
