export interface Frame {
    length: number;
    samples: number;
    sampleRate: number;
}

type FrameParser<F extends Frame> = (data: Uint8Array, at: number) => F | null;

const PROOF_FRAMES = 4;

/** The whole frames that follow each other from `start`, up to `limit` of them. */
export const framesFrom = <F extends Frame>(
    data: Uint8Array,
    start: number,
    parse: FrameParser<F>,
    limit = Infinity,
) => {
    const frames: F[] = [];
    let end = start;
    for (let frame = parse(data, end); frame && frames.length < limit; frame = parse(data, end)) {
        if (end + frame.length > data.length || frame.sampleRate !== (frames[0] ?? frame).sampleRate) break;
        frames.push(frame);
        end += frame.length;
    }
    return { frames, end };
};

/**
 * Where the audio starts in `data`, or -1. Any bytes can look like one header, so several frames must follow each
 * other, or fewer if they are all that the file holds.
 */
export const findFirstFrame = (data: Uint8Array, parse: FrameParser<Frame>, isWholeFile: boolean): number => {
    for (let at = data.indexOf(0xff); at >= 0; at = data.indexOf(0xff, at + 1)) {
        const { frames, end } = framesFrom(data, at, parse, PROOF_FRAMES);
        if (frames.length === PROOF_FRAMES) return at;
        if (isWholeFile && frames.length > 0 && (end === data.length || (at === 0 && parse(data, end)))) return at;
    }
    return -1;
};

export const secondsOf = (frames: Frame[]): number =>
    frames.reduce((sum, { samples, sampleRate }) => sum + samples / sampleRate, 0);
