import { shallow } from 'zustand/vanilla/shallow';
import { isBlank } from '../../dedupe/matching/matchText';
import { haveSameDigest } from '../../dedupe/trackKinds';
import { UnreadableAudio } from '../../formats/audioTags/byteWindow';
import { isInBin } from '../../formats/fileNames';
import type { FileRef } from '../../types/files';
import { withRecordingTags } from '../../types/recordingTags';
import { isPartialEntry, TRACK_DEFAULTS, type FileTags, type Track } from '../../types/track';
import { nullUnlessCancelled } from '../../utils/steps';
import type { LibraryContext } from '../catalog/libraryContext';
import { refreshOf } from '../catalog/recordRefresh';
import { compareFiles, paced, uninterrupted, type OnChunk } from './reading';

export type FileFacts = FileTags & { sizeBytes: number };

export interface ReadOptions {
    /** Reads the file through for damage, and does not only sample it. */
    thorough?: boolean;
    onChunk?: OnChunk;
}

export const readFileFacts = (
    { files, tags }: LibraryContext,
    ref: FileRef,
    { thorough = false, onChunk = uninterrupted() }: ReadOptions = {},
): Promise<FileFacts> =>
    files.reading(ref, async (source) => ({
        ...(await tags.read(paced(source, onChunk), { thorough })),
        sizeBytes: source.size,
    }));

/** Music keeps tags that a file can't hold, so an export's entry keeps its own text where the file has none. */
export const withFacts = <T extends FileTags & Pick<Track, 'source'>>(track: T, facts: FileFacts): T & FileFacts => {
    if (track.source === 'file') return { ...track, ...facts };
    const read = { ...facts, stars: Math.max(facts.stars, track.stars) };
    for (const field of ['title', 'artist', 'album'] as const) if (isBlank(facts[field])) read[field] = track[field];
    return { ...track, ...withRecordingTags(read, ({ name }) => facts[name] || track[name]) };
};

/**
 * The record of the file at `ref` as it is now, or `track` itself if that is still right. A file that no longer reads
 * as audio keeps its tags and counts as damaged, and one in a bin counts as gone. Throws if the disk won't say.
 */
export const rereadRecord = async (
    context: LibraryContext,
    track: Track,
    ref: FileRef,
    options: ReadOptions = {},
): Promise<Track> => {
    const sizeBytes = isInBin(ref.path) ? null : await context.files.sizeOf(ref);
    let read: Track = { ...track, status: 'dead' };
    if (sizeBytes !== null) {
        // Damage that a thorough reading found would escape a sample, so only another thorough one can clear it.
        const facts = readFileFacts(context, ref, { ...options, thorough: options.thorough || track.damaged });
        read = await facts.then(
            (found) => ({ ...withFacts(track, found), status: 'local' }),
            (error: unknown) => {
                if (error instanceof UnreadableAudio)
                    return { ...track, sizeBytes, damaged: true, mayBeSilence: false, status: 'local' };
                throw error;
            },
        );
        // Such an entry also needs its export to be read again.
        if (!isPartialEntry(track)) read.readByFormat = TRACK_DEFAULTS.readByFormat;
    }
    return shallow(read, track) ? track : { ...read, digest: null };
};

export type FileState = 'asRecorded' | 'missing' | 'damaged' | 'changed' | 'unreadable';

/** Checks a track against its file, and stores whatever has changed. A cancel in `onChunk` passes through. */
export const verifyRecord = async (context: LibraryContext, track: Track, options: ReadOptions): Promise<FileState> => {
    const { catalog, files } = context;
    const ref = catalog.fileRefOf(track);
    const read = ref && (await rereadRecord(context, track, ref, options).catch(nullUnlessCancelled));
    if (read === track && track.status === 'local') return 'asRecorded';
    // A card that was pulled out makes its files look missing.
    if (!read || !(await files.canRead(ref.root))) return 'unreadable';
    if (read === track) return 'asRecorded';
    await catalog.commit(() => refreshOf(catalog, [read]));
    if (read.status === 'dead') return 'missing';
    return read.damaged && !track.damaged ? 'damaged' : 'changed';
};

/** Compares in full two files that were taken for identical, and drops their digests if they are not. */
export const verifyDigests = async (
    context: LibraryContext,
    a: Track,
    b: Track,
    onChunk: OnChunk,
): Promise<FileState> => {
    const { catalog, files } = context;
    const [first, second] = [catalog.fileRefOf(a), catalog.fileRefOf(b)];
    if (!haveSameDigest(a, b) || !first || !second) return 'asRecorded';
    const likeness = await compareFiles(files, first, second, onChunk).catch(nullUnlessCancelled);
    if (likeness === null) return 'unreadable';
    if (likeness === 'all') return 'asRecorded';
    await catalog.commit(() => ({ put: { tracks: [a, b].map((track) => ({ ...track, digest: null })) } }));
    return 'changed';
};
