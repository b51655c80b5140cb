/** A phone's screen reader goes by where things are drawn, so a plain view will do. */
export { View as ListCell } from 'react-native';
