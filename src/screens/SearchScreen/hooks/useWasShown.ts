import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** False while the screen is only being made ready, before its tab is first pressed. */
export function useWasShown(): boolean {
  const isFocused = useIsFocused();
  const [wasShown, setWasShown] = useState(isFocused);
  if (isFocused && !wasShown) {
    setWasShown(true);
  }
  return wasShown;
}
