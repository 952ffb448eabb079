import { createContext, useState, type PropsWithChildren } from 'react';

interface GroupScale {
  scale: number;
  setMemberScale: (memberId: string, scale: number) => void;
}

export const GroupScaleContext = createContext<GroupScale | null>(null);

/** Gives a fixed set of `FittedText` descendants the smallest of their scales. */
export function FittedTextGroup({ children }: PropsWithChildren) {
  const [scalesById, setScalesById] = useState<Record<string, number>>({});

  function setMemberScale(memberId: string, scale: number) {
    setScalesById((current) =>
      scale === (current[memberId] ?? 1) ? current : { ...current, [memberId]: scale },
    );
  }

  const scale = Math.min(1, ...Object.values(scalesById));
  return <GroupScaleContext value={{ scale, setMemberScale }}>{children}</GroupScaleContext>;
}
