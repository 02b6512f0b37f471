import { Platform } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { card: 14, control: 10 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 600;

export const fontFamily = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
} as const;

export const typeScale = {
  caption: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 21 },
  heading: { fontSize: 17, lineHeight: 23 },
  title: { fontSize: 20, lineHeight: 26 },
  display: { fontSize: 24, lineHeight: 30 },
} as const;

/** Caps text scaling in bars that never scroll, so that they leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Centres a block at a readable width on a tablet. */
export const centeredColumn = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;

/**
 * A wrapping row for items that themselves have growing children. Yoga gives each such item a full line, unless
 * `overflow: 'scroll'` makes it measure the item's content as CSS does. A native `View` never scrolls.
 */
export const contentWrappingRow = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  overflow: Platform.select({ native: 'scroll', default: 'visible' } as const),
} as const;
