import { useRef } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { FieldError } from '../../../components/fields/FieldError';
import type { TextFieldProps } from '../../../components/fields/TextField';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import { useIsCurrencyAtEnd } from '../../../hooks/useIsCurrencyAtEnd';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { SIZES, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';

type AmountCardProps = Pick<
  TextFieldProps,
  'ref' | 'value' | 'error' | 'autoFocus' | 'onChangeText' | 'onBlur' | 'onSubmitEditing'
>;

const MIN_FONT_SIZE = 20;
const MAX_FONT_SIZE = 48;
const LINE_HEIGHT = 68;
/** The card's content width on a 320-point screen, less room for the caret. */
const LINE_WIDTH = 236;
const DIGIT_WIDTH_EM = 0.66;

function getFontSize(characterCount: number): number {
  const fittingSize = Math.floor(LINE_WIDTH / (characterCount * DIGIT_WIDTH_EM));
  return Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, fittingSize));
}

/** The expense's amount in large digits. A tap anywhere on the card focuses it. */
export function AmountCard({ ref, error, ...inputProps }: AmountCardProps) {
  const { t, currency, formatAmountInput } = useLocalization();
  const { colors, typography } = useTheme();
  const isCurrencyAtEnd = useIsCurrencyAtEnd();
  const inputRef = useRef<TextInput>(null);
  const placeholder = formatAmountInput(0);
  const text = inputProps.value || placeholder;
  const fontSize = getFontSize(currency.length + text.length);
  // iOS misaligns a single-line input that has a `lineHeight`.
  const { lineHeight, ...inputFont } = typography.amount;
  const textFont = { fontSize, lineHeight: LINE_HEIGHT };

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
      <Card style={styles.card}>
        <AppText variant="captionStrong" isSecondary isCentered>
          {t('common.amount')}
        </AppText>
        <View style={[styles.line, isCurrencyAtEnd && styles.reversedLine]}>
          <AppText variant="amount" allowFontScaling={false} style={textFont}>
            {currency}
          </AppText>
          <View style={styles.inputFrame}>
            {/* This invisible copy gives the input the width of its text, which centres the line. */}
            <AppText
              aria-hidden
              variant="amount"
              allowFontScaling={false}
              style={[textFont, styles.sizingText]}
            >
              {text}
            </AppText>
            <TextInput
              {...inputProps}
              ref={(input) => {
                inputRef.current = input;
                ref?.(input);
              }}
              aria-label={t('common.amount')}
              accessibilityHint={error}
              inputMode="decimal"
              allowFontScaling={false}
              placeholder={placeholder}
              placeholderTextColor={colors.outline}
              cursorColor={colors.accent}
              selectionColor={colors.accent}
              style={[inputFont, styles.input, { fontSize, color: colors.text }]}
            />
          </View>
        </View>
        {error !== undefined && <FieldError message={error} isCentered />}
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.gap },
  line: { height: LINE_HEIGHT, flexDirection: 'row', justifyContent: 'center', gap: 4 },
  reversedLine: { flexDirection: 'row-reverse' },
  inputFrame: { minWidth: SIZES.touchTarget, flexShrink: 1, overflow: 'hidden' },
  sizingText: { paddingHorizontal: 4, opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    textAlign: 'left',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
