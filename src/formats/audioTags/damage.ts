import { MAX_MISSING_SECONDS, type AudioInfo } from './audioInfo';
import type { ByteWindow } from './byteWindow';
import { hasZeroRun, probeIsZero, skipZeros, ZERO_RUN_BYTES } from './zeroRuns';

const MAX_SILENT_END_SECONDS = 10;
const SILENCE_PROBES = 8;

/** Whether the last 10 s or the second half are zeros. A clip's moment of silence, under 1 s and 16 KB, is too short. */
const endsInZeros = async (file: ByteWindow, { ranges, bitsPerSecond }: AudioInfo): Promise<boolean> => {
    if (ranges.length === 0 || !(bitsPerSecond > 0)) return false;
    const [start, end] = [ranges[0].start, ranges[ranges.length - 1].end];
    const bytesPerSecond = bitsPerSecond / 8;
    const shortest = Math.min(ZERO_RUN_BYTES, MAX_MISSING_SECONDS * bytesPerSecond);
    const length = Math.floor(Math.min(MAX_SILENT_END_SECONDS * bytesPerSecond, Math.max((end - start) / 2, shortest)));
    if (length < 1 || length > end - start) return false;
    // A long stretch is read in full only if it looks silent throughout.
    for (let probe = 0; probe < SILENCE_PROBES && length > ZERO_RUN_BYTES; probe++) {
        if (!(await probeIsZero(file, end - length + Math.floor((length * probe) / SILENCE_PROBES)))) return false;
    }
    return (await skipZeros(file, { start: end - length, end })) === end;
};

/** Whether the file holds less audio than it declares, because it was cut off or filled with zeros. */
export const isDamaged = async (file: ByteWindow, audio: AudioInfo, thorough: boolean): Promise<boolean> => {
    if (audio.truncated) return true;
    if (audio.uncompressed) return endsInZeros(file, audio);
    const runBytes = Math.max(ZERO_RUN_BYTES, (audio.silentFrameBytes ?? 0) + 1);
    if (!(await hasZeroRun(file, audio.ranges, { thorough, runBytes }))) return false;
    return !audio.exactRanges || hasZeroRun(file, await audio.exactRanges(), { thorough: true, runBytes });
};
