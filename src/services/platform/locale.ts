import { Platform } from 'react-native';
import { getCountry, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '@/types/locale';
import { formatNumber } from '@/utils/time/format';

export const locale: DeviceLocale = {
  region: getCountry,
  // On iOS the library looks for "20" in a formatted time, which other digits never hold.
  uses24HourClock: () =>
    Platform.OS === 'ios' && formatNumber(20) !== '20'
      ? null
      : uses24HourClock(),
};
