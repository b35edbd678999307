import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { phone } from '../support/phone/phone';
import * as app from '../support/renderedApp';

beforeEach(app.launch);

test.each(['granted', 'undetermined'])(
    'a finished import posts a notification when permission is %s',
    async (permission) => {
        phone.notificationPermission = permission;
        await app.importTracks([{}]);
        await waitFor(() =>
            expect(phone.posted).toEqual([{ title: 'Import finished', body: '1 added, 0 skipped, 0 failed' }]),
        );
    },
);

test('with notifications off there is only the toast', async () => {
    await app.goTo('Settings');
    await app.flip('Notifications');
    await app.goTo('Library');
    await app.importTracks([{}]);
    expect(phone.posted).toEqual([]);
});

test('with permission denied there is only the toast, and Settings explains how to allow it', async () => {
    phone.notificationPermission = 'denied';
    await app.importTracks([{}]);
    expect(phone.posted).toEqual([]);
    await app.goTo('Settings');
    await app.sees(/turn on Notifications for this app/);
    await app.tap(/^Allow notifications/);
    expect(Linking.openSettings).toHaveBeenCalled();
});
