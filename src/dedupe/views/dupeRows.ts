import type { DupeGroup, Matches } from '../../types/search';
import type { Track, TrackOrder } from '../../types/track';
import { memoizeWeakly } from '../../utils/collections';
import { STEP_SIZE, type Steps } from '../../utils/steps';
import type { PlaceOf } from './groupView';
import { sortTracks } from './trackOrder';

/** A line of the Duplicates list: a group's header, or one of its members. */
export interface DupeRow {
    /** The same under both case settings, so the list can hold its place. */
    key: string;
    group: DupeGroup;
    isHeader: boolean;
    /** For a header, the group's first member. */
    track: Track;
}

export interface MatchRows {
    matches: Matches;
    rowsOf(groups: readonly DupeGroup[]): DupeRow[];
}

/** Makes the rows of every group under both settings ahead of time, so that a change of view has only to join them. */
export function* layOutMatches(matches: Matches, order: TrackOrder): Steps<MatchRows> {
    const rowsByGroup = new Map<DupeGroup, DupeRow[]>();
    const rowsOf = memoizeWeakly((groups: readonly DupeGroup[]) => {
        const list: DupeRow[] = [];
        for (let index = 0; index < groups.length; index++) {
            const rows = rowsByGroup.get(groups[index]) ?? [];
            for (let at = 0; at < rows.length; at++) list.push(rows[at]);
        }
        return list;
    });
    let count = 0;
    for (const { groups } of [matches.ignoringCase, matches.respectingCase]) {
        for (const group of groups) {
            if (rowsByGroup.has(group)) continue;
            const [first] = group.members;
            const rows = [{ key: `${first.id}/group`, group, isHeader: true, track: first }];
            for (const track of yield* sortTracks(group.members, order)) {
                rows.push({ key: track.id, group, isHeader: false, track });
                if (++count % STEP_SIZE === 0) yield;
            }
            rowsByGroup.set(group, rows);
        }
        yield;
        // The whole list is joined now, so that the switch has only to draw it.
        rowsOf(groups);
    }
    return { matches, rowsOf };
}

/** The row at the top of the screen, its group's place in the list, and how far the row has scrolled out of view. */
export interface Anchor {
    row: DupeRow;
    place: number;
    offset: number;
}

/** Where to hold the list when its rows change: at the same row, or else at the group that has or follows its place. */
export const findAnchor = (rows: readonly DupeRow[], { row, place, offset }: Anchor, placeOf: PlaceOf) => {
    let low = 0;
    for (let high = rows.length; low < high;) {
        const middle = (low + high) >> 1;
        if (placeOf(rows[middle].group) < place) low = middle + 1;
        else high = middle;
    }
    let index = low;
    for (; index < rows.length && placeOf(rows[index].group) === place; index++) {
        if (rows[index].key === row.key) return { index, offset };
    }
    return { index: Math.min(low, rows.length - 1), offset: row.isHeader && index > low ? offset : 0 };
};
