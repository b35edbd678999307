import { UnreadableAudio, type Bytes, type ByteWindow } from './byteWindow';
import { MAX_ITEMS, type AudioFacts, type TextTags } from './tagText';
import { readVorbisComments } from './vorbisComment';

const [STREAM_INFO, COMMENTS] = [0, 4];

export const streamInfo = (bytes: Bytes, at: number): { sampleRate: number; samples: number } => ({
    sampleRate: bytes.u24(at + 10) >> 4,
    samples: (bytes.u8(at + 13) & 0x0f) * 2 ** 32 + bytes.u32(at + 14),
});

/** `start` is where the `fLaC` marker is. */
export const readFlac = async (file: ByteWindow, start: number): Promise<AudioFacts> => {
    const text: TextTags = {};
    let seconds: number | null = null;
    let at = start + 4;
    for (let count = 0, last = false; !last && count < MAX_ITEMS; count++) {
        const header = await file.at(at, 4);
        const [type, body, size] = [header.u8(0) & 0x7f, at + 4, header.u24(1)];
        if (type === STREAM_INFO) {
            const { samples, sampleRate } = streamInfo(await file.at(body, size), 0);
            seconds ??= samples / sampleRate;
        } else if (type === COMMENTS) {
            await readVorbisComments((offset, length) => file.at(body + offset, Math.min(length, size - offset)), text);
        }
        last = header.u8(0) >= 0x80;
        at = body + size;
    }
    if (seconds === null || at >= file.size) throw new UnreadableAudio('The FLAC file has no audio.');
    return { text, seconds, bitsPerSecond: ((file.size - at) * 8) / seconds };
};
