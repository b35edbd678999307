import type { ByteWindow } from './byteWindow';
import { framesFrom, secondsOf, type Frame } from './frameSync';
import type { AudioFacts } from './tagText';

const SAMPLE_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350];
const HEADER = 7;
/** Past this much, the rest of the file is taken to have the same rate. */
const MAX_SCAN_BYTES = 32 * 1024 * 1024;

export const parseAdtsFrame = (data: Uint8Array, at: number): Frame | null => {
    if (at + HEADER > data.length || data[at] !== 0xff || (data[at + 1] & 0xf6) !== 0xf0) return null;
    const sampleRate = SAMPLE_RATES[(data[at + 2] >> 2) & 0x0f];
    const length = ((data[at + 3] & 3) << 11) | (data[at + 4] << 3) | (data[at + 5] >> 5);
    return sampleRate && length >= HEADER ? { length, sampleRate, samples: 1024 * ((data[at + 6] & 3) + 1) } : null;
};

/** ADTS declares no length, so its frames are counted. */
export const measureAdts = async (file: ByteWindow, start: number, end: number): Promise<Omit<AudioFacts, 'text'>> => {
    let seconds = 0;
    for (let at = start; ;) {
        const run = framesFrom((await file.at(at, end - at)).data, 0, parseAdtsFrame);
        seconds += secondsOf(run.frames);
        at += run.end;
        if (run.end === 0 || at - start >= MAX_SCAN_BYTES) {
            const bitsPerSecond = ((at - start) * 8) / seconds;
            return { seconds: ((end - start) * 8) / bitsPerSecond, bitsPerSecond };
        }
    }
};
