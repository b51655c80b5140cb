import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const TEXT_STYLES = [
  'color',
  'fontFamily',
  'fontSize',
  'lineHeight',
  'textAlign',
];

/**
 * The native side of the text input with this label, after `updateStateIfNeeded` in
 * React Native's shadow nodes. It holds its own text, until React's text or the text's
 * style changes. Then it takes React's text, which is `value` or else `defaultValue`.
 */
export function createPhoneInput(label) {
  const element = () => screen.getAllByLabelText(label).at(-1);

  function readReactTree() {
    const { value, defaultValue, style } = element().props;
    return {
      text: value ?? defaultValue ?? '',
      style: JSON.stringify(StyleSheet.flatten(style), TEXT_STYLES),
    };
  }

  let last = readReactTree();
  let text = last.text;

  function shownText() {
    const next = readReactTree();
    if (next.text !== last.text || next.style !== last.style) {
      text = next.text;
    }
    last = next;
    return text;
  }

  return {
    shownText,
    async type(more) {
      text = shownText() + more;
      await act(async () => fireEvent.changeText(element(), text));
      shownText();
    },
  };
}
