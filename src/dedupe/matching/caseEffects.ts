import type { DupeGroup, TextField } from '../../types/search';
import type { Track } from '../../types/track';
import { STEP_SIZE, type Steps } from '../../utils/steps';
import { normalizeText } from './matchText';

/** Fills in `counterparts` and `onlyIgnoringCase` for the groups that depend on case. */
export function* linkCounterparts(ignoring: readonly DupeGroup[], respecting: readonly DupeGroup[]): Steps<void> {
    const groupOf = new Map<Track, DupeGroup>();
    let seen = 0;
    for (let index = 0; index < respecting.length; index++) {
        const group = respecting[index];
        for (let at = 0; group.dependsOnCase && at < group.members.length; at++) {
            groupOf.set(group.members[at], group);
            if (++seen % (4 * STEP_SIZE) === 0) yield;
        }
    }
    for (let index = 0; index < ignoring.length; index++) {
        const group = ignoring[index];
        if (!group.dependsOnCase) continue;
        for (let at = 0; at < group.members.length; at++) {
            const other = groupOf.get(group.members[at]);
            if (other && other.counterparts[other.counterparts.length - 1] !== group) {
                other.counterparts = other.counterparts.concat(group);
                group.counterparts = group.counterparts.concat(other);
            }
            if (++seen % (4 * STEP_SIZE) === 0) yield;
        }
        group.onlyIgnoringCase = group.counterparts.length === 0;
    }
}

/** For two tracks that match in `fields` when case is ignored: the first field in which their case differs. */
export const fieldInOtherCase = (a: Track, b: Track, fields: readonly TextField[]): TextField | undefined =>
    fields.find((field) => a[field] !== b[field] && normalizeText(a[field]) !== normalizeText(b[field]));

const differsInCase = ({ dependsOnCase, members }: DupeGroup, fields: readonly TextField[]): boolean =>
    dependsOnCase && members.some((track) => fieldInOtherCase(track, members[0], fields));

/** What the other case setting does to a group that depends on case. */
export type CaseEffect =
    /** `count` tracks join it, and `track` is the first of them that spells `field` otherwise. */
    | { kind: 'adds'; count: number; track: Track; field: TextField }
    /** `parts` are the groups that are left of it, which may be none. */
    | { kind: 'splits'; parts: readonly DupeGroup[] }
    /** The clusters of length start at other tracks. */
    | { kind: 'regroups' };

/** Members are in import order, so one pass tells. */
const holdsAllOf = ({ members }: DupeGroup, { members: part }: DupeGroup): boolean => {
    let found = 0;
    for (let index = 0; index < members.length; index++) if (members[index] === part[found]) found++;
    return found === part.length;
};

export const caseEffectOn = (group: DupeGroup, fields: readonly TextField[]): CaseEffect => {
    const { members, counterparts } = group;
    if (counterparts.length === 1 && holdsAllOf(counterparts[0], group)) {
        const larger = counterparts[0].members;
        for (const track of larger) {
            const field = fieldInOtherCase(track, members[0], fields);
            if (field) return { kind: 'adds', count: larger.length - members.length, track, field };
        }
    }
    return differsInCase(group, fields) && counterparts.every((part) => holdsAllOf(group, part))
        ? { kind: 'splits', parts: counterparts }
        : { kind: 'regroups' };
};
