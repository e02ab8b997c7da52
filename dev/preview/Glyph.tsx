import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';

export type GlyphName = MaterialDesignIconsIconName;

export const Glyph = ({ name, size = 18 }: { name: GlyphName; size?: number }) => (
  <MaterialDesignIcons name={name} size={size} color="currentColor" aria-hidden />
);
