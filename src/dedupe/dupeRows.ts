import type { ByCase, DupeGroup, Matches } from '../types/search';
import type { Track, TrackOrder } from '../types/track';
import { STEP_SIZE, type Steps } from '../utils/steps';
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

interface DupeLists extends ByCase<DupeRow[]> {
    /** Only the groups that depend on ignoring case. */
    caseOnly: DupeRow[];
    caseOnlyCount: number;
}

/** Lays out every view of the matches ahead of time, so that the case switch has only to choose one. */
export function* layOutMatches(matches: Matches, order: TrackOrder): Steps<DupeLists> {
    const rowsOfGroup = new Map<DupeGroup, DupeRow[]>();

    function* layOut(groups: readonly DupeGroup[]): Steps<DupeRow[]> {
        const list: DupeRow[] = [];
        for (const group of groups) {
            let rows = rowsOfGroup.get(group);
            if (!rows) {
                const members = yield* sortTracks(group.members, order);
                rows = members.map((track) => ({ key: track.id, group, isHeader: false, track }));
                rows.unshift({ key: `${group.members[0].id}/group`, group, isHeader: true, track: group.members[0] });
                rowsOfGroup.set(group, rows);
            }
            for (const row of rows) if (list.push(row) % STEP_SIZE === 0) yield;
        }
        return list;
    }

    const caseOnly = matches.ignoringCase.groups.filter((group) => group.dependsOnCase);
    return {
        ignoringCase: yield* layOut(matches.ignoringCase.groups),
        respectingCase: yield* layOut(matches.respectingCase.groups),
        caseOnly: yield* layOut(caseOnly),
        caseOnlyCount: caseOnly.length,
    };
}

/** Where to hold the list when its rows change: at the same row, or at the group that would follow its own. */
export const placeOfRow = (rows: readonly DupeRow[], anchor: DupeRow): number => {
    const order = anchor.group.members[0].importOrder;
    let low = 0;
    for (let high = rows.length; low < high;) {
        const middle = (low + high) >> 1;
        if (rows[middle].group.members[0].importOrder < order) low = middle + 1;
        else high = middle;
    }
    for (let index = low; rows[index]?.group.members[0].importOrder === order; index++) {
        if (rows[index].key === anchor.key) return index;
    }
    return Math.min(low, rows.length - 1);
};
