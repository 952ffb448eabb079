import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import Wallet2 from 'iconsax-react-nativejs/dist/esm/Wallet2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../components/controls/Touchable';
import { FittedText } from '../components/text/FittedText';
import { BRAND_COLORS } from '../theme/palettes';

const TAB_ICONS = {
  Home: Home2,
  Calendar,
  Salary: Wallet2,
  Reports: DocumentText,
  Settings: Setting2,
};

export type TabName = keyof typeof TAB_ICONS;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onSelect: (name: TabName) => void;
}

export const TabButton = memo(function TabButton({ name, isSelected, onSelect }: TabButtonProps) {
  const { t } = useTranslation();
  const { onDark, onDarkAccent, onDarkSecondary } = BRAND_COLORS;
  const TabIcon = TAB_ICONS[name];
  const label = t(`tabs.${name}`);

  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <TabIcon
        size={22}
        variant={isSelected ? 'Bold' : 'Linear'}
        color={isSelected ? onDarkAccent : onDarkSecondary}
      />
      <FittedText variant="label" color={isSelected ? onDark : onDarkSecondary} isCentered>
        {label}
      </FittedText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, padding: 3 },
});
