import type { FileTags } from './track';

/** The app's own two folders. Any other root is the URI of a picked folder or file. */
export const MUSIC_ROOT = 'music';
export const TRASH_ROOT = 'trash';

export const isOwnRoot = (root: string): boolean => root === MUSIC_ROOT || root === TRASH_ROOT;

export interface FileRef {
    root: string;
    /** Relative to the root, with `/` between names. Empty for the root itself. */
    path: string;
}

/** From `start` up to, but not including, `end`. */
export interface ByteRange {
    start: number;
    end: number;
}

export interface ByteSource {
    size: number;
    /** Gives fewer bytes than asked for only at the end of the file. */
    read(offset: number, length: number): Promise<Uint8Array>;
}

export interface FolderEntry {
    name: string;
    /** On a phone, reading this is a blocking query of the disk. Leave it alone where the name is enough. */
    readonly isFolder: boolean;
    /** A link that leads nowhere. */
    isBroken?: boolean;
}

export interface FileAccess {
    /** Whether a root can be read now. While it can't, nothing is known of the files in it. */
    canRead(root: string): Promise<boolean>;
    /** Empty when there is no such folder. Throws when there is one that can't be listed. */
    list(folder: FileRef): Promise<FolderEntry[]>;
    /** Null when there is no such file. Throws when the size is unknown, as it is while iCloud holds the file. */
    sizeOf(file: FileRef): Promise<number | null>;
    /** The same text for two places that are known to be one file. */
    identify(ref: FileRef): Promise<string>;
    /** Opens the file for as long as `work` takes. */
    reading<T>(file: FileRef, work: (source: ByteSource) => Promise<T>): Promise<T>;
    /**
     * Makes the folders that it needs, and fails rather than overwrite. Resolves with the place that was made, since
     * Android may give the file or a new folder another name. A failure can leave part of a file at `to`, and nowhere else.
     */
    copy(from: FileRef, to: FileRef): Promise<FileRef>;
    /**
     * An atomic rename between the app's own two roots, which needs no room for a copy. Makes the folders that it
     * needs, and fails rather than overwrite.
     */
    move(from: FileRef, to: FileRef): Promise<void>;
    /** Does nothing when there is no such file. */
    remove(file: FileRef): Promise<void>;
    /** Gives a URI that the player can open, until it is released. */
    openUri(file: FileRef): Promise<OpenedUri>;
}

export interface OpenedUri {
    uri: string;
    release(): void;
}

/** A file that the user chose. The original is never handed out. */
export interface ChosenFile {
    name: string;
    /** Gives a readable temporary copy: the same one each time, until `release`. */
    open(): Promise<FileRef>;
    /** Removes the temporary copy, if there is one. Can be called twice, or without `open`, and never throws. */
    release(): Promise<void>;
}

export interface TagReader {
    /**
     * Throws when the file is not audio that it can read. It samples a large file for damage, unless `thorough` asks
     * it to read the file through.
     */
    read(source: ByteSource, options?: { thorough?: boolean }): Promise<FileTags>;
    /**
     * Where the audio's own bytes lie. Read in the order given, which is not always the file's, they are the same for
     * two copies that differ only in tags, cover art or padding. Bytes that have replaced audio count as audio, so a
     * corrupt copy has as many as its twin. Throws as `read` does.
     */
    audioRanges(source: ByteSource): Promise<ByteRange[]>;
}
