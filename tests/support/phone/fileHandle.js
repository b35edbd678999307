// The native file handle of expo-file-system, after FileSystemFileHandle.kt and FileSystemFileHandle.swift.
import fs from 'node:fs';
import { nativeCall, phone } from './phone';

/** Android's garbage collector closes a handle on a document whenever it runs. Here it runs after this many bytes. */
const BYTES_UNTIL_COLLECTED = 1024 * 1024;

/** Kills every open handle on an Android document. */
export const collectGarbage = () => phone.openHandles.forEach((handle) => (handle.isDead = handle.isDocument));

export class FileHandle {
    position = 0;
    bytesMoved = 0;
    isDead = false;

    constructor(file, mode, isDocument) {
        this.descriptor = fs.openSync(file, mode === 'r' ? 'r' : 'r+');
        this.isDocument = isDocument;
        phone.openHandles.add(this);
    }
    requireAlive() {
        if (this.isDead) throw new Error('java.io.IOException: Bad file descriptor');
    }
    advance(count) {
        this.position += count;
        if ((this.bytesMoved += count) >= BYTES_UNTIL_COLLECTED) collectGarbage();
    }
    get size() {
        nativeCall('handle.size');
        return this.isDead ? null : fs.fstatSync(this.descriptor).size;
    }
    get offset() {
        return this.isDead ? null : this.position;
    }
    set offset(position) {
        this.requireAlive();
        this.position = position;
    }
    readBytes(length) {
        nativeCall('handle.readBytes');
        this.requireAlive();
        const bytes = new Uint8Array(Math.min(length, phone.longestRead));
        const count = fs.readSync(this.descriptor, bytes, 0, bytes.length, this.position);
        this.advance(count);
        return bytes.subarray(0, count);
    }
    writeBytes(bytes) {
        nativeCall('handle.writeBytes');
        this.requireAlive();
        this.advance(fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.position));
    }
    close() {
        if (phone.openHandles.delete(this)) fs.closeSync(this.descriptor);
        this.isDead = true;
    }
}
