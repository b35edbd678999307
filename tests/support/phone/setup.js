import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { resetPhone, wipeDisk } from './phone';

jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./sqlite').nativeSqlite);
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('../../../node_modules/expo-file-system/src/ExpoFileSystem', () => require('./fileSystem').nativeFileSystem);
jest.mock(
    '../../../node_modules/expo-file-system/src/legacy/ExponentFileSystem',
    () => require('./fileSystem').nativeLegacyFileSystem,
);
jest.unmock('expo-file-system/legacy');
jest.mock('../../../node_modules/react-native/Libraries/Utilities/warnOnce', () => ({ default: () => undefined }));
jest.mock('../../../src/navigation/coveredPages.css', () => ({}));
jest.mock('expo-document-picker', () => require('./system').documentPicker);
jest.mock('expo-sharing', () => require('./system').sharing);
jest.mock('expo-notifications', () => require('./system').notifications);
jest.mock('expo-keep-awake', () => require('./system').keepAwake);
jest.mock('expo-audio', () => require('./system').audio);
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Metro takes this from its source, where Babel can find the worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
    require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
// Testing Library knows a switch only by the name and props that it has on iOS.
jest.mock('../../../node_modules/react-native/Libraries/Components/Switch/AndroidSwitchNativeComponent', () => ({
    __esModule: true,
    default: ({ on, enabled, ...props }) =>
        require('react').createElement('RCTSwitch', { ...props, value: on, disabled: !enabled }),
    Commands: { setNativeValue: () => undefined },
}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const box = (height) => () => ({ x: 0, y: 0, width: 360, height });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: box(900),
        measureFirstChildLayout: box(900),
        measureItemLayout: box(72),
    };
});

// React Native's own switch: every animation ends as it starts. A test of one holds it with `holdAnimations`.
Platform.constants.isDisableAnimations = true;

// A phone has no Buffer. Where @exodus/bytes sees one as it loads, it takes Expo's UTF-8-only TextDecoder for Node's.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/utf16.js');
require('@exodus/bytes/utf8.js');
globalThis.Buffer = nodeBuffer;

beforeEach(async () => {
    wipeDisk();
    resetPhone();
    await AsyncStorage.clear();
});
afterAll(wipeDisk);
