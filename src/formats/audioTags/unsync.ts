import { ByteWindow, MAX_READ, type ByteRange } from './byteWindow';

/** ID3v2's unsynchronisation puts a zero after a 0xFF byte. This takes those zeros out. */
export const undoUnsync = (data: Uint8Array): Uint8Array => {
    const plain = new Uint8Array(data.length);
    let [from, length] = [0, 0];
    while (from < data.length) {
        const end = data.indexOf(0xff, from) + 1 || data.length;
        plain.set(data.subarray(from, end), length);
        length += end - from;
        from = data[end] === 0 ? end + 1 : end;
    }
    return plain.subarray(0, length);
};

/** A tag that is unsynchronised as a whole, decoded a block at a time. It must be read in rising order. */
export const decodedWindow = (file: ByteWindow, { start, end }: ByteRange): ByteWindow => {
    let plain: Uint8Array = new Uint8Array(0);
    let [plainStart, next, afterFF] = [0, start, false];

    const read = async (offset: number, length: number): Promise<Uint8Array> => {
        while (plainStart + plain.length < offset + length) {
            const { data } = await file.at(next, Math.min(MAX_READ, end - next));
            if (data.length === 0) break;
            const added = undoUnsync(afterFF && data[0] === 0 ? data.subarray(1) : data);
            const kept = plain.subarray(offset - plainStart);
            plainStart += plain.length - kept.length;
            plain = new Uint8Array(kept.length + added.length);
            plain.set(kept);
            plain.set(added, kept.length);
            afterFF = data[data.length - 1] === 0xff;
            next += data.length;
        }
        return plain.subarray(offset - plainStart, offset - plainStart + length);
    };
    return new ByteWindow({ size: end - start, read });
};
