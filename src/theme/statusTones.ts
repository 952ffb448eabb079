import type { AttendanceStatus } from '../models/AttendanceDay';
import type { Tone } from './palettes';

export const STATUS_TONES: Record<AttendanceStatus, Tone> = {
  present: 'success',
  absent: 'danger',
  half: 'warning',
  leave: 'violet',
};
