// The rows, the confirm, every export and the purge name the same tracks, and no list to delete holds a whole song.
import path from 'node:path';
import { planWaiver } from '../../../src/dedupe/judging/waivers';
import { pendingKeeperIds } from '../../../src/dedupe/purging/pendingLists';
import { offersPreference, planPreference } from '../../../src/dedupe/purging/preferences';
import { ALL_GROUPS, topicView } from '../../../src/dedupe/views/groupView';
import { RISKS } from '../../../src/types/reasons';
import { CRITERIA, RULE_CHOICES } from '../../../src/types/search';
import { mp3File } from '../../support/audioBytes';
import { playStories, seldomMet } from '../../support/stories';
import { nameOf, tallyOf } from '../../support/testLibrary';
import { finish } from '../../support/tracks';

const TITLES = ['Tide', 'Tide', 'Tide', 'TIDE', 'Ebb', 'ebb'];
const SCOPES = ['all', 'all', 'all', 'all', 'dependent', 'dependent', 'independent', 'independent'];

/** Imports a few files, computer entries, cloud tracks and lost tracks, numbered from `first`. */
const addTracks = async ({ library, pick, chance }, first, count) => {
    const entries = [];
    for (let number = first; number < first + count; number++) {
        const tags = { title: pick(TITLES), artist: 'Band', album: 'First' };
        const [seconds, track] = [pick([3, 3, 3, 5, 6]), pick([null, null, null, null, 1, 4])];
        const kind = pick(['file', 'file', 'computer', 'computer', 'computer', 'cloud', 'cloud', 'cloud', 'lost']);
        if (kind === 'file') {
            const bytes = mp3File({ ...tags, seconds, track, kbps: pick([32, 48]) });
            library.write(`F${number}.mp3`, chance(4) ? bytes.subarray(0, 2000) : bytes);
            await library.importFolder();
            continue;
        }
        entries.push({
            ...tags,
            cloudId: `E${number}`,
            durationMs: seconds * 1000,
            trackNumber: track,
            playCount: pick([0, 1, 2]),
            bitRateKbps: pick([128, 256]),
            ownership: chance(10) ? 'appleMusic' : 'owned',
            stars: chance(10) ? 4 : 0,
            musicPlaylistIds: chance(10) ? ['P'] : [],
            status: kind === 'cloud' ? 'cloud' : 'dead',
            filePath: kind === 'computer' ? `/Music/E${number}.mp3` : null,
        });
    }
    if (entries.length > 0) await library.importExport(entries, { libraryId: 'L' });
};

/** Flips the switch, stars tracks, turns fates round and applies other rules. Gives the view to purge. */
const review = async ({ library, pick, chance, note }) => {
    const { searching } = library.engine;
    for (let taps = pick([0, 1, 2, 4, 6]); taps > 0; taps--) {
        const { groups, search } = await searching.results();
        const [tap, name] = [
            pick(['switch', 'star', 'turnRound', 'turnRound', 'filter']),
            nameOf(pick(pick(groups)?.members ?? [{}])),
        ];
        note(`${tap} ${name}`);
        if (tap === 'switch') await searching.setCaseSensitive(!search.caseSensitive);
        else if (tap === 'filter') await searching.applyFilter([{ position: 1, ...pick(RULE_CHOICES) }], chance(4));
        else if (name) await library[tap](name);
    }
    const group = pick((await searching.results()).groups);
    if (group && chance(15)) await library.commands.markIntentional(group);
    const order = { field: pick(['importOrder', 'playCount']), descending: chance(2) };
    return { ...ALL_GROUPS, scope: pick(SCOPES), text: chance(5) ? 'tid' : '', order };
};

const rowsOf = ({ groups, judge }) =>
    groups.flatMap((group) => {
        const { keeper, fateOf } = judge(group);
        return group.members.map((track) => ({ group, track, keeper, fate: fateOf(track) }));
    });

/** Only groups that are shown change keeper, each old keeper then goes, and the action counts just those. */
const keepInstead = async ({ library, meet }, view, results) => {
    const { searching } = library.engine;
    const before = await searching.results();
    const { preferredIds, changed } = finish(planPreference(results, view.scope.topic));
    await searching.prefer(preferredIds);
    const { judge, search } = await searching.results();
    const moved = before.groups.filter((group) => judge(group).keeper.track !== before.judge(group).keeper.track);
    expect([moved.length, search.rules, search.picks]).toEqual([changed, before.search.rules, before.search.picks]);
    for (const group of moved) {
        const [old, now] = [before.judge(group).keeper.track, judge(group)];
        expect([results.groups.includes(group), now.fateOf(old).outcome]).toEqual([true, 'goes']);
        meet('kept instead');
    }
    return view;
};

/** Opens one of the confirm's lines, and taps one of its actions. Gives the view that it opened. */
const openLine = async (story, from) => {
    const { library, pick, chance, meet } = story;
    const { searching } = library.engine;
    const { counted, search } = await library.plan(from);
    const lines = Object.entries(counted).filter(([, tracks]) => tracks.length > 0);
    const [topic, tracks] = pick([...lines, ...lines.filter(([name]) => offersPreference(name))]) ?? [];
    if (!topic) return from;
    const view = { ...from, ...topicView(from, topic, tracks, search.caseSensitive) };
    const results = await searching.results(view);
    expect((await library.plan(view)).counted[topic].map(nameOf).sort()).toEqual(tracks.map(nameOf).sort());
    expect(results.groups.every(({ members }) => members.some((track) => tracks.includes(track)))).toBe(true);
    const shown = (await searching.results(from)).groups;
    expect([results.groups.filter((group) => !shown.includes(group)), view.scope.within]).toMatchObject([
        [],
        { scope: from.scope, text: from.text },
    ]);
    if (from.scope !== 'all' || from.text) meet('a review inside a narrowing');
    if (offersPreference(topic) && !chance(3)) return keepInstead(story, view, results);
    if (!RISKS.includes(topic)) return view;

    const before = await library.fates();
    const offered = rowsOf(results).filter(({ fate }) => fate.reason === topic && fate.canOverride);
    const { waivers, count } = finish(planWaiver(results, topic));
    await searching.addWaivers(waivers);
    const [after, rows] = [await library.fates(), rowsOf(await searching.results(view))];
    expect(count).toBe(offered.length);
    for (const { track } of offered) {
        const { fate } = rows.find((row) => row.track === track);
        const earlier = results.search.waivers[track.id]?.risks ?? [];
        expect(fate.reason).not.toBe(topic);
        expect([...earlier, topic]).toEqual(expect.arrayContaining(fate.despite ?? []));
        meet(fate.reason ? 'next reason shown' : 'removed all anyway');
    }
    const nowGoing = Object.keys(after).filter((name) => after[name] === 'goes' && before[name] !== 'goes');
    expect(namesOf(offered)).toEqual(expect.arrayContaining(nowGoing));
    return view;
};

/** Reads one list in both of its forms, checks that they agree line for line, and gives its rows as `name mark`. */
const readList = async (write) => {
    const [text, details] = [(await tallyOf(write('text'))).text, (await tallyOf(write('details'))).text];
    const rows = [...details.matchAll(/^(\d+),(KEEP|DUP),.*,([^,]*),(\w*)$/gm)].map(
        ([, group, mark, location, id]) => ({
            line: `Group ${group}\t${mark}`,
            name: id || path.basename(location),
            mark,
        }),
    );
    expect(text.match(/^Group \d+\t\w+/gm) ?? []).toEqual(rows.map(({ line }) => line));
    return rows.map(({ name, mark }) => `${name} ${mark}`).sort();
};

/** The names on the lists to delete, read from their exports. */
const listedNames = async (library) => {
    const names = (await library.musicPaths('toDelete', 'L')).map((file) => path.parse(file).name);
    for (const { id } of library.all('playlists')) {
        const [text, details] = await Promise.all(
            ['text', 'details'].map((format) => tallyOf(library.commands.exportPlaylist(format, id))),
        );
        const queued = [...details.text.matchAll(/^\d+,DUP,.*,(\w+)$/gm)].map(([, name]) => name);
        expect(text.text.split('\n')).toHaveLength(queued.length + 1);
        names.push(...queued);
    }
    return names.sort();
};

const namesOf = (rows) => rows.map(({ track }) => nameOf(track)).sort();
const marksOf = (rows) =>
    rows
        .map(({ track, fate }) => `${nameOf(track)} ${['goes', 'queued'].includes(fate.outcome) ? 'DUP' : 'KEEP'}`)
        .sort();
const isWhole = ({ status, onComputer, damaged }) => !damaged && (status !== 'dead' || onComputer);

const purgeAndCompare = async ({ library, chance, meet }, view, songOf) => {
    const { commands } = library;
    const results = await library.engine.searching.results(view);
    const [rows, { search }] = [rowsOf(results), results];
    const going = rows.filter(({ fate }) => fate.outcome === 'goes');
    const [before, listedBefore, trash] = [library.remains, await listedNames(library), !chance(4)];
    const keeperIds = pendingKeeperIds(library.engine.catalog.allLists());

    // Under any rules, a track that is kept too neither goes nor has another go for it, unless it is starred or alone whole.
    const isKept = ({ id }) => search.keptIds.includes(id);
    for (const { track, keeper, fate } of going) {
        const competes = isWhole(track) && keeper.chosenBy !== 'hand';
        expect([isKept(track), isKept(fate.keeper) && (competes || fate.keeper !== keeper.track)]).toEqual([
            false,
            false,
        ]);
    }

    const plan = await library.plan(view);
    expect(namesOf(plan.groups.flatMap((group) => group.going))).toEqual(namesOf(going));
    expect(Object.values(plan.going.kinds).reduce((sum, count) => sum + count, 0)).toBe(going.length);
    expect(await readList((format) => commands.exportDuplicates(format, view))).toEqual(marksOf(rows));

    const summary = await tallyOf(commands.purge(plan, trash));
    expect([summary.purgedIds, summary.removed]).toEqual([new Set(going.map(({ track }) => track.id)), plan.going]);
    const removed = namesOf(going.filter(({ track }) => track.status !== 'cloud'));
    expect(library.remains).toMatchObject({
        records: before.records.filter((name) => !removed.includes(name)),
        files: before.files.filter((name) => !trash || !removed.includes(name)),
    });
    // A queued copy whose keeper has now gone leaves its list, if the confirm counted it. An entry that went for a
    // damaged keeper never joins one.
    const listed = await listedNames(library);
    const left = listedBefore.filter((name) => !listed.includes(name));
    expect(left.length).toBe(plan.counted.leavesList?.length ?? 0);
    const isReleased = ({ track, fate }) =>
        (summary.purgedIds.has(keeperIds.get(track.id)) || (track.onComputer && fate.keeper?.damaged)) &&
        !listed.includes(nameOf(track));
    const inPurgedGroups = rows
        .filter(({ group }) => going.some((row) => row.group === group))
        .map((row) => (isReleased(row) ? { ...row, fate: { outcome: 'stays' } } : row));
    expect(await readList((format) => commands.exportPurged(format, plan, summary))).toEqual(marksOf(inPurgedGroups));

    // A list never holds a track for a damaged keeper, even after "Remove anyway".
    const toList = going.filter(
        ({ track, fate }) => (track.status === 'cloud' || track.onComputer) && isWhole(fate.keeper),
    );
    expect(listed.filter((name) => !listedBefore.includes(name))).toEqual(namesOf(toList));
    expect(new Set(listed).size).toBe(listed.length);
    const spared = library.all('tracks').filter((track) => isWhole(track) && !listed.includes(nameOf(track)));
    expect(listed.filter((name) => !spared.some((track) => songOf.get(nameOf(track)) === songOf.get(name)))).toEqual(
        [],
    );
    const keepers = (await library.musicPaths('keepers', 'L')).map((file) => path.parse(file).name);
    expect(spared.map(nameOf)).toEqual(expect.arrayContaining(keepers));
    expect(keepers).toEqual(
        expect.arrayContaining(toList.flatMap(({ fate: { keeper } }) => (keeper.onComputer ? nameOf(keeper) : []))),
    );

    for (const { fate } of rows) meet(fate.despite?.length ? 'removed anyway' : (fate.reason ?? fate.outcome));
    for (const kind of Object.keys(plan.going.kinds)) meet(`${kind} goes`);
    if (going.length === 0) return;
    meet(view.scope.topic ? 'a line of the confirm' : `scope ${view.scope}`);
    if (going.some(({ keeper, fate }) => fate.keeper !== keeper.track)) meet('second keeper');
    if (view.text) meet('narrowed by text');
    if (search.caseSensitive) meet('respecting case');
    if (going.some(({ keeper }) => keeper.chosenBy === 'hand')) meet('picked by hand');
    if (listedBefore.length > 0 && toList.length > 0) meet('added to an earlier list');
};

test('the rows, the confirm, the exports and the purge agree on which tracks go', async () => {
    const met = await playStories(110, async (story) => {
        const { library, pick, chance, note } = story;
        const songOf = new Map();
        for (let round = 0; round < 3; round++) {
            await addTracks(story, 10 * round, round === 0 ? 7 : 3);
            for (const track of library.all('tracks')) songOf.set(nameOf(track), track.title.toLowerCase());
            if (round === 0 || chance(2)) {
                const rules = chance(10) ? [] : [{ position: 1, ...pick(RULE_CHOICES) }];
                await library.search({ criteria: chance(3) ? ['title'] : CRITERIA, skipIntentional: chance(2) }, rules);
            }
            const reviewed = await review(story);
            let view = reviewed;
            for (let lines = pick([0, 1, 1, 2]); lines > 0; lines--) view = await openLine(story, view);
            note(JSON.stringify([view, await library.fates()]));
            await purgeAndCompare(story, view, songOf);
        }
    });
    const cases = [
        ...['local', 'cloud', 'computer', 'lost'].map((kind) => `${kind} goes`),
        ...['queued', 'keptToo', 'removed anyway', 'noKeeper', 'marked', 'keeperLost', 'keeperDamaged'],
        ...['otherPlace', 'otherTrack', 'keeperNotOwned', 'inMusicPlaylist'],
        ...['scope all', 'scope dependent', 'scope independent', 'narrowed by text', 'respecting case'],
        ...['picked by hand', 'added to an earlier list', 'second keeper'],
        ...['a line of the confirm', 'removed all anyway', 'next reason shown'],
        ...['kept instead', 'a review inside a narrowing'],
    ];
    expect(seldomMet(met, 3, cases)).toEqual([]);
});
