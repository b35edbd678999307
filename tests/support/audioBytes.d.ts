// The builders that the benchmark shares with the tests.
type Content = (length: number) => Buffer;

export function noise(length: number, seed?: number): Buffer;
export function mp3File(options: {
    seconds: number;
    kbps: number;
    recording?: number;
    title?: string;
    artist?: string;
}): Buffer;
export function adtsFrames(count: number, length: number): Buffer;
export function m4aFile(options: { seconds: number; sampleBytes: number }): Buffer;
export function flacFile(options: { seconds: number; frameBytes: number; content: Content }): Buffer;
export function opusFile(options: { seconds: number; pageBytes: number; content: Content }): Buffer;
export function wavFile(options: { audio: Buffer }): Buffer;
