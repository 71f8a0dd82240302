export type ChangeTone = 'increase' | 'decrease' | 'neutral';

export function getChangeTone(changePct: number | null): ChangeTone {
  if (changePct === null || changePct === 0) {
    return 'neutral';
  }
  return changePct > 0 ? 'increase' : 'decrease';
}
