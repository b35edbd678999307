import { StyleSheet, View } from 'react-native';
import { OPERATION_WORDING } from '../../content/operationWording';
import { forgetUnreachable, pickFolderAgain } from '../../store/actions/folders';
import { clearImportFailures } from '../../store/actions/importing';
import { dismissInterrupted } from '../../store/actions/running';
import { router } from '../../store/router';
import { useOperations, useCatalog } from '../../store/session';
import { GUTTER } from '../../theme/theme';
import { formatCount } from '../../utils/wording';
import { ButtonRow } from '../controls/ButtonRow';
import { IconButton } from '../controls/IconButton';
import { OptionRow } from '../controls/OptionRow';
import { PillButton } from '../controls/PillButton';
import { RowGroup } from '../display/RowGroup';

/** An operation that a kill cut short, what the last import couldn't take, and the folders that can't be read. */
export const LibraryAlerts = () => {
    const interrupted = useOperations((state) => state.interrupted);
    const failureCount = useCatalog(({ importFailures }) => importFailures.length);
    const unreachableRootIds = useCatalog((state) => state.unreachableRootIds);
    const folders = useCatalog((state) => state.folders).filter(({ id }) => unreachableRootIds.has(id));
    if (!interrupted && failureCount === 0 && folders.length === 0) return null;
    return (
        <View style={styles.alerts}>
            {interrupted && (
                <RowGroup>
                    <OptionRow
                        icon="alert-circle-outline"
                        title={`${OPERATION_WORDING[interrupted.id].name} was interrupted`}
                        detail={`${interrupted.error} What was done is kept. ${OPERATION_WORDING[interrupted.id].toFinish}`}
                    >
                        <IconButton icon="close" label="Dismiss" onPress={dismissInterrupted} />
                    </OptionRow>
                </RowGroup>
            )}
            {failureCount > 0 && (
                <RowGroup>
                    <OptionRow
                        icon="alert-circle-outline"
                        title={`${formatCount(failureCount)} not imported`}
                        detail="Tap to see which, and why"
                        onPress={() => router.navigate('ImportFailures')}
                    >
                        <IconButton icon="close" label="Clear the list of failures" onPress={clearImportFailures} />
                    </OptionRow>
                </RowGroup>
            )}
            {folders.map((folder) => (
                <RowGroup key={folder.id}>
                    <OptionRow
                        icon="folder-outline"
                        title={`"${folder.name}" can't be read`}
                        detail="Its tracks keep their status and are never purged."
                    />
                    <View style={styles.buttons}>
                        <ButtonRow>
                            <PillButton label="Forget" onPress={() => forgetUnreachable(folder)} />
                            <PillButton tone="main" label="Pick again" onPress={() => pickFolderAgain(folder)} />
                        </ButtonRow>
                    </View>
                </RowGroup>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    alerts: { paddingHorizontal: GUTTER, paddingBottom: 8, gap: 10 },
    buttons: { padding: 14, paddingTop: 4 },
});
