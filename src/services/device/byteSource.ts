import type { ByteSource } from '../../types/files';
import { fileIsUnreadable } from './fileErrors';

/** A source over a platform's read, which may give fewer bytes than it was asked for anywhere in the file. */
export const byteSource = (
    size: number,
    readSome: (offset: number, length: number) => Uint8Array | Promise<Uint8Array>,
): ByteSource => ({
    size,
    read: async (offset, length) => {
        const wanted = Math.min(length, size - offset);
        if (wanted <= 0) return new Uint8Array(0);
        let part = await readSome(offset, wanted);
        if (part.length === wanted) return part;

        const bytes = new Uint8Array(wanted);
        for (let filled = 0; part.length > 0; part = await readSome(offset + filled, wanted - filled)) {
            bytes.set(part, filled);
            filled += part.length;
            if (filled === wanted) return bytes;
        }
        throw fileIsUnreadable();
    },
});
