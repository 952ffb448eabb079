import { StackActions, useNavigation } from '@react-navigation/native';
import Briefcase from 'iconsax-react-nativejs/dist/esm/Briefcase';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import type { EditTarget } from './editor/useEditTarget';

interface RelatedScreensSectionProps {
  target: EditTarget;
  isDirty: boolean;
}

export function RelatedScreensSection({ target, isDirty }: RelatedScreensSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { month, isCorrection } = target;

  function openPayHistory() {
    // Pay history can change the edited revision, which would reset the form without a question.
    // Replacing the screen makes its discard guard ask first.
    if (isDirty) navigation.dispatch(StackActions.replace('PayHistory'));
    else navigation.navigate('PayHistory');
  }

  return (
    <Section title={t('salarySettings.more')}>
      <RowGroup>
        <ListRow
          icon={Briefcase}
          title={t('employerRules.title')}
          subtitle={t('employerRules.summary')}
          onPress={() => navigation.navigate('EmployerRules', { month, isCorrection })}
        />
        {!isCorrection && (
          <ListRow
            icon={Clock}
            tone="neutral"
            title={t('payHistory.title')}
            subtitle={t('payHistory.summary')}
            onPress={openPayHistory}
          />
        )}
      </RowGroup>
    </Section>
  );
}
