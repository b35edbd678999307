import { doubtsAmong } from '../../dedupe/judging/doubts';
import { areOtherEncodings, haveSameLength, mismatchBetween, songKey } from '../../dedupe/purging/sureMatch';
import { isPoorer } from '../../dedupe/trackKinds';
import type { HoldReason } from '../../types/reasons';
import type { TrashEntry } from '../../types/records';
import { isFromOlderFormat, type Track } from '../../types/track';
import { appendTo, memoize } from '../../utils/collections';
import { forEachInSteps, nullUnlessCancelled, type Pacer } from '../../utils/steps';
import type { LibraryContext } from '../catalog/libraryContext';
import { verifyRecord } from '../files/fileRecords';
import { digestOf } from '../files/reading';
import { TrashedFiles, type TrashedFile } from './trashedFiles';

/** How many of the library's files of one song an entry is compared with. If none of them stands for it, it is held. */
const MAX_COMPARED = 8;

export interface Hold {
    heldFor: HoldReason;
    heldBesideId: string | null;
}

const held = (heldFor: HoldReason, beside?: Track): Hold => ({ heldFor, heldBesideId: beside?.id ?? null });

/** These last, since a later keeper in another format, or the rival's leaving, would hide that the audio differed. */
const isFinal = (reason: HoldReason | null | undefined): reason is HoldReason =>
    reason === 'otherAudio' || reason === 'rivalCopy';

/**
 * Decides which trashed files can be deleted for good without a question: those for which a file on this device is a sure
 * match, and is as recorded now. Whatever can't be read shows nothing. It remembers what it has read, so use one for one run.
 */
export class DeletionCheck {
    /** The library's files by song and by size. */
    private index?: Map<string | number | null, Track[]>;
    private readonly trashed;

    /** `note` stores the holds that are found for other entries than the one asked about. */
    constructor(
        private readonly context: LibraryContext,
        private readonly pacer: Pacer,
        private readonly note: (entries: TrashEntry[]) => Promise<void>,
    ) {
        this.trashed = new TrashedFiles(context, pacer);
    }

    private readonly onChunk = () => this.pacer.checkpoint();

    private readonly readThrough = memoize((file: Track) =>
        verifyRecord(this.context, file, { thorough: true, onChunk: this.onChunk }),
    );

    /** Each file of a size is read once, however many entries have that size. */
    private readonly byDigest = memoize(async (size: number | null) => {
        const found = new Map<string, Track[]>();
        for (const file of await this.filesWith(size)) {
            const ref = this.context.catalog.fileRefOf(file);
            const digest = ref && (await digestOf(this.context.files, ref, this.onChunk).catch(nullUnlessCancelled));
            if (digest) appendTo(found, digest, file);
        }
        return found;
    });

    /** Rivals are held together, so that restoring or deleting one doesn't free the other. */
    private readonly withRivals = memoize(async (song: string) => {
        const { catalog } = this.context;
        const opposed = await this.trashed.withRivals(song);
        await this.note(
            [...opposed].flatMap(([id, { track, keeperId }]) => {
                const [entry, keeper] = [catalog.get('trash', id), catalog.get('tracks', keeperId)];
                if (!entry || !keeper || isFinal(entry.heldFor) || mismatchBetween(track, keeper)) return [];
                return { ...entry, ...held(areOtherEncodings(track, keeper) ? 'rivalCopy' : 'otherAudio', keeper) };
            }),
        );
        return opposed;
    });

    /** Null if the entry is safe to delete. */
    async whyHeld(entry: TrashEntry): Promise<Hold | null> {
        const { catalog } = this.context;
        const keeper = catalog.get('tracks', entry.keeperId);
        if (entry.waivedDoubt) return held(entry.waivedDoubt, keeper);
        if (isFinal(entry.heldFor)) return { heldFor: entry.heldFor, heldBesideId: entry.heldBesideId };
        try {
            const copy = await this.trashed.open(entry);
            const state =
                keeper?.status === 'local'
                    ? await verifyRecord(this.context, keeper, { onChunk: this.onChunk })
                    : 'missing';
            if (state === 'unreadable') return held('keeperUnreadable');
            const hasRival = (await this.withRivals(songKey(entry.track))).has(entry.id);
            if (!keeper || state === 'missing') return await this.whyNoneInLibrary(copy, hasRival);
            // An older release read no stars, and passed an entry on to whatever took the place of a damaged keeper.
            return await this.whyNot(copy, keeper.id, { hasRival, wasChosen: !isFromOlderFormat(entry.track) });
        } catch (error) {
            return nullUnlessCancelled(error) ?? held('unreadable');
        }
    }

    /** `wasChosen`: the user gave the copy up for this file, knowing what it lacks. */
    private async whyNot(
        { track, likenessTo }: TrashedFile,
        fileId: string,
        { hasRival = false, wasChosen = false },
    ): Promise<Hold | null> {
        const file = this.context.catalog.get('tracks', fileId);
        if (file?.status !== 'local') return held('noCopy');
        const likeness = await likenessTo(file);
        const mismatch = likeness !== 'bytes' && mismatchBetween(track, file);
        if (mismatch) return held(mismatch, file);
        if (likeness === 'none') {
            if (!track.damaged && !areOtherEncodings(track, file)) return held('otherAudio', file);
            if (hasRival) return held('rivalCopy', file);
            if (!wasChosen && isPoorer(file, track)) return held('poorerFile', file);
            const others = (await this.filesWith(songKey(track))).slice(0, MAX_COMPARED);
            const [doubt] = doubtsAmong([track, ...others.filter((one) => haveSameLength(one, track))])(track, file);
            if (doubt) return held(doubt, file);
        }
        if (!wasChosen && track.stars > file.stars) return held('rated', file);
        const state = await this.readThrough(file);
        return state === 'asRecorded' ? null : held(state === 'damaged' ? 'keeperDamaged' : 'keeperUnreadable', file);
    }

    /** For an entry whose keeper is gone, or was never a file here. */
    private async whyNoneInLibrary(copy: TrashedFile, hasRival: boolean): Promise<Hold | null> {
        const { track, ref } = copy;
        if ((await this.filesWith(track.sizeBytes)).length > 0) {
            const digest = await digestOf(this.context.files, ref, this.onChunk);
            const identical = (await this.byDigest(track.sizeBytes)).get(digest) ?? [];
            for (const { id } of identical.slice(0, MAX_COMPARED))
                if (!(await this.whyNot(copy, id, { hasRival }))) return null;
        }
        const sameSong = await this.filesWith(songKey(track));
        // A copy that is in doubt by itself, such as a voice memo, matches none of what may be thousands of namesakes.
        const canMatch = !mismatchBetween(track, { ...track, damaged: false });
        const matching = canMatch ? sameSong.filter((file) => !mismatchBetween(track, file)) : [];
        // Those of its own encoding go first, since only they can show that its audio differs.
        matching.sort((a, b) => Number(areOtherEncodings(track, a)) - Number(areOtherEncodings(track, b)));
        let hold: Hold | null = held((sameSong[0] && mismatchBetween(track, sameSong[0])) ?? 'noCopy', sameSong[0]);
        for (const { id } of matching.slice(0, MAX_COMPARED)) {
            hold = await this.whyNot(copy, id, { hasRival });
            if (!hold || isFinal(hold.heldFor)) break;
        }
        return hold;
    }

    /** The library's files of one song, or of one size. */
    private async filesWith(key: string | number | null): Promise<Track[]> {
        if (!this.index) {
            const index = new Map<string | number | null, Track[]>();
            await this.pacer.run(
                forEachInSteps(this.context.catalog.localTracks(), (file) => {
                    appendTo(index, songKey(file), file);
                    appendTo(index, file.sizeBytes, file);
                }),
            );
            this.index = index;
        }
        return this.index.get(key) ?? [];
    }
}
