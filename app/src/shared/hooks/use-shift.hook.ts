import { createContext, useContext } from 'react';
import type { ServiceClass, Shift } from '../../core/shift';

export const ShiftContext = createContext<Shift | null>(null);

export function useShift(): Shift {
  const shift = useContext(ShiftContext);
  if (!shift) throw new Error('This screen needs a signed-in user');
  return shift;
}

export const useService = <Service>(kind: ServiceClass<Service>): Service =>
  useShift().service(kind);
