import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme/metrics';
import { IconButton } from '../controls/IconButton';
import { BackChevron } from '../graphics/chevrons';
import { AppText } from '../text/AppText';
import { FittedText } from '../text/FittedText';

export interface ScreenHeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  /** A control at the end of the header. */
  action?: ReactNode;
}

export function ScreenHeader({ title, overline, action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTabScreen = use(TabBarLayoutContext) !== undefined;

  return (
    <View style={styles.header}>
      {!isTabScreen && (
        <IconButton
          label={t('common.back')}
          icon={BackChevron}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.titles}>
        {overline !== undefined && (
          <AppText variant="caption" isSecondary>
            {overline}
          </AppText>
        )}
        <FittedText role="heading" variant="title">
          {title}
        </FittedText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  titles: { flex: 1 },
});
