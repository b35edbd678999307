import { TOOLBAR_ITEMS } from '../../content/toolbarWording';
import { changeSettings } from '../../store/actions/settings';
import { useSettings } from '../../store/settings';
import { swapped, toggled } from '../../utils/collections';
import { IconButton } from './IconButton';
import { OptionRow } from './OptionRow';

export const ToolbarEditor = () => {
    const { toolbarOrder, toolbarHidden } = useSettings();
    return toolbarOrder.map((name, index) => {
        const { label } = TOOLBAR_ITEMS[name];
        const hidden = toolbarHidden.includes(name);
        const move = (by: number) => changeSettings({ toolbarOrder: swapped(toolbarOrder, index, index + by) });
        return (
            <OptionRow key={name} title={label} detail={hidden ? 'Hidden' : undefined}>
                <IconButton
                    icon="arrow-up"
                    label={`Move ${label} up`}
                    disabled={index === 0}
                    onPress={() => move(-1)}
                />
                <IconButton
                    icon="arrow-down"
                    label={`Move ${label} down`}
                    disabled={index === toolbarOrder.length - 1}
                    onPress={() => move(1)}
                />
                <IconButton
                    icon={hidden ? 'eye-off-outline' : 'eye-outline'}
                    label={`${hidden ? 'Show' : 'Hide'} ${label}`}
                    onPress={() => changeSettings({ toolbarHidden: toggled(toolbarHidden, name) })}
                />
            </OptionRow>
        );
    });
};
