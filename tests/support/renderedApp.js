import { act, cleanupAsync, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Animated, StyleSheet } from 'react-native';
import { App } from '../../App';
import { exportXml } from '../../bench/exportXml';
import { closeLibrary } from '../../src/store/actions/launch';
import { openedEngine } from '../../src/store/session';
import { phone, writeOnDisk } from './phone/phone';
import { folderUri } from './phone/uris';
import { makeTracks } from './tracks';

configure({ asyncUtilTimeout: 15_000 });

const spies = [];

/** A spy that ends with the test. Jest's own restoring would also reset the presets' mocks. */
export const spyOn = (object, method) => spies[spies.push(jest.spyOn(object, method)) - 1];

/** Runs `work` and lets what it starts go on for a moment. */
export const doing = async (work) => {
    await act(async () => void work());
    await act(() => new Promise((resume) => setTimeout(resume, 0)));
};

export const launch = async () => {
    render(<App />);
    await screen.findByLabelText('Open menu', { includeHiddenElements: true });
};

export const quit = async () => {
    await cleanupAsync();
    await closeLibrary();
};

export const relaunch = async () => {
    await quit();
    await launch();
};

beforeEach(() => {
    // Operations run on real timers and change the screen whenever they get there, so tests wait for what they expect.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    spyOn(console, 'error');
});

afterEach(async () => {
    await quit();
    const errors = console.error.mock.calls;
    spies.splice(0).forEach((spy) => spy.mockRestore());
    expect(errors).toEqual([]);
});

/** Waits for enabled controls of that name. */
export const controls = (name, role = 'button') => screen.findAllByRole(role, { name, disabled: false });

export const fire = (element, event, ...args) => doing(() => fireEvent(element, event, ...args));

/** Where a card lies over a page with the same button, the card's comes last. */
export const tap = async (name, { role, nth = -1, event = 'press' } = {}) => {
    await fire((await controls(name, role)).at(nth), event);
};

export const flip = async (name) => {
    const control = (await controls(name, 'switch')).at(-1);
    await fire(control, 'valueChange', !control.props.value);
};

export const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
export const seesNo = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());
export const seesFact = async (fact) => expect(await screen.findByLabelText(fact)).toBeOnTheScreen();

/** The drawer never slides in under Jest, so its items stay hidden. */
export const goTo = (name) => {
    const texts = screen.getAllByText(name, { includeHiddenElements: true });
    return doing(() => fireEvent.press(texts.find(({ props }) => props.role !== 'heading')));
};

/** A list recycles its rows, so their order on screen is that of their positions, not of the tree. */
const topOf = (element) => (element ? (StyleSheet.flatten(element.props.style)?.top ?? topOf(element.parent)) : 0);
const labelsOnScreen = (pattern) =>
    screen
        .queryAllByLabelText(pattern)
        .sort((a, b) => topOf(a) - topOf(b))
        .map(({ props }) => props.accessibilityLabel);

/** What a screen reader says of each track row in view. */
export const rows = () => labelsOnScreen(/, (local|cloud|dead|damaged|on your computer)(,|$)/);

export const titles = () => rows().map((row) => row.split(', ')[0]);

/** Whether each member row in view is starred. */
export const stars = () =>
    labelsOnScreen(/^(Keep (?!too|these instead)|Keeper: |Picked: )/).map((label) => label.startsWith('Keeper'));

export const stored = (collection) => openedEngine().catalog.all(collection);

export const startImport = async (kind) => {
    if (screen.queryByRole('button', { name: 'Import' })) await tap('Import');
    await tap(kind);
};

/** Imports an export of these tracks, which are cloud tracks unless they say otherwise. */
export const importTracks = async (list, options) => {
    const tracks = makeTracks(list.map((fields) => ({ status: fields.filePath ? 'dead' : 'cloud', ...fields })));
    phone.picked = [writeOnDisk('Library.xml', exportXml(tracks, options))];
    await startImport('Import library export');
    await sees(`Import finished: ${list.length} added, 0 skipped, 0 failed`);
};

export const MUSIC = 'storage/Music';

/** Writes the files into the folder `MUSIC`, and starts to import it. */
export const importMusic = async (files, uri) => {
    for (const [name, content] of Object.entries(files)) writeOnDisk(`${MUSIC}/${name}`, content);
    phone.picked = uri === undefined ? folderUri(MUSIC) : uri;
    await startImport('Import audio files');
    await tap(/^A folder/);
};

export const importChosen = async (paths) => {
    phone.picked = paths;
    await startImport('Import audio files');
    await tap(/^Chosen files/);
};

/** Long-presses the first of these Library rows, and ticks the rest. */
export const select = async ([first, ...rest]) => {
    await tap(first, { event: 'longPress' });
    for (const name of rest) await tap(name, { role: 'checkbox' });
};

export const saveName = async (name) => {
    await fire(await screen.findByLabelText('Name'), 'changeText', name);
    await tap('Save');
};

export const makePlaylist = async (name, rowNames) => {
    await select(rowNames);
    await tap('Add to new playlist');
    await saveName(name);
    await controls('Get duplicates');
};

export const search = async ({ flips = [], taps = [] } = {}) => {
    await tap(/^Get( duplicates)?$/);
    for (const name of flips) await flip(name);
    for (const name of taps) await tap(name);
    await tap('Run');
    await seesNo('Match on');
    await controls('Get');
};

export const applyFilter = async ({ override = false } = {}) => {
    await tap('Filter');
    if (override) await flip('Override manual keepers');
    await tap('Apply');
    await seesNo('Override manual keepers');
};

export const purge = async ({ trash = false } = {}) => {
    await tap('Purge');
    if (trash) await flip('Also move local files to trash');
    await tap('Confirm');
    await controls('Done');
};

export const show = async (view) => {
    await tap(/^Show: /);
    await tap(new RegExp(`^${view}`));
};

export const markIntentional = async (heading) => {
    await tap(heading, { role: 'radio' });
    await tap('Mark intentional');
    await tap('Mark');
    await sees(/ marked intentional$/);
};

export const lastShared = async () => {
    await waitFor(() => expect(phone.shared).not.toEqual([]));
    return phone.shared.pop();
};

export const lastSharedLines = async () =>
    String((await lastShared()).bytes)
        .split('\n')
        .slice(0, -1);

/** Makes the nth call of an async method wait. The result waits for that call, runs `meanwhile`, and lets it go on. */
export const holdAtCall = (object, method, nth) => {
    const original = object[method];
    let [calls, resume] = [0, null];
    spyOn(object, method).mockImplementation(async function (...args) {
        if (++calls === nth) await new Promise((resolve) => (resume = resolve));
        return original.apply(this, args);
    });
    return async (meanwhile) => {
        await waitFor(() => expect(resume).not.toBeNull());
        await meanwhile();
        await doing(resume);
    };
};

/** Animations that start from now on stay where they began. The result lets them end, and makes later ones instant again. */
export const holdAnimations = () => {
    const { timing } = Animated;
    const held = new Map();
    const spy = spyOn(Animated, 'timing').mockImplementation((value, config) => ({
        start: (onEnd) => held.set(value, () => timing(value, config).start(onEnd)),
        stop: () => held.delete(value),
    }));
    return () => {
        spy.mockImplementation(timing);
        return doing(() => held.forEach((finish) => finish()));
    };
};
