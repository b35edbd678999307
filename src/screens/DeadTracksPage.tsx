import { useMemo } from 'react';
import { EmptyNote } from '../components/EmptyNote';
import { NoteLines } from '../components/NoteLines';
import { PageFrame } from '../components/PageFrame';
import { Pill } from '../components/Pill';
import { PillRow } from '../components/PillRow';
import { TrackList, type RowAction } from '../components/TrackList';
import { DEAD_EXPLAINED } from '../content/purgeWording';
import { deleteDead, recheckFiles } from '../store/actions/tracks';
import { useShelf } from '../store/session';
import { counted } from '../utils/wording';

const DELETE_ONE: RowAction = { icon: 'trash-outline', verb: 'Delete', run: (track) => deleteDead([track]) };

export const DeadTracksPage = () => {
    const tracks = useShelf((shelves) => shelves.tracks);
    const dead = useMemo(() => tracks.filter(({ status }) => status === 'dead'), [tracks]);
    return (
        <PageFrame
            title="Dead Tracks"
            subtitle={counted(dead.length, 'track')}
            footer={
                <PillRow>
                    <Pill icon="refresh" label="Recheck" onPress={recheckFiles} />
                    {dead.length > 0 && <Pill tone="destructive" label="Delete all" onPress={() => deleteDead(dead)} />}
                </PillRow>
            }
        >
            {dead.length === 0 ? (
                <EmptyNote icon="unlink-outline" title="No dead tracks" />
            ) : (
                <TrackList
                    tracks={dead}
                    rowAction={DELETE_ONE}
                    header={<NoteLines overList lines={[DEAD_EXPLAINED]} />}
                />
            )}
        </PageFrame>
    );
};
