import { shallow } from 'zustand/vanilla/shallow';
import { caselessKey } from '../../dedupe/matchText';
import type { Track } from '../../types/track';
import { appendTo } from '../../utils/collections';
import { idOf } from '../../utils/ids';
import { forEachInSteps, Pacer, type Steps } from '../../utils/steps';
import type { Catalog } from '../catalog';

export const pathKey = ({ filePath }: Pick<Track, 'filePath'>): string => caselessKey(filePath ?? '');

function* withSamePathIds(tracks: readonly Track[]): Steps<Track[]> {
    const firstAt = new Map<string, Track>();
    const others = new Map<Track, Track[]>();
    yield* forEachInSteps(tracks, (track) => {
        if (!track.onComputer) return;
        const key = pathKey(track);
        const first = firstAt.get(key);
        if (first) appendTo(others, first, track);
        else firstAt.set(key, track);
    });
    const changed: Track[] = [];
    yield* forEachInSteps([...firstAt.values()], (track) => {
        if (track.samePathIds.length > 0 && !others.has(track)) changed.push({ ...track, samePathIds: [] });
    });
    for (const [first, rest] of others) {
        const sharers = [first, ...rest];
        for (const track of sharers) {
            const samePathIds = sharers.filter((other) => other !== track).map(idOf);
            if (!shallow(samePathIds, track.samePathIds)) changed.push({ ...track, samePathIds });
        }
        yield;
    }
    return changed;
}

/** Links the computer entries whose paths differ only in case: most computers take those for one file. */
export const linkSamePaths = async (catalog: Catalog): Promise<void> => {
    const tracks = await new Pacer().run(withSamePathIds(catalog.all('tracks')));
    await catalog.commit(() => ({ put: { tracks } }));
};
