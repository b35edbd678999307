import { aliasKey, pathKey, volumeOf } from '../../dedupe/judging/computerPaths';
import type { Track } from '../../types/track';
import { appendTo } from '../../utils/collections';
import { forEachInSteps, Pacer, type Steps } from '../../utils/steps';
import type { Catalog } from '../catalog/catalog';

/** The entries that share a key with another, in sets. */
function* setsSharing(entries: readonly Track[], keyOf: (track: Track) => string): Steps<Track[][]> {
    const firstWith = new Map<string, Track>();
    const others = new Map<Track, Track[]>();
    yield* forEachInSteps(entries, (track) => {
        const key = keyOf(track);
        const first = firstWith.get(key);
        if (first) appendTo(others, first, track);
        else firstWith.set(key, track);
    });
    return Array.from(others, ([first, rest]) => [first].concat(rest));
}

const othersIn = (sets: Track[][]): Map<Track, number> =>
    new Map(sets.flatMap((set) => set.map((track): [Track, number] => [track, set.length - 1])));

function* recounted(tracks: readonly Track[]): Steps<Track[]> {
    const entries: Track[] = [];
    const volumes = new Set<string>();
    yield* forEachInSteps(tracks, (track) => track.onComputer && entries.push(track) && volumes.add(volumeOf(track)));
    const onPath = othersIn(yield* setsSharing(entries, pathKey));
    const alike = volumes.size > 1 ? yield* setsSharing(entries, aliasKey) : [];
    const aliases = othersIn(alike.filter((set) => set.some((track) => volumeOf(track) !== volumeOf(set[0]))));

    const changed: Track[] = [];
    yield* forEachInSteps(entries, (track) => {
        const [samePathCount, aliasCount] = [onPath.get(track) ?? 0, aliases.get(track) ?? 0];
        if (samePathCount !== track.samePathCount || aliasCount !== track.aliasCount)
            changed.push({ ...track, samePathCount, aliasCount });
    });
    return changed;
}

/** Notes on each computer entry how many others may name the same file. */
export const countSharedFiles = async (catalog: Catalog): Promise<void> => {
    const tracks = await new Pacer().run(recounted(catalog.all('tracks')));
    await catalog.commit(() => ({ put: { tracks } }));
};
