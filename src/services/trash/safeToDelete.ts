import { mismatchBetween, songKey } from '../../dedupe/purging/sureMatch';
import type { FileRef } from '../../types/files';
import type { HoldReason, TrashEntry } from '../../types/records';
import { isFromOlderFormat, type Track } from '../../types/track';
import { appendTo, memoize } from '../../utils/collections';
import { forEachInSteps, nullUnlessCancelled, type Pacer } from '../../utils/steps';
import { rereadRecord, verifyRecord } from '../files/fileRecords';
import { audioDiffers, compareFiles, digestOf } from '../files/reading';
import type { LibraryContext } from '../catalog/libraryContext';
import { trashRefOf } from './trashMove';

/** How many files of one song an entry without a keeper is compared with. If none of them stands for it, it is held. */
const MAX_COMPARED = 8;

/** A trashed file, and its record. */
interface Copy {
    track: Track;
    ref: FileRef;
}

/**
 * Decides which trashed files can be deleted for good without a question: those for which a file on this device is a sure
 * match, and is as recorded now. Whatever can't be read shows nothing. It remembers what it has read, so use one for one run.
 */
export class DeletionCheck {
    /** The library's files by song and by size. */
    private index?: Map<string | number | null, Track[]>;

    constructor(
        private readonly context: LibraryContext,
        private readonly pacer: Pacer,
    ) {}

    private readonly onBlock = () => this.pacer.checkpoint();

    private readonly readThrough = memoize((file: Track) =>
        verifyRecord(this.context, file, { thorough: true, onBlock: this.onBlock }),
    );

    /** Each file of a size is read once, however many entries have that size. */
    private readonly byDigest = memoize(async (size: number | null) => {
        const found = new Map<string, Track[]>();
        for (const file of this.index?.get(size) ?? []) {
            const ref = this.context.catalog.fileRefOf(file);
            const digest = ref && (await digestOf(this.context.files, ref, this.onBlock).catch(nullUnlessCancelled));
            if (digest) appendTo(found, digest, file);
        }
        return found;
    });

    /** Null if the entry is safe to delete. */
    async whyHeld(entry: TrashEntry): Promise<HoldReason | null> {
        // A later keeper in another format would hide that this may be the only sound copy.
        if (entry.heldFor === 'otherAudio') return entry.heldFor;
        try {
            const ref = trashRefOf(entry);
            const track = isFromOlderFormat(entry.track)
                ? await rereadRecord(this.context, entry.track, ref)
                : entry.track;
            const keeper = this.context.catalog.get('tracks', entry.keeperId);
            const state =
                keeper?.status === 'local'
                    ? await verifyRecord(this.context, keeper, { onBlock: this.onBlock })
                    : 'missing';
            if (state === 'unreadable') return 'keeperUnreadable';
            if (!keeper || state === 'missing') return await this.whyNoneInLibrary({ track, ref });
            return await this.whyNot({ track, ref }, keeper.id);
        } catch (error) {
            return nullUnlessCancelled(error) ?? 'unreadable';
        }
    }

    private async whyNot({ track, ref }: Copy, fileId: string): Promise<HoldReason | null> {
        const { catalog, files } = this.context;
        const file = catalog.get('tracks', fileId);
        const fileRef = file?.status === 'local' && catalog.fileRefOf(file);
        if (!fileRef) return 'noCopy';
        if (file.sizeBytes !== track.sizeBytes || (await compareFiles(files, fileRef, ref, this.onBlock)) !== 'all') {
            const mismatch = mismatchBetween(track, file);
            if (mismatch) return mismatch;
            const comparesAudio = file.format === track.format && !track.damaged;
            if (comparesAudio && (await audioDiffers(this.context, fileRef, ref, this.onBlock))) return 'otherAudio';
        }
        const state = await this.readThrough(file);
        return state === 'asRecorded' ? null : state === 'damaged' ? 'keeperDamaged' : 'keeperUnreadable';
    }

    /** For an entry whose keeper is gone, or was never a file here. */
    private async whyNoneInLibrary(copy: Copy): Promise<HoldReason | null> {
        const { track, ref } = copy;
        const index = (this.index ??= await this.indexFiles());
        if (index.has(track.sizeBytes)) {
            const digest = await digestOf(this.context.files, ref, this.onBlock);
            const identical = (await this.byDigest(track.sizeBytes)).get(digest) ?? [];
            for (const { id } of identical.slice(0, MAX_COMPARED)) if (!(await this.whyNot(copy, id))) return null;
        }
        const sameSong = index.get(songKey(track)) ?? [];
        // A copy that is in doubt by itself, such as a voice memo, matches none of what may be thousands of namesakes.
        const canMatch = !mismatchBetween(track, { ...track, damaged: false });
        const matching = canMatch ? sameSong.filter((file) => !mismatchBetween(track, file)) : [];
        // Those of its own format go first, since only they can show that its audio differs.
        const inOwnFormat = (file: Track) => Number(file.format === track.format);
        matching.sort((a, b) => inOwnFormat(b) - inOwnFormat(a));
        let reason: HoldReason | null = (sameSong[0] && mismatchBetween(track, sameSong[0])) ?? 'noCopy';
        for (const { id } of matching.slice(0, MAX_COMPARED)) {
            reason = await this.whyNot(copy, id);
            if (!reason || reason === 'otherAudio') break;
        }
        return reason;
    }

    private async indexFiles(): Promise<Map<string | number | null, Track[]>> {
        const index = new Map<string | number | null, Track[]>();
        await this.pacer.run(
            forEachInSteps(this.context.catalog.localTracks(), (file) => {
                appendTo(index, songKey(file), file);
                appendTo(index, file.sizeBytes, file);
            }),
        );
        return index;
    }
}
