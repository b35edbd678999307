import { type StayReason, DOUBTS, type Risk } from '../../types/reasons';
import type { Search } from '../../types/search';
import type { Track } from '../../types/track';
import { appendTo } from '../../utils/collections';
import { forEachInSteps, runAtOnce, type Steps } from '../../utils/steps';
import type { Purged } from '../purging/sureMatch';
import { haveSameDigest, isLost } from '../trackKinds';
import { aliasKey, pathKey } from './computerPaths';
import { risksWithin } from './risks';
import { secondKeeperFinder } from './secondKeepers';

/** What a purge would do with one member, and what the control on its row offers. */
export type Fate =
    | { outcome: 'keeper' }
    /** It waits in a cloud purge playlist already. */
    | { outcome: 'queued' }
    /** `keeper` takes its place: the group's own, or else a second keeper. `despite` lists what the user waived. */
    | { outcome: 'goes'; keeper: Track; despite: readonly Risk[] }
    | { outcome: 'stays'; reason: StayReason; canOverride: boolean };

export const stays = (reason: StayReason, canOverride = false): Fate => ({ outcome: 'stays', reason, canOverride });

/** Whether exports mark the member DUP. */
export const isDup = ({ outcome }: Fate): boolean => outcome === 'goes' || outcome === 'queued';

/** The reason that "Remove anyway" would waive, if the row offers that. */
export const waivableRisk = (fate: Fate): Risk | null =>
    fate.outcome === 'stays' && fate.canOverride && fate.reason !== 'keptToo' ? (fate.reason as Risk) : null;

export const purgedBy = (track: Track, { keeper, despite }: Fate & { outcome: 'goes' }): Purged => ({
    track,
    keeper,
    waivedDoubt: despite.length > 0 ? (DOUBTS.find((doubt) => despite.includes(doubt)) ?? null) : null,
});

/** What fates rest on, besides the members' records. */
export interface Circumstances {
    queuedIds: ReadonlySet<string>;
    keptIds: ReadonlySet<string>;
    waivers: Search['waivers'];
    isUnreachable(track: Track): boolean;
    inFilterOrder(tracks: Track[], members: readonly Track[]): Steps<Track[]>;
}

const NONE: readonly Risk[] = [];

/** Counts those of `going` that have a track's key. */
const sharersAmong = (going: Track[], keyOf: (track: Track) => string) => {
    const byKey = new Map<string, Track[]>();
    for (const track of going) appendTo(byKey, keyOf(track), track);
    return (track: Track): number => byKey.get(keyOf(track))?.length ?? 0;
};

/** The fates of the members of a group that has a keeper. Each is worked out on demand, since a group can be huge. */
export class Fates {
    private readonly risksOf;
    private secondKeepers?: (copy: Track) => Track | null;
    private goingAliases?: (track: Track) => number;
    private goingOnPath?: (track: Track) => number;

    constructor(
        private readonly members: readonly Track[],
        private readonly keeper: Track,
        private readonly given: Circumstances,
    ) {
        this.risksOf = risksWithin(members);
    }

    /** Deleting a computer entry deletes its file, so entries that share a path go together or not at all. */
    of(track: Track): Fate {
        const fate = this.besideAliases(track);
        if (!this.sharesPath(track) || !(fate.outcome === 'goes' || waivableRisk(fate))) return fate;
        this.goingOnPath ??= sharersAmong(
            this.members.filter(
                (other) =>
                    this.sharesPath(other) &&
                    other.pathUsedBy.length === 0 &&
                    this.besideAliases(other).outcome === 'goes',
            ),
            pathKey,
        );
        const othersGoing = this.goingOnPath(track) - Number(fate.outcome === 'goes');
        return track.pathUsedBy.length === 0 && othersGoing >= track.samePathCount ? fate : stays('samePath');
    }

    private sharesPath({ onComputer, samePathCount, pathUsedBy }: Track): boolean {
        return onComputer && (samePathCount > 0 || pathUsedBy.length > 0);
    }

    /** An entry stays while one remains that may be the same file on another volume. */
    private besideAliases(track: Track): Fate {
        const fate = this.besideKeeper(track);
        if (fate.outcome !== 'goes' || track.aliasCount === 0 || !track.onComputer) return fate;
        const goes = (other: Track) =>
            other.onComputer &&
            other.aliasCount > 0 &&
            !this.sharesPath(other) &&
            this.besideKeeper(other).outcome === 'goes';
        this.goingAliases ??= sharersAmong(this.members.filter(goes), aliasKey);
        if (this.goingAliases(track) > track.aliasCount) return fate;
        return this.waived(track).includes('otherVolume')
            ? { ...fate, despite: [...fate.despite, 'otherVolume'] }
            : stays('otherVolume', true);
    }

    private besideKeeper(track: Track): Fate {
        const { keeper, given } = this;
        if (track === keeper) return { outcome: 'keeper' };
        if (given.queuedIds.has(track.id)) return { outcome: 'queued' };
        if (given.isUnreachable(track)) return stays('unreachable');
        if (isLost(keeper) && !isLost(track)) return stays('keeperLost');
        if (given.keptIds.has(track.id)) return stays('keptToo', true);

        const risks = this.risksOf(track, keeper);
        if (risks.length === 0) return { outcome: 'goes', keeper, despite: NONE };
        const second = this.secondKeeperOf(track);
        if (second && this.besideKeeper(second).outcome !== 'goes')
            return { outcome: 'goes', keeper: second, despite: NONE };
        // A playlist would release it at once, so there is nothing to waive.
        if (keeper.damaged && track.status === 'cloud') return stays('keeperDamaged');
        const waived = this.waived(track);
        const risk = risks.find((one) => !waived.includes(one));
        return risk ? stays(risk, true) : { outcome: 'goes', keeper, despite: risks };
    }

    private waived({ id }: Track): readonly Risk[] {
        const waiver = this.given.waivers[id];
        return waiver?.keeperId === this.keeper.id ? waiver.risks : NONE;
    }

    private secondKeeperOf(copy: Track): Track | null {
        if (this.members.length < 3) return null;
        if (!this.secondKeepers) runAtOnce(this.prepare());
        return this.secondKeepers?.(copy) ?? null;
    }

    /** The one part that has to look at every member. */
    *prepare(): Steps<void> {
        if (this.secondKeepers) return;
        const { members, keeper, given, risksOf } = this;
        const atRisk: Track[] = [];
        yield* forEachInSteps(members, (track) => {
            if (track === keeper || risksOf(track, keeper).length === 0) return;
            if (!given.queuedIds.has(track.id) && !given.isUnreachable(track)) atRisk.push(track);
        });
        this.secondKeepers ??= secondKeeperFinder(
            yield* given.inFilterOrder(atRisk, members),
            // A track is kept too for being something apart, such as a live take, so it stands only for its own bytes.
            (track, other) =>
                !given.keptIds.has(track.id) &&
                (!given.keptIds.has(other.id) || haveSameDigest(track, other)) &&
                risksOf(track, other).length === 0,
        );
    }
}
