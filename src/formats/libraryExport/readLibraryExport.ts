import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { ByteSource } from '../../types/files';
import { ENTRY_KEYS, toEntry, type ExportEntry } from './exportEntry';
import { PlistScanner, type PlistVisitor } from './plistScanner';
import { LIMITS, notAnExport, pastLimit } from './refusals';

const READ_BYTES = 256 * 1024;
const STEP_BYTES = 32 * 1024;

/** How deep each part lies: plist > dict > Tracks dict > track dict > value. */
const [SECTION, TRACK, VALUE] = [2, 3, 4];

class TrackCollector implements PlistVisitor {
    foundTracks = false;
    failed = 0;
    fresh: ExportEntry[] = [];
    private count = 0;
    private inTracks = false;
    private key = '';
    private readonly values = new Map<string, string>();

    open(tag: string, depth: number): boolean {
        if (depth === SECTION) {
            this.inTracks = tag === 'dict' && this.key === 'Tracks';
            this.foundTracks ||= this.inTracks;
            return tag === 'key';
        }
        if (!this.inTracks || depth !== VALUE) return false;
        return tag === 'key' || (ENTRY_KEYS.has(this.key) && tag !== 'array' && tag !== 'dict');
    }

    close(tag: string, depth: number, text: string): void {
        if (tag === 'key') {
            this.key = text;
            return;
        }
        if (this.inTracks && depth === VALUE && text) this.values.set(this.key, text);
        else if (this.inTracks && depth === TRACK) this.finishTrack();
        this.key = '';
    }

    private finishTrack(): void {
        if (++this.count > LIMITS.tracks) throw pastLimit('more than 500,000 tracks');
        const entry = toEntry(this.values);
        if (entry) this.fresh.push(entry);
        else this.failed++;
        this.values.clear();
    }
}

/** Reads the whole export before giving any of it, so a refused file adds nothing. */
export const readLibraryExport = async (
    source: ByteSource,
    onProgress: (bytesRead: number) => Promise<void>,
): Promise<{ entries: ExportEntry[]; failed: number }> => {
    if (source.size > LIMITS.bytes) throw pastLimit('more than 1 GB');
    const collector = new TrackCollector();
    const scanner = new PlistScanner(collector);
    const decoder = new TextDecoder('utf-8', { fatal: true });
    const decode = (bytes: Uint8Array): string => {
        try {
            return decoder.decode(bytes, { stream: true });
        } catch {
            throw notAnExport('It is not UTF-8 text: it is another kind of file, or was saved in another encoding.');
        }
    };

    const entries: ExportEntry[] = [];
    for (let offset = 0; offset < source.size; offset += READ_BYTES) {
        const bytes = await source.read(offset, READ_BYTES);
        for (let at = 0; at < bytes.length; at += STEP_BYTES) {
            scanner.write(decode(bytes.subarray(at, at + STEP_BYTES)));
            await onProgress(offset + Math.min(bytes.length, at + STEP_BYTES));
        }
        // A slice of a string can keep the whole string alive. Copying the entries lets the file's text go.
        for (const entry of JSON.parse(JSON.stringify(collector.fresh)) as ExportEntry[]) entries.push(entry);
        collector.fresh = [];
    }
    scanner.end();
    if (!collector.foundTracks) throw notAnExport('It is a property list, but has no tracks section.');
    return { entries, failed: collector.failed };
};
