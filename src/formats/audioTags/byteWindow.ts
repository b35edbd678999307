import { AppError } from '../../types/errors';
import type { ByteRange, ByteSource } from '../../types/files';

export type { ByteRange };

const BLOCK_BYTES = 4096;
/** No single read is larger, whatever length a file declares. */
export const MAX_READ = 64 * 1024;

/** Its message gives the cause, and what to do. */
export class UnreadableAudio extends AppError {
    constructor(cause = 'The file is cut short or damaged.', remedy = 'Get a new copy of it.') {
        super("This file can't be read", `${cause} ${remedy}`);
    }
}

/** Bytes with checked reads of numbers: reading past the end throws `UnreadableAudio`. */
export class Bytes {
    private readonly view: DataView;

    constructor(readonly data: Uint8Array) {
        this.view = new DataView(data.buffer, data.byteOffset, data.length);
    }

    get length(): number {
        return this.data.length;
    }

    u8(at: number): number {
        return this.view.getUint8(this.checked(at, 1));
    }

    u16(at: number, littleEndian = false): number {
        return this.view.getUint16(this.checked(at, 2), littleEndian);
    }

    u24(at: number): number {
        return this.u8(at) * 0x10000 + this.u16(at + 1);
    }

    u32(at: number, littleEndian = false): number {
        return this.view.getUint32(this.checked(at, 4), littleEndian);
    }

    u64(at: number, littleEndian = false): number {
        const [low, high] = littleEndian ? [at, at + 4] : [at + 4, at];
        return this.u32(high, littleEndian) * 2 ** 32 + this.u32(low, littleEndian);
    }

    /** A short code such as `fLaC`, cut short at the end of the bytes. */
    code(at: number, length: number): string {
        return String.fromCharCode(...this.data.subarray(at, at + length));
    }

    has(at: number, code: string): boolean {
        return this.code(at, code.length) === code;
    }

    private checked(at: number, length: number): number {
        if (at < 0 || at + length > this.data.length) throw new UnreadableAudio();
        return at;
    }
}

/** Reads ranges of a file through one cached block, so that walking over small headers costs few reads. */
export class ByteWindow {
    private block: Uint8Array = new Uint8Array(0);
    private blockStart = 0;

    constructor(private readonly source: ByteSource) {}

    get size(): number {
        return this.source.size;
    }

    /** Gives fewer bytes at the end of the file, and never more than 64 KB. */
    async at(offset: number, length: number, readAhead = BLOCK_BYTES): Promise<Bytes> {
        const wanted = offset < 0 ? 0 : Math.min(length, MAX_READ, this.size - offset);
        if (!(wanted > 0)) return new Bytes(new Uint8Array(0));
        if (offset < this.blockStart || offset + wanted > this.blockStart + this.block.length) {
            this.block = await this.source.read(offset, Math.min(Math.max(wanted, readAhead), this.size - offset));
            this.blockStart = offset;
        }
        return new Bytes(this.block.subarray(offset - this.blockStart, offset - this.blockStart + wanted));
    }

    /** For reading a file through: the rest of the cached block, or a new block if less than `atLeast` is left. */
    async from(offset: number, atLeast: number): Promise<Uint8Array> {
        const { length } = await this.at(offset, atLeast, MAX_READ);
        return length > 0 ? this.block.subarray(offset - this.blockStart) : new Uint8Array(0);
    }

    /**
     * Reads a range through, and calls `visit` at each `marker` byte, with its place in `data` and in the file. `data`
     * holds `headerBytes` from there, unless the range ends first. `visit` says how many bytes to move on.
     */
    async scan(
        { start, end }: ByteRange,
        marker: number,
        headerBytes: number,
        visit: (data: Uint8Array, at: number, position: number) => number,
    ): Promise<void> {
        for (let position = start; position < end;) {
            const data = (await this.from(position, 2 * headerBytes)).subarray(0, end - position);
            if (data.length === 0) return;
            const limit = data.length < 2 * headerBytes ? data.length : data.length - headerBytes;
            let next = 0;
            for (let at = data.indexOf(marker); at >= 0 && at < limit; at = data.indexOf(marker, next)) {
                next = at + visit(data, at, position + at);
            }
            position += Math.max(next, limit);
        }
    }
}
