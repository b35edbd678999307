import { groupsText } from '../../../src/formats/textExport';
import { finish, makeTracks } from '../../support/tracks';

test('the text export keeps tags as text, on one line each', () => {
    const members = makeTracks([{ title: '=1+1', artist: 'a\tb\r\nc', durationMs: 3_600_999 }, {}]);
    expect(finish(groupsText([members], () => ({ members, keeper: members[0] })))).toBe(
        "Group 1\tKEEP\t'=1+1\ta b c\tFirst\t60:00\tdead\nGroup 1\tDUP\tTide\tBand\tFirst\t3:20\tdead\n",
    );
});
