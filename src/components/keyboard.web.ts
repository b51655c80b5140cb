// The page shrinks for the keyboard (web/fitAboveKeyboard.ts), and a browser keeps the cursor in view itself.
export { Fragment as KeyboardProvider } from 'react';
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';
