import { copiesWithRivals, type TrashedCopy } from '../../dedupe/purging/rivalCopies';
import { songKey } from '../../dedupe/purging/sureMatch';
import type { FileRef } from '../../types/files';
import type { TrashEntry } from '../../types/records';
import { isFromOlderFormat, type Track } from '../../types/track';
import { appendTo, memoize } from '../../utils/collections';
import { forEachInSteps, nullUnlessCancelled, type Pacer } from '../../utils/steps';
import type { LibraryContext } from '../catalog/libraryContext';
import { rereadRecord } from '../files/fileRecords';
import { audioDigestOf, compareFiles, haveSameAudio } from '../files/reading';
import { trashRefOf } from './trashMove';

/** What a trashed file has in common with a file in the library. */
type Likeness = 'bytes' | 'audio' | 'none';

export interface TrashedFile {
    id: string;
    ref: FileRef;
    /** As this release reads the file. */
    track: Track;
    likenessTo(file: Track): Promise<Likeness>;
}

/** Reads and compares the files in the trash. It remembers what it has read, so use one for one run. */
export class TrashedFiles {
    private readonly opened = new Map<string, TrashedFile>();
    private bySong?: Map<string, TrashEntry[]>;

    constructor(
        private readonly context: LibraryContext,
        private readonly pacer: Pacer,
    ) {}

    private readonly onChunk = () => this.pacer.checkpoint();

    async open({ id, track: stored }: TrashEntry): Promise<TrashedFile> {
        const known = this.opened.get(id);
        if (known) return known;
        const ref = trashRefOf({ id });
        const track = isFromOlderFormat(stored) ? await rereadRecord(this.context, stored, ref) : stored;
        const file = { id, ref, track, likenessTo: memoize((other: Track) => this.compare(track, ref, other)) };
        this.opened.set(id, file);
        return file;
    }

    private async compare(track: Track, ref: FileRef, file: Track): Promise<Likeness> {
        const { context, onChunk } = this;
        const fileRef = context.catalog.fileRefOf(file);
        if (!fileRef) return 'none';
        if (file.sizeBytes === track.sizeBytes && (await compareFiles(context.files, fileRef, ref, onChunk)) === 'all')
            return 'bytes';
        const mayBeSame = file.format === track.format && !track.damaged && !file.damaged;
        return mayBeSame && (await haveSameAudio(context, fileRef, ref, onChunk)) ? 'audio' : 'none';
    }

    /**
     * The entries of a song that have a rival, but for those with their keeper's own audio. They are found all at once,
     * before any copy of the song is deleted and can no longer be compared.
     */
    readonly withRivals = memoize(async (song: string): Promise<Map<string, TrashedCopy>> => {
        const { context, onChunk } = this;
        const entries = (this.bySong ??= await this.indexSongs()).get(song) ?? [];
        const copies: (TrashedCopy & { id: string })[] = [];
        for (const entry of entries.length > 1 ? entries : []) {
            if ((await context.files.sizeOf(trashRefOf(entry))) === null) continue;
            const { id, ref, track, likenessTo } = await this.open(entry);
            if (track.damaged) continue;
            const keeper = context.catalog.get('tracks', entry.keeperId);
            const keeperId = keeper?.status === 'local' ? keeper.id : null;
            // A keeper that can't be read is no reason to hold the copies of another.
            const likeness = keeper && keeperId ? await likenessTo(keeper).catch(nullUnlessCancelled) : null;
            const audio =
                keeperId && likeness && likeness !== 'none' ? keeperId : await audioDigestOf(context, ref, onChunk);
            copies.push({ id, track, keeperId, audio });
        }
        const opposed = copiesWithRivals(copies).filter(({ audio, keeperId }) => audio !== keeperId);
        return new Map(opposed.map((copy) => [copy.id, copy]));
    });

    private async indexSongs(): Promise<Map<string, TrashEntry[]>> {
        const bySong = new Map<string, TrashEntry[]>();
        await this.pacer.run(
            forEachInSteps(this.context.catalog.all('trash'), (entry) => {
                if (entry.state === 'trashed') appendTo(bySong, songKey(entry.track), entry);
            }),
        );
        return bySong;
    }
}
