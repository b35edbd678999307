import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const FAULTS = ['failure', 'failure after the effect', 'full disk', 'cancel', 'kill', 'kill halfway'];

const needsSpace = (name, [sql]) =>
    name === 'copy' || (typeof sql === 'string' && /^(INSERT|DELETE|CREATE|COMMIT)/.test(sql));

/**
 * Stands between the app and its files and database. Once armed it counts their calls, and `fault` strikes at call
 * number `at`. A full disk stays full, and after a kill no call gets through. Halfway through a copy, half of the file
 * is there; halfway through a script, half of its statements have run; any other call is atomic, and has taken effect.
 */
export class FaultInjector {
    armed = false;
    calls = [];
    struck = false;
    killed = false;

    constructor(library, fault, at) {
        Object.assign(this, { library, fault, at });
    }

    wrap = (adapter) =>
        Object.fromEntries(
            Object.entries(adapter).map(([name, method]) => [name, (...args) => this.call(name, method, args)]),
        );

    async call(name, method, args) {
        const { fault } = this;
        // The test's database lives in its connection, which has to outlast a failed launch.
        if (name === 'close') return;
        if (this.killed) throw new Error('Killed');
        const strikes = this.armed && this.calls.push(name) - 1 === this.at;
        this.struck ||= strikes;
        if (fault === 'full disk') {
            if (!this.struck || !needsSpace(name, args)) return method(...args);
            if (name === 'copy') await this.half(name, method, args);
            throw new Error('ENOSPC');
        }
        if (strikes && fault === 'cancel') this.library.engine.operations.cancel();
        if (!strikes || fault === 'cancel') return method(...args);

        if (fault === 'failure after the effect') await method(...args);
        this.killed = fault.startsWith('kill');
        if (fault === 'kill halfway') await this.half(name, method, args);
        throw new Error(this.killed ? 'Killed' : 'I/O error');
    }

    async half(name, method, args) {
        if (name === 'exec') {
            const statements = args[0].split(';');
            return method(statements.slice(0, Math.ceil(statements.length / 2)).join(';'));
        }
        const made = await method(...args);
        if (name !== 'copy') return;
        const root = made.root.startsWith('file:') ? fileURLToPath(made.root) : path.join(this.library.home, made.root);
        const file = path.join(root, made.path);
        fs.truncateSync(file, fs.statSync(file).size >> 1);
    }
}
