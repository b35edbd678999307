import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialog, type Dialog } from '../store/dialogs';
import { Caption } from './Caption';
import { CardFrame } from './CardFrame';
import { Glyph } from './Glyph';
import { NameCard } from './NameCard';
import { OptionRow } from './OptionRow';
import { Pill } from './Pill';
import { RowGroup } from './RowGroup';
import { SheetFrame } from './SheetFrame';

const render = (dialog: Dialog) => {
    const dismiss = () => dialog.answer(null);
    if (dialog.kind === 'name') return <NameCard request={dialog.request} onAnswer={dialog.answer} />;
    if (dialog.kind === 'choice') {
        return (
            <SheetFrame title={dialog.title} onClose={dismiss}>
                <RowGroup>
                    {dialog.choices.map(({ label, detail, icon, current }, position) => (
                        <OptionRow
                            key={label}
                            title={label}
                            detail={detail}
                            icon={icon}
                            onPress={() => dialog.answer(position)}
                        >
                            {current && <Glyph name="checkmark" size={24} />}
                        </OptionRow>
                    ))}
                </RowGroup>
            </SheetFrame>
        );
    }
    const { icon, title, message, action } = dialog.question;
    const buttons = action
        ? [
              <Pill key="no" label="Cancel" onPress={dismiss} />,
              <Pill key="yes" tone="destructive" label={action} onPress={() => dialog.answer(true)} />,
          ]
        : [<Pill key="ok" tone="main" label="OK" onPress={dismiss} />];
    return (
        <CardFrame icon={icon} title={title} destructive={!!action} onDismiss={dismiss} buttons={buttons}>
            <Caption large style={styles.message}>
                {message}
            </Caption>
        </CardFrame>
    );
};

/** Shows the open dialog over the screens, and hides them from screen readers meanwhile. */
export const DialogHost = ({ children }: PropsWithChildren) => {
    const { dialog } = useDialog();
    return (
        <>
            <View style={styles.screens} aria-hidden={!!dialog}>
                {children}
            </View>
            {dialog && render(dialog)}
        </>
    );
};

const styles = StyleSheet.create({
    screens: { flex: 1 },
    message: { textAlign: 'center' },
});
