import { getCountry, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '@/types/locale';

export const locale: DeviceLocale = { region: getCountry, uses24HourClock };
