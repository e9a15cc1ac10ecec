import type { ReactNode } from 'react';

interface Props<Value> {
  label: string;
  value: Value;
  options: [Value, string][];
  onChoose(value: Value): void;
}

export function Choices<Value>({
  label,
  value,
  options,
  onChoose,
}: Props<Value>): ReactNode {
  return (
    <div className="choices" role="group" aria-label={label}>
      <span>{label}</span>
      <div>
        {options.map(([option, name]) => (
          <button
            key={name}
            aria-pressed={option === value}
            onClick={() => onChoose(option)}
          >
            {name}
          </button>
        ))}
      </div>
    </div>
  );
}
