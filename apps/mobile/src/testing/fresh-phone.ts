import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';
import { clearSecret } from '../core/device/keychain';
import { storage } from '../core/device/storage';
import { queryClient } from '../core/query/query-client';
import { endSession } from '../core/session/session';
import { standInServer } from './stand-in-server';
import { standInSocket } from './stand-in-socket';

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction(notify => act(notify));

// The bottom sheet passes Reanimated the dependency lists that it needs in browsers, and gets a warning for each.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The cache's clean-up timers would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  await endSession();
  await clearSecret('sign-outs');
  await storage.clear();
  onlineManager.setOnline(true);
  standInServer.reset();
  standInSocket.reset();
});
