/** The ring without the library's animation wrapper, which logs an attribute error in a browser. */
declare module 'react-native-progress/Circle' {
  export { Circle as ProgressCircle } from 'react-native-progress';
}
