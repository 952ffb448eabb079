import CalendarTick from 'iconsax-react-nativejs/dist/esm/CalendarTick';
import Receipt1 from 'iconsax-react-nativejs/dist/esm/Receipt1';
import Wallet2 from 'iconsax-react-nativejs/dist/esm/Wallet2';
import type { IconTileProps } from '../../components/graphics/IconTile';
import type { ReportSubject } from '../../models/ReportRequest';

export const SUBJECT_ICONS = {
  salary: { icon: Wallet2, tone: 'accent' },
  attendance: { icon: CalendarTick, tone: 'success' },
  expenses: { icon: Receipt1, tone: 'info' },
} as const satisfies Record<ReportSubject, IconTileProps>;
