import type { TFunction } from 'i18next';
import { STARTER_CATEGORIES, type Category } from '../models/Category';

export function listStarterCategories(t: TFunction): Category[] {
  return STARTER_CATEGORIES.map(({ icon, color }, index) => ({
    id: index + 1,
    name: t(`starterCategories.${icon}`),
    color,
    icon,
    archived: false,
  }));
}
