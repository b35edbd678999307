import type { AudioFormat } from '../../types/track';
import type { ByteRange } from './byteWindow';
import type { Tag } from './tagFields';

/** A file that lacks more of its audio than this is damaged. */
export const MAX_MISSING_SECONDS = 1;

/** A file with more frames, chunks or comments than this in one list is damaged; the rest are not read. */
export const MAX_ITEMS = 4096;

/** What a disk or a flash card gives where nothing was written. */
export const UNWRITTEN_BYTES = [0, 0xff];

export interface Measurement {
    /** The declared length, where there is one, even if the file holds less. */
    seconds: number;
    bitsPerSecond: number;
    /** Over a second of the declared audio is missing. */
    truncated: boolean;
    /** Where the audio lies, in rising order, without the tags and padding around it. */
    ranges: ByteRange[];
    /** For MPEG audio: its header says that the bit rate varies, or it has none and its frames differ. */
    variableRate?: boolean;
}

/** What a format's reader finds. */
export interface AudioInfo extends Measurement {
    format: AudioFormat;
    /** The best tag first. */
    tags: Tag[];
    /** The most that any of its streams has. Absent or 0 where it isn't known. */
    channels?: number;
    video?: boolean;
    /** Plain samples, whose silence is zeros. */
    uncompressed?: boolean;
    /** The bytes whose long runs are damage, where a whole file can hold runs of others. */
    blankBytes?: number[];
    /** For a codec whose frames can be all zeros: the most zeros in a row that a whole file can hold. */
    silentFrameBytes?: number;
    /** For a format whose `ranges` can include other data, and whose exact ranges are costly to read. */
    exactRanges?: () => Promise<ByteRange[]>;
    /** Reads the file through, and adds up the audio that its framing shows to be lost. */
    gapSeconds?: () => Promise<number>;
    /** The bytes that no retagging changes, where those are not just `ranges`. */
    ownBytes?: () => Promise<ByteRange[]>;
}
