import { spawnSync } from 'node:child_process';
import reported from '../fixtures/reported/expected.json';

const EXAMPLE = 'examples/cluttered-library.xml';
const report = (...args) => spawnSync('npm', ['run', '--silent', 'report', '--', ...args], { encoding: 'utf8' });

test("prints only the text export, with the app's defaults, and the counts on standard error", () => {
    const { status, stdout, stderr } = report(EXAMPLE, EXAMPLE);
    expect(status).toBe(0);
    expect(stdout).toMatch(/^(Group [1-6]\tKEEP(\t[^\t\n]*){3}\t\d+:\d\d\t(cloud|dead)\n){13}$/);
    expect(stderr).toMatch(/18 added, 0 skipped, 0 failed\n.*0 added, 18 skipped, 0 failed\n6 groups/);
});

test('takes the search and keeper options', () => {
    const { stdout } = report(EXAMPLE, '--case-sensitive', '--keep', 'playCount:max,dateAdded:min');
    expect(stdout.match(/^Group \d\tDUP/gm)).toHaveLength(3);
    expect(
        report('tests/fixtures/audio', '--by', 'title', '--tolerance', '0').stdout.match(/^Group 1\t/gm),
    ).toHaveLength(10);
});

test("prints the confirm's counted lines", () => {
    const { stderr } = report(EXAMPLE, '--keep', 'default');
    expect(stderr).toMatch(/^1 copy that goes may be better spelled than its keeper\.$/m);
    expect(stderr).toMatch(/not (a sure match|sure matches)/);
    expect(stderr).toMatch(/of lower quality than a copy that goes/);
});

test('--tracks prints one Track a line', () => {
    const lines = report('tests/fixtures/audio/tone.flac', '--tracks').stdout.trimEnd().split('\n');
    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
        { title: 'Tête-à-tête', status: 'local', damaged: false },
    ]);
});

test.each(Object.entries(reported).filter(([, { marks }]) => marks))(
    'gives the right marks for %s',
    (name, { marks }) => {
        const { stdout } = report(`tests/fixtures/reported/${name}`, '--keep', 'playCount:max');
        expect(stdout.match(/\t(KEEP|DUP)\t/g)?.map((mark) => mark.trim()) ?? []).toEqual(marks);
    },
);

test('--playlist gives the paths of the computer entries that --details marks DUP', () => {
    const details = report(EXAMPLE, '--keep', 'default', '--details').stdout.split('\n');
    const paths = details.filter((line) => /^\d,DUP,.*,dead,/.test(line)).map((line) => line.split(',').at(-2));
    const playlist = report(EXAMPLE, '--keep', 'default', '--playlist').stdout.split('\n');
    expect([playlist[0], paths.length > 0]).toEqual(['#EXTM3U', true]);
    expect(playlist.filter((line) => line.startsWith('/')).sort()).toEqual(paths.sort());
});

test.each([
    [[EXAMPLE, '--keep', 'capitalisation:max,ownership:min'], 2, '"min" is not one of max'],
    [[EXAMPLE, 'package.json'], 1, "This file isn't a library export"],
    [[EXAMPLE, '--tolerance', '11'], 2, 'from 0 to 10'],
])('refuses %j', (args, status, message) => {
    expect(report(...args)).toMatchObject({ status, stdout: '', stderr: expect.stringContaining(message) });
});
