import type { ByteSource } from '../../types/files';

const BLOCK_BYTES = 4096;
/** No single read is larger, whatever length a file declares. */
const MAX_READ = 64 * 1024;

export class UnreadableAudio extends Error {}

/** Bytes with checked reads of numbers: reading past the end throws. */
export class Bytes {
    private readonly view: DataView;

    constructor(readonly data: Uint8Array) {
        this.view = new DataView(data.buffer, data.byteOffset, data.length);
    }

    get length(): number {
        return this.data.length;
    }

    u8(at: number): number {
        return this.view.getUint8(at);
    }

    u16(at: number, littleEndian = false): number {
        return this.view.getUint16(at, littleEndian);
    }

    u24(at: number): number {
        return this.u8(at) * 0x10000 + this.u16(at + 1);
    }

    u32(at: number, littleEndian = false): number {
        return this.view.getUint32(at, littleEndian);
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
            this.block = await this.source.read(offset, Math.max(wanted, readAhead));
            this.blockStart = offset;
        }
        return new Bytes(this.block.subarray(offset - this.blockStart, offset - this.blockStart + wanted));
    }
}

export const windowOn = (data: Uint8Array): ByteWindow =>
    new ByteWindow({ size: data.length, read: async (offset, length) => data.subarray(offset, offset + length) });
