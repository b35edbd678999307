import { audioTypeOf } from '../../formats/fileNames';
import { plainLocation, type ExportEntry } from '../../formats/libraryExport/exportEntry';
import { readLibraryExport } from '../../formats/libraryExport/readLibraryExport';
import type { Place } from '../../types/files';
import { forEachInSteps } from '../../utils/steps';
import { BATCH_SIZE } from '../batches';
import { indexFileUsers } from '../files/fileUsers';
import type { Job } from '../operations';
import type { Workbench } from '../workbench';
import { takingIn, type Arrival, type ImportTally } from './intake';

/** An export's path is trusted only when it leads to an audio file that really lies inside a picked music folder. */
const findInFolders = async ({ catalog, files }: Workbench, location: string) => {
    for (const { id, uri } of catalog.all('folders')) {
        const prefix = plainLocation(uri).replace(/\/?$/, '/');
        const path = location.slice(prefix.length);
        if (!location.startsWith(prefix) || !audioTypeOf(path) || /(^|\/)[./]|[\\\0]/.test(path)) continue;
        const place = { root: uri, path };
        const inside = (await files.identify(place)).startsWith(`${await files.identify({ root: uri, path: '' })}/`);
        if (inside) return { rootId: id, place, size: await files.sizeOf(place).catch(() => null) };
    }
    return null;
};

const arrivalOf = (entry: ExportEntry, found: Awaited<ReturnType<typeof findInFolders>>): Arrival => ({
    title: entry.title,
    artist: entry.artist,
    album: entry.album,
    durationMs: entry.durationMs,
    bitRateKbps: entry.bitRateKbps,
    playCount: entry.playCount,
    cloudId: entry.cloudId,
    dateAdded: entry.dateAdded ?? undefined,
    source: 'export',
    status: entry.inCloud ? 'cloud' : found?.size ? 'local' : 'dead',
    sizeBytes: found?.size ?? entry.sizeBytes,
    rootId: found?.rootId,
    filePath: found?.place.path ?? entry.location,
});

export const importLibraryExport = async (
    bench: Workbench,
    job: Job,
    file: Place,
    tally: ImportTally,
): Promise<void> => {
    const { catalog, files } = bench;
    const { entries, failed } = await files.reading(file, (source) => {
        job.begin('Reading the export', source.size, 'bytes');
        return readLibraryExport(source, (bytesRead) => job.reach(bytesRead));
    });
    tally.failed += failed;

    job.begin('Adding tracks', entries.length);
    const cloudIds = new Set<string | null>();
    const locations = new Set<string | null>();
    await job.run(
        forEachInSteps(catalog.all('tracks'), (track) => {
            cloudIds.add(track.cloudId);
            if (!track.rootId) locations.add(track.filePath);
        }),
    );
    const usersOf = await indexFileUsers(bench, job);
    const hasFolders = catalog.all('folders').length > 0;
    const isKnown = ({ cloudId, location }: ExportEntry): boolean =>
        (cloudId !== null && cloudIds.has(cloudId)) || (location !== null && locations.has(location));

    await takingIn(catalog, tally, BATCH_SIZE, async (add) => {
        // Each entry is let go as it becomes a track, so the library is never in memory twice.
        entries.reverse();
        for (let index = 0, entry: ExportEntry | undefined; (entry = entries.pop()); index++) {
            await job.reach(index);
            const { location, inCloud } = entry;
            const found = hasFolders && location && !inCloud ? await findInFolders(bench, location) : null;
            if (isKnown(entry) || (found && (await usersOf(found.place)).certain.length > 0)) {
                tally.skipped++;
                continue;
            }
            cloudIds.add(entry.cloudId);
            locations.add(location);
            await add(arrivalOf(entry, found));
        }
    });
};
