// A stand-in for the way from a finger to a control, after React Native's ResponderEventPlugin.
import { fireEvent } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** The native views from this one up to the root. */
export const viewsAround = (element) =>
    element ? [...(typeof element.type === 'string' ? [element] : []), ...viewsAround(element.parent)] : [];

/** The view whose handler first answers true, unless one before it stops the event. */
const dispatch = (calls, nativeEvent) => {
    let stopped = false;
    const event = { nativeEvent: { ...nativeEvent, touches: [] }, stopPropagation: () => (stopped = true) };
    return calls.find(([view, handler]) => !stopped && view.props[handler]?.(event))?.[0];
};

/**
 * A finger comes down on `element` at `time`, and lifts `travel` points lower. Returns the view that took the touch.
 * Nothing is rendered in between when several are made in one `act`.
 */
export const touch = (element, { time, y = 200, travel = 0 }) => {
    const around = viewsAround(element);
    const up = around.slice(
        around.findLastIndex(({ props }) => StyleSheet.flatten(props.style)?.pointerEvents === 'none') + 1,
    );
    const calls = (views, handler) => views.map((view) => [view, handler]);
    const responder = dispatch(
        [...calls([...up].reverse(), 'onStartShouldSetResponderCapture'), ...calls(up, 'onStartShouldSetResponder')],
        { pageX: 30, pageY: y, timestamp: time },
    );
    // A native switch acts on its own, whoever the responder is.
    if (up[0].type === 'RCTSwitch') fireEvent(up[0], 'valueChange', !up[0].props.value);
    else if (responder && travel === 0) fireEvent.press(responder);
    dispatch(calls(up, 'onTouchEnd'), { pageX: 30, pageY: y + travel, timestamp: time + 60 });
    return responder;
};
