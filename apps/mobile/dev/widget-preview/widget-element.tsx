import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Text, type TextStyle, View, type ViewStyle } from 'react-native';
import {
  FlexWidget,
  type FlexWidgetStyle,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import { SvgXml } from 'react-native-svg';

/** The props that the app's widgets use, of all four primitives. */
interface PrimitiveProps {
  style?: FlexWidgetStyle & TextWidgetStyle;
  children?: ReactNode;
  text?: string;
  maxLines?: number;
  svg?: string;
}

/** Draws an Android widget's element tree with React Native views, which approximate Android's layout. */
export function WidgetElement({ element }: { element: ReactNode }): ReactNode {
  if (!isValidElement<PrimitiveProps>(element)) return null;
  const { style = {}, children, text, maxLines, svg } = element.props;

  switch (element.type) {
    case TextWidget:
      return (
        <Text
          numberOfLines={maxLines}
          allowFontScaling={false}
          style={[toViewStyle(style), toTextStyle(style)]}
        >
          {text}
        </Text>
      );
    case SvgWidget:
      return (
        <View style={toViewStyle(style)}>
          <SvgXml xml={svg ?? null} width="100%" height="100%" />
        </View>
      );
    case FlexWidget:
      return (
        <View style={toViewStyle(style)}>
          {Children.map(children, (child) => (
            <WidgetElement element={child} />
          ))}
        </View>
      );
    case OverlapWidget:
      return (
        <View style={toViewStyle(style)}>
          {Children.map(children, (child) => (
            <View style={{ position: 'absolute' }}>
              <WidgetElement element={child} />
            </View>
          ))}
        </View>
      );
    default:
      return <WidgetElement element={callComponent(element)} />;
  }
}

function callComponent({ type, props }: ReactElement): ReactNode {
  const result: unknown = typeof type === 'function' ? Reflect.apply(type, undefined, [props]) : null;
  if (!isValidElement(result)) throw new Error(`A widget component must return an element: ${String(type)}`);
  return result;
}

function toViewStyle(style: FlexWidgetStyle): ViewStyle {
  const { flex, flexDirection, justifyContent, padding, marginBottom, borderRadius, backgroundColor } = style;
  return {
    ...{ flex, flexDirection, justifyContent, padding, marginBottom, borderRadius, backgroundColor },
    alignItems: style.alignItems ?? 'flex-start',
    gap: style.flexGap,
    width: typeof style.width === 'number' ? style.width : undefined,
    height: typeof style.height === 'number' ? style.height : undefined,
  };
}

function toTextStyle({ color, fontFamily, fontSize }: TextWidgetStyle): TextStyle {
  return { color, fontFamily, fontSize };
}
