import { createStylesHook } from '../ui/theme';
import { fontFamily, MIN_TOUCH_SIZE, radius, spacing, typeScale } from '../ui/tokens';

export const INPUT_PADDING = 9;

export const useFieldStyles = createStylesHook((colors) => ({
  field: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: INPUT_PADDING,
    paddingRight: 0,
    paddingVertical: spacing.sm,
    fontFamily: fontFamily.medium,
    fontSize: typeScale.heading.fontSize,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  textInput: { paddingRight: INPUT_PADDING, fontFamily: fontFamily.regular },
  multilineInput: { minHeight: 76, maxHeight: 140, textAlignVertical: 'top' },
  unit: { maxWidth: '55%', paddingLeft: 2, paddingRight: spacing.sm - 1, paddingVertical: spacing.md },
  hint: { minHeight: typeScale.caption.lineHeight },
}));
