import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import * as app from '../support/renderedApp';

const ROW = 72;
const WINDOW = 900;
/** A heading and two members. */
const GROUP = 3 * ROW;

const pairs = (count, name, nameOfCopy) =>
    Array.from({ length: count }, (_, n) => [{ title: `${name} ${n}` }, { title: `${nameOfCopy} ${n}` }]).flat();

test('a list at its end follows its top row when the case switch makes it longer', async () => {
    await app.launch();
    await app.importTracks([...pairs(20, 'Ebb', 'EBB'), ...pairs(10, 'Tide', 'Tide')]);
    await app.search({ flips: ['Case-sensitive'] });

    // Android runs a scroll command before the mounts that came with it, and sends no event unless the view moved.
    let [offset, height] = [0, 10 * GROUP];
    const scrollTo = ({ y }) => {
        const before = offset;
        offset = Math.min(y, height - WINDOW);
        if (offset === before) return;
        const nativeEvent = {
            contentOffset: { x: 0, y: offset },
            contentSize: { width: 360, height },
            layoutMeasurement: { width: 360, height: WINDOW },
        };
        fireEvent.scroll(screen.getByTestId('groups'), { nativeEvent });
    };
    await app.doing(() => scrollTo({ y: Infinity }));
    const end = offset;
    const topRows = app.titles();
    ScrollView.prototype.scrollTo.mockImplementation((command) =>
        setTimeout(() => {
            scrollTo(command);
            height = 30 * GROUP;
        }),
    );

    await app.flip('Case-sensitive');
    await waitFor(() => expect(offset).toBe(end + 20 * GROUP));
    expect(app.titles()).toEqual(expect.arrayContaining(topRows.slice(-6)));
});
