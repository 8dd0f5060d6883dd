import { getItemAsync, setItemAsync } from 'expo-secure-store';

import type { KeyValueStorage } from '@/src/types/planServices';

export const deviceSecureStorage: KeyValueStorage = { getItem: getItemAsync, setItem: setItemAsync };
