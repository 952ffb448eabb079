import { useNavigation } from '@react-navigation/native';
import Category from 'iconsax-react-nativejs/dist/esm/Category';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import Wallet2 from 'iconsax-react-nativejs/dist/esm/Wallet2';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { findGoverningRevision } from '../../domain/revisions/findGoverningRevision';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppSelector } from '../../redux/hooks';
import {
  selectCategories,
  selectReminder,
  selectRevisions,
} from '../../redux/selectors/configurationSelectors';
import { selectCurrentMonth } from '../../redux/selectors/payMonthSelectors';

/** Links to the features that have settings of their own. */
export function FeatureRows() {
  const { t, formatTime, formatNumber } = useLocalization();
  const navigation = useNavigation();
  const revisions = useAppSelector(selectRevisions);
  const currentMonth = useAppSelector(selectCurrentMonth);
  const reminder = useAppSelector(selectReminder);
  const categories = useAppSelector(selectCategories);
  const revision = findGoverningRevision(revisions, currentMonth);

  return (
    <RowGroup>
      <ListRow
        icon={Wallet2}
        title={t('settings.salarySettings')}
        value={revision ? t(`payrollMode.${revision.profile.mode}`) : t('common.notSet')}
        onPress={() => navigation.navigate('SalarySettings')}
      />
      <ListRow
        icon={Notification}
        tone="warning"
        title={t('settings.reminders')}
        value={reminder?.enabled ? formatTime(reminder.time) : t('common.off')}
        onPress={() => navigation.navigate('Reminders')}
      />
      <ListRow
        icon={Category}
        tone="info"
        title={t('settings.categories')}
        value={formatNumber(categories.filter((category) => !category.archived).length)}
        onPress={() => navigation.navigate('Categories')}
      />
    </RowGroup>
  );
}
