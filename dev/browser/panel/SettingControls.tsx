import type { ReactNode } from 'react';

interface SettingSwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SettingSwitch({ label, isOn, onChange }: SettingSwitchProps): ReactNode {
  return (
    <label className="setting-row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SettingSelectProps<Value> {
  label: string;
  value: Value;
  /** Maps each option's label to its value. */
  options: Record<string, Value>;
  onChange: (value: Value) => void;
}

export function SettingSelect<Value>({
  label,
  value,
  options,
  onChange,
}: SettingSelectProps<Value>): ReactNode {
  const optionLabels = Object.keys(options);
  return (
    <label className="setting-row">
      {label}
      <select
        value={optionLabels.find((optionLabel) => options[optionLabel] === value)}
        onChange={(event) => onChange(options[event.target.value] as Value)}
      >
        {optionLabels.map((optionLabel) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}
