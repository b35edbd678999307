import type { Choice } from '../../store/overlays';
import { OptionRow } from '../controls/OptionRow';
import { Icon } from '../display/Icon';
import { RowGroup } from '../display/RowGroup';
import { SheetFrame } from './SheetFrame';

interface ChoiceSheetProps {
    title: string;
    choices: Choice[];
    onChoose: (position: number) => void;
    onDismiss: () => void;
}

export const ChoiceSheet = ({ title, choices, onChoose, onDismiss }: ChoiceSheetProps) => (
    <SheetFrame title={title} onClose={onDismiss}>
        <RowGroup>
            {choices.map(({ label, detail, icon, current }, position) => (
                <OptionRow key={label} title={label} detail={detail} icon={icon} onPress={() => onChoose(position)}>
                    {current && <Icon name="checkmark" size={24} />}
                </OptionRow>
            ))}
        </RowGroup>
    </SheetFrame>
);
