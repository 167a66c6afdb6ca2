import 'react-native-svg';

// Singly imported Phosphor icons are TypeScript source, which passes this prop to Svg.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
