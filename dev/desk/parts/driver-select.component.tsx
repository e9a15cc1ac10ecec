import type { ReactNode, SelectHTMLAttributes } from 'react';
import { PEOPLE } from '../../sample/people';

export function DriverSelect({
  children,
  ...select
}: SelectHTMLAttributes<HTMLSelectElement>): ReactNode {
  return (
    <label>
      Driver
      <select name="driverId" {...select}>
        {children}
        {Object.values(PEOPLE)
          .filter(person => person.active)
          .map(({ id, fullName }) => (
            <option key={id} value={id}>
              {fullName}
            </option>
          ))}
      </select>
    </label>
  );
}
