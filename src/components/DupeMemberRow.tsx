import { Fragment, memo } from 'react';
import { caseRuns } from '../dedupe/caseMarks';
import type { DupeRow } from '../dedupe/dupeRows';
import { pickKeeper } from '../store/actions/searching';
import { TEXT_FIELDS, type Criterion, type TextField } from '../types/search';
import { shownTitle } from '../utils/wording';
import { IconAction } from './IconAction';
import { MarkedText } from './MarkedText';
import { TrackRow } from './TrackRow';

interface DupeMemberRowProps {
    row: DupeRow;
    criteria: readonly Criterion[];
    isKeeper: boolean;
    highlighted: boolean;
    onOpen: (row: DupeRow) => void;
}

const markedTexts = ({ group, track }: DupeRow, criteria: readonly Criterion[]) => {
    const runsOf = (field: TextField) =>
        criteria.includes(field) ? caseRuns(group, field, track[field]) : [{ text: track[field], differs: false }];
    const fields = TEXT_FIELDS.filter((field) => track[field].trim()).map((field) => ({ field, runs: runsOf(field) }));
    const title = fields.find(({ field }) => field === 'title');
    const differing = fields.filter(({ runs }) => runs.some(({ differs }) => differs)).map(({ field }) => field);
    return {
        title: title && <MarkedText runs={title.runs} />,
        byline: fields
            .filter((one) => one !== title)
            .map(({ field, runs }, index) => (
                <Fragment key={field}>
                    {index > 0 && ' • '}
                    <MarkedText runs={runs} />
                </Fragment>
            )),
        spoken: `, case differs in ${differing.join(' and ')}`,
    };
};

export const DupeMemberRow = memo(function DupeMemberRow({
    row,
    criteria,
    isKeeper,
    highlighted,
    onOpen,
}: DupeMemberRowProps) {
    const { group, track } = row;
    return (
        <TrackRow
            track={track}
            highlighted={highlighted}
            marked={group.dependsOnCase ? markedTexts(row, criteria) : undefined}
            onPress={() => onOpen(row)}
            leading={
                <IconAction
                    icon={isKeeper ? 'star' : 'star-outline'}
                    label={`${isKeeper ? 'Keeper:' : 'Keep'} ${shownTitle(track)}`}
                    onPress={() => pickKeeper(group, track)}
                />
            }
        />
    );
});
