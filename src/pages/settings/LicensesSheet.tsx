import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { Sheet } from '../../components/sheets/Sheet';
import licenses from './licenses.json';

/** `npm run licenses` writes licenses.json. */
export function LicensesSheet() {
  const { t } = useTranslation();
  return (
    <Sheet title={t('about.licenses')} subtitle={t('about.licensesHint')}>
      <RowGroup isPlain>
        {licenses.map(({ name, license, copyright }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={copyright ? `${license}\n${copyright}` : license}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
