import { screen } from '@testing-library/react-native';
import { touch } from '../support/phone/touches';
import * as app from '../support/renderedApp';

const EVEN_HIDDEN = { includeHiddenElements: true };

const sheets = () => screen.queryAllByTestId('overlay', EVEN_HIDDEN);
const albumSwitch = () => screen.getByRole('switch', { name: 'Album' });

beforeEach(app.launch);

test.each([
    ['soon after a tap on its spot does nothing', [{ time: 0 }, { time: 200 }], 1],
    ['later counts', [{ time: 0 }, { time: 600 }], 2],
    ['elsewhere counts', [{ time: 0 }, { time: 200, y: 260 }], 2],
    ['where a scroll ended counts', [{ time: 0, y: 120, travel: 80 }, { time: 200 }], 1],
    ['after one that did nothing counts', [{ time: 0 }, { time: 300 }, { time: 600 }], 2],
])('with no render in between, a tap %s', async (_, touches, opened) => {
    const [button] = await app.controls('Import audio files');
    await app.doing(() => touches.forEach((one) => touch(button, one)));
    expect(sheets()).toHaveLength(opened);
});

test('the second half flips no switch that came under it, and no view takes it from a list that would scroll', async () => {
    await app.doing(() => touch(screen.getByText('Help', EVEN_HIDDEN), { time: 0 }));
    await app.goTo('Settings');
    await app.doing(() => expect(touch(albumSwitch(), { time: 200 })).toBeUndefined());
    expect(albumSwitch().props.value).toBe(true);
});

test('a switch flips with each of two quick taps', async () => {
    await app.goTo('Settings');
    for (const [time, value] of [
        [0, false],
        [200, true],
    ]) {
        await app.doing(() => touch(albumSwitch(), { time }));
        expect(albumSwitch().props.value).toBe(value);
    }
});
