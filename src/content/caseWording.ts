import { aroundDifferences, findCaseDifferences, type TextRun } from '../dedupe/matching/caseDifferences';
import { caseEffectOn } from '../dedupe/matching/caseEffects';
import { isLeftOut } from '../dedupe/views/groupView';
import type { DupeGroup, Matches, TextField } from '../types/search';
import { copies, pluralize } from '../utils/wording';
import { moreCopies } from './searchWording';

/** What the switch changes, in copies: the number of groups can be the same while their members differ. */
export const switchEffect = ({ ignoringCase, respectingCase, commonCount }: Matches): string => {
    const gain = ignoringCase.extraCopies - respectingCase.extraCopies;
    if (gain !== 0) return `${gain > 0 ? 'Ignoring' : 'Respecting'} case finds ${moreCopies(Math.abs(gain))}`;
    return ignoringCase.groups.length > commonCount
        ? 'As many copies either way, in other groups'
        : 'Case makes no difference here';
};

const plain = (text: string): TextRun[] => [{ text, differs: false }];

/** What the other setting does to a group that depends on case. */
export const caseNote = (group: DupeGroup, fields: readonly TextField[], caseSensitive: boolean): TextRun[] => {
    if (isLeftOut(group, caseSensitive)) return plain('Only ignoring case finds this group');
    const other = caseSensitive ? 'Ignoring case' : 'Respecting case';
    const effect = caseEffectOn(group, fields);
    if (effect.kind === 'regroups') return plain(`${other} regroups it by length`);
    if (effect.kind === 'splits') {
        const { parts } = effect;
        if (parts.length === 1)
            return plain(`${other} splits off ${copies(group.members.length - parts[0].members.length)}`);
        return plain(`${other} splits it ${parts.length > 0 ? `into ${pluralize(parts.length, 'group')}` : 'up'}`);
    }
    const { count, track, field } = effect;
    const spelling = findCaseDifferences([group.members[0][field], track[field]])(track[field]);
    return [
        ...plain(`${other} adds ${count > 1 ? `${copies(count)}, such as ` : ''}“`),
        ...aroundDifferences(spelling),
        ...plain('”'),
    ];
};
