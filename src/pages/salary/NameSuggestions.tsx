import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Badge } from '../../components/graphics/Badge';
import type { PayItemKind } from '../../models/PayComponent';
import { SIZES, SPACING } from '../../theme/metrics';

interface NameSuggestionsProps {
  kind: PayItemKind;
  onSelect: (name: string) => void;
}

const SUGGESTION_KEYS = {
  allowance: ['bonus', 'arrears'],
  deduction: ['advance', 'fine'],
} as const;

export function NameSuggestions({ kind, onSelect }: NameSuggestionsProps) {
  const { t } = useTranslation();
  const names = SUGGESTION_KEYS[kind].map((key) => t(`adjustment.suggestions.${key}`));
  return (
    <View style={styles.row}>
      {names.map((name) => (
        <Touchable key={name} label={name} onPress={() => onSelect(name)} style={styles.target}>
          <Badge tone="accent" text={name} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their badges, and take up the gaps around the row.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.tight,
    marginTop: -14,
    marginBottom: -SPACING.tight,
  },
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
});
