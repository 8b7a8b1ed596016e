import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** react-native-web hands it to the element, whose content then takes no focus. */
    inert?: boolean;
  }
}
