import { MAX_MISSING_SECONDS, type AudioInfo } from './audioInfo';
import { hasRun, RUN_BYTES } from './byteRuns';
import type { ByteWindow } from './byteWindow';

/** In plain samples a run of one byte may be silence, so only a long one counts. */
const MAX_SILENT_SECONDS = 10;

/** A clip's moment of silence, under 1 s and 16 KB, is too short to count. */
const isSecondHalfBlank = async (file: ByteWindow, audio: AudioInfo): Promise<boolean> => {
    const { ranges, bitsPerSecond, blankBytes } = audio;
    if (ranges.length === 0) return false;
    const [start, end] = [ranges[0].start, ranges[ranges.length - 1].end];
    const shortest = Math.min(RUN_BYTES, (MAX_MISSING_SECONDS * bitsPerSecond) / 8);
    const runBytes = Math.floor(Math.max((end - start) / 2, shortest));
    if (runBytes < 1 || runBytes > end - start) return false;
    return hasRun(file, [{ start: end - runBytes, end }], { runBytes, bytes: blankBytes });
};

const hasBlankStretch = async (file: ByteWindow, audio: AudioInfo, thorough: boolean): Promise<boolean> => {
    const { uncompressed = false, bitsPerSecond, silentFrameBytes = 0, exactRanges } = audio;
    if (uncompressed && !(bitsPerSecond > 0)) return false;
    const tooLong = uncompressed ? Math.round((MAX_SILENT_SECONDS * bitsPerSecond) / 8) : silentFrameBytes + 1;
    const search = { runBytes: Math.max(RUN_BYTES, tooLong), bytes: audio.blankBytes };
    if (await hasRun(file, audio.ranges, { ...search, thorough })) {
        return !exactRanges || hasRun(file, await exactRanges(), { ...search, thorough: true });
    }
    return uncompressed && isSecondHalfBlank(file, audio);
};

/** Whether over a second of the file's audio is missing, or has been replaced by something else. */
export const isDamaged = async (file: ByteWindow, audio: AudioInfo, thorough: boolean): Promise<boolean> => {
    if (audio.truncated || (await hasBlankStretch(file, audio, thorough))) return true;
    return thorough && ((await audio.gapSeconds?.()) ?? 0) > MAX_MISSING_SECONDS;
};

/** For a damaged file: whether it holds plain samples, and nothing is wrong with it but its zeros. */
export const mayBeSilence = async (file: ByteWindow, audio: AudioInfo, thorough: boolean): Promise<boolean> => {
    const blankBytes = audio.blankBytes?.filter((byte) => byte !== 0);
    return !!audio.uncompressed && !(await isDamaged(file, { ...audio, blankBytes }, thorough));
};
