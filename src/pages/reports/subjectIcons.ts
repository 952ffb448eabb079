import CalendarTick from 'iconsax-react-nativejs/dist/esm/CalendarTick';
import Receipt from 'iconsax-react-nativejs/dist/esm/Receipt1';
import Wallet from 'iconsax-react-nativejs/dist/esm/Wallet2';
import type { IconTileProps } from '../../components/graphics/IconTile';
import type { ReportSubject } from '../../models/ReportRequest';

export const SUBJECT_ICONS = {
  salary: { icon: Wallet, tone: 'accent' },
  attendance: { icon: CalendarTick, tone: 'success' },
  expenses: { icon: Receipt, tone: 'info' },
} as const satisfies Record<ReportSubject, IconTileProps>;
