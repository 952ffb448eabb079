import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import type { Adjustment } from '../../models/Adjustment';
import { SPACING } from '../../theme/metrics';

interface NameSuggestionsProps extends Pick<Adjustment, 'kind' | 'name'> {
  onSelect: (name: string) => void;
}

const SUGGESTION_KEYS = {
  allowance: ['bonus', 'arrears'],
  deduction: ['advance', 'fine'],
} as const;

export function NameSuggestions({ kind, name, onSelect }: NameSuggestionsProps) {
  const { t } = useTranslation();
  const suggestions = SUGGESTION_KEYS[kind].map((key) => t(`adjustment.suggestions.${key}`));
  return (
    <View style={styles.row}>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          role="radio"
          text={suggestion}
          label={suggestion}
          isSelected={suggestion === name}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.tight },
});
