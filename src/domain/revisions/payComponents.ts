import type { PayComponent, PayItemKind } from '../../models/PayComponent';
import type { PayTerms } from './PayTerms';

/** A blank component. Its `id` is unused in `allTerms`, since changes match components by `id`. */
export function createPayComponent(kind: PayItemKind, allTerms: PayTerms[]): PayComponent {
  const components = allTerms.flatMap((terms) => terms.components);
  return {
    id: Math.max(0, ...components.map(({ id }) => id)) + 1,
    sort: Math.max(-1, ...components.map(({ sort }) => sort)) + 1,
    kind,
    name: '',
    calc: 'fixed',
    amount: 0,
    active: true,
    prorated: false,
    includedInPfWage: false,
  };
}

/** Adds each of `savedComponents`, or replaces the component that has its `id`. */
export function upsertComponents(
  components: PayComponent[],
  savedComponents: PayComponent[],
): PayComponent[] {
  return components
    .filter(({ id }) => !savedComponents.some((saved) => saved.id === id))
    .concat(savedComponents)
    .sort((first, second) => first.sort - second.sort || first.id - second.id);
}
