import { defineStyles } from '../../theme/defineStyles';
import { RADII, SIZES, SPACING } from '../../theme/metrics';

export const useFieldBoxStyles = defineStyles((colors) => ({
  box: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.surface },
  invalid: { borderColor: colors.tones.danger.foreground },
}));
