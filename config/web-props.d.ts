import 'react-native';

declare module 'react-native' {
  /** What react-native-web adds to a view. A phone ignores it. */
  interface ViewProps {
    dir?: 'ltr' | 'rtl';
    lang?: string;
  }
}
