import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectLoadError } from '../../redux/selectors/configurationSelectors';
import { loadRecords } from '../../redux/thunks/loadRecords';
import { SPACING } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';
import { SkeletonCard } from './SkeletonCard';

const SKELETON_ROW_COUNTS = [2, 4, 1];

/** Takes the place of records that are not loaded: a skeleton, or the failure with Retry. */
export function RecordsPlaceholder() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const loadError = useAppSelector(selectLoadError);

  if (loadError) {
    return (
      <EmptyState
        icon={Warning2}
        tone="danger"
        title={t('feedback.loadFailedTitle')}
        message={t('feedback.loadFailedMessage')}
      >
        <Button label={t('common.retry')} onPress={() => void dispatch(loadRecords())} />
      </EmptyState>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('feedback.loading')} style={styles.skeleton}>
      {SKELETON_ROW_COUNTS.map((rowCount) => (
        <SkeletonCard key={rowCount} rowCount={rowCount} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.gap },
});
