import { createNavigationContainerRef } from '@react-navigation/native';
import type { DrawerRoutes, StackRoutes } from '../types/routes';

export const router = createNavigationContainerRef<StackRoutes>();

/** Closes the pages that lie over the drawer, and shows one of its own. */
export const goHome = (screen: keyof DrawerRoutes): void => router.navigate('Home', { screen }, { pop: true });

export const closeIfOpen = (name: keyof StackRoutes): void => {
    if (router.isReady() && router.getCurrentRoute()?.name === name) router.goBack();
};
