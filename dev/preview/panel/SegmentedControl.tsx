import { useId } from 'react';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const labelId = useId();

  return (
    <div className="row" role="radiogroup" aria-labelledby={labelId}>
      <span id={labelId}>{label}</span>
      <div className="segments">
        {options.map(option => (
          <label key={option.label}>
            <input
              type="radio"
              name={labelId}
              checked={option.value === value}
              onChange={() => onChange(option.value)}
            />
            {option.label}
          </label>
        ))}
      </div>
    </div>
  );
}
