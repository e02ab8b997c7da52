export type TextColor =
  | 'ink'
  | 'inkSoft'
  | 'brand'
  | 'caution'
  | 'loss'
  | 'onAction'
  | 'onSolid'
  | 'onNight'
  | 'onNightSoft';

export type FillColor =
  | 'canvas'
  | 'surface'
  | 'line'
  | 'outline'
  | 'brandSoft'
  | 'action'
  | 'cautionSoft'
  | 'lossSoft'
  | 'night'
  | 'track'
  | 'nightTrack'
  | 'ripple'
  | 'scrim'
  | 'shadow';

export type ColorName = TextColor | FillColor;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

const inBothSchemes = {
  action: '#F4A62A',
  onAction: '#241A05',
  night: '#182542',
  onNight: '#F4F7F3',
  onNightSoft: '#B2BFDA',
  nightTrack: '#344059',
};

export const lightTheme: Theme = {
  scheme: 'light',
  colors: {
    ...inBothSchemes,
    canvas: '#F8F7F3',
    surface: '#FFFFFF',
    line: '#E7E5DD',
    outline: '#868D87',
    ink: '#1F2724',
    inkSoft: '#5A655F',
    brand: '#146F56',
    brandSoft: '#DAF0E7',
    caution: '#7A4E00',
    cautionSoft: '#FDEFCF',
    loss: '#B5341F',
    lossSoft: '#FBE4DF',
    onSolid: '#FFFFFF',
    track: 'rgba(31, 39, 36, 0.14)',
    ripple: 'rgba(31, 39, 36, 0.12)',
    scrim: 'rgba(15, 21, 19, 0.5)',
    shadow: 'rgba(31, 39, 36, 0.14)',
  },
};

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: {
    ...inBothSchemes,
    canvas: '#0F1513',
    surface: '#18201D',
    line: '#29342F',
    outline: '#6F7C76',
    ink: '#F3F5F1',
    inkSoft: '#A6B2AC',
    brand: '#5CC9A2',
    brandSoft: '#17362C',
    caution: '#F8CB7E',
    cautionSoft: '#3A2B10',
    loss: '#FF8F7D',
    lossSoft: '#3D1F1A',
    onSolid: '#0F1513',
    track: 'rgba(243, 245, 241, 0.14)',
    ripple: 'rgba(243, 245, 241, 0.12)',
    scrim: 'rgba(0, 0, 0, 0.66)',
    shadow: 'rgba(0, 0, 0, 0.4)',
  },
};

/** The tints of badges, notices and cards: a fill, and the text that reads on it. */
export const tones = {
  brand: { fill: 'brandSoft', text: 'brand' },
  caution: { fill: 'cautionSoft', text: 'caution' },
  loss: { fill: 'lossSoft', text: 'loss' },
  neutral: { fill: 'line', text: 'inkSoft' },
  night: { fill: 'night', text: 'onNight' },
} as const satisfies Record<string, { fill: FillColor; text: TextColor }>;

export type Tone = keyof typeof tones;
