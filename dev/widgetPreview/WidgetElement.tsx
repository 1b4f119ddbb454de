import { LinearGradient } from 'expo-linear-gradient';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import {
  FlexWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  OverlapWidget,
  SvgWidget,
  type SvgWidgetProps,
  TextWidget,
  type TextWidgetProps,
} from 'react-native-android-widget';
import { SvgXml } from 'react-native-svg';

function toViewStyle(style: FlexWidgetStyle = {}): ViewStyle {
  const { width, height, flexGap, backgroundGradient: _gradient, ...sharedStyle } = style;
  const toDimension = (size: FlexWidgetStyle['width']): ViewStyle['width'] => {
    if (size === 'match_parent') return '100%';
    return size === 'wrap_content' ? 'auto' : size;
  };
  // Android's LinearLayout clips its children, and aligns a row of texts on their baseline.
  const alignItems = style.flexDirection === 'row' ? 'baseline' : 'flex-start';
  return {
    overflow: 'hidden',
    alignItems,
    ...sharedStyle,
    width: toDimension(width),
    height: toDimension(height),
    gap: flexGap,
  };
}

// `dataSet` makes `applyFontScale` skip the text in a browser.
const UNSCALED_TEXT_PROPS = { allowFontScaling: false, dataSet: { scaled: true } };

interface WidgetElementProps {
  element: ReactElement;
  onOpenUrl: (url: string) => void;
}

/** Draws an element tree of react-native-android-widget with views, in place of Android's layouts. */
export function WidgetElement({ element, onOpenUrl }: WidgetElementProps): ReactElement {
  if (element.type === TextWidget) {
    const {
      text,
      maxLines,
      style: { color, fontFamily, fontSize } = {},
    } = element.props as TextWidgetProps;
    return (
      <Text
        numberOfLines={maxLines}
        {...UNSCALED_TEXT_PROPS}
        style={[styles.text, { color, fontFamily, fontSize }]}
      >
        {text}
      </Text>
    );
  }
  if (element.type === SvgWidget) {
    const { svg, style } = element.props as SvgWidgetProps;
    return <SvgXml xml={String(svg)} width={style?.width} height={style?.height} />;
  }
  if (element.type === FlexWidget || element.type === OverlapWidget) {
    return <Container element={element} onOpenUrl={onOpenUrl} />;
  }
  const renderComponent = element.type as (props: unknown) => ReactElement;
  return <WidgetElement element={renderComponent(element.props)} onOpenUrl={onOpenUrl} />;
}

interface ContainerProps extends FlexWidgetProps {
  children?: ReactNode;
}

function Container({ element, onOpenUrl }: WidgetElementProps): ReactElement {
  const { style, children, clickActionData, accessibilityLabel } = element.props as ContainerProps;
  const gradient = style?.backgroundGradient;

  function renderChild(child: ReactNode): ReactNode {
    if (!isValidElement(child)) return null;
    const view = <WidgetElement element={child} onOpenUrl={onOpenUrl} />;
    return element.type === OverlapWidget ? (
      <View style={StyleSheet.absoluteFill}>{view}</View>
    ) : (
      view
    );
  }

  const content = (
    <>
      {gradient && (
        <LinearGradient
          colors={[gradient.from, gradient.to]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {Children.map(children, renderChild)}
    </>
  );
  if (!clickActionData) return <View style={toViewStyle(style)}>{content}</View>;
  return (
    <Pressable
      role="link"
      aria-label={accessibilityLabel}
      onPress={() => onOpenUrl(String(clickActionData.uri))}
      style={toViewStyle(style)}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // Like an Android TextView, takes the width it needs before its later siblings get any.
  text: { flexShrink: 0, maxWidth: '100%' },
});
