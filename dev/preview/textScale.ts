import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

function enlarge(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const scaled = {
    ...(fontSize && { fontSize: fontSize * scale }),
    ...(lineHeight && { lineHeight: lineHeight * scale }),
  };
  return { ...props, style: [props.style, scaled] };
}

/**
 * Android's font size setting, which react-native-web lacks. All text grows by the same factor, as
 * it does up to Android 13; later versions enlarge big text less.
 */
export function applyTextScale(fontScale: number) {
  if (fontScale === 1) return;
  document.documentElement.style.setProperty('--text-scale', String(fontScale));

  type Renderer = { render(props: TextProps, ref: unknown): unknown };
  for (const component of [Text, TextInput] as unknown as Renderer[]) {
    const { render } = component;
    component.render = (props, ref) => render(enlarge(props, fontScale), ref);
  }

  const report = () => Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', report);
  report();
}
