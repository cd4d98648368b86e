// The sheet library's own input throws in a browser when it loses focus.
export { TextInput as SheetTextInput } from 'react-native';
