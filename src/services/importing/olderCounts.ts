import { aliasKey, pathKey, volumeOf } from '../../dedupe/judging/computerPaths';
import type { MusicDeletion } from '../../types/records';
import type { Change } from '../../types/storage';
import { isFromOlderFormat, isPartialEntry, type Track } from '../../types/track';
import { appendTo } from '../../utils/collections';
import { forEachInSteps, Pacer, type Steps } from '../../utils/steps';
import type { Catalog } from '../catalog/catalog';
import { computerEntriesIn, countAmong, raised } from './sharedFiles';

/**
 * Format 3 counted shared files last, and noted that it had got that far only for a whole export, whose entries bear
 * its Date. Formats 1 and 2 did not count aliases.
 */
function* mayBeUncounted(catalog: Catalog): Steps<boolean> {
    const libraries = catalog.all('musicLibraries');
    if (libraries.some(({ unfinished }) => unfinished)) return true;
    const countedDates = new Map<string | null, number | null>(
        libraries.map(({ id, exportedAt }) => [id, exportedAt || null]),
    );
    let found = false;
    yield* forEachInSteps(catalog.all('tracks'), (track) => {
        if (!track.onComputer || !isFromOlderFormat(track)) return;
        found ||= track.exportedAt !== countedDates.get(track.libraryId) || isPartialEntry(track);
    });
    return found;
}

/** The ids of the listed copies whose file a remaining entry uses, or may use without the user having been asked. */
function* wronglyListed(deletions: readonly MusicDeletion[], entries: readonly Track[]): Steps<string[]> {
    const ids: string[] = [];
    if (deletions.length === 0) return ids;
    const [paths, volumes] = [new Set<string>(), new Map<string, string[]>()];
    yield* forEachInSteps(entries, (track) => {
        paths.add(pathKey(track));
        appendTo(volumes, aliasKey(track), volumeOf(track));
    });
    yield* forEachInSteps(deletions, ({ id, track }) => {
        const hasAlias = volumes.get(aliasKey(track))?.some((volume) => volume !== volumeOf(track));
        if (paths.has(pathKey(track)) || (hasAlias && track.aliasCount === 0)) ids.push(id);
    });
    return ids;
}

function* repairOf(catalog: Catalog): Steps<Change> {
    if (!(yield* mayBeUncounted(catalog))) return {};
    const entries = yield* computerEntriesIn(catalog);
    return {
        put: { tracks: yield* raised(entries, yield* countAmong(entries)) },
        delete: { musicDeletions: yield* wronglyListed(catalog.all('musicDeletions'), entries) },
    };
}

/** Finishes a count of shared files that an older release may have left undone. It can't be cancelled. */
export const finishOlderCounts = async (catalog: Catalog): Promise<void> => {
    const change = await new Pacer().run(repairOf(catalog));
    await catalog.commit(() => change);
};
