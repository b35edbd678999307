import fs from 'node:fs/promises';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const TYPES: Record<string, string> = {
    '.html': 'text/html',
    '.css': 'text/css',
    '.js': 'text/javascript',
    '.wasm': 'application/wasm',
};

/** Serves an exported browser build on a free local port. */
export const serveFolder = async (folder: string): Promise<{ url: string; close(): void }> => {
    const server = http.createServer((request, response) => {
        const { pathname } = new URL(request.url ?? '/', 'http://localhost');
        const file = path.join(folder, pathname === '/' ? 'index.html' : pathname);
        fs.readFile(file).then(
            (body) =>
                response
                    .writeHead(200, { 'content-type': TYPES[path.extname(file)] ?? 'application/octet-stream' })
                    .end(body),
            () => response.writeHead(404).end(),
        );
    });
    await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
    return { url: `http://localhost:${(server.address() as AddressInfo).port}/`, close: () => server.close() };
};
