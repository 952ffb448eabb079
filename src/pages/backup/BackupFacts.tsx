import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import Unlock from 'iconsax-react-nativejs/dist/esm/Unlock';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';

const FACTS = [
  { name: 'contents', icon: DocumentText, tone: 'accent' },
  { name: 'noUpload', icon: ShieldTick, tone: 'success' },
  { name: 'unencrypted', icon: Unlock, tone: 'warning' },
] as const;

export function BackupFacts() {
  const { t } = useTranslation();
  return (
    <Section title={t('backup.factsTitle')}>
      <RowGroup>
        {FACTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`backup.facts.${name}.title`)}
            subtitle={t(`backup.facts.${name}.message`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
